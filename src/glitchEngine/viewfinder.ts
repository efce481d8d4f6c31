import type {SkImage} from '@shopify/react-native-skia';
import type {FrameWorklet, Hold} from '../device/camera';
import type {Device} from '../device/device';
import {
  createFrameWorklet,
  type FrameOrder,
  type FrameReport,
  type SceneSample,
} from './frameWorklet';
import {FULL_PACE, pace, SHORT_SIDES} from './pacing';
import type {Recipe} from './recipe';

export interface ViewfinderListener {
  /** Asked before each frame. */
  nextView(): {recipe: Recipe; hold: Hold};
  /** As it stands on the screen. The listener disposes it. */
  onPicture(picture: SkImage): void;
  /** The unprocessed scene at 64×64, ten times a second. */
  onScene(rgba: Uint8Array): void;
  onFault(message: string): void;
}

export interface Viewfinder {
  onFrame: FrameWorklet;
  /** Call it whenever the camera starts, resumes or switches. */
  restart(): void;
  /** Upright for the hold. The caller disposes it. */
  copyTrail(): SkImage | null;
  /** Small and unprocessed. The caller disposes it. */
  copyScene(): SkImage | null;
}

// The frame runtime outlives a viewfinder, so no two may share a number.
let lastSerial = 0;

function disposeSample(sample: SceneSample | null): void {
  sample?.frame?.dispose();
  sample?.trail?.dispose();
}

/** The JS thread's side of the live picture: it orders one frame at a time. */
export function createViewfinder(
  {threads, gpu}: Pick<Device, 'threads' | 'gpu'>,
  listener: ViewfinderListener,
): Viewfinder {
  const orders = threads.createCell<FrameOrder | null>(null);
  let run = 0;
  let pacing = FULL_PACE;
  let latest: SceneSample | null = null;
  let latestHold: Hold = 0;
  let orderedHold: Hold = 0;

  function orderFrame(): void {
    const {recipe, hold} = listener.nextView();
    const shortSide = SHORT_SIDES[pacing.step];
    orderedHold = hold;
    orders.setBlocking({serial: ++lastSerial, run, recipe, hold, shortSide});
  }

  function receive(order: FrameOrder, report: FrameReport): void {
    if ('fault' in report) {
      listener.onFault(report.fault);
      return;
    }
    const {picture, sample} = report.painted;
    pacing = pace(pacing, report.costMs);
    listener.onPicture(picture);
    if (sample) {
      disposeSample(latest);
      latest = sample;
      latestHold = order.hold;
      listener.onScene(sample.rgba);
    }
  }

  function deliver(order: FrameOrder, report: FrameReport): void {
    if (order.run === run) {
      receive(order, report);
      orderFrame();
    } else if ('painted' in report) {
      report.painted.picture.dispose();
      disposeSample(report.painted.sample);
    }
  }

  return {
    onFrame: createFrameWorklet(gpu, orders, deliver),
    restart() {
      run = ++lastSerial;
      disposeSample(latest);
      latest = null;
      orderFrame();
    },
    copyTrail: () =>
      (latestHold === orderedHold && latest?.trail?.makeNonTextureImage()) ||
      null,
    copyScene: () => latest?.frame?.makeNonTextureImage() ?? null,
  };
}
