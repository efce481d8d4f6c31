import type {
  SensorListener,
  SensorSource,
  Vector,
} from '../../src/device/sensors';
import {whileRunning} from '../world/activity';
import {onAct} from '../world/acts';
import {conditions, currentHold} from '../world/conditions';

const SAMPLE_MS = 50;
const SHAKE_SAMPLES = 30;
const SHAKE_RATE = 6;
const GRAVITY = 9.81;
/** The Earth's field in µT, at a middle northern latitude. */
const FIELD = {north: 20, down: 44};
/** The back lens looks west, into the sample scene's sunset. */
const HEADING_DEG = 262;

/** From the axes of an upright phone to those of the phone as it is held. */
function asHeld({x, y, z}: Vector): Vector {
  const angle = (currentHold() * Math.PI) / 2;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return {x: x * cos - y * sin, y: x * sin + y * cos, z};
}

/** `shaking` runs from 0 to 1. */
function report(listener: SensorListener, shaking: number): void {
  const seconds =
    conditions.getState().room === 'calm' ? 0 : performance.now() / 1000;
  const heading = ((HEADING_DEG + 3 * Math.sin(seconds / 5)) * Math.PI) / 180;
  listener.onRotation({
    x: 0.08 * Math.sin(seconds * 0.9),
    y: 0.12 * Math.sin(seconds * 0.55),
    z: SHAKE_RATE * Math.sqrt(shaking),
  });
  listener.onAcceleration(asHeld({x: 0, y: GRAVITY, z: 0}));
  listener.onMagneticField(
    asHeld({
      x: -FIELD.north * Math.sin(heading),
      y: -FIELD.down,
      z: -FIELD.north * Math.cos(heading),
    }),
  );
}

export const sensors: SensorSource = {
  listen(listener) {
    let shakeLeft = 0;
    const timer = setInterval(() => {
      if (conditions.getState().motionSensors === 'present') {
        report(listener, shakeLeft / SHAKE_SAMPLES);
      }
      shakeLeft = Math.max(0, shakeLeft - 1);
    }, SAMPLE_MS);
    return whileRunning(
      'sensors',
      () => clearInterval(timer),
      onAct('shake', () => (shakeLeft = SHAKE_SAMPLES)),
    );
  },
};
