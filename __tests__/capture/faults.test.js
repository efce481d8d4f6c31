import {NEUTRAL_CONTROLS} from '../../src/ambient/controls';
import {tone} from '../support/signals';
import {openSession, pass} from './openSession';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function expectCleanFailure(rig) {
  expect(rig.onFailure).toHaveBeenCalledTimes(1);
  await pass(60000);
  expect([rig.shots, rig.bursts, rig.device.tempFiles.list()]).toEqual([
    [],
    [],
    [],
  ]);
}

describe.each([
  ['tap', 100],
  ['burst', 500],
])('in the middle of a %s', (trigger, midwayMs) => {
  test.each(['lost', 'interrupted'])(
    'a camera that is %s fails it at once, and leaves no file',
    async status => {
      const rig = await openSession();
      rig.slowStills(200);
      await rig.shoot(trigger);
      await pass(midwayMs);
      rig.device.camera.emitStatus(status);
      await pass();
      await expectCleanFailure(rig);
    },
  );
});

test('a camera that stops answering in a burst is given up on and restarted', async () => {
  const rig = await openSession();
  const start = jest.spyOn(rig.device.camera, 'start');
  await rig.shoot('burst');
  rig.device.camera.takeStill.mockReturnValueOnce(new Promise(() => {}));
  await pass(11000);
  await expectCleanFailure(rig);
  expect(start).toHaveBeenCalledTimes(1);
  expect(await rig.shoot()).toMatchObject({trigger: 'tap'});
});

test('a still that comes after it was given up on is removed', async () => {
  const rig = await openSession();
  rig.slowStills(30000);
  await rig.shoot();
  await pass(10000);
  await expectCleanFailure(rig);
});

test('leaving does not lose a still that is on its way', async () => {
  const rig = await openSession();
  rig.slowStills(200);
  await rig.shoot();
  rig.leave();
  await pass(200);
  expect(rig.shots).toHaveLength(1);
});

test('leaving in a burst asks nothing more of the camera', async () => {
  const rig = await openSession();
  await rig.shoot('burst');
  rig.leave();
  await pass(150);
  await expectCleanFailure(rig);
  expect(rig.device.camera.takeStill).toHaveBeenCalledTimes(1);
});

test('a lost camera is started again, until Camera is left', async () => {
  const rig = await openSession();
  rig.device.camera.emitStatus('lost');
  await pass(2000);
  expect(rig.status()).toBe('running');

  rig.device.camera.emitStatus('lost');
  rig.leave();
  await pass(60000);
  const {camera, microphone, sensors} = rig.device;
  expect([camera, microphone, sensors].some(part => part.isOn())).toBe(false);
});

test('a camera that never starts counts as lost, and fails a waiting press', async () => {
  const rig = await openSession();
  jest.spyOn(rig.device.camera, 'start').mockReturnValueOnce(() => {});
  rig.startLens();
  await rig.shoot();
  await pass(10000);
  expect(rig.status()).toBe('lost');
  await expectCleanFailure(rig);
  expect(rig.status()).toBe('running');
});

test.each([
  ['falls silent', () => {}],
  ['reports a fault', microphone => microphone.emit('onUnavailable')],
])(
  'a microphone that %s gives the neutral values, and is tried again in 2 s',
  async (_, fail) => {
    const rig = await openSession();
    const listen = jest.spyOn(rig.device.microphone, 'listen');
    await rig.hear(tone(-60), 2500);
    await rig.hear(tone(-20), 200);
    fail(rig.device.microphone);
    await pass(1999);
    expect(listen).not.toHaveBeenCalled();
    await pass(1);
    expect(listen).toHaveBeenCalledTimes(1);
    expect(rig.controls()).toEqual(NEUTRAL_CONTROLS);

    await rig.hear(tone(-40));
    expect(rig.controls().noise).toBeCloseTo(0.5, 3);
  },
);

test('missing or garbled sensors give the neutral values', async () => {
  const rig = await openSession();
  for (const event of ['onRotation', 'onAcceleration', 'onMagneticField']) {
    rig.device.sensors.emit(event, {x: NaN, y: 1, z: 1});
  }
  const {recipe, cues} = await rig.shoot();
  expect([recipe.controls.motion, cues.headingDeg]).toEqual([0, null]);
  expect(rig.device.camera.takeStill).toHaveBeenCalledWith(0);
});
