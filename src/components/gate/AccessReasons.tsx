import {Card} from '../common/Card';
import {Fact} from '../common/Fact';

export function AccessReasons() {
  return (
    <Card>
      <Fact
        icon="camera-outline"
        title="Camera"
        tag="Required"
        text="Takes the picture, and senses light and movement."
      />
      <Fact
        icon="microphone-outline"
        title="Microphone"
        tag="Optional"
        text="Senses how loud the room is. Sound is never recorded."
      />
      <Fact
        icon="shield-check-outline"
        title="All on this phone"
        text="No account, ads or network."
      />
    </Card>
  );
}
