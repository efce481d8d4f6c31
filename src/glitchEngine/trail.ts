import {BlendMode, Skia, type SkImage} from '@shopify/react-native-skia';
import type {Hold} from '../device/camera';
import type {Gpu} from '../device/threads';
import {withDisposal} from './disposal';
import {sizeOf, turnCanvas, turnedSize} from './geometry';
import {createImageShader, shadeCanvas} from './shading';
import {readBack, renderScratch} from './surfaces';

/** Pixels on the short side of the trail and of the frames it is built from. */
export const TRAIL_SIDE = 180;

const FADE_MS = 520;

// The subtraction takes an 8-bit value all the way to nothing.
const FADE = `
uniform shader trail;
uniform float kept;

half4 main(float2 xy) {
  float4 old = trail.eval(xy);
  return half4(old * max(kept - 0.02 / max(old.a, 0.001), 0));
}`;

// Something moved where each frame shows a colour that the other has nowhere
// near. Shake only swaps neighbours, and grain stays under the threshold.
const STAMP = `
uniform shader present;
uniform shader earlier;

const float SHAKE = 1.5;
const float GRAIN = 0.025;

float beyond(float3 colour, float3 a, float3 b, float3 c, float3 d, float3 e) {
  float3 low = min(min(min(a, b), min(c, d)), e);
  float3 high = max(max(max(a, b), max(c, d)), e);
  float3 excess = max(low - colour, colour - high);
  return max(excess.r, max(excess.g, excess.b));
}

half4 main(float2 xy) {
  float2 up = float2(SHAKE, -SHAKE);
  float3 now = present.eval(xy).rgb;
  float3 was = earlier.eval(xy).rgb;
  if (distance(now, was) < GRAIN) {
    return half4(0);
  }
  float gone = beyond(was, now,
    present.eval(xy + SHAKE).rgb, present.eval(xy - SHAKE).rgb,
    present.eval(xy + up).rgb, present.eval(xy - up).rgb);
  float came = beyond(now, was,
    earlier.eval(xy + SHAKE).rgb, earlier.eval(xy - SHAKE).rgb,
    earlier.eval(xy + up).rgb, earlier.eval(xy - up).rgb);
  return half4(float4(was, 1) * smoothstep(GRAIN, 0.12, min(gone, came)));
}`;

export interface TrailStep {
  /** Small unprocessed frames, as they stand on the screen. */
  present: SkImage;
  earlier: SkImage;
  hold: Hold;
  /** The trail so far, upright for the same hold. */
  trail: SkImage | null;
  elapsedMs: number;
}

/** Gives the next trail in main memory: upright, and clear where all is still. */
export function advanceTrail(gpu: Gpu, step: TrailStep): SkImage {
  'worklet';
  const {present, earlier, hold, trail} = step;
  const size = turnedSize(sizeOf(present), hold);
  const next = renderScratch(gpu, 'trail', size, canvas =>
    withDisposal(own => {
      canvas.clear(Skia.Color(0));
      if (trail) {
        shadeCanvas(canvas, {
          sksl: FADE,
          uniforms: [Math.exp(-step.elapsedMs / FADE_MS)],
          inputs: [own(createImageShader(trail, 'nearest'))],
        });
      }
      turnCanvas(canvas, size, hold);
      shadeCanvas(canvas, {
        sksl: STAMP,
        uniforms: [],
        inputs: [present, earlier].map(frame =>
          own(createImageShader(frame, 'smooth')),
        ),
        blendMode: BlendMode.SrcOver,
      });
    }),
  );
  return readBack(next);
}
