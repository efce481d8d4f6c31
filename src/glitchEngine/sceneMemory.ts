import {AlphaType, ColorType, type SkImage} from '@shopify/react-native-skia';
import type {Hold} from '../device/camera';
import type {Gpu} from '../device/threads';
import {drawAveraged} from './averaging';
import {withDisposal} from './disposal';
import {sizeOf, turnCanvas, turnedSize, withShortSide} from './geometry';
import {readBack, renderScratch} from './surfaces';
import {advanceTrail, TRAIL_SIDE} from './trail';

export const SAMPLE_EVERY_MS = 100;

const SAMPLE_SIZE = {width: 64, height: 64};

/** Long enough for a slow walker to get further than a trembling hand does. */
const SAMPLES_TO_LOOK_BACK = 3;

/** What the frame thread remembers, in main memory so that copies can leave. */
export interface SceneMemory {
  /** Small unprocessed frames, oldest first. */
  frames: SkImage[];
  trail: SkImage | null;
  sampledAt: number;
}

export function emptySceneMemory(): SceneMemory {
  'worklet';
  return {frames: [], trail: null, sampledAt: -Infinity};
}

export function forgetTrail(memory: SceneMemory): void {
  'worklet';
  memory.trail?.dispose();
  memory.trail = null;
}

export function forgetScene(memory: SceneMemory): void {
  'worklet';
  forgetTrail(memory);
  memory.frames.splice(0).forEach(frame => frame.dispose());
  memory.sampledAt = -Infinity;
}

/** True once in each tenth of a second, whatever the frame rate. */
export function sampleIsDue(memory: SceneMemory, now: number): boolean {
  'worklet';
  return (
    Math.floor(now / SAMPLE_EVERY_MS) >
    Math.floor(memory.sampledAt / SAMPLE_EVERY_MS)
  );
}

/** Takes in the upright photo, and gives the small frame that it keeps of it. */
export function rememberScene(
  gpu: Gpu,
  memory: SceneMemory,
  {photo, hold, now}: {photo: SkImage; hold: Hold; now: number},
): SkImage {
  'worklet';
  const upright = withShortSide(sizeOf(photo), TRAIL_SIDE);
  const onScreen = turnedSize(upright, hold);
  // As it stands on the screen, so that turning the phone is no sudden change.
  const present = readBack(
    renderScratch(gpu, 'scene', onScreen, canvas => {
      turnCanvas(canvas, onScreen, -hold);
      drawAveraged(canvas, gpu, photo, upright);
    }),
  );
  const elapsedMs = now - memory.sampledAt;
  memory.sampledAt = now;
  if (memory.frames.push(present) > SAMPLES_TO_LOOK_BACK + 1) {
    memory.frames.shift()?.dispose();
  }
  const [earlier] = memory.frames;
  const step = {present, earlier, hold, trail: memory.trail, elapsedMs};
  const trail = advanceTrail(gpu, step);
  forgetTrail(memory);
  memory.trail = trail;
  return present;
}

/** The 64×64 RGBA pixels that light, movement and colourfulness are read from. */
export function readSample(gpu: Gpu, frame: SkImage): Uint8Array {
  'worklet';
  const sample = renderScratch(gpu, 'sample', SAMPLE_SIZE, canvas =>
    drawAveraged(canvas, gpu, frame, SAMPLE_SIZE),
  );
  const pixels = withDisposal(own =>
    own(readBack(sample)).readPixels(0, 0, {
      ...SAMPLE_SIZE,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
    }),
  );
  if (!pixels) {
    throw new Error("The scene couldn't be read");
  }
  return pixels as Uint8Array;
}
