import fc from 'fast-check';
import {headingOf, tilt, UNKNOWN_POSTURE} from '../../src/ambient/posture';

const radians = degrees => (degrees * Math.PI) / 180;
const dot = (a, b) => a.reduce((sum, value, axis) => sum + value * b[axis], 0);

/** Turns two perpendicular directions, the first towards the second. */
function turn(a, b, degrees) {
  const [cos, sin] = [Math.cos(radians(degrees)), Math.sin(radians(degrees))];
  return [
    a.map((value, axis) => cos * value + sin * b[axis]),
    b.map((value, axis) => cos * value - sin * a[axis]),
  ];
}

/** The world's axes are east, north and up. `roll` is clockwise to the user. */
function held({bearing = 0, pitch = 0, roll = 0}, before = UNKNOWN_POSTURE) {
  const [ahead, level] = turn([0, 1, 0], [1, 0, 0], bearing);
  const [lens, upward] = turn(ahead, [0, 0, 1], pitch);
  const [top, right] = turn(upward, level, roll);
  const sensed = v => ({x: dot(v, right), y: dot(v, top), z: -dot(v, lens)});
  const later = Math.max(0, before.tiltedAt) + 60000;
  return {
    ...tilt(before, sensed([0, 0, 9.81]), later),
    field: sensed([0, 20, -44]),
  };
}

function expectBearing(actual, expected) {
  expect(actual).toBeGreaterThanOrEqual(0);
  expect(actual).toBeLessThan(360);
  expect(Math.cos(radians(actual - expected))).toBeCloseTo(1, 9);
}

const degrees = fc.integer({min: 0, max: 359});

test('heading is where the lens in use points, at any tilt and roll', () => {
  const pose = {
    bearing: degrees,
    roll: degrees,
    pitch: fc.integer({min: -60, max: 60}),
  };
  fc.assert(
    fc.property(fc.record(pose), angles => {
      expectBearing(headingOf(held(angles), 'back'), angles.bearing);
      expectBearing(headingOf(held(angles), 'front'), angles.bearing + 180);
    }),
  );
});

test('lying flat, heading is where the top edge points', () => {
  const facings = fc.constantFrom('back', 'front');
  fc.assert(
    fc.property(degrees, facings, (bearing, facing) =>
      expectBearing(headingOf(held({bearing, pitch: -85}), facing), bearing),
    ),
  );
});

test('there is no heading without both sensors, or over a magnetic pole', () => {
  const upright = tilt(UNKNOWN_POSTURE, {x: 0, y: 9.81, z: 0}, 0);
  const field = {x: 0, y: -50, z: 0};
  expect(headingOf(upright, 'back')).toBeNull();
  expect(headingOf({...UNKNOWN_POSTURE, field}, 'back')).toBeNull();
  expect(headingOf({...upright, field}, 'back')).toBeNull();
});

test.each([0, 1, 2, 3])('%d clockwise quarter turns are that hold', turns => {
  expect(held({roll: 90 * turns - 20, pitch: 40}, held({roll: 90})).hold).toBe(
    turns,
  );
});

test('the hold stays on the diagonal, and when the phone points straight down', () => {
  const landscape = held({roll: 90});
  expect(held({roll: 55}).hold).toBe(0);
  expect(held({roll: 35}, landscape).hold).toBe(1);
  expect(held({roll: 0, pitch: -80}, landscape).hold).toBe(1);
});

test('a jolt does not turn the photo', () => {
  const upright = held({});
  const jolted = tilt(upright, {x: 25, y: 9.81, z: 0}, upright.tiltedAt + 80);
  expect(jolted.hold).toBe(0);
});
