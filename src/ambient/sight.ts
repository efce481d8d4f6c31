import {NEUTRAL_CONTROLS} from './controls';
import {measureScene, type SceneMeasure} from './sceneFrame';
import {NEVER, smooth, type SensorResponse} from './smoothing';

const EXPOSURE_SETTLES_MS = 500;

export interface Sight {
  /** Unsmoothed. Null until the first frame since the camera started. */
  latest: SceneMeasure | null;
  firstSeenAt: number;
  seenAt: number;
  light: number;
  colourfulness: number;
}

export const NOTHING_SEEN: Sight = {
  latest: null,
  firstSeenAt: NEVER,
  seenAt: NEVER,
  light: NEUTRAL_CONTROLS.light,
  colourfulness: 0,
};

export function see(
  sight: Sight,
  rgba: Uint8Array,
  now: number,
  response: SensorResponse,
): Sight {
  const latest = measureScene(rgba, sight.latest?.lumas ?? null);
  const follow = (key: 'light' | 'colourfulness') =>
    smooth(sight[key], latest[key], now - sight.seenAt, response);
  return {
    latest,
    firstSeenAt: sight.latest ? sight.firstSeenAt : now,
    seenAt: now,
    light: follow('light'),
    colourfulness: follow('colourfulness'),
  };
}

/** The next frame is a first frame. Until then the last readings stand. */
export function blink(sight: Sight): Sight {
  return {...sight, latest: null, seenAt: NEVER};
}

/** The frame difference, or 0 while a camera that just started finds its exposure. */
export function settledFrameDiff({latest, firstSeenAt, seenAt}: Sight): number {
  return latest && seenAt - firstSeenAt > EXPOSURE_SETTLES_MS
    ? latest.frameDiff
    : 0;
}
