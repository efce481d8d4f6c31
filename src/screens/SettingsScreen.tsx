import {Page} from '../components/common/Page';
import {PageBanner} from '../components/common/PageBanner';
import {AboutCard} from '../components/settings/AboutCard';
import {PictureCard} from '../components/settings/PictureCard';
import {ResetButton} from '../components/settings/ResetButton';
import {ShootingCard} from '../components/settings/ShootingCard';

export function SettingsScreen() {
  return (
    <Page>
      <PageBanner title="Settings" styleId="tape" focus={82} />
      <ShootingCard />
      <PictureCard />
      <AboutCard />
      <ResetButton />
    </Page>
  );
}
