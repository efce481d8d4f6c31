import type {ContextCues} from '../ambient/cues';

export const MAX_NUDGE = 0.1;

/** What the cues do to a pattern. Each is a factor within `MAX_NUDGE` of 1. */
export interface Nudges {
  /** Scales the pattern. Only the calendar moves it, so it never twitches. */
  readonly size: number;
  /** Scales the base look's depth. */
  readonly depth: number;
  /** Scales what noise does, so these cues vanish in a quiet room. */
  readonly disturbance: number;
}

const TURN = 2 * Math.PI;

/** Each lean runs from -1 to 1, so their mean cannot pass the bound. */
function factor(...leans: number[]): number {
  const mean = leans.reduce((sum, lean) => sum + lean) / leans.length;
  return 1 + MAX_NUDGE * mean;
}

export function nudgesFrom(cues: ContextCues): Nudges {
  const time = cues.timestamp;
  const day = (time.getHours() + time.getMinutes() / 60) / 24;
  const year = (time.getMonth() + (time.getDate() - 1) / 31) / 12;
  const heading =
    cues.headingDeg === null ? 0 : Math.cos((cues.headingDeg / 360) * TURN);
  return {
    size: factor(
      Math.sin(day * TURN),
      Math.sin(year * TURN),
      -Math.cos(cues.moonPhase * TURN),
    ),
    depth: factor(heading, 2 * cues.colourfulness - 1),
    disturbance: factor(cues.rhythm, cues.soundTilt),
  };
}

export const NO_NUDGES: Nudges = {size: 1, depth: 1, disturbance: 1};
