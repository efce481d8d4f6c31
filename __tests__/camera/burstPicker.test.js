import {fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {createFakeDevice} from '../support/fakeDevice';
import {press} from '../support/renderApp';
import {button, launch, layOut, pressBack, wait} from './driveCamera';

// At their real size, four thumbnails take the CPU several seconds.
jest.mock('../../src/glitchEngine/thumbnails', () => {
  const real = jest.requireActual('../../src/glitchEngine/thumbnails');
  return {
    renderThumbnails: (...args) =>
      real.renderThumbnails(...args.slice(0, 3), 48),
  };
});

beforeEach(() => jest.useFakeTimers());

/** Through the action that a screen reader is offered. */
async function takeBurst(device = createFakeDevice()) {
  await launch({device});
  fireEvent(button('Shutter'), 'accessibilityAction', {
    nativeEvent: {actionName: 'burst'},
  });
  await wait(150);
  expect(screen.getByText('2 of 4')).toBeVisible();
  await wait(300);
  await layOut();
  return device;
}

test('Keep opens the chosen still in Review, and removes the other three', async () => {
  const {tempFiles, camera} = await takeBurst();
  const stills = tempFiles.list();
  const pictures = screen
    .UNSAFE_getAllByType(Image)
    .map(({props}) => props.source.uri);
  expect(new Set(pictures).size).toBe(4);
  expect(button('Keep')).toBeDisabled();

  await press(/^Photo 3/, 'radio');
  const id = screen
    .getByRole('radio', {checked: true})
    .props.accessibilityLabel.slice(-9);
  await press('Keep');
  expect(screen.getByText(new RegExp(id))).toBeVisible();
  expect(tempFiles.list()).toEqual([stills[2]]);
  expect(camera.isOn()).toBe(false);
});

test('Cancel removes all four, and Camera shoots again', async () => {
  const {tempFiles, camera} = await takeBurst();
  await press('Cancel');
  expect(tempFiles.list()).toEqual([]);
  await press('Shutter');
  await wait(300);
  expect(camera.takeStill).toHaveBeenCalledTimes(5);
});

test('system Back asks before it discards the four', async () => {
  const {tempFiles} = await takeBurst();
  await pressBack();
  expect(tempFiles.list()).toHaveLength(4);
  await press('Discard photos');
  expect(tempFiles.list()).toEqual([]);
  expect(button('Shutter')).toBeVisible();
});

test('the stills are decoded one at a time, and no more after Cancel', async () => {
  const device = createFakeDevice();
  const {read} = device.tempFiles;
  device.tempFiles.read = jest.fn(
    uri => new Promise(resolve => setTimeout(() => resolve(read(uri)), 1000)),
  );
  await takeBurst(device);
  await wait(1000);
  await press('Cancel');
  await wait(5000);
  expect(device.tempFiles.read).toHaveBeenCalledTimes(2);
  expect(device.tempFiles.list()).toEqual([]);
});

test('a still without a preview says so, and spoils no other', async () => {
  const device = createFakeDevice();
  jest.spyOn(device.tempFiles, 'read').mockRejectedValueOnce(new Error('EIO'));
  await takeBurst(device);
  expect(
    screen.getByText('No preview', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Image)).toHaveLength(3);
});
