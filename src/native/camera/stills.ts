import {
  CommonResolutions,
  VisionCamera,
  type CameraDevice,
  type CameraPhotoOutput,
  type Size,
} from 'react-native-vision-camera';
import type {Hold} from '../../device/camera';
import {MAX_TEXTURE_SIDE} from '../../device/threads';
import {nameOfTurns, screenTurns} from '../screenTurns';
import {removeEmptyStills} from '../tempFiles';

const TWELVE_MEGAPIXELS = CommonResolutions.UHD_4_3;

const outputs = new Map<string, CameraPhotoOutput>();

/** The viewfinder's shape, and small enough for one texture. */
function isDrawable({width, height}: Size): boolean {
  const long = Math.max(width, height);
  const short = Math.min(width, height);
  return long <= MAX_TEXTURE_SIDE && Math.abs(long / short - 4 / 3) < 0.02;
}

function largestSize(lens: CameraDevice): Size {
  const [largest = TWELVE_MEGAPIXELS] = lens
    .getSupportedResolutions('photo')
    .filter(isDrawable)
    .sort((a, b) => b.width * b.height - a.width * a.height);
  return largest;
}

function createOutput(lens: CameraDevice, largest: boolean) {
  const fastest = lens.supportsSpeedQualityPrioritization
    ? 'speed'
    : 'balanced';
  return VisionCamera.createPhotoOutput({
    // iOS would choose HEIC, which Skia can't decode.
    containerFormat: 'jpeg',
    quality: 0.97,
    qualityPrioritization: largest ? 'quality' : fastest,
    targetResolution: largest ? largestSize(lens) : TWELVE_MEGAPIXELS,
  });
}

export function stillOutput(
  lens: CameraDevice,
  largest: boolean,
): CameraPhotoOutput {
  const key = `${lens.id} ${largest}`;
  const output = outputs.get(key) ?? createOutput(lens, largest);
  outputs.set(key, output);
  return output;
}

export async function captureStill(
  output: CameraPhotoOutput,
  hold: Hold,
): Promise<string> {
  output.outputOrientation = nameOfTurns(screenTurns() + hold);
  try {
    const {filePath} = await output.capturePhotoToFile(
      {flashMode: 'off', enableShutterSound: false},
      {},
    );
    return `file://${filePath}`;
  } catch (error) {
    // Android makes the file before it shoots.
    await removeEmptyStills();
    throw error;
  }
}
