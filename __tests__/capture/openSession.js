import {controlsOf} from '../../src/ambient/ambient';
import {createCameraSession} from '../../src/capture/cameraSession';
import {WAKING_MS} from '../../src/capture/senses';
import {createFakeDevice} from '../support/fakeDevice';
import {makeImage} from '../support/pixels';

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export const wall = value => makeImage(12, 16, () => [value, value, value]);

/** Camera's session on a fake device, showing. It needs Jest's fake timers. */
export async function openSession({microphone = true, ...changes} = {}) {
  const device = createFakeDevice();
  const preferences = {
    look: {styleId: 'static', strength: 'normal'},
    sensorResponse: 'normal',
    autoSensitivity: 'medium',
    haptics: true,
    reduceMotion: false,
    ...changes,
  };
  const cells = jest.spyOn(device.threads, 'createCell');
  const [shots, bursts, onFailure] = [[], [], jest.fn()];
  const session = createCameraSession(device, () => preferences, {
    onPicture: picture => picture.dispose(),
    onShot: capture => shots.push(capture),
    onBurst: captures => bursts.push(captures),
    onFailure,
  });
  let stopLens;
  let stops;

  const rig = {
    ...session,
    device,
    preferences,
    shots,
    bursts,
    onFailure,
    controls: () => controlsOf(session.senses.store.getState()),
    status: () => session.lens.store.getState().status,
    autoPhase: () => session.autoShot.store.getState().phase,
    /** What the viewfinder's next frame will be drawn with. */
    order: () => cells.mock.results[0].value.getBlocking(),

    startLens(setup) {
      stopLens?.();
      stopLens = session.lens.run({
        facing: 'back',
        largestStills: false,
        ...setup,
      });
    },
    enter(waitMs = WAKING_MS) {
      stops = [session.visit(), microphone && session.senses.runMicrophone()];
      rig.startLens();
      return pass(waitMs);
    },
    leave: () => [...stops, stopLens].forEach(stop => stop && stop()),

    async hear(samples, ms = 50) {
      for (let heard = 0; heard < ms; heard += 50) {
        await pass(50);
        device.microphone.emitSound(samples);
      }
      await pass();
    },
    async see(...images) {
      for (const image of images) {
        await pass(100);
        device.camera.emitFrame(image);
        jest.runAllTicks();
        await pass();
      }
    },
    async shoot(trigger = 'tap') {
      session.shutter.fire(trigger);
      await pass();
      return shots.at(-1);
    },
    /** Each still then takes this long. */
    slowStills(ms) {
      const take = device.camera.takeStill.getMockImplementation();
      device.camera.takeStill.mockImplementation(() =>
        new Promise(resolve => setTimeout(resolve, ms)).then(take),
      );
    },
  };
  await rig.enter();
  return rig;
}
