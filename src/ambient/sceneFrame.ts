import {clampToUnit} from './clamp';

export interface SceneMeasure {
  light: number;
  frameDiff: number;
  colourfulness: number;
  /** Each pixel's luminance, to compare the next frame with. */
  lumas: Int32Array;
}

/** Rec. 709's weights in whole numbers, which an interpreter adds faster. */
const WHITE = 255 * (2126 + 7152 + 722);

/** One loop over plain locals, because a phone interprets it for each pixel. */
export function measureScene(
  rgba: Uint8Array,
  previousLumas: Int32Array | null,
): SceneMeasure {
  const count = rgba.length / 4;
  const lumas = new Int32Array(count);
  const before = previousLumas ?? lumas;
  let [light, change, redGreen, yellowBlue, squares] = [0, 0, 0, 0, 0];
  for (let pixel = 0, at = 0; pixel < count; pixel++, at += 4) {
    const red = rgba[at];
    const green = rgba[at + 1];
    const blue = rgba[at + 2];
    const luma = 2126 * red + 7152 * green + 722 * blue;
    lumas[pixel] = luma;
    const step = luma - before[pixel];
    light += luma;
    change += step < 0 ? -step : step;
    // The two opponent colours, doubled to stay whole.
    const rg = 2 * (red - green);
    const yb = red + green - 2 * blue;
    redGreen += rg;
    yellowBlue += yb;
    squares += rg * rg + yb * yb;
  }
  // Hasler and Süsstrunk's measure: the colours' spread plus 0.3 of their cast.
  const cast = Math.hypot(redGreen, yellowBlue) / count / 2;
  const spread = Math.sqrt(Math.max(0, squares / count / 4 - cast * cast));
  return {
    light: light / count / WHITE,
    frameDiff: change / count / WHITE,
    colourfulness: clampToUnit((spread + 0.3 * cast) / 100),
    lumas,
  };
}
