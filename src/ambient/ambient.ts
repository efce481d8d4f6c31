import type {Facing} from '../device/camera';
import type {ControlState} from './controls';
import type {ContextCues} from './cues';
import {NOTHING_HEARD, type Hearing} from './hearing';
import {moonAt} from './moon';
import {AT_REST, type Movement} from './movement';
import {headingOf, UNKNOWN_POSTURE, type Posture} from './posture';
import {NOTHING_SEEN, type Sight} from './sight';

/** All that the app knows of its surroundings. */
export interface Ambient {
  hearing: Hearing;
  sight: Sight;
  movement: Movement;
  posture: Posture;
}

export const NOTHING_SENSED: Ambient = {
  hearing: NOTHING_HEARD,
  sight: NOTHING_SEEN,
  movement: AT_REST,
  posture: UNKNOWN_POSTURE,
};

export function controlsOf({hearing, sight, movement}: Ambient): ControlState {
  return {
    ...hearing.smoothed,
    light: sight.light,
    motion: movement.motion,
    micAvailable: hearing.latest !== null,
  };
}

export function cuesOf(
  {hearing, sight, posture}: Ambient,
  facing: Facing,
  timestamp: Date,
): ContextCues {
  return {
    timestamp,
    ...moonAt(timestamp),
    headingDeg: headingOf(posture, facing),
    rhythm: hearing.rhythm,
    soundTilt: hearing.smoothed.treble - hearing.smoothed.bass,
    colourfulness: sight.colourfulness,
  };
}
