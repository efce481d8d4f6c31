import {bootPhone, pass, PLATFORMS} from './doubles/phone';

let device, volume, audio, onPress;

async function listen(os, level = 0.5) {
  ({device, volume, audio} = bootPhone(os));
  volume.level = level;
  onPress = jest.fn();
  const stop = device.volumeKeys.listen(onPress);
  await pass();
  return stop;
}

async function repeatKey(direction) {
  await pass(550);
  for (let repeat = 0; repeat < 20; repeat++) {
    volume.key(direction);
    await pass(100);
  }
  await pass(1000);
}

describe.each(PLATFORMS)('the volume keys on %s', os => {
  test.each([0, 0.5, 1])(
    'each press at volume %d counts once, and changes nothing',
    async level => {
      const stop = await listen(os, level);
      expect(onPress).not.toHaveBeenCalled();
      for (const direction of [-1, -1, 1, 1, -1]) {
        volume.key(direction);
        await pass(1000);
      }
      stop();
      await pass();
      expect(onPress).toHaveBeenCalledTimes(5);
      expect(volume).toMatchObject({level, showsIndicator: true});
      expect(audio).toMatchObject({isMusicPlaying: true, isActive: false});
    },
  );

  test('a held key is one press', async () => {
    await listen(os);
    volume.key(1);
    await repeatKey(1);
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(volume.level).toBe(0.5);
  });

  test('a key still held after its shot leaves the volume alone', async () => {
    const stop = await listen(os);
    volume.key(-1);
    stop();
    await repeatKey(-1);
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(volume).toMatchObject({level: 0.5, showsIndicator: true});
  });

  test("the keys are the system's once stopped, even at once", async () => {
    (await listen(os, 0))();
    device.volumeKeys.listen(onPress)();
    await pass();
    expect(volume.level).toBe(0);
    volume.key(1);
    await pass();
    expect(volume.level).toBe(1 / 16);
    expect(onPress).not.toHaveBeenCalled();
  });

  test('they and the microphone each outlast the other', async () => {
    const stopKeys = await listen(os);
    const stopMicrophone = device.microphone.listen({});
    await pass();
    stopKeys();
    await pass();
    expect(audio.isRecording).toBe(true);

    device.volumeKeys.listen(onPress);
    stopMicrophone();
    await pass();
    volume.key(1);
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(audio.isMusicPlaying).toBe(true);
  });
});

test("on iOS the headphones' own level is no press, and is kept", async () => {
  const stop = await listen('ios', 0.75);
  volume.change(0.25);
  await pass();
  expect(onPress).not.toHaveBeenCalled();
  volume.key(1);
  await pass(1000);
  stop();
  await pass();
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(volume.level).toBe(0.25);
});

test('on iOS both keys are seen at every level, despite its rounding', async () => {
  (await listen('ios'))();
  for (let step = 0; step <= 16; step++) {
    for (const direction of [-1, 1]) {
      volume.level = step / 16;
      const stop = device.volumeKeys.listen(onPress);
      await pass();
      volume.key(direction);
      await pass(1000);
      stop();
      await pass();
      expect(Math.round(volume.level * 16)).toBe(step);
    }
  }
  expect(onPress).toHaveBeenCalledTimes(2 * 17);
});
