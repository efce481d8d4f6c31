import {ImageFormat, Skia} from '@shopify/react-native-skia';
import {renderThumbnails} from '../../src/glitchEngine/thumbnails';
import {DEFAULT_EXPORT_PREFS} from '../../src/store/exportPrefs';
import {makeImage, makePhoto, makeRecipe, readRgba} from '../support/pixels';

export const CUES = {
  timestamp: new Date(2027, 8, 28, 20, 8),
  moonPhase: 0.9,
  moonName: 'Waning crescent',
  headingDeg: 308,
  rhythm: 0,
  soundTilt: 0,
  colourfulness: 0.4,
};

export function makeOrder({recipe, cues, watermark = false, ...prefs} = {}) {
  return {
    capture: {
      id: 'D0D0-80CB',
      recipe: makeRecipe({
        noise: 0.3,
        levelDb: -40,
        micAvailable: true,
        ...recipe,
      }),
      cues: {...CUES, ...cues},
      trail: null,
    },
    prefs: {...DEFAULT_EXPORT_PREFS, ...prefs},
    watermark,
  };
}

/** A whole capture, with its still among the device's temp files. */
export async function makeCapture(device) {
  const still = makePhoto(48, 64).encodeToBase64(ImageFormat.JPEG, 95);
  return {
    ...makeOrder().capture,
    trail: makeImage(6, 8, () => [0, 0, 0, 0]),
    originalUri: await device.tempFiles.write('still.jpg', still),
    largestStill: false,
    trigger: 'tap',
  };
}

export const imageOfBytes = bytes =>
  Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(new Uint8Array(bytes)));

/** Takes bare base64 or a data URI. */
export const imageOf = text =>
  imageOfBytes(Buffer.from(text.split(',').pop(), 'base64'));

/** The RGBA bytes inside a box of whole pixels. */
export function pixelsIn(image, {x, y, width, height}) {
  const all = readRgba(image);
  return Uint8Array.from(
    Array.from({length: height}, (_, row) => {
      const start = ((y + row) * image.width() + x) * 4;
      return [...all.subarray(start, start + width * 4)];
    }).flat(),
  );
}

/** A `threads.run` for tests that don't look at thumbnails, which take seconds on the CPU. */
export const runWithoutThumbnails = async (_, job, ...args) =>
  job === renderThumbnails ? ['data:,'] : job(...args);

/** Makes the next call of a method wait until the returned function is called. */
export function holdNextCall(owner, method) {
  const real = owner[method];
  let release;
  const released = new Promise(resolve => (release = resolve));
  owner[method] = async (...args) => {
    owner[method] = real;
    await released;
    return real(...args);
  };
  return release;
}
