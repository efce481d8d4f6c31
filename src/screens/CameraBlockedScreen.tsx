import {Lead} from '../components/common/Lead';
import {Page} from '../components/common/Page';
import {PageBanner} from '../components/common/PageBanner';
import {CameraAccessActions} from '../components/gate/CameraAccessActions';

/** Stands in the Camera tab whenever camera access is missing. */
export function CameraBlockedScreen() {
  return (
    <Page footer={<CameraAccessActions />}>
      <PageBanner title="No camera" styleId="static" grows />
      <Lead>
        Camera access is required to show the viewfinder and take photos. Allow
        it, and the picture comes straight back. Nothing leaves this phone
        unless you share it.
      </Lead>
    </Page>
  );
}
