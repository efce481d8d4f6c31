import type {SkImage} from '@shopify/react-native-skia';
import type {Gpu} from '../device/threads';
import {drawAveraged} from './averaging';
import {withDisposal} from './disposal';
import {sizeOf, withShortSide} from './geometry';
import {SAMPLE_EVERY_MS} from './sceneMemory';
import {renderImage} from './surfaces';
import {advanceTrail, TRAIL_SIDE} from './trail';

/** The trail, in main memory, that sweeping the phone across a still leaves. */
export function sweepTrail(gpu: Gpu, photo: SkImage, motion = 0.5): SkImage {
  'worklet';
  const size = withShortSide(sizeOf(photo), TRAIL_SIDE);
  return withDisposal(own => {
    const viewFrom = (source: SkImage, shift: number) =>
      own(
        renderImage(gpu, size, canvas => {
          canvas.translate(shift * TRAIL_SIDE, 0);
          drawAveraged(canvas, gpu, source, size);
        }),
      );
    const present = viewFrom(photo, 0);
    const stamp = (shift: number, trail: SkImage | null) =>
      advanceTrail(gpu, {
        present,
        earlier: viewFrom(present, shift),
        hold: 0,
        trail,
        elapsedMs: SAMPLE_EVERY_MS,
      });
    const step = 0.045 * Math.sqrt(motion);
    return stamp(step, own(stamp(2 * step, own(stamp(3 * step, null)))));
  });
}
