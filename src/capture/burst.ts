import type {TempFiles} from '../device/files';
import {releaseCapture, type Capture} from './capture';

export const BURST_HOLD_MS = 400;
export const BURST_LENGTH = 4;

const SPACING_MS = 150;

/** Gives all four captures, or fails and leaves none behind. */
export async function takeBurst(
  takeOne: () => Promise<Capture>,
  tempFiles: TempFiles,
): Promise<Capture[]> {
  const captures: Capture[] = [];
  try {
    let spacing = Promise.resolve();
    while (captures.length < BURST_LENGTH) {
      await spacing;
      spacing = new Promise(resolve => setTimeout(resolve, SPACING_MS));
      captures.push(await takeOne());
    }
    return captures;
  } catch (error) {
    await Promise.all(captures.map(taken => releaseCapture(taken, tempFiles)));
    throw error;
  }
}
