import {bootPhone, pass} from './doubles/phone';

const KINDS = ['camera', 'microphone', 'gallery'];

const count = fails => {
  'worklet';
  if (fails) {
    throw new Error('Out of memory');
  }
  globalThis.jobs = (globalThis.jobs ?? 0) + 1;
  return globalThis.jobs;
};

test.each([
  ['ios', 26, ['CAMERA', 'MICROPHONE', 'PHOTO_LIBRARY_ADD_ONLY']],
  ['android', 28, ['CAMERA', 'RECORD_AUDIO', 'WRITE_EXTERNAL_STORAGE']],
  ['android', 29, ['CAMERA', 'RECORD_AUDIO']],
])('%s %i is asked for no more than it needs', async (os, version, names) => {
  const {device, system} = bootPhone(os, version);
  for (const kind of KINDS) {
    expect(await device.permissions.request(kind)).toBe('granted');
    expect(await device.permissions.check(kind)).toBe('granted');
  }
  expect(Object.keys(system.permissions)).toEqual(
    names.map(name => `${os}.${name}`),
  );
});

test('a refusal comes through, and the settings can be opened', async () => {
  const {device, system} = bootPhone('ios');
  system.refusesPermissions = true;
  expect(await device.permissions.check('gallery')).toBe('denied');
  expect(await device.permissions.request('gallery')).toBe('blocked');
  await device.permissions.openSystemSettings();
  expect(system.openSettings).toHaveBeenCalledWith();
});

test('each haptic cue feels different, also on a silenced phone', () => {
  const {device, system} = bootPhone('android');
  ['shutter', 'styleChange', 'arming'].forEach(device.haptics.play);
  const {calls} = system.vibrate.mock;
  expect(new Set(calls.map(([feel]) => feel)).size).toBe(3);
  expect(calls[0][1]).toEqual({ignoreAndroidSystemSettings: true});
});

test('the screen stays awake until it is let go', () => {
  const {device, system} = bootPhone('android');
  const stop = device.screen.keepAwake();
  expect(system.isKeptAwake).toBe(true);
  stop();
  expect(system.isKeptAwake).toBe(false);
});

test('random bits are all 32 from the secure source', () => {
  const {device} = bootPhone('ios');
  const secure = jest.spyOn(crypto, 'getRandomValues');
  secure.mockImplementationOnce(array => array.fill(0xfedcba98));
  expect(device.randomBits()).toBe(0xfedcba98);
});

test('each lane keeps one runtime of its own, which outlives a failure', async () => {
  const {device, runtimes} = bootPhone('ios');
  const before = runtimes.length;
  const {run} = device.threads;
  expect(await run('export', count)).toBe(1);
  await expect(run('export', count, true)).rejects.toThrow('Out of memory');
  expect(await run('export', count)).toBe(2);
  expect(await run('preview', count)).toBe(1);
  expect(runtimes).toHaveLength(before + 2);
});

test.each([
  ['ios', [], [2]],
  ['android', [1], [1]],
])(
  'a job caught by the background is redone only where the GPU stops: %s',
  async (os, whileHidden, onReturn) => {
    const {device, system} = bootPhone(os);
    const results = [];
    device.threads.run('export', count).then(result => results.push(result));
    system.setAppState('background');
    await pass();
    expect(results).toEqual(whileHidden);
    system.setAppState('active');
    await pass();
    expect(results).toEqual(onReturn);
  },
);
