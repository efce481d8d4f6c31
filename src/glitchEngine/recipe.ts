import type {ControlState} from '../ambient/controls';
import type {Nudges} from './nudges';
import type {StyleId} from './styleIds';

export const STRENGTHS = ['subtle', 'normal', 'strong'] as const;

export type Strength = (typeof STRENGTHS)[number];

/**
 * All that decides how a picture is distorted. It is plain data, so it crosses
 * threads, and an equal recipe gives an equal picture at any size.
 */
export interface Recipe {
  readonly styleId: StyleId;
  /** Unsigned, 32 bits. */
  readonly seed: number;
  /** Seconds of the pattern's own animation, from `advanceClock`. */
  readonly clock: number;
  /** From `followPitch`. Without it, the pitch is that of `controls`. */
  readonly pitch?: number;
  readonly controls: Readonly<ControlState>;
  readonly nudges: Nudges;
  readonly strength: Strength;
}
