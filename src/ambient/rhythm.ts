import {MIC_FRAME_MS} from '../device/microphone';

export const RHYTHM_FRAMES = 4000 / MIC_FRAME_MS;

const SHORTEST_LAG = 250 / MIC_FRAME_MS;
const LONGEST_LAG = 1500 / MIC_FRAME_MS;

/** About 1 dB. Room hiss wavers less, and any beat found in it is chance. */
const FLAT_DEVIATION = 0.025;

/** How regularly the unsmoothed noise repeats, from 0 to 1. */
export function rhythmOf(noises: readonly number[]): number {
  const count = noises.length;
  const mean = noises.reduce((sum, noise) => sum + noise, 0) / count;
  const swings = noises.map(noise => noise - mean);

  function correlationAt(lag: number): number {
    let sum = 0;
    for (let i = lag; i < count; i++) {
      sum += swings[i] * swings[i - lag];
    }
    return sum;
  }

  const energy = correlationAt(0);
  if (energy <= count * FLAT_DEVIATION ** 2) {
    return 0;
  }
  let highest = 0;
  for (let lag = SHORTEST_LAG; lag <= LONGEST_LAG; lag++) {
    highest = Math.max(highest, correlationAt(lag));
  }
  return highest / energy;
}
