import {AppText} from '../components/common/AppText';
import {Card} from '../components/common/Card';
import {Page} from '../components/common/Page';
import {PageBanner} from '../components/common/PageBanner';
import {CameraAccessActions} from '../components/gate/CameraAccessActions';

/** Stands in the Camera tab whenever camera access is missing. */
export function CameraBlockedScreen() {
  return (
    <Page footer={<CameraAccessActions />}>
      <PageBanner title="Camera off" styleId="static" noise={1} grows />
      <Card icon="camera-off-outline" title="Camera access is required">
        <AppText tone="muted">
          Without it there is no viewfinder and no photo. Allow it, and the
          picture comes straight back.
        </AppText>
      </Card>
    </Page>
  );
}
