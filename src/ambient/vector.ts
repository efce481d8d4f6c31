import type {Vector} from '../device/sensors';

export function lengthOf({x, y, z}: Vector): number {
  return Math.hypot(x, y, z);
}

export function cross(a: Vector, b: Vector): Vector {
  return {
    x: a.y * b.z - a.z * b.y,
    y: a.z * b.x - a.x * b.z,
    z: a.x * b.y - a.y * b.x,
  };
}

/** Clockwise from straight ahead, from 0 up to 360. */
export function bearingDeg(rightward: number, ahead: number): number {
  return ((Math.atan2(rightward, ahead) * 180) / Math.PI + 360) % 360;
}
