import {Card} from '../common/Card';
import {Fact} from '../common/Fact';

export function GesturesCard() {
  return (
    <Card icon="gesture-tap" title="Ways to shoot">
      <Fact
        icon="gesture-swipe-horizontal"
        title="Swipe for a style"
        text="Swipe across the viewfinder, or tap the style's name to see all nine."
      />
      <Fact
        icon="gesture-spread"
        title="Pinch and tap"
        text="Pinch to zoom. Tap the picture to focus and expose there."
      />
      <Fact
        icon="camera-burst"
        title="Hold for a burst"
        text="Hold the shutter for four shots, then keep the best."
      />
      <Fact
        icon="hand-clap"
        title="Auto shot"
        text="Arm it, and it fires once: at a sound after a quiet second, or when the scene changes suddenly."
      />
      <Fact
        icon="gesture-tap-hold"
        title="Hold to compare"
        text="After a shot, press and hold the photo to see the original."
      />
    </Card>
  );
}
