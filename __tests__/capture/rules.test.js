import {NEUTRAL_CONTROLS} from '../../src/ambient/controls';
import {AUTO_SHOT_OFF, nextAutoShot} from '../../src/capture/autoShot';
import {burstProgress, IDLE, nextShotFlow} from '../../src/capture/shotFlow';
import {
  anotherStyle,
  matchPlace,
  styleAfter,
} from '../../src/capture/styleChoice';
import {STYLE_IDS} from '../../src/glitchEngine/styleIds';

describe.each([
  ['low', 0.25, 0.7],
  ['medium', 0.2, 0.55],
  ['high', 0.15, 0.4],
])('auto shot at %s sensitivity', (sensitivity, quiet, fire) => {
  const sound = (at, smoothedNoise, unsmoothedNoise = smoothedNoise) => ({
    type: 'sound',
    at,
    smoothedNoise,
    unsmoothedNoise,
    sensitivity,
  });
  const change = frameDiff => ({type: 'scene', frameDiff});
  const after = (...events) =>
    [{type: 'arm', at: 0}, ...events].reduce(nextAutoShot, AUTO_SHOT_OFF).phase;
  const quietSecond = sound(1000, quiet - 0.001);

  test('needs a whole second under the quiet threshold', () => {
    expect(after(sound(950, 0))).toBe('armed');
    expect(after(quietSecond)).toBe('quietReached');
    expect(after(sound(900, quiet), sound(1850, 0))).toBe('armed');
    expect(after(sound(900, quiet), sound(1900, 0))).toBe('quietReached');
  });

  test('judges quiet on the smoothed noise, and firing on the unsmoothed', () => {
    expect(after(sound(500, 0.1, 1), quietSecond)).toBe('quietReached');
    expect(after(quietSecond, sound(1050, 0.1, fire + 0.001))).toBe('firing');
  });

  test('stays ready through any sound up to the firing threshold', () => {
    expect(after(quietSecond, sound(9000, fire))).toBe('quietReached');
  });

  test('fires at a sudden change of scene from either armed state', () => {
    expect(after(change(0.35))).toBe('armed');
    expect(after(change(0.351))).toBe('firing');
    expect(after(quietSecond, change(0.351))).toBe('firing');
  });

  test('does nothing once disarmed', () => {
    expect(
      after(quietSecond, {type: 'disarm'}, sound(2000, 1), change(1)),
    ).toBe('off');
  });
});

describe('the shot flow', () => {
  const press = trigger => ({type: 'triggered', trigger});
  const after = (...events) =>
    events
      .map(type => (type.trigger ? type : {type}))
      .reduce(nextShotFlow, IDLE);

  test('takes no second trigger until Camera shows again', () => {
    expect(after(press('tap'), 'returned', press('auto')).trigger).toBe('tap');
    expect(after(press('tap'), 'taken', press('tap')).phase).toBe('handedOver');
    expect(after(press('tap'), 'taken', 'returned')).toBe(IDLE);
    expect(after(press('tap'), 'failed')).toBe(IDLE);
  });

  test('counts the stills of a burst, and of nothing else', () => {
    expect(
      burstProgress(after(press('burst'), 'stillAsked', 'stillAsked')),
    ).toBe(2);
    expect(burstProgress(after(press('tap'), 'stillAsked'))).toBe(0);
  });
});

test('Match this place takes the first rule that holds, each strictly', () => {
  const place = {
    ...NEUTRAL_CONTROLS,
    noise: 0.61,
    motion: 0.51,
    light: 0.24,
    colourfulness: 0.61,
    treble: 0.34,
  };
  const matches = [
    {},
    {noise: 0.6},
    {motion: 0.5},
    {light: 0.25},
    {colourfulness: 0.6},
    {treble: 1 / 3},
  ].map(
    change =>
      matchPlace(Object.assign(place, change), place.colourfulness).styleId,
  );
  expect(matches.join(' ')).toBe('static tape phosphor prism ripple thermal');
});

test('stepping through the styles wraps round', () => {
  expect(styleAfter('static', 1)).toBe('tape');
  expect(styleAfter('static', -1)).toBe('bleed');
  expect(styleAfter('bleed', 1)).toBe('static');
});

test.each(STYLE_IDS)('Random reaches every style but %s', current => {
  const picks = Array.from({length: 8}, (_, at) =>
    anotherStyle(current, 2 ** 32 - 1 - at),
  );
  expect([...picks, current].sort()).toEqual([...STYLE_IDS].sort());
});
