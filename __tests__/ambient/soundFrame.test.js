import fc from 'fast-check';
import {measureSound} from '../../src/ambient/soundFrame';
import {tone, zeros} from '../support/signals';

const RATES = [16000, 22050, 24000, 44100, 48000, 96000];

test('the level is the RMS in dBFS, whatever the offset and sample rate', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -80, max: -10}),
      fc.double({min: -0.5, max: 0.5, noNaN: true}),
      fc.constantFrom(...RATES),
      (levelDb, offset, rate) => {
        const samples = tone(levelDb, 1000, rate).map(value => value + offset);
        const measure = measureSound(samples, rate);
        expect(measure.levelDb).toBeCloseTo(levelDb, 1);
        expect(measure.mid).toBeGreaterThan(0.95);
      },
    ),
  );
});

test('the level never falls below -90', () => {
  expect(measureSound(tone(-120), 48000).levelDb).toBe(-90);
});

test.each([0, 0.3])('a constant %d has no energy, and even bands', value => {
  expect(measureSound(zeros().fill(value), 48000)).toEqual({
    levelDb: -90,
    bass: 1 / 3,
    mid: 1 / 3,
    treble: 1 / 3,
  });
});

test.each(RATES)('the bands part at 250 and 4000 Hz at %d Hz', rate => {
  const bandsOf = hertz => measureSound(tone(-20, hertz, rate), rate);
  expect(bandsOf(80).bass).toBeGreaterThan(0.95);
  expect(bandsOf(250).bass).toBeCloseTo(0.5, 1);
  expect(bandsOf(1000).mid).toBeGreaterThan(0.95);
  expect(bandsOf(4000).treble).toBeCloseTo(0.5, 1);
  expect(bandsOf(7600).treble).toBeGreaterThan(0.9);
});

test('a telephone-rate microphone has no treble to give', () => {
  const {mid, treble} = measureSound(tone(-20, 3000, 8000), 8000);
  expect(treble).toBe(0);
  expect(mid).toBeGreaterThan(0.99);
});

test('any frame gives shares that sum to 1', () => {
  fc.assert(
    fc.property(
      fc.float32Array({min: -1, max: 1, noNaN: true, minLength: 1}),
      fc.integer({min: 400, max: 192000}),
      (samples, rate) => {
        const {levelDb, bass, mid, treble} = measureSound(samples, rate);
        expect(levelDb).toBeGreaterThanOrEqual(-90);
        expect(Math.min(bass, mid, treble)).toBeGreaterThanOrEqual(0);
        expect(bass + mid + treble).toBeCloseTo(1, 9);
      },
    ),
  );
});

test.each([[[]], [[0.1, NaN]], [[Infinity, 0]]])('%p is no sound', values => {
  expect(measureSound(Float32Array.from(values), 48000)).toBeNull();
});
