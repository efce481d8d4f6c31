import type {SkImage} from '@shopify/react-native-skia';
import {scheduleOnRN} from 'react-native-worklets';
import type {FrameWorklet} from '../device/camera';
import type {Gpu, SharedCell} from '../device/threads';
import {drawFrame, type DrawnFrame, type View} from './drawFrame';
import {perRuntime} from './perRuntime';
import {
  emptySceneMemory,
  forgetScene,
  forgetTrail,
  readSample,
  type SceneMemory,
} from './sceneMemory';
import {readBack} from './surfaces';

/** The JS thread's request for one frame. */
export interface FrameOrder extends View {
  /** Counts orders. Each is drawn once, so only one frame is ever in flight. */
  serial: number;
  /** Counts starts of the camera. */
  run: number;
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

/** Copies what the JS thread needs out of this thread's GPU context. */
function handOver(
  gpu: Gpu,
  memory: SceneMemory,
  {texture, sampled}: DrawnFrame,
): PaintedFrame {
  'worklet';
  const copies = [readBack(texture)];
  // Disposing an image ends it for all who hold it, so each gets a new handle.
  const copy = (image: SkImage | null) => {
    const handle = image?.makeNonTextureImage() ?? null;
    if (handle) {
      copies.push(handle);
    }
    return handle;
  };
  try {
    const sample = sampled && {
      rgba: readSample(gpu, sampled),
      frame: copy(sampled),
      trail: copy(memory.trail),
    };
    return {picture: copies[0], sample};
  } catch (error) {
    copies.forEach(image => image.dispose());
    throw error;
  }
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
      const painted = handOver(
        gpu,
        memory,
        drawFrame(gpu, memory, frame, order, startedAt),
      );
      report = {painted, costMs: performance.now() - startedAt};
    } catch (error) {
      report = {fault: String(error)};
    }
    scheduleOnRN(deliver, order, report);
  };
}
