import fc from 'fast-check';
import {controlsOf, cuesOf, NOTHING_SENSED} from '../../src/ambient/ambient';
import {hear, NOTHING_HEARD, stopHearing} from '../../src/ambient/hearing';
import {rhythmOf} from '../../src/ambient/rhythm';
import {tone, zeros} from '../support/signals';

const lasting = (seconds, samples) => Array(seconds * 20).fill(samples);

function listen(frames, from = NOTHING_HEARD, lateMs = 0) {
  const start = Math.max(0, from.heardAt);
  return frames.reduce((hearing, samples, index) => {
    const heardAt = start + 50 * (index + 1);
    const frame = {samples, sampleRate: 48000, heardAt};
    return hear(hearing, frame, heardAt + lateMs, 'normal');
  }, from);
}

const quietRoom = listen(lasting(10, tone(-60)));

const cuesFor = hearing =>
  cuesOf({...NOTHING_SENSED, hearing}, 'back', new Date(0));

test.each([
  [-70, 0],
  [-60, 0],
  [-50, 0.25],
  [-30, 0.75],
  [-10, 1],
])('%d dB in a -60 dB room is noise %d', (levelDb, noise) => {
  expect(listen([tone(levelDb)], quietRoom).latest.noise).toBeCloseTo(noise, 3);
});

test('the floor is the 10th percentile of the last ten seconds', () => {
  const afterNineSeconds = listen(lasting(9, tone(-20)), quietRoom);
  expect(afterNineSeconds.latest.noise).toBeCloseTo(1, 3);
  expect(listen([tone(-20)], afterNineSeconds).latest.noise).toBe(0);
});

test('the floor outlasts a closed microphone', () => {
  const reopened = listen([tone(-30)], stopHearing(quietRoom));
  expect(reopened.latest.noise).toBeCloseTo(0.75, 3);
});

test('zeros are skipped in the first half second of each opening, and only then', () => {
  for (const before of [NOTHING_HEARD, stopHearing(quietRoom)]) {
    const warm = listen(lasting(0.5, zeros()), before);
    expect(warm.levels).toEqual(before.levels);
    expect(listen([tone(-60)], warm).latest.noise).toBe(0);
    expect(listen([zeros()], warm).latest.levelDb).toBe(-90);
  }
});

test('a frame more than 150 ms late is skipped, and the readings hold', () => {
  const loud = listen([tone(-20)], quietRoom);
  expect(listen([tone(-60)], loud, 151).smoothed).toEqual(loud.smoothed);
  expect(listen([tone(-60)], loud, 150).smoothed.noise).toBeLessThan(
    loud.smoothed.noise,
  );
});

test('a broken frame leaves no NaN behind', () => {
  const hearing = listen([zeros().fill(NaN), tone(-60)], quietRoom);
  expect(hearing.smoothed).toEqual(quietRoom.smoothed);
});

test('noise, level and bands are all smoothed', () => {
  const {smoothed} = listen(Array(6).fill(tone(-20, 60)), quietRoom);
  const share = 1 - 1 / Math.E;
  expect(smoothed.noise).toBeCloseTo(share, 3);
  expect(smoothed.levelDb).toBeCloseTo(-60 + 40 * share, 1);
  expect(smoothed.bass).toBeCloseTo(share, 1);
  expect(smoothed.bass + smoothed.mid + smoothed.treble).toBeCloseTo(1, 9);
});

test('tilt is treble minus bass', () => {
  expect(cuesFor(listen([tone(-20, 60)])).soundTilt).toBeCloseTo(-1, 1);
  expect(cuesFor(listen([tone(-20, 12000)])).soundTilt).toBeCloseTo(1, 1);
});

describe('rhythm', () => {
  const beat = (period, height = 1) =>
    Array.from({length: 80}, (_, at) => (at % period === 0 ? height : 0));

  test.each([5, 10, 20, 30])('a beat every %d frames is found', period => {
    expect(rhythmOf(beat(period))).toBeGreaterThan(0.6);
  });

  test('a slower beat, or a single clap, is none', () => {
    expect(rhythmOf(beat(31))).toBeLessThan(0.05);
    expect(rhythmOf(beat(80))).toBeLessThan(0.05);
  });

  test('nearly flat noise is none, however regular', () => {
    expect(rhythmOf(beat(10, 0.03))).toBe(0);
  });

  test('it stays within 0 and 1', () => {
    const noise = fc.double({min: 0, max: 1, noNaN: true});
    const noises = fc.array(noise, {minLength: 1, maxLength: 80, size: 'max'});
    fc.assert(
      fc.property(noises, some => rhythmOf(some) >= 0 && rhythmOf(some) <= 1),
    );
  });

  test('it is of the last four seconds, and ends with the microphone', () => {
    const drum = beat(10).map(hit => tone(hit ? -20 : -60, 100));
    const drumming = listen(drum, quietRoom);
    expect(cuesFor(drumming).rhythm).toBeGreaterThan(0.8);
    expect(listen(lasting(4, tone(-60)), drumming).rhythm).toBe(0);

    const hearing = stopHearing(drumming);
    expect(cuesFor(hearing)).toMatchObject({rhythm: 0, soundTilt: 0});
    expect(controlsOf({...NOTHING_SENSED, hearing})).toMatchObject({
      noise: 0,
      bass: 1 / 3,
      mid: 1 / 3,
      treble: 1 / 3,
      micAvailable: false,
    });
  });
});
