import {ImageFormat} from '@shopify/react-native-skia';
import {makeImage} from '../../support/pixels';

const EXIF_BY_TURNS = {plain: [1, 6, 3, 8], mirrored: [2, 5, 4, 7]};

export const wrapTurns = turns => ((turns % 4) + 4) % 4;

/** `scene(u, v)` is what the lens sees, upright. It is turned clockwise, then flipped. */
export function expose(scene, [width, height], turns, mirrored = false) {
  return makeImage(width, height, (x, y) => {
    let [u, v] = [(x + 0.5) / width, (y + 0.5) / height];
    u = mirrored ? 1 - u : u;
    for (let turn = 0; turn < wrapTurns(turns); turn++) {
      [u, v] = [v, 1 - u];
    }
    return scene(u, v);
  });
}

/** As cameras write it: the sensor's pixels, and a tag that says how to turn them. */
export function taggedJpeg(image, turns, mirrored) {
  const jpeg = image.encodeToBytes(ImageFormat.JPEG, 97);
  const tag = EXIF_BY_TURNS[mirrored ? 'mirrored' : 'plain'][wrapTurns(turns)];
  const exif = `ffe100224578696600004d4d002a0000000800010112000300000001000${tag}000000000000`;
  return Buffer.concat([
    jpeg.slice(0, 2),
    Buffer.from(exif, 'hex'),
    jpeg.slice(2),
  ]);
}

const SURFACE_ROTATION = {up: 0, right: 1, down: 2, left: 3};
// landscapeLeft has the home button on the left: a clockwise quarter turn.
const VIDEO_ORIENTATION = {up: 0, right: 1, down: 2, left: 3};

/** Clockwise turns that the platform applies to the sensor's pixels for an output. */
export function turnsFor(os, lens, {outputOrientation}) {
  const side = lens.position === 'front' ? -1 : 1;
  return os === 'android'
    ? lens.mounted - side * SURFACE_ROTATION[outputOrientation]
    : lens.mounted + side * VIDEO_ORIENTATION[outputOrientation];
}

/** Clockwise turns of the world on the sensor, with the hardware turned by `held`. */
export function turnsOnSensor(lens, held) {
  return (lens.position === 'front' ? held : -held) - lens.mounted;
}
