import {screen} from '@testing-library/react-native';
import {createFakeDevice} from '../support/fakeDevice';
import {press, renderApp, setAppState} from '../support/renderApp';

const launch = options => renderApp(createFakeDevice(options));
const button = name => screen.queryByRole('button', {name});
const blockingMessage = () => screen.queryByText(/Camera access is required/);
const askedFor = ({permissions}) => permissions.request.mock.calls.flat();

async function changeInSystemSettings({permissions}, standing) {
  await setAppState('background');
  Object.assign(permissions.standing, standing);
  await setAppState('active');
}

test('the first launch explains before it asks for anything', async () => {
  const device = await launch({firstLaunch: true});
  for (const words of ['Camera', 'Required', 'Microphone', 'Optional']) {
    expect(screen.getByText(words)).toBeVisible();
  }
  expect(askedFor(device)).toEqual([]);
  expect(device.camera.isOn()).toBe(false);

  await press('Continue');
  expect(askedFor(device)).toEqual(['camera', 'microphone']);
  expect(screen.getByRole('tab', {name: 'Camera'})).toBeSelected();
  expect(device.camera.isOn()).toBe(true);
});

test('the explanation shows once, and the blocking message on every launch', async () => {
  const device = await launch({
    firstLaunch: true,
    replies: {camera: 'blocked'},
  });
  await press('Continue');
  expect(blockingMessage()).toBeVisible();

  screen.unmount();
  await renderApp(device);
  expect(button('Continue')).toBeNull();
  expect(blockingMessage()).toBeVisible();
  expect(button('Allow camera')).toBeNull();
  expect([device.camera.isOn(), device.microphone.isOn()]).toEqual([
    false,
    false,
  ]);
});

test('access granted in system settings opens the camera on return', async () => {
  const device = await launch({permissions: {camera: 'blocked'}});
  await press('Open system settings');
  expect(device.permissions.openSystemSettings).toHaveBeenCalledTimes(1);

  await changeInSystemSettings(device, {camera: 'granted'});
  expect(blockingMessage()).toBeNull();
  expect(device.camera.isOn()).toBe(true);
});

test('access revoked while away blocks the camera on return', async () => {
  const device = await launch();
  await changeInSystemSettings(device, {camera: 'blocked'});
  expect(blockingMessage()).toBeVisible();
  expect(device.camera.isOn()).toBe(false);
});

test('one-time grants that lapsed can be asked for again', async () => {
  const device = await launch({
    permissions: {camera: 'denied', microphone: 'denied'},
  });
  expect(button('Open system settings')).toBeVisible();

  await press('Allow camera');
  expect(blockingMessage()).toBeNull();
  expect([device.camera.isOn(), device.microphone.isOn()]).toEqual([
    true,
    true,
  ]);
});

test("a final refusal is remembered, though Android's check forgets it", async () => {
  const device = await launch({
    permissions: {camera: 'denied'},
    replies: {camera: 'blocked'},
  });
  await press('Allow camera');
  await changeInSystemSettings(device, {camera: 'denied'});
  expect(button('Allow camera')).toBeNull();
  expect(button('Open system settings')).toBeVisible();
});

test('a request that fails leaves a way to ask again', async () => {
  const device = await launch({firstLaunch: true});
  device.permissions.request.mockRejectedValueOnce(new Error('No activity'));
  await press('Continue');
  await press('Allow camera');
  expect(blockingMessage()).toBeNull();
});

test('system settings that fail to open are reported', async () => {
  const device = await launch({permissions: {camera: 'blocked'}});
  device.permissions.openSystemSettings.mockRejectedValue(new Error('No'));
  await press('Open system settings');
  expect(screen.getByText(/Couldn't open system settings/)).toBeOnTheScreen();
});

test('Settings asks for a microphone that can still be asked for', async () => {
  const device = await launch({permissions: {microphone: 'denied'}});
  await press('Settings', 'tab');
  await press(/Allow microphone/);
  expect(askedFor(device)).toEqual(['microphone']);
  expect(button(/Allow microphone/)).toBeNull();
});

test('Settings leads to system settings for a refused microphone', async () => {
  const device = await launch({permissions: {microphone: 'blocked'}});
  await press('Settings', 'tab');
  await press(/Allow microphone/);
  expect(device.permissions.openSystemSettings).toHaveBeenCalledTimes(1);

  await changeInSystemSettings(device, {microphone: 'granted'});
  expect(button(/Allow microphone/)).toBeNull();
});
