import {SENSOR_RESPONSES} from '../../src/ambient/smoothing';
import {tone} from '../support/signals';
import {openSession, pass, wall} from './openSession';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const HUM = tone(-60, 100);
const CLAP = tone(-26, 9000);

async function armInQuiet(preferences) {
  const rig = await openSession(preferences);
  await rig.hear(HUM, 500);
  rig.autoShot.toggle();
  await rig.hear(HUM, 1000);
  return rig;
}

test.each(SENSOR_RESPONSES)(
  'a clap fires one shot on %s response, and shows in it',
  async sensorResponse => {
    const rig = await armInQuiet({sensorResponse});
    await rig.hear(CLAP, 200);
    expect(rig.shots).toMatchObject([{trigger: 'auto'}]);
    const {noise, treble, levelDb} = rig.shots[0].recipe.controls;
    expect(noise).toBeCloseTo(0.85, 2);
    expect(levelDb).toBeCloseTo(-26, 1);
    expect(treble).toBeGreaterThan(0.9);
    expect(rig.autoPhase()).toBe('off');
  },
);

test.each([
  ['medium', 0],
  ['high', 1],
])(
  'at %s sensitivity a word takes %d shots',
  async (autoSensitivity, count) => {
    const rig = await armInQuiet({autoSensitivity});
    await rig.hear(tone(-40));
    expect(rig.shots).toHaveLength(count);
  },
);

test("the app's own haptics are not heard, and fire nothing", async () => {
  const rig = await armInQuiet();
  const before = rig.controls();
  rig.buzz('styleChange');
  await rig.hear(CLAP, 300);
  expect(rig.device.haptics.played).toEqual(['arming', 'styleChange']);
  expect(rig.controls()).toEqual(before);
  expect(rig.autoPhase()).toBe('quietReached');

  await rig.hear(CLAP, 100);
  expect(rig.shots).toHaveLength(1);
});

test("a burst does not hear the camera's clicks, with haptics off too", async () => {
  const rig = await openSession({haptics: false});
  await rig.hear(HUM, 500);
  rig.slowStills(600);
  await rig.shoot('burst');
  await rig.hear(CLAP, 2400);
  expect(rig.bursts[0].map(({recipe}) => recipe.controls.noise)).toEqual([
    0, 0, 0, 0,
  ]);
  expect(rig.device.haptics.played).toEqual([]);
});

test('without a microphone, a change of scene still fires it', async () => {
  const rig = await openSession({microphone: false});
  rig.autoShot.toggle();
  await rig.see(wall(200));
  await pass(3000);
  expect(rig.autoPhase()).toBe('armed');
  await rig.see(wall(20));
  expect(rig.shots).toMatchObject([
    {trigger: 'auto', recipe: {controls: {noise: 0, micAvailable: false}}},
  ]);
});

test.each([
  ['switches', rig => rig.startLens({facing: 'front'})],
  [
    'resumes',
    rig => ['interrupted', 'running'].forEach(rig.device.camera.emitStatus),
  ],
])(
  'a camera that %s and finds its exposure fires nothing',
  async (_, restart) => {
    const rig = await openSession();
    await rig.see(wall(255));
    await pass(1000);
    rig.autoShot.toggle();
    restart(rig);
    await rig.see(wall(0), wall(200));
    await pass(500);
    await rig.see(wall(200));
    expect([rig.shots, rig.autoPhase()]).toEqual([[], 'armed']);
  },
);

test.each([
  ['a second press', rig => rig.autoShot.toggle()],
  ['leaving', rig => rig.leave()],
  ['shooting by hand', rig => rig.shutter.fire('tap')],
])('%s disarms it', async (_, act) => {
  const rig = await armInQuiet();
  expect(rig.autoPhase()).toBe('quietReached');
  act(rig);
  expect(rig.autoPhase()).toBe('off');
});

test('a shot that fails has used up the arming', async () => {
  const rig = await armInQuiet();
  rig.device.camera.takeStill.mockRejectedValue(new Error('Camera closed'));
  await rig.hear(CLAP, 1000);
  expect(rig.onFailure).toHaveBeenCalledTimes(1);
  expect(rig.autoPhase()).toBe('off');
});

test('a clap while the camera is paused does not spend the arming', async () => {
  const rig = await armInQuiet();
  rig.device.camera.emitStatus('interrupted');
  await rig.hear(CLAP);
  expect(rig.onFailure).not.toHaveBeenCalled();
  rig.device.camera.emitStatus('running');
  await rig.hear(CLAP);
  expect(rig.shots).toHaveLength(1);
});
