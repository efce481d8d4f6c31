import {MIC_FRAME_MS} from '../device/microphone';

/** A backlog comes in a rush, so this many at the sound's own pace are fresh. */
const STEADY_FRAMES = 3;

/**
 * The recorder counts only the sound that it has given. This turns that count
 * into clock time, also after a gap in the sound, which the count leaves out.
 */
export function createHearingClock() {
  let beganAt = Infinity;
  let lastArrival = -Infinity;
  let steadyFrames = 0;
  return (soundMs: number, now: number): number => {
    const pace = (now - lastArrival) / MIC_FRAME_MS;
    lastArrival = now;
    steadyFrames = pace > 0.7 && pace < 2 ? steadyFrames + 1 : 0;
    if (steadyFrames >= STEADY_FRAMES || now - soundMs < beganAt) {
      beganAt = now - soundMs;
    }
    return beganAt + soundMs;
  };
}
