import type {SkImage} from '@shopify/react-native-skia';
import type {CameraFrame, Hold} from '../device/camera';
import type {Gpu} from '../device/threads';
import {withDisposal} from './disposal';
import {drawGlitch} from './drawGlitch';
import {drawFitted} from './fitPhoto';
import {
  shortSideOf,
  sizeOf,
  thenTurned,
  turnCanvas,
  turnedSize,
  withShortSide,
} from './geometry';
import type {Recipe} from './recipe';
import {rememberScene, sampleIsDue, type SceneMemory} from './sceneMemory';
import {renderScratch} from './surfaces';

export interface View {
  recipe: Recipe;
  hold: Hold;
  /** The most pixels that the picture's short side may have. */
  shortSide: number;
}

export interface DrawnFrame {
  /** As it stands on the screen. The caller disposes it. */
  texture: SkImage;
  /** The memory's small copy of this frame, when it took one. */
  sampled: SkImage | null;
}

/** The pattern is laid out on the upright photo, then turned back for the screen. */
export function drawFrame(
  gpu: Gpu,
  memory: SceneMemory,
  frame: CameraFrame,
  {recipe, hold, shortSide}: View,
  now: number,
): DrawnFrame {
  'worklet';
  const orientation = thenTurned(frame.orientation, hold);
  const whole = turnedSize(sizeOf(frame.image), orientation.turns);
  const tooLarge = shortSideOf(whole) > shortSide;
  const upright = tooLarge ? withShortSide(whole, shortSide) : whole;
  const onScreen = turnedSize(upright, hold);

  return withDisposal(own => {
    const photo =
      tooLarge || orientation.turns !== 0 || orientation.mirrored
        ? own(
            renderScratch(gpu, 'upright', upright, canvas =>
              drawFitted(canvas, frame.image, upright, orientation),
            ),
          )
        : frame.image;
    const sampled = sampleIsDue(memory, now)
      ? rememberScene(gpu, memory, {photo, hold, now})
      : null;
    const texture = renderScratch(gpu, 'viewfinder', onScreen, canvas => {
      turnCanvas(canvas, onScreen, -hold);
      drawGlitch(canvas, gpu, {photo, trail: memory.trail}, recipe);
    });
    return {texture, sampled};
  });
}
