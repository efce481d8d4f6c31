import {SENSITIVITIES} from '../../capture/autoShot';
import {Card} from '../common/Card';
import {SettingChoice, SettingSwitch} from './SettingRows';

export function ShootingCard() {
  return (
    <Card icon="camera-iris" title="Shooting">
      <SettingSwitch
        field="volumeShutter"
        label="Volume buttons as shutter"
        description="On Camera, either button takes a shot."
      />
      <SettingChoice
        field="autoSensitivity"
        values={SENSITIVITIES}
        label="Auto shot sensitivity"
        description="High fires at softer sounds. Low waits for a loud one."
      />
      <SettingSwitch
        field="haptics"
        label="Haptics"
        description="A tap for the shutter, a new style and arming."
      />
    </Card>
  );
}
