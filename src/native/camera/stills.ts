import {
  CommonResolutions,
  VisionCamera,
  type CameraDevice,
  type CameraPhotoOutput,
  type QualityPrioritization,
  type Size,
} from 'react-native-vision-camera';
import type {Hold} from '../../device/camera';
import {MAX_TEXTURE_SIDE} from '../../device/threads';
import {nameOfTurns, screenTurns} from '../screenTurns';
import {removeEmptyStills} from '../tempFiles';

const TWELVE_MEGAPIXELS = CommonResolutions.UHD_4_3;

const outputs = new Map<string, CameraPhotoOutput>();
const owingAStill = new Set<CameraPhotoOutput>();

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

function outputFor(
  lens: CameraDevice,
  mode: QualityPrioritization,
): CameraPhotoOutput {
  const key = `${lens.id} ${mode}`;
  const output =
    outputs.get(key) ??
    VisionCamera.createPhotoOutput({
      // iOS would choose HEIC, which Skia can't decode.
      containerFormat: 'jpeg',
      quality: 0.97,
      qualityPrioritization: mode,
      targetResolution:
        mode === 'quality' ? largestSize(lens) : TWELVE_MEGAPIXELS,
    });
  outputs.set(key, output);
  return output;
}

export function stillOutput(
  lens: CameraDevice,
  largest: boolean,
): CameraPhotoOutput {
  if (largest) {
    return outputFor(lens, 'quality');
  }
  const fastest =
    lens.supportsSpeedQualityPrioritization && outputFor(lens, 'speed');
  // Some Android phones offer that mode, and then never deliver a still in it.
  return fastest && !owingAStill.has(fastest)
    ? fastest
    : outputFor(lens, 'balanced');
}

export async function captureStill(
  output: CameraPhotoOutput,
  hold: Hold,
): Promise<string> {
  output.outputOrientation = nameOfTurns(screenTurns() + hold);
  owingAStill.add(output);
  try {
    const {filePath} = await output.capturePhotoToFile(
      {flashMode: 'off', enableShutterSound: false},
      {},
    );
    owingAStill.delete(output);
    return `file://${filePath}`;
  } catch (error) {
    // Android makes the file before it shoots.
    await removeEmptyStills();
    throw error;
  }
}
