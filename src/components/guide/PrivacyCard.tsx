import {Card} from '../common/Card';
import {Fact} from '../common/Fact';

export function PrivacyCard() {
  return (
    <Card icon="shield-check-outline" title="What is kept">
      <Fact
        icon="image-check-outline"
        title="Only what you save"
        text="The photos you save, and your settings. Photos carry no location or hidden data."
      />
      <Fact
        icon="microphone-off"
        title="Never sound"
        text="Only its level and its bass, mid and treble are read. The readings are relative, not calibrated."
      />
      <Fact
        icon="moon-waxing-crescent"
        title="Not the small cues"
        text="Time, date, moon phase, heading, rhythm and colourfulness nudge each pattern, and are then forgotten. Only a context line that you turn on prints some of them."
      />
      <Fact
        icon="cloud-off-outline"
        title="Nothing online"
        text="There is no account, advertising, analytics or network access."
      />
    </Card>
  );
}
