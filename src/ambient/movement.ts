import {clampToUnit} from './clamp';
import {NEVER, smooth, type SensorResponse} from './smoothing';

const FULL_TURN_RATE = 3;

/** The gyroscope and the camera report at their own rates. */
interface Sources {
  /** In rad/s. */
  turnRate: number;
  frameDiff: number;
}

export interface Movement extends Sources {
  motion: number;
  movedAt: number;
}

export const AT_REST: Movement = {
  turnRate: 0,
  frameDiff: 0,
  motion: 0,
  movedAt: NEVER,
};

export function move(
  movement: Movement,
  reading: Partial<Sources>,
  now: number,
  response: SensorResponse,
): Movement {
  const {turnRate = movement.turnRate, frameDiff = movement.frameDiff} =
    reading;
  const target = clampToUnit(
    (0.6 * turnRate) / FULL_TURN_RATE + 0.4 * frameDiff,
  );
  return {
    turnRate,
    frameDiff,
    motion: smooth(movement.motion, target, now - movement.movedAt, response),
    movedAt: now,
  };
}
