import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {AccessibilityInfo, Image} from 'react-native';
import {App} from '../../App';
import {STYLES} from '../../src/glitchEngine/styles';
import {createFakeDevice} from '../support/fakeDevice';
import {makeImage, makePhoto} from '../support/pixels';
import {press, setAppState} from '../support/renderApp';
import {tone} from '../support/signals';
import {button, hear, launch, layOut, see, wait} from './driveCamera';

const SOUND_OFF = 'Sound off — noise control at zero.';

const meter = name =>
  screen.getByRole('progressbar', {name}).props['aria-valuenow'];

const running = ({camera, microphone, sensors, volumeKeys}) =>
  [camera, microphone, sensors, volumeKeys].map(part => part.isOn());

beforeEach(() => jest.useFakeTimers());

test.each([
  ['another tab', () => press('Settings', 'tab'), () => press('Camera', 'tab')],
  ['a lock', () => setAppState('background'), () => setAppState('active')],
])('all stops for %s and comes back, disarmed', async (_, leave, comeBack) => {
  const device = await launch({settings: {volumeShutter: true}});
  await press('Auto shot');
  expect(device.screen.isAwake()).toBe(true);
  await leave();
  expect([...running(device), device.screen.isAwake()]).not.toContain(true);
  await comeBack();
  expect(running(device)).not.toContain(false);
  expect(screen.queryByText('Armed')).toBeNull();
});

test("the volume keys are the system's while the setting is off", async () => {
  expect((await launch()).volumeKeys.isOn()).toBe(false);
});

test.each([
  ['high', false],
  ['maximum', true],
])('at %s quality, largest stills are %s', async (quality, largestStills) => {
  const {camera} = await launch({exportPrefs: {quality}});
  expect(camera.setup).toEqual({facing: 'back', largestStills});
});

test('the meters read the room', async () => {
  const device = await launch({settings: {sensorResponse: 'fast'}});
  await act(async () =>
    device.sensors.emit('onRotation', {x: 0.9, y: 1.2, z: 0}),
  );
  await see(
    device,
    makeImage(12, 16, () => [51, 51, 51]),
  );
  await hear(device, tone(-60), 500);
  await hear(device, tone(-30), 1000);
  expect(['Noise', 'Light', 'Motion'].map(meter)).toEqual([75, 20, 30]);
});

test('a frame causes no render, and the viewfinder takes its shape', async () => {
  const onRender = jest.fn();
  const device = createFakeDevice();
  render(
    <Profiler id="app" onRender={onRender}>
      <App device={device} />
    </Profiler>,
  );
  await layOut();
  const wide = makePhoto(32, 18);
  await see(device, wide, wide, wide, wide);
  expect(screen.getByRole('img', {name: 'Viewfinder'})).toHaveStyle({
    width: 320,
    height: 180,
  });
  expect(onRender).toHaveBeenCalled();

  onRender.mockClear();
  await see(device, wide, wide, wide);
  expect(onRender).not.toHaveBeenCalled();
});

test('a viewfinder without a picture always has words', async () => {
  const device = await launch();
  expect(screen.getByText('Starting camera…')).toBeVisible();
  await see(device, makePhoto(12, 16));
  expect(screen.queryByText('Starting camera…')).toBeNull();
  await see(device, null);
  expect(screen.getByText("Can't draw the live picture")).toBeVisible();

  for (const [status, words] of [
    ['interrupted', 'Camera paused'],
    ['lost', 'Camera unavailable'],
    ['stillsOnly', /can't show the effect live/],
  ]) {
    await act(async () => device.camera.emitStatus(status));
    expect(screen.getByText(words)).toBeVisible();
  }
  expect(screen.getByTestId('plain-preview')).toBeVisible();
});

test('a failed shot says so, and stays on Camera', async () => {
  const {camera} = await launch();
  camera.takeStill.mockRejectedValueOnce(new Error('Camera closed'));
  await press('Shutter');
  expect(screen.getByText('Capture failed, try again')).toBeOnTheScreen();
  expect(button('Shutter')).not.toBeBusy();
  expect(camera.isOn()).toBe(true);
});

describe('the Sound off banner', () => {
  test('can be dismissed, and auto shot then watches the scene', async () => {
    const device = await launch({permissions: {microphone: 'blocked'}});
    expect(screen.getByText(SOUND_OFF)).toBeVisible();
    expect([device.microphone.isOn(), meter('Noise')]).toEqual([false, 0]);
    await press('Dismiss');
    await press('Auto shot');
    expect(screen.queryByText(SOUND_OFF)).toBeNull();
    expect(screen.getByText('Watching')).toBeVisible();
  });

  test('asks for the microphone again, and goes once it is allowed', async () => {
    const device = await launch({permissions: {microphone: 'denied'}});
    await press('Allow microphone');
    expect(screen.queryByText(SOUND_OFF)).toBeNull();
    expect(device.microphone.isOn()).toBe(true);
  });

  test('leads to system settings when the system will not ask', async () => {
    const {permissions} = await launch({permissions: {microphone: 'blocked'}});
    await press('Allow microphone');
    await press('Open');
    expect(permissions.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('shows for as long as an allowed microphone gives nothing', async () => {
    const device = await launch();
    await wait(2000);
    expect(screen.getByText(SOUND_OFF)).toBeVisible();
    await hear(device, tone(-60), 50);
    expect(screen.queryByText(SOUND_OFF)).toBeNull();
  });
});

describe('styles', () => {
  test('the arrows wrap round, with a haptic, and the style is remembered', async () => {
    const device = await launch();
    await press('Previous style');
    expect(button('Style: Bleed')).toBeVisible();
    expect(device.haptics.played).toEqual(['styleChange']);
    expect(device.storage.parsed('Settings').lastStyleId).toBe('bleed');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Bleed',
    );
  });

  test('the sheet shows the scene in each style, and a choice closes it', async () => {
    const device = await launch();
    await see(device, makePhoto(24, 32));
    const run = jest.spyOn(device.threads, 'run');
    await press('Style: Static');
    const [[, , , , recipes]] = run.mock.calls;
    expect(recipes.map(({styleId}) => styleId)).toEqual(Object.keys(STYLES));
    expect(screen.UNSAFE_getAllByType(Image)).toHaveLength(9);

    await press(/^Prism/);
    await wait(400);
    expect(button('Random')).toBeNull();
    expect(button('Style: Prism')).toBeVisible();
  });

  test('without live frames the sheet shows the sample scene', async () => {
    const {camera} = await launch();
    await act(async () => camera.emitStatus('stillsOnly'));
    await press('Style: Static');
    expect(screen.UNSAFE_getAllByType(Image)).toHaveLength(9);
  });

  test('sensing goes on under the sheet, and Match says why it chose', async () => {
    const device = await launch({settings: {lastStyleId: 'bleed'}});
    await press('Style: Bleed');
    await hear(device, tone(-60), 500);
    await hear(device, tone(-20), 500);
    await press('Match this place');
    await wait(200);
    expect(screen.getByText('Loud here: Static')).toBeOnTheScreen();
    expect(button('Style: Static')).toBeVisible();
  });

  test('auto shot fires under the sheet, and closes it', async () => {
    const device = await launch();
    device.camera.takeStill.mockReturnValue(new Promise(() => {}));
    await press('Auto shot');
    expect(screen.getByText('Needs quiet')).toBeVisible();
    await hear(device, tone(-60), 1000);
    expect(screen.getByText('Listening')).toBeVisible();
    await press('Style: Static');
    await hear(device, tone(-20), 50);
    expect(device.camera.takeStill).toHaveBeenCalledTimes(1);
    expect(button('Random')).toBeNull();
  });
});

test('a phone with one camera uses it, and offers no switch', async () => {
  const device = createFakeDevice();
  device.camera.listFacings.mockResolvedValue(['front']);
  await launch({device});
  expect(button('Switch camera')).toBeNull();
  expect(device.camera.setup.facing).toBe('front');
});

test('a screen reader can zoom', async () => {
  const {camera} = await launch();
  fireEvent(
    screen.getByRole('img', {name: 'Viewfinder'}),
    'accessibilityAction',
    {nativeEvent: {actionName: 'zoomIn'}},
  );
  expect(camera.zoomTo).toHaveBeenLastCalledWith(1.5);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    '1.5×',
  );
});

test('a shot that fails in the background is told of on return', async () => {
  const {camera} = await launch();
  camera.takeStill.mockReturnValue(new Promise(() => {}));
  await press('Shutter');
  await setAppState('background');
  await wait(11000);
  await wait(11000);
  await setAppState('active');
  expect(screen.getByText('Capture failed, try again')).toBeOnTheScreen();
});
