import fc from 'fast-check';
import {FIXED_CUES} from '../../dev/render/fixedMoment';
import {advanceClock} from '../../src/glitchEngine/clock';
import {driveFor} from '../../src/glitchEngine/drive';
import {nudgesFrom} from '../../src/glitchEngine/nudges';
import {followPitch, pitchOf} from '../../src/glitchEngine/pitch';
import {STRENGTHS} from '../../src/glitchEngine/recipe';
import {makeRecipe} from '../support/pixels';

const between = (min, max) => fc.double({min, max, noNaN: true});
const drive = recipe => driveFor(makeRecipe(recipe), {width: 3, height: 4});

test('all cues together nudge the pattern by a tenth at most', () => {
  const cues = fc.record({
    timestamp: fc.date({noInvalidDate: true}),
    moonPhase: between(0, 1),
    headingDeg: fc.option(between(0, 360)),
    rhythm: between(0, 1),
    soundTilt: between(-1, 1),
    colourfulness: between(0, 1),
  });
  fc.assert(
    fc.property(cues, some =>
      Object.values(nudgesFrom(some)).forEach(factor => {
        expect(factor).toBeGreaterThanOrEqual(0.9);
        expect(factor).toBeLessThanOrEqual(1.1);
      }),
    ),
  );
});

test.each([
  {timestamp: new Date(2027, 0, 15, 9, 30)},
  {timestamp: new Date(2027, 3, 15, 18, 30)},
  {moonPhase: 0.5},
  {headingDeg: null},
  {rhythm: 0.8},
  {soundTilt: -0.5},
  {colourfulness: 0.1},
])('the cue %j nudges the pattern', cue => {
  expect(nudgesFrom({...FIXED_CUES, ...cue})).not.toEqual(
    nudgesFrom(FIXED_CUES),
  );
});

test('strength changes how steeply the picture responds, and not its two ends', () => {
  const responses = reading =>
    STRENGTHS.map(strength => drive({strength, noise: reading}).noise);
  expect([responses(0), responses(1)]).toEqual([
    [0, 0, 0],
    [1, 1, 1],
  ]);
  fc.assert(
    fc.property(between(0.01, 0.99), reading => {
      const [subtle, normal, strong] = responses(reading);
      expect(subtle < normal && normal < strong && strong < 1).toBe(true);
    }),
  );
});

test('in a quiet room the bands have no say', () => {
  const {bass, mid, treble, pitch} = drive({bass: 0, mid: 0, treble: 1});
  expect([bass, mid, treble, pitch]).toEqual([0, 0, 0, 0]);
});

test('the clock stands in a room at rest, runs when stirred, and stays small', () => {
  expect(advanceClock(5, {noise: 0.03, motion: 0.03}, 10)).toBe(5);
  expect(advanceClock(5, {noise: 0, motion: 0.29}, 2)).toBeCloseTo(6);
  expect(advanceClock(5, {noise: 1, motion: 0}, 86400)).toBeLessThan(600);
});

test('the pitch ignores a warble and reaches a held note', () => {
  const whistle = {noise: 1, bass: 0, mid: 0, treble: 1};
  expect(followPitch(0, whistle, 1 / 6)).toBeLessThan(0.05);
  expect(followPitch(0, whistle, 5)).toBe(pitchOf(whistle));
  expect(pitchOf({...whistle, bass: 1, treble: 0})).toBeLessThan(0);
});
