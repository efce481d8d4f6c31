import {Lead} from '../components/common/Lead';
import {Page} from '../components/common/Page';
import {PageBanner} from '../components/common/PageBanner';
import {ControlCards} from '../components/guide/ControlCards';
import {GesturesCard} from '../components/guide/GesturesCard';
import {PrivacyCard} from '../components/guide/PrivacyCard';
import {StylesCard} from '../components/guide/StylesCard';

export function GuideScreen() {
  return (
    <Page>
      <PageBanner title="Guide" styleId="ripple" />
      <Lead>
        There are no sliders. Three things around you shape the picture, and the
        N, L and M meters show each from 0 to 100.
      </Lead>
      <ControlCards />
      <StylesCard />
      <GesturesCard />
      <PrivacyCard />
    </Page>
  );
}
