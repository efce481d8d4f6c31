import {exportPhoto} from '../../src/export/exportPhoto';
import type {ExportPrefs} from '../../src/export/options';
import {photoId} from '../../src/glitchEngine/signature';
import type {StyleId} from '../../src/glitchEngine/styleIds';
import {sweepTrail} from '../../src/glitchEngine/sweepTrail';
import {gpu} from '../device/gpu';
import {threads} from '../device/threads';
import {FIXED_CUES, fixedRecipe} from './fixedMoment';
import {openSubject} from './subject';

export interface RenderRequest {
  styleId: StyleId;
  seed: number;
  noise: number;
  /** The photo's own, unless given. */
  light?: number;
  motion: number;
  prefs: ExportPrefs;
  watermark: boolean;
}

export async function renderPhoto(base64: string, request: RenderRequest) {
  const subject = await openSubject(base64);
  const {styleId, seed, noise, motion, light = subject.light} = request;
  return exportPhoto({gpu, threads}, subject.photo, {
    ...request,
    capture: {
      id: photoId(seed, FIXED_CUES.timestamp),
      recipe: fixedRecipe(styleId, seed, {noise, light, motion}),
      cues: FIXED_CUES,
      trail: motion > 0 ? sweepTrail(gpu, subject.photo, motion) : null,
    },
  });
}
