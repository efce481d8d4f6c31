import {useState} from 'react';
import {ActionButton} from '../components/common/ActionButton';
import {Lead} from '../components/common/Lead';
import {Page} from '../components/common/Page';
import {PageBanner} from '../components/common/PageBanner';
import {AccessReasons} from '../components/gate/AccessReasons';
import {useAccess, useSettings} from '../hooks/useStores';

export function GateScreen() {
  const ask = useAccess(access => access.ask);
  const update = useSettings(settings => settings.update);
  const [asking, setAsking] = useState(false);

  async function askAndEnter() {
    setAsking(true);
    // Both, whatever the first answer: iOS settings list only what was asked for.
    await ask('camera', 'microphone');
    update({onboardingDone: true});
  }

  return (
    <Page
      footer={
        <ActionButton label="Continue" busy={asking} onPress={askAndEnter} />
      }
    >
      <PageBanner title="Glitch Camera" styleId="prism" grows />
      <Lead>
        The sound, light and movement around you distort the picture. No two
        shots come out alike.
      </Lead>
      <AccessReasons />
    </Page>
  );
}
