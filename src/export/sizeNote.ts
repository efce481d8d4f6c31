import type {Size} from '../glitchEngine/geometry';
import {QUALITY_LEVELS, type Quality} from './options';

/** Cameras round their sizes up: a "12 MP" still may have 11.8. */
const NEAR_ENOUGH = 0.95;

export function megapixelsText({width, height}: Size): string {
  return `${Math.max(1, Math.round((width * height) / 1e5)) / 10} MP`;
}

/** Says why, when the shot is smaller than the chosen quality allows. */
export function shortfallNote(
  source: Size,
  quality: Quality,
  largestStill: boolean,
): string | undefined {
  const allowed = QUALITY_LEVELS[quality].megapixels * 1e6;
  if (source.width * source.height >= allowed * NEAR_ENOUGH) {
    return undefined;
  }
  const taken = `This shot was taken at ${megapixelsText(source)}`;
  return quality === 'maximum' && !largestStill
    ? `${taken}. The next will use the camera's largest size.`
    : `${taken}, and is never enlarged.`;
}
