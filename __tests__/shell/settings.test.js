import {fireEvent, screen, within} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {version} from '../../package.json';
import {createFakeDevice} from '../support/fakeDevice';
import {press, renderApp} from '../support/renderApp';

async function openSettings(options) {
  const device = await renderApp(createFakeDevice(options));
  await press('Settings', 'tab');
  return device;
}

const toggle = name => screen.getByRole('switch', {name});
const radio = (group, name) =>
  within(screen.getByLabelText(group)).getByRole('radio', {name});

test.each([
  ['Volume buttons as shutter', 'volumeShutter', false],
  ['Watermark', 'watermark', true],
  ['Haptics', 'haptics', true],
])('a tap anywhere on the %s row switches it', async (name, field, initial) => {
  const {storage} = await openSettings();
  expect(toggle(name)).toHaveProp('value', initial);
  fireEvent.press(screen.getByText(name));
  expect(toggle(name)).toHaveProp('value', !initial);
  expect(storage.parsed('Settings')[field]).toBe(!initial);
});

test.each([
  ['Sensor response', 'sensorResponse', ['Slow', 'Normal', 'Fast']],
  ['Auto shot sensitivity', 'autoSensitivity', ['Low', 'Medium', 'High']],
  ['Effect strength', 'strength', ['Subtle', 'Normal', 'Strong']],
])(
  '%s starts in the middle and stores each choice',
  async (group, field, names) => {
    const {storage} = await openSettings();
    expect(radio(group, names[1])).toBeChecked();
    for (const name of names) {
      fireEvent.press(radio(group, name));
      expect(radio(group, name)).toBeChecked();
      expect(storage.parsed('Settings')[field]).toBe(name.toLowerCase());
    }
  },
);

test('a setting takes effect without a restart', async () => {
  const {volumeKeys} = await openSettings();
  fireEvent(toggle('Volume buttons as shutter'), 'valueChange', true);
  await press('Camera', 'tab');
  expect(volumeKeys.isOn()).toBe(true);
});

test('reset asks first', async () => {
  await openSettings({settings: {watermark: false}});
  await press('Reset to defaults');
  await press('Cancel');
  expect(toggle('Watermark')).not.toBeChecked();

  await press('Reset to defaults');
  await press('Reset');
  expect(toggle('Watermark')).toBeChecked();
});

test('a notice is announced, and does not follow to the next screen', async () => {
  await openSettings();
  await press('Reset to defaults');
  await press('Reset');
  expect(screen.getByText('Defaults restored')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Defaults restored',
  );

  await press('Camera', 'tab');
  expect(screen.queryByText('Defaults restored')).toBeNull();
});

test('the version is shown', async () => {
  await openSettings();
  expect(screen.getByText(`Version ${version}`, {exact: false})).toBeVisible();
});

test('licences open in full, and Back returns to Settings', async () => {
  await openSettings();
  await press(/Licences/);
  for (const [name, words] of [
    ['Glitch Camera', /Permission is hereby granted, free of charge/],
    ['Inter', /The Inter Project Authors/],
    ['zustand', /Paul Henschel/],
    ['Skia', /Redistributions in binary form/],
  ]) {
    expect(screen.queryByText(words)).toBeNull();
    fireEvent.press(screen.getByText(name));
    expect(screen.getByText(words)).toBeVisible();
  }
  await press('Back');
  expect(toggle('Haptics')).toBeVisible();
});
