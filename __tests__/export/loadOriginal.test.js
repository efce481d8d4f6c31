import {ImageFormat} from '@shopify/react-native-skia';
import {loadOriginal} from '../../src/export/loadOriginal';
import {sizeOf} from '../../src/glitchEngine/geometry';
import {createFakeTempFiles} from '../support/fakeFiles';
import {makeImage, meanDifference, readRgba} from '../support/pixels';
import {createRuntime} from '../support/workletRuntime';

const tempFiles = createFakeTempFiles();
const threads = {run: async (_, ...job) => createRuntime().run(...job)};

async function load(bytes) {
  const uri = await tempFiles.write('still.jpg', bytes.toString('base64'));
  return loadOriginal({tempFiles, threads}, uri);
}

const jpegOf = image => Buffer.from(image.encodeToBytes(ImageFormat.JPEG, 98));

const ramp = (width, height, place = (u, v) => [u, v]) =>
  makeImage(width, height, (x, y) => [
    ...place((x + 0.5) / width, (y + 0.5) / height).map(share => 255 * share),
    60,
  ]);

function withOrientation(jpeg, orientation) {
  const exif = `ffe10022 457869660000 4d4d002a00000008 0001 0112 0003 00000001 000${orientation}0000 00000000`;
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from(exif.replaceAll(' ', ''), 'hex'),
    jpeg.subarray(2),
  ]);
}

/** Where in the upright picture each stored place belongs. */
const ORIENTATIONS = [
  [1, (u, v) => [u, v]],
  [2, (u, v) => [1 - u, v]],
  [3, (u, v) => [1 - u, 1 - v]],
  [4, (u, v) => [u, 1 - v]],
  [5, (u, v) => [v, u]],
  [6, (u, v) => [1 - v, u]],
  [7, (u, v) => [1 - v, 1 - u]],
  [8, (u, v) => [v, 1 - u]],
];

test.each(ORIENTATIONS)(
  'EXIF orientation %i comes out upright',
  async (orientation, place) => {
    const stored = orientation < 5 ? ramp(61, 40, place) : ramp(40, 61, place);
    const image = await load(withOrientation(jpegOf(stored), orientation));
    expect(sizeOf(image)).toEqual({width: 61, height: 40});
    expect(
      meanDifference(readRgba(image), readRgba(ramp(61, 40))),
    ).toBeLessThan(2);
  },
);

test('a source past the texture limit is reduced, whole and upright', async () => {
  const stored = ramp(20, 10240, ORIENTATIONS[5][1]);
  const image = await load(withOrientation(jpegOf(stored), 6));
  expect(sizeOf(image)).toEqual({width: 8192, height: 16});
  expect(
    meanDifference(readRgba(image), readRgba(ramp(8192, 16))),
  ).toBeLessThan(3);
});

test('a source too large for memory is refused from its header', async () => {
  const jpeg = jpegOf(ramp(16, 16));
  const frameHeader = jpeg.indexOf(Buffer.from('ffc0', 'hex'));
  jpeg.writeUInt16BE(12240, frameHeader + 5);
  jpeg.writeUInt16BE(16320, frameHeader + 7);
  await expect(load(jpeg)).rejects.toThrow(
    'The photo is 16320 × 12240 pixels, over the limit of 110 megapixels',
  );
});

test.each([
  ['empty', Buffer.alloc(0)],
  ['no picture', Buffer.from('not a picture at all')],
  ['cut off in its header', jpegOf(ramp(16, 16)).subarray(0, 60)],
])('a file that is %s is called damaged', async (_, bytes) => {
  await expect(load(bytes)).rejects.toThrow("The photo's file is damaged");
});

test.each([1, 3, 6, 8])(
  'a file cut off midway is refused in orientation %i',
  async orientation => {
    const jpeg = withOrientation(jpegOf(ramp(200, 200)), orientation);
    await expect(load(jpeg.subarray(0, jpeg.length * 0.7))).rejects.toThrow(
      'part of it is missing',
    );
  },
);

test('a missing file is named as the cause', async () => {
  await expect(
    loadOriginal({tempFiles, threads}, 'file:///gone.jpg'),
  ).rejects.toThrow("The photo's file couldn't be read");
});
