import {act, screen} from '@testing-library/react-native';
import {createFakeDevice} from '../support/fakeDevice';
import {press, renderApp} from '../support/renderApp';

jest.mock('../../src/screens/ReviewScreen', () => ({
  ReviewScreen() {
    throw new Error('Review broke');
  },
}));

test('temp files of an earlier run are removed', async () => {
  const device = createFakeDevice();
  await device.camera.takeStill(0);
  await renderApp(device);
  expect(device.tempFiles.list()).toEqual([]);
});

test('the app opens when the clean-up fails', async () => {
  const device = createFakeDevice();
  device.tempFiles.clear = () => Promise.reject(new Error('EBUSY'));
  await renderApp(device);
  expect(device.camera.isOn()).toBe(true);
});

test('an unexpected error stops the camera and offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = createFakeDevice();
  jest.spyOn(device.sensors, 'listen').mockImplementationOnce(() => {
    throw new Error('The sensors broke');
  });
  await renderApp(device);
  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(screen.getByText('The sensors broke')).toBeVisible();
  expect([device.camera.isOn(), device.microphone.isOn()]).toEqual([
    false,
    false,
  ]);

  await press('Back to camera');
  expect(screen.getByRole('button', {name: 'Shutter'})).toBeVisible();
  expect(device.camera.isOn()).toBe(true);
});

test('a modal that fails as it opens leaves no temp file', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = await renderApp(
    createFakeDevice({settings: {volumeShutter: true}}),
  );
  await act(async () => device.volumeKeys.press());
  expect(await screen.findByText('Review broke')).toBeVisible();
  expect(device.tempFiles.list()).toHaveLength(1);

  await press('Back to camera');
  expect(screen.getByRole('button', {name: 'Shutter'})).toBeVisible();
  expect(device.tempFiles.list()).toEqual([]);
});
