import {fireEvent, screen, within} from '@testing-library/react-native';
import {Image} from 'react-native';
import {button, launch, pressBack, wait} from '../camera/driveCamera';
import {createFakeDevice} from '../support/fakeDevice';
import {makePhoto} from '../support/pixels';
import {holdNextCall, imageOfBytes, runWithoutThumbnails} from './fixtures';

const PHOTO_ID = /^[0-9A-F]{4}-[0-9A-F]{4}$/;

beforeEach(() => jest.useFakeTimers());

async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await wait();
}

async function shoot() {
  await tap('Shutter');
  fireEvent(screen.getByTestId('review-stage'), 'layout', {
    nativeEvent: {layout: {width: 15, height: 20}},
  });
  await wait();
}

async function openReview(options, prepare = () => {}) {
  const device = createFakeDevice(options);
  device.camera.scene = makePhoto(48, 64);
  device.threads.run = runWithoutThumbnails;
  prepare(device);
  await launch({device});
  await shoot();
  return device;
}

const photo = () => screen.getByLabelText('Photo');
const shownId = () => screen.getByText(PHOTO_ID).props.children;
const shownPrint = () =>
  within(photo()).UNSAFE_getAllByType(Image).at(-2).props.source.uri;

test('Review names the style, the photo ID, the trigger and the pixel size', async () => {
  await openReview();
  expect(screen.getByRole('heading', {name: 'Static'})).toBeVisible();
  expect(screen.getByText(PHOTO_ID)).toBeVisible();
  expect(screen.getByText('Shutter tap')).toBeVisible();
  expect(screen.getByText('48 × 64 px')).toBeVisible();
  await tap('1:1', 'radio');
  expect(screen.getByText('48 × 48 px')).toBeVisible();
  await tap('Maximum', 'radio');
  expect(
    screen.getByText(/The next will use the camera's largest size/),
  ).toBeVisible();
});

test('the context line waits for a layout that can hold it, and choices persist', async () => {
  const {storage} = await openReview();
  const toggle = () => screen.getByRole('switch', {name: 'Context line'});
  expect(toggle().props.disabled).toBe(true);
  expect(
    screen.getByText('Needs the sound strip or poster layout'),
  ).toBeVisible();
  for (const choice of ['Poster', '9:16', 'Standard', 'PNG']) {
    await tap(choice, 'radio');
  }
  fireEvent(toggle(), 'valueChange', true);
  await wait();
  expect(storage.parsed('ExportPrefs')).toMatchObject({
    layout: 'poster',
    crop: '9:16',
    quality: 'standard',
    format: 'png',
    contextLine: true,
  });
});

test("a screen reader's action switches to the original and back", async () => {
  await openReview();
  const compare = () =>
    fireEvent(photo(), 'accessibilityAction', {
      nativeEvent: {actionName: 'compare'},
    });
  compare();
  expect(within(photo()).getByText('Original')).toBeVisible();
  compare();
  expect(within(photo()).queryByText('Original')).toBeNull();
});

test("restyling keeps the ID, a new pattern doesn't, and Camera's style stays", async () => {
  const {gallery} = await openReview();
  const taken = {id: shownId(), print: shownPrint()};
  await tap('Thermal');
  const restyled = shownPrint();
  expect(button('Thermal')).toBeSelected();
  expect(shownId()).toBe(taken.id);
  expect(restyled).not.toBe(taken.print);

  await tap('New pattern');
  await tap('Save');
  expect(shownId()).not.toBe(taken.id);
  expect(shownPrint()).not.toBe(restyled);
  expect(gallery.photos[0].name).toBe(`glitch-camera-${shownId()}.jpg`);

  await tap('As taken');
  expect({id: shownId(), print: shownPrint()}).toEqual(taken);
  await tap('Prism');
  await tap('Done');
  expect(button('Style: Static')).toBeVisible();
});

test('"Saved" and Done show only once the gallery has the file', async () => {
  const {gallery} = await openReview();
  const finish = holdNextCall(gallery, 'add');
  await tap('Save');
  expect(screen.getByText('Saving…')).toBeVisible();
  expect(screen.queryByText('Saved')).toBeNull();
  expect(button('Done')).toBeNull();
  finish();
  await wait();
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(button('Discard')).toBeNull();
  await pressBack();
  expect(button('Shutter')).toBeVisible();
});

test('refused access offers Share, for the choices then on screen', async () => {
  const {shareSheet, permissions} = await openReview({
    permissions: {gallery: 'blocked'},
  });
  await tap('Save');
  expect(screen.getByText("Can't save — allow photo access")).toBeOnTheScreen();
  await tap('Open system settings');
  expect(permissions.openSystemSettings).toHaveBeenCalled();
  await tap('1:1', 'radio');
  await tap('Share instead');
  expect(imageOfBytes(shareSheet.offered[0].bytes).height()).toBe(48);
  await tap('Save');
  await tap('Done');
  expect(button('Share instead')).toBeNull();
});

test("Back asks before discarding an unsaved shot, and Discard doesn't", async () => {
  const {tempFiles} = await openReview();
  await pressBack();
  await tap('Cancel');
  expect(photo()).toBeVisible();
  await pressBack();
  await tap('Discard photo');
  expect(tempFiles.list()).toEqual([]);

  await wait(1000);
  await shoot();
  await wait(1000);
  expect(tempFiles.list()).toHaveLength(2);
  await tap('Discard');
  expect(button('Shutter')).toBeVisible();
  expect(tempFiles.list()).toEqual([]);
});

test('the choices cannot change under a save', async () => {
  const {gallery} = await openReview();
  const finish = holdNextCall(gallery, 'add');
  await tap('Save');
  await tap('PNG', 'radio');
  finish();
  await wait();
  expect(screen.getByRole('radio', {name: 'JPEG'})).toBeChecked();
  await tap('PNG', 'radio');
  expect(screen.getByRole('radio', {name: 'PNG'})).toBeChecked();
});

describe('leaving in the middle of a save', () => {
  async function leaveWhileSaving({diskFull}) {
    const {gallery, tempFiles} = await openReview();
    const finish = holdNextCall(gallery, 'add');
    await tap('Save');
    await tap('Discard');
    expect(photo()).toBeVisible();
    tempFiles.diskFull = diskFull;
    finish();
    await wait();
    return gallery;
  }

  test('closes Review once the gallery has the photo', async () => {
    const gallery = await leaveWhileSaving({diskFull: false});
    expect(gallery.photos).toHaveLength(1);
    expect(button('Shutter')).toBeVisible();
  });

  test('keeps Review open when the save fails', async () => {
    await leaveWhileSaving({diskFull: true});
    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    expect(button('Save')).toBeVisible();
  });
});

test("a still that can't be opened says why, and can be tried again", async () => {
  await openReview({}, ({tempFiles}) =>
    jest.spyOn(tempFiles, 'read').mockRejectedValueOnce(new Error('EIO')),
  );
  expect(screen.getByText("The photo's file couldn't be read")).toBeVisible();
  expect(button('Save')).toBeDisabled();
  await tap('Try again');
  expect(photo()).toBeVisible();
  expect(button('Save')).toBeEnabled();
});
