import type {Capture} from '../capture/capture';
import {drawSeed, photoId} from '../glitchEngine/signature';
import type {StyleId} from '../glitchEngine/styleIds';

/** Keeps the moment's readings, the seed and the photo ID. */
export function withStyle(capture: Capture, styleId: StyleId): Capture {
  return {...capture, recipe: {...capture.recipe, styleId}};
}

/** Keeps the moment's readings and the style. */
export function withNewPattern(capture: Capture, randomBits: number): Capture {
  const seed = drawSeed(randomBits, capture.cues);
  return {
    ...capture,
    id: photoId(seed, capture.cues.timestamp),
    recipe: {...capture.recipe, seed},
  };
}
