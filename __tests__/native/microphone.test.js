import {bootPhone, pass, PLATFORMS} from './doubles/phone';

describe.each(PLATFORMS)('the microphone on %s', os => {
  let device, audio, frames, onUnavailable;

  const listen = () =>
    device.microphone.listen({
      onFrame: frame =>
        frames.push({...frame, age: performance.now() - frame.heardAt}),
      onUnavailable,
    });

  async function hear(count, everyMs = 50) {
    frames = [];
    for (let frame = 0; frame < count; frame++) {
      await pass(everyMs);
      audio.hear();
    }
    return frames.map(({age}) => Math.round(age) + 0);
  }

  beforeEach(() => {
    ({device, audio} = bootPhone(os));
    frames = [];
    onUnavailable = jest.fn();
  });

  test('gives whole 50 ms frames, and lets the music play', async () => {
    listen();
    await pass();
    await hear(2);
    audio.hear(new Float32Array(100));
    expect(frames.map(f => f.samples.length / f.sampleRate)).toEqual([
      0.05, 0.05,
    ]);
    expect(audio).toMatchObject({isRecording: true, isMusicPlaying: true});
    expect(audio.options).toMatchObject({
      iosAllowHaptics: true,
      iosMode: 'default',
    });
  });

  test('is silent from the moment it is stopped, and lets go', async () => {
    const stop = listen();
    await pass();
    stop();
    audio.hear();
    audio.fail();
    await pass();
    expect(frames).toEqual([]);
    expect(onUnavailable).not.toHaveBeenCalled();
    expect(audio).toMatchObject({isRecording: false, isActive: false});
  });

  test.each([0, 5, 15])('restarts cleanly %i ms into a start', async ms => {
    const stop = listen();
    await pass(ms);
    stop();
    listen();
    await pass();
    expect(await hear(1)).toHaveLength(1);
    expect(audio.isRecording).toBe(true);
    expect(onUnavailable).not.toHaveBeenCalled();
  });

  test('is unavailable when a start resolves with an error', async () => {
    audio.refusesToStart = true;
    const stop = listen();
    await pass();
    expect(onUnavailable).toHaveBeenCalledTimes(1);
    expect(audio.isActive).toBe(false);

    audio.refusesToStart = false;
    listen();
    stop();
    await pass();
    expect(audio.isRecording).toBe(true);
  });

  test('is unavailable when the stream fails', async () => {
    listen();
    await pass();
    audio.fail();
    audio.fail();
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('a backlog keeps the times at which it was heard', async () => {
    listen();
    await pass();
    await hear(10);
    await pass(300);
    expect(await hear(6, 0)).toEqual([250, 200, 150, 100, 50, 0]);
  });

  test('frames are on time again soon after a gap in the sound', async () => {
    listen();
    await pass();
    await hear(10);
    await pass(1000);
    expect((await hear(10)).slice(3)).toEqual(Array(7).fill(0));
  });

  test('a slow audio clock never makes frames late', async () => {
    listen();
    await pass();
    expect(Math.max(...(await hear(400, 51)))).toBeLessThan(5);
  });
});

test('on iOS the microphone is unavailable during a call', async () => {
  const {device, audio} = bootPhone('ios');
  const onUnavailable = jest.fn();
  audio.isInCall = true;
  device.microphone.listen({onUnavailable});
  await pass();
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
