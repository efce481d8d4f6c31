/* eslint-disable no-bitwise */
import fc from 'fast-check';
import {createHash} from 'node:crypto';
import {drawSeed, photoId} from '../../src/glitchEngine/signature';

const bits = fc.integer({min: 0, max: 2 ** 32 - 1});

const cues = {
  timestamp: new Date('2026-05-04T21:10Z'),
  moonPhase: 0.55,
  headingDeg: 100,
  rhythm: 0.1,
  soundTilt: 0.1,
  colourfulness: 0.3,
};

test('a seed is the random bits XOR a hash of the cues, unsigned', () => {
  fc.assert(
    fc.property(bits, random => {
      expect(drawSeed(random, cues)).toBe((random ^ drawSeed(0, cues)) >>> 0);
    }),
  );
});

test.each([
  ['timestamp', new Date('2026-05-04T21:40Z'), new Date('2026-05-04T23:10Z')],
  ['moonPhase', 0.56, 0.9],
  ['headingDeg', 110, 280],
  ['headingDeg', 95, null],
  ['rhythm', 0.15, 0.8],
  ['soundTilt', 0.15, -0.6],
  ['colourfulness', 0.35, 0.8],
])('%s reaches the seed in coarse steps', (cue, near, far) => {
  expect(drawSeed(7, {...cues, [cue]: near})).toBe(drawSeed(7, cues));
  expect(drawSeed(7, {...cues, [cue]: far})).not.toBe(drawSeed(7, cues));
});

test('a photo ID is the start of the hash of seed and time, as 4-4', () => {
  fc.assert(
    fc.property(bits, fc.date({noInvalidDate: true}), (seed, time) => {
      const hash = createHash('sha256')
        .update(Float64Array.of(seed, time.getTime()))
        .digest('hex');
      const id = photoId(seed, time);
      expect(id).toMatch(/^[0-9A-F]{4}-[0-9A-F]{4}$/);
      expect(id.replace('-', '').toLowerCase()).toBe(hash.slice(0, 8));
    }),
  );
});
