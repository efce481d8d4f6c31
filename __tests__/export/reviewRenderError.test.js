import {fireEvent, screen} from '@testing-library/react-native';
import {FileLine} from '../../src/components/review/FileLine';
import {button, launch, wait} from '../camera/driveCamera';
import {createFakeDevice} from '../support/fakeDevice';
import {makePhoto} from '../support/pixels';
import {imageOfBytes} from './fixtures';

jest.mock('../../src/components/review/FileLine', () => ({
  FileLine: jest.fn(),
}));

let device;

async function pressButton(name) {
  fireEvent.press(button(name));
  await wait();
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  FileLine.mockReset();
  device = createFakeDevice();
  device.camera.scene = makePhoto(48, 64);
  await launch({device});
  await pressButton('Shutter');
  FileLine.mockImplementation(() => {
    throw new Error('Injected render error in FileLine');
  });
  // Selecting a style re-renders FileLine.
  await pressButton('Thermal');
});

describe('after a render error in Review', () => {
  test('Save writes the photo to the gallery', async () => {
    await pressButton('Save');
    const savedImage = imageOfBytes(device.gallery.photos[0].bytes);
    expect([savedImage.width(), savedImage.height()]).toEqual([48, 64]);
  });

  test('a failed save shows its notice', async () => {
    device.tempFiles.diskFull = true;
    await pressButton('Save');
    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
  });

  test('a retry renders Review with the selected style', async () => {
    FileLine.mockReset();
    await pressButton('Try again');
    expect(button('Thermal')).toBeSelected();
  });

  test('Discard deletes the temp files', async () => {
    await pressButton('Discard');
    expect(device.tempFiles.list()).toEqual([]);
  });
});
