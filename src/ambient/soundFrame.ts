import {NEUTRAL_CONTROLS, SILENCE_DB, type ControlState} from './controls';

export type SoundMeasure = Pick<
  ControlState,
  'levelDb' | 'bass' | 'mid' | 'treble'
>;

const BASS_BELOW_HZ = 250;
const TREBLE_ABOVE_HZ = 4000;

/** Far under any microphone's own hiss: all that rounding leaves of an offset. */
const NO_POWER = 1e-20;

export const SILENCE: SoundMeasure = {
  levelDb: SILENCE_DB,
  bass: NEUTRAL_CONTROLS.bass,
  mid: NEUTRAL_CONTROLS.mid,
  treble: NEUTRAL_CONTROLS.treble,
};

/** A second-order Butterworth pair. Its two sides' energies sum to the input's. */
function crossover(cutHz: number, sampleRate: number) {
  if (2 * cutHz >= sampleRate) {
    return {a1: 0, a2: 0, lowGain: 1 / 4, highGain: 0};
  }
  const k = Math.tan((Math.PI * cutHz) / sampleRate);
  const highGain = 1 / (1 + Math.SQRT2 * k + k * k);
  return {
    a1: 2 * (k * k - 1) * highGain,
    a2: (1 - Math.SQRT2 * k + k * k) * highGain,
    lowGain: k * k * highGain,
    highGain,
  };
}

function meanOf(samples: Float32Array): number {
  const count = samples.length;
  let sum = 0;
  for (let i = 0; i < count; i++) {
    sum += samples[i];
  }
  return sum / count;
}

/** One loop over plain locals, because a phone interprets it for each sample. */
function energiesOf(samples: Float32Array, sampleRate: number) {
  const {a1: l1, a2: l2, lowGain} = crossover(BASS_BELOW_HZ, sampleRate);
  const {a1: h1, a2: h2, highGain} = crossover(TREBLE_ABOVE_HZ, sampleRate);
  const offset = meanOf(samples);
  const count = samples.length;
  let [total, bass, treble, low1, low2, high1, high2] = [0, 0, 0, 0, 0, 0, 0];
  for (let i = 0; i < count; i++) {
    const x = samples[i] - offset;
    const low = x - l1 * low1 - l2 * low2;
    const high = x - h1 * high1 - h2 * high2;
    const below = low + low1 + low1 + low2;
    const above = high - high1 - high1 + high2;
    low2 = low1;
    low1 = low;
    high2 = high1;
    high1 = high;
    total += x * x;
    bass += below * below;
    treble += above * above;
  }
  return {total, bass: bass * lowGain ** 2, treble: treble * highGain ** 2};
}

/** Null for a frame that is empty or holds something other than numbers. */
export function measureSound(
  samples: Float32Array,
  sampleRate: number,
): SoundMeasure | null {
  const {total, bass, treble} = energiesOf(samples, sampleRate);
  const power = total / samples.length;
  if (!Number.isFinite(power + bass + treble)) {
    return null;
  }
  if (power < NO_POWER) {
    return SILENCE;
  }
  const mid = Math.max(0, total - bass - treble);
  const sum = bass + mid + treble;
  return {
    levelDb: Math.max(SILENCE_DB, 10 * Math.log10(power)),
    bass: bass / sum,
    mid: mid / sum,
    treble: treble / sum,
  };
}
