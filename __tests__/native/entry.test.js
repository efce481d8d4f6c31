import {bootPhone, pass, PLATFORMS} from './doubles/phone';

/** Starts `index.js` as the native side does. */
function launch() {
  const {AppRegistry} = require('react-native');
  const {createElement} = require('react');
  const library = require('@testing-library/react-native/pure');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [[, provideRoot]] = register.mock.calls.filter(
    ([name]) => name === 'GlitchCamera',
  );
  library.render(createElement(provideRoot()));
  return library;
}

test.each(PLATFORMS)('the real entry shoots and saves on %s', async os => {
  const {camera, audio, motion, disk, system} = bootPhone(os);
  const {act, fireEvent, screen} = launch();
  // React commits only as an `act` ends, so time passes in steps.
  const settle = async (milliseconds = 1000) => {
    for (let passed = 0; passed < milliseconds; passed += 50) {
      await act(() => pass(50));
    }
  };
  const press = async name => {
    fireEvent.press(screen.getByRole('button', {name}));
    await settle();
  };

  await settle();
  await press('Continue');
  for (let frame = 0; frame < 3; frame++) {
    camera.emitFrame();
    audio.hear();
    await settle(50);
  }
  expect(audio).toMatchObject({isRecording: true, isMusicPlaying: true});
  expect(Object.keys(motion.running)).toHaveLength(3);

  await press('Shutter');
  expect([camera.isOn(), audio.isRecording]).toEqual([false, false]);
  expect(motion.running).toEqual({});
  // This line says "Saving…", and a phone's Text knows no `aria-live`.
  expect(screen.getByText('Hold to compare').props).toMatchObject({
    accessibilityLiveRegion: 'polite',
  });
  await press('Save');

  expect(system.gallery).toHaveLength(1);
  const [{name, bytes}] = system.gallery;
  const [, id] = name.match(/^glitch-camera-([0-9A-F]{4}-[0-9A-F]{4})\.jpg$/);
  expect(screen.getAllByText(new RegExp(id))).not.toHaveLength(0);

  const {Skia} = require('@shopify/react-native-skia');
  const {meanDifference, readRgba} = require('../support/pixels');
  const {expose} = require('./doubles/optics');
  const data = Skia.Data.fromBytes(new Uint8Array(bytes));
  const saved = readRgba(Skia.Image.MakeImageFromEncoded(data));
  const [upright, upsideDown] = [0, 2].map(turns =>
    meanDifference(saved, readRgba(expose(camera.scene, [72, 96], turns))),
  );
  expect(upright).toBeGreaterThan(3);
  expect(upright).toBeLessThan(upsideDown / 2);

  screen.unmount();
  await pass();
  expect([...disk.files.keys()]).toEqual([]);
  expect(camera.crashes).toEqual([]);
  expect(camera.borrowed).toEqual({frames: 0, buffers: 0, images: 0});
});
