import {MIC_FRAME_MS, type MicFrame} from '../device/microphone';
import {clampToUnit} from './clamp';
import {RHYTHM_FRAMES, rhythmOf} from './rhythm';
import {NEVER, smooth, type SensorResponse} from './smoothing';
import {measureSound, SILENCE, type SoundMeasure} from './soundFrame';

const FLOOR_FRAMES = 10_000 / MIC_FRAME_MS;
const WARM_UP_FRAMES = 500 / MIC_FRAME_MS;
const NOISE_RANGE_DB = 40;
const LATE_MS = 150;

export interface Sound extends SoundMeasure {
  noise: number;
}

/** All that is kept of the microphone: levels and band shares, never samples. */
export interface Hearing {
  framesSinceOpening: number;
  levels: readonly number[];
  noises: readonly number[];
  /** The last frame that counted, unsmoothed. Null without a microphone. */
  latest: Sound | null;
  heardAt: number;
  smoothed: Sound;
  rhythm: number;
}

export const NOTHING_HEARD: Hearing = {
  framesSinceOpening: 0,
  levels: [],
  noises: [],
  latest: null,
  heardAt: NEVER,
  smoothed: {...SILENCE, noise: 0},
  rhythm: 0,
};

/** The 10th percentile, by nearest rank. */
function floorOf(levels: readonly number[]): number {
  return new Float64Array(levels).sort()[Math.ceil(levels.length / 10) - 1];
}

function record(
  hearing: Hearing,
  measure: SoundMeasure,
  heardAt: number,
  response: SensorResponse,
): Hearing {
  const levels = hearing.levels.concat(measure.levelDb).slice(-FLOOR_FRAMES);
  const aboveFloorDb = measure.levelDb - floorOf(levels);
  const noise = clampToUnit(aboveFloorDb / NOISE_RANGE_DB);
  const noises = hearing.noises.concat(noise).slice(-RHYTHM_FRAMES);
  const latest = {...measure, noise};
  const elapsedMs = heardAt - hearing.heardAt;
  const follow = (key: keyof Sound) =>
    smooth(hearing.smoothed[key], latest[key], elapsedMs, response);
  return {
    ...hearing,
    levels,
    noises,
    latest,
    heardAt,
    rhythm: rhythmOf(noises),
    smoothed: {
      noise: follow('noise'),
      levelDb: follow('levelDb'),
      bass: follow('bass'),
      mid: follow('mid'),
      treble: follow('treble'),
    },
  };
}

/** A frame that is skipped leaves every reading as it was. */
export function hear(
  hearing: Hearing,
  {samples, sampleRate, heardAt}: MicFrame,
  now: number,
  response: SensorResponse,
): Hearing {
  const framesSinceOpening = hearing.framesSinceOpening + 1;
  const counted = {...hearing, framesSinceOpening};
  const measure =
    now - heardAt > LATE_MS ? null : measureSound(samples, sampleRate);
  // Microphones open with zeros, which would sink the floor and pin noise at 1.
  const warmingUp = measure === SILENCE && framesSinceOpening <= WARM_UP_FRAMES;
  return measure && !warmingUp
    ? record(counted, measure, heardAt, response)
    : counted;
}

/** The floor is kept: the room is the same when the microphone opens again. */
export function stopHearing({levels}: Hearing): Hearing {
  return {...NOTHING_HEARD, levels};
}
