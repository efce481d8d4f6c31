import type {Facing, Hold} from '../device/camera';
import type {Vector} from '../device/sensors';
import {NEVER, smooth} from './smoothing';
import {bearingDeg, cross, lengthOf} from './vector';

/** Within 25° of level, the lens points at no compass direction to speak of. */
const FLAT_COSINE = Math.cos((25 * Math.PI) / 180);

/** Under 45°, so that a phone held on the diagonal does not flip to and fro. */
const HOLD_WITHIN_DEG = 30;

/** In µT. A weaker level field, as at a magnetic pole, shows no north. */
const WEAKEST_FIELD = 1;

export interface Posture {
  /** The acceleration without the hand's jolts. */
  up: Vector;
  tiltedAt: number;
  hold: Hold;
  field: Vector;
}

const ZERO: Vector = {x: 0, y: 0, z: 0};

export const UNKNOWN_POSTURE: Posture = {
  up: ZERO,
  tiltedAt: NEVER,
  hold: 0,
  field: ZERO,
};

function liesFlat(up: Vector): boolean {
  return Math.abs(up.z) >= FLAT_COSINE * lengthOf(up);
}

function holdFor(up: Vector, previous: Hold): Hold {
  const turnedDeg = bearingDeg(-up.x, up.y);
  const turns = Math.round(turnedDeg / 90);
  const isClear = Math.abs(turnedDeg - 90 * turns) <= HOLD_WITHIN_DEG;
  return isClear && !liesFlat(up) ? ((turns % 4) as Hold) : previous;
}

export function tilt(
  posture: Posture,
  acceleration: Vector,
  now: number,
): Posture {
  const elapsedMs = now - posture.tiltedAt;
  const follow = (axis: keyof Vector) =>
    smooth(posture.up[axis], acceleration[axis], elapsedMs, 'normal');
  const up = {x: follow('x'), y: follow('y'), z: follow('z')};
  return {...posture, up, tiltedAt: now, hold: holdFor(up, posture.hold)};
}

/** Where the lens points or, with the phone lying flat, its top edge. */
export function headingOf({up, field}: Posture, facing: Facing): number | null {
  const gravity = lengthOf(up);
  const east = cross(field, up);
  if (lengthOf(east) <= WEAKEST_FIELD * gravity) {
    return null;
  }
  const north = cross(up, east);
  if (liesFlat(up)) {
    return bearingDeg(east.y, north.y / gravity);
  }
  const outward = facing === 'front' ? 1 : -1;
  return bearingDeg(outward * east.z, (outward * north.z) / gravity);
}
