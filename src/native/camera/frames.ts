import {Skia} from '@shopify/react-native-skia';
import {Platform} from 'react-native';
import {
  CommonResolutions,
  VisionCamera,
  type CameraFrameOutput,
  type Frame,
} from 'react-native-vision-camera';
import {createWorkletRuntimeForThread} from 'react-native-vision-camera-worklets';
import {scheduleOnRN, scheduleOnRuntime} from 'react-native-worklets';
import type {FrameWorklet, Orientation} from '../../device/camera';

/** Told at the first frame that reaches Skia, and when none does any more. */
type Verdict = (reachesSkia: boolean, orientation: Orientation) => void;

const TURNS = {up: 0, left: 1, down: 2, right: 3} as const;

/** Half a second of them. Fewer in a row are a hiccup. */
const FAILURES_TO_GIVE_UP = 15;

export const frameOutput = VisionCamera.createFrameOutput({
  targetResolution: CommonResolutions.HD_4_3,
  pixelFormat: Platform.OS === 'ios' ? 'yuv' : 'native',
  // An iOS frame that is both turned and mirrored doesn't say in which order.
  enablePhysicalBufferRotation: Platform.OS === 'ios',
  // Otherwise the mode with the largest stills streams 12 MP frames on iOS.
  enablePreviewSizedOutputBuffers: true,
  enableCameraMatrixDelivery: false,
  allowDeferredStart: false,
  dropFramesWhileBusy: true,
});

// A runtime is never freed, so there is one for the life of the process.
const runtime = createWorkletRuntimeForThread(frameOutput.thread);

function handToSkia(
  frame: Frame,
  orientation: Orientation,
  onFrame: FrameWorklet,
): void {
  'worklet';
  const buffer = frame.getNativeBuffer();
  try {
    // Before any other Skia call: on iOS it picks the camera's GPU context.
    const image = Skia.Image.MakeImageFromNativeBuffer(buffer.pointer);
    try {
      onFrame({image, orientation});
    } finally {
      image.dispose();
    }
  } finally {
    buffer.release();
  }
}

function receiveFrames(
  output: CameraFrameOutput,
  onFrame: FrameWorklet,
  onVerdict: Verdict,
): void {
  'worklet';
  let hasReached = false;
  let failures = 0;
  output.setOnFrameCallback(frame => {
    const orientation = {
      turns: TURNS[frame.orientation],
      mirrored: frame.isMirrored,
    };
    // An error that left this callback would end the process.
    try {
      handToSkia(frame, orientation, onFrame);
      failures = 0;
      if (!hasReached) {
        hasReached = true;
        scheduleOnRN(onVerdict, true, orientation);
      }
    } catch {
      if (++failures === FAILURES_TO_GIVE_UP) {
        scheduleOnRN(onVerdict, false, orientation);
      }
    }
    frame.dispose();
    return true;
  });
}

function ignoreFrames(output: CameraFrameOutput): void {
  'worklet';
  output.setOnFrameCallback(undefined);
}

export function startFrames(onFrame: FrameWorklet, onVerdict: Verdict): void {
  scheduleOnRuntime(runtime, receiveFrames, frameOutput, onFrame, onVerdict);
}

export function stopFrames(): void {
  scheduleOnRuntime(runtime, ignoreFrames, frameOutput);
}
