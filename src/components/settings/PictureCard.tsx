import {SENSOR_RESPONSES} from '../../ambient/smoothing';
import {STRENGTHS} from '../../glitchEngine/recipe';
import {useAccess} from '../../hooks/useStores';
import {Card} from '../common/Card';
import {MicrophoneRow} from './MicrophoneRow';
import {SettingChoice, SettingSwitch} from './SettingRows';

export function PictureCard() {
  const soundOff = useAccess(access => access.microphone === 'missing');
  return (
    <Card icon="waveform" title="Picture">
      <SettingChoice
        field="sensorResponse"
        values={SENSOR_RESPONSES}
        label="Sensor response"
        description="How fast the effect follows the room."
      />
      <SettingChoice
        field="strength"
        values={STRENGTHS}
        label="Effect strength"
        description="How hard the picture reacts to it."
      />
      <SettingSwitch
        field="watermark"
        label="Watermark"
        description="A small name in the photo's corner."
      />
      {soundOff && <MicrophoneRow />}
    </Card>
  );
}
