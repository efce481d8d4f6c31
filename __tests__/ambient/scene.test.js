import fc from 'fast-check';
import {AT_REST, move} from '../../src/ambient/movement';
import {measureScene} from '../../src/ambient/sceneFrame';
import {
  blink,
  NOTHING_SEEN,
  see,
  settledFrameDiff,
} from '../../src/ambient/sight';
import {smooth} from '../../src/ambient/smoothing';
import {grey, scene} from '../support/signals';

const mean = values => values.reduce((a, b) => a + b) / values.length;
const deviation = values =>
  Math.sqrt(mean(values.map(value => (value - mean(values)) ** 2)));

test.each([
  [[255, 0, 0], 0.2126],
  [[0, 255, 0], 0.7152],
  [[0, 0, 255], 0.0722],
  [[51, 51, 51], 0.2],
  [[255, 255, 255], 1],
])('the light of %j is Rec. 709 on the encoded values', (colour, light) => {
  const rgba = scene(() => colour);
  expect(measureScene(rgba, null).light).toBeCloseTo(light, 9);
});

test('the frame difference is of each pixel, not of the mean', () => {
  const [left, right] = [0, 1].map(side =>
    scene(x => Array(3).fill(Math.floor(x / 32) === side ? 102 : 0)),
  );
  const {lumas} = measureScene(left, null);
  expect(measureScene(right, lumas).frameDiff).toBeCloseTo(0.4, 9);
  expect(measureScene(left, lumas).frameDiff).toBe(0);
});

test("colourfulness is Hasler and Süsstrunk's measure over 100, clamped", () => {
  const channel = fc.integer({min: 0, max: 255});
  const pixels = fc.array(fc.tuple(channel, channel, channel), {minLength: 1});
  fc.assert(
    fc.property(pixels, fc.constantFrom(1, 0.5, 0.1), (vivid, gain) => {
      const colours = vivid.map(rgb => rgb.map(c => Math.round(c * gain)));
      const rg = colours.map(([r, g]) => r - g);
      const yb = colours.map(([r, g, b]) => (r + g) / 2 - b);
      const measure =
        Math.hypot(deviation(rg), deviation(yb)) +
        0.3 * Math.hypot(mean(rg), mean(yb));
      const rgba = Uint8Array.from(colours.flatMap(rgb => [...rgb, 255]));
      const {colourfulness} = measureScene(rgba, null);
      expect(colourfulness).toBeCloseTo(Math.min(1, measure / 100), 6);
    }),
  );
});

test('a first frame differs from nothing, and sets the light at once', () => {
  const dark = see(NOTHING_SEEN, grey(0), 0, 'slow');
  const switched = see(blink(dark), grey(255), 100, 'slow');
  expect([dark.latest.frameDiff, dark.light]).toEqual([0, 0]);
  expect([switched.latest.frameDiff, switched.light]).toEqual([0, 1]);
});

test('no change counts in the half second after a first frame', () => {
  const first = see(NOTHING_SEEN, grey(0), 1000, 'normal');
  const settling = see(first, grey(255), 1500, 'normal');
  const settled = see(settling, grey(0), 1600, 'normal');
  expect([settling, settled].map(settledFrameDiff)).toEqual([0, 1]);
});

test.each([
  [{turnRate: 1.5}, 0.3],
  [{frameDiff: 0.5}, 0.2],
  [{turnRate: 3, frameDiff: 0.25}, 0.7],
  [{turnRate: 9}, 1],
])('%j is motion %d', (reading, motion) => {
  expect(move(AT_REST, reading, 0, 'normal').motion).toBeCloseTo(motion, 9);
});

test('each source of motion stands until it reports again', () => {
  const turning = move(AT_REST, {turnRate: 1.5}, 0, 'fast');
  const both = move(turning, {frameDiff: 0.5}, 5000, 'fast');
  expect(both.motion).toBeCloseTo(0.5, 9);
});

test.each([
  ['slow', 800],
  ['normal', 300],
  ['fast', 100],
])('%s smoothing has τ = %d ms, however samples fall', (response, tau) => {
  fc.assert(
    fc.property(fc.array(fc.integer({min: 0, max: 200})), gaps => {
      const value = gaps.reduce((now, gap) => smooth(now, 1, gap, response), 0);
      const elapsed = gaps.reduce((sum, gap) => sum + gap, 0);
      expect(value).toBeCloseTo(1 - Math.exp(-elapsed / tau), 9);
    }),
  );
  const dark = see(NOTHING_SEEN, grey(0), 0, response);
  const still = move(AT_REST, {}, 0, response);
  expect(see(dark, grey(255), tau, response).light).toBeCloseTo(0.632, 3);
  expect(move(still, {turnRate: 5}, tau, response).motion).toBeCloseTo(
    0.632,
    3,
  );
});

test('a sample stamped before the last one moves nothing', () => {
  expect(smooth(0.5, 1, -40, 'fast')).toBe(0.5);
});
