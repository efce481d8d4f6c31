import type {SkImage} from '@shopify/react-native-skia';
import {scheduleOnRN} from 'react-native-worklets';
import type {CameraFrame, FrameWorklet, Hold} from '../device/camera';
import type {Gpu, SharedCell} from '../device/threads';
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
import {perRuntime} from './perRuntime';
import type {Recipe} from './recipe';
import {
  emptySceneMemory,
  forgetScene,
  forgetTrail,
  readSample,
  rememberScene,
  sampleIsDue,
  type SceneMemory,
} from './sceneMemory';
import {readBack, renderScratch} from './surfaces';

/** The JS thread's request for one frame. */
export interface FrameOrder {
  /** Counts orders. Each is drawn once, so only one frame is ever in flight. */
  serial: number;
  /** Counts starts of the camera. */
  run: number;
  recipe: Recipe;
  hold: Hold;
  shortSide: number;
}

export interface SceneSample {
  rgba: Uint8Array;
  frame: SkImage | null;
  trail: SkImage | null;
}

/** The receiver owns its images. */
export interface PaintedFrame {
  picture: SkImage;
  sample: SceneSample | null;
}

export type FrameReport =
  {painted: PaintedFrame; costMs: number} | {fault: string};

export function paintFrame(
  gpu: Gpu,
  memory: SceneMemory,
  frame: CameraFrame,
  order: Pick<FrameOrder, 'recipe' | 'hold' | 'shortSide'>,
  now: number,
): PaintedFrame {
  'worklet';
  const {hold, recipe} = order;
  const orientation = thenTurned(frame.orientation, hold);
  const whole = turnedSize(sizeOf(frame.image), orientation.turns);
  const tooLarge = shortSideOf(whole) > order.shortSide;
  const upright = tooLarge ? withShortSide(whole, order.shortSide) : whole;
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
    const small = sampleIsDue(memory, now)
      ? rememberScene(gpu, memory, {photo, hold, now})
      : null;
    const rgba = small && readSample(gpu, small);
    const picture = readBack(
      renderScratch(gpu, 'viewfinder', onScreen, canvas => {
        turnCanvas(canvas, onScreen, -hold);
        drawGlitch(canvas, gpu, {photo, trail: memory.trail}, recipe);
      }),
    );
    // Disposing an image ends it for all who hold it, so these are new handles.
    const sample = rgba && {
      rgba,
      frame: small.makeNonTextureImage(),
      trail: memory.trail?.makeNonTextureImage() ?? null,
    };
    return {picture, sample};
  });
}

export function createFrameWorklet(
  gpu: Gpu,
  orders: SharedCell<FrameOrder | null>,
  deliver: (order: FrameOrder, report: FrameReport) => void,
): FrameWorklet {
  return frame => {
    'worklet';
    const order = orders.getBlocking();
    const state = perRuntime('frames', () => ({
      memory: emptySceneMemory(),
      drawn: null as FrameOrder | null,
    }));
    const {memory, drawn} = state;
    if (!order || order.serial === drawn?.serial) {
      return;
    }
    state.drawn = order;
    if (order.run !== drawn?.run) {
      forgetScene(memory);
    } else if (order.hold !== drawn.hold) {
      forgetTrail(memory);
    }
    const startedAt = performance.now();
    let report: FrameReport;
    try {
      const painted = paintFrame(gpu, memory, frame, order, startedAt);
      report = {painted, costMs: performance.now() - startedAt};
    } catch (error) {
      report = {fault: String(error)};
    }
    scheduleOnRN(deliver, order, report);
  };
}
