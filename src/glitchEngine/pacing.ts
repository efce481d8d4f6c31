/** The viewfinder's short side, in pixels. Photos are never affected. */
export const SHORT_SIDES = [720, 600, 480] as const;

/** Leaves a little of a thirtieth of a second for handing the picture over. */
const BUDGET_MS = 30;

/** Stepping up needs room to spare, or the size would swing to and fro. */
const STEP_UP_SHARE = 0.75;

const FRAMES_PER_VERDICT = 15;

export interface Pacing {
  step: number;
  costsMs: readonly number[];
}

export const FULL_PACE: Pacing = {step: 0, costsMs: []};

/**
 * Judges by drawing time, not frame rate, which a camera lowers in the dark;
 * and by the median, which ignores the frame that compiles a new style.
 */
export function pace(pacing: Pacing, costMs: number): Pacing {
  const {step} = pacing;
  const costsMs = [...pacing.costsMs, costMs];
  if (costsMs.length < FRAMES_PER_VERDICT) {
    return {step, costsMs};
  }
  const median = costsMs.sort((a, b) => a - b)[(FRAMES_PER_VERDICT - 1) / 2];
  if (median > BUDGET_MS) {
    return {step: Math.min(step + 1, SHORT_SIDES.length - 1), costsMs: []};
  }
  const sharper = Math.max(step - 1, 0);
  const sharperCost = median * (SHORT_SIDES[sharper] / SHORT_SIDES[step]) ** 2;
  const affordable = sharperCost < BUDGET_MS * STEP_UP_SHARE;
  return {step: affordable ? sharper : step, costsMs: []};
}
