import {NEUTRAL_CONTROLS, type ControlState} from '../../src/ambient/controls';
import type {ContextCues} from '../../src/ambient/cues';
import {moonAt} from '../../src/ambient/moon';
import {nudgesFrom} from '../../src/glitchEngine/nudges';
import type {Recipe} from '../../src/glitchEngine/recipe';
import type {StyleId} from '../../src/glitchEngine/styleIds';

const timestamp = new Date(2027, 0, 15, 18, 30);

/** With these and the clock fixed, equal arguments give equal pixels. */
export const FIXED_CUES: ContextCues = {
  timestamp,
  ...moonAt(timestamp),
  headingDeg: 247,
  rhythm: 0,
  soundTilt: 0,
  colourfulness: 0.5,
};

export function fixedRecipe(
  styleId: StyleId,
  seed: number,
  controls: Partial<ControlState>,
): Recipe {
  const levelDb = -60 + 40 * (controls.noise ?? 0);
  return {
    styleId,
    seed,
    clock: 3,
    controls: {...NEUTRAL_CONTROLS, micAvailable: true, levelDb, ...controls},
    nudges: nudgesFrom(FIXED_CUES),
    strength: 'normal',
  };
}
