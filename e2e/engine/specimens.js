import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';
import {NEUTRAL_CONTROLS} from '../../src/ambient/controls';
import {seeded} from '../../src/glitchEngine/drive';
import {NO_NUDGES} from '../../src/glitchEngine/nudges';

const rgbaInfo = (width, height) => ({
  width,
  height,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
});

/** `colourAt(x, y)` gives [r, g, b] or [r, g, b, a], from 0 to 255. */
export function makeImage(width, height, colourAt) {
  const bytes = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let at = 0; at < width * height; at++) {
    bytes.set(colourAt(at % width, Math.floor(at / width)), at * 4);
  }
  const data = Skia.Data.fromBytes(new Uint8Array(bytes.buffer));
  return Skia.Image.MakeImage(rgbaInfo(width, height), data, width * 4);
}

const WALLS = [
  [176, 84, 62],
  [222, 200, 160],
  [70, 110, 120],
  [120, 104, 96],
  [206, 160, 70],
];

/** A normally lit street with a face in it. `u` and `v` run from 0 to 1. */
export function streetColour(u, v) {
  const fromFace = Math.hypot((u - 0.42) / 0.17, (v - 0.52) / 0.16);
  if (fromFace < 1) {
    const eye = Math.hypot(Math.abs(u - 0.42) - 0.06, v - 0.49) < 0.018;
    return eye
      ? [40, 30, 28]
      : [214, 160, 128].map(c => c - 50 * fromFace ** 2);
  }
  if (Math.hypot((u - 0.42) / 0.3, (v - 1) / 0.34) < 1) {
    return Math.floor(u * 16 + v * 9) % 2 ? [30, 44, 96] : [190, 196, 206];
  }
  if (v > 0.76) {
    const stone = seeded(Math.floor(u * 22), Math.floor(v * 40));
    return [70, 68, 62].map(c => c + 70 * stone);
  }
  const house = Math.floor(u * 5) % 5;
  if (v > 0.14 + 0.2 * seeded(1, house)) {
    const isWindow = (u * 15) % 1 > 0.55 && (v * 11) % 1 > 0.45;
    return isWindow ? [32, 38, 50] : WALLS[house].map(c => c * (1.15 - v / 2));
  }
  return [110 + 300 * v, 160 + 200 * v, 226];
}

export function makePhoto(width = 120, height = 160) {
  return makeImage(width, height, (x, y) =>
    streetColour((x + 0.5) / width, (y + 0.5) / height),
  );
}

export function readRgba(image) {
  return image.readPixels(0, 0, rgbaInfo(image.width(), image.height()));
}

/** Takes any of a recipe's fields and of its controls, side by side. */
export function makeRecipe({
  styleId = 'static',
  seed = 7,
  clock = 3,
  pitch,
  nudges = NO_NUDGES,
  strength = 'normal',
  ...controls
} = {}) {
  const all = {...NEUTRAL_CONTROLS, ...controls};
  return {styleId, seed, clock, pitch, nudges, strength, controls: all};
}
