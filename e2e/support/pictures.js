import jpeg from 'jpeg-js';
import {PNG} from 'pngjs';

// A picture is {width, height, data}, with four bytes of RGBA to a pixel.

export function decodePicture(bytes) {
  const {width, height, data} =
    bytes.toString('latin1', 1, 4) === 'PNG'
      ? PNG.sync.read(bytes)
      : jpeg.decode(bytes, {maxMemoryUsageInMB: 2048});
  return {width, height, data};
}

/** `colourAt(x, y)` gets places from 0 to 1, and gives RGB from 0 to 255. */
export function paintPicture(width, height, colourAt) {
  const data = Buffer.alloc(width * height * 4, 255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      data.set(
        colourAt((x + 0.5) / width, (y + 0.5) / height),
        (y * width + x) * 4,
      );
    }
  }
  return {width, height, data};
}

/** The mean RGB of a region, whose edges run from 0 to 1. */
export function meanColour(
  {width, height, data},
  {left = 0, top = 0, right = 1, bottom = 1} = {},
) {
  const sum = [0, 0, 0];
  let count = 0;
  for (let y = Math.round(top * height); y < Math.round(bottom * height); y++) {
    for (let x = Math.round(left * width); x < Math.round(right * width); x++) {
      for (let channel = 0; channel < 3; channel++) {
        sum[channel] += data[(y * width + x) * 4 + channel];
      }
      count++;
    }
  }
  return sum.map(total => total / count);
}

/** From 0 to 1. Both are averaged to a grid first, so their sizes may differ. */
export function difference(first, second, cells = 24) {
  let sum = 0;
  for (let row = 0; row < cells; row++) {
    for (let column = 0; column < cells; column++) {
      const cell = {
        left: column / cells,
        right: (column + 1) / cells,
        top: row / cells,
        bottom: (row + 1) / cells,
      };
      const other = meanColour(second, cell);
      meanColour(first, cell).forEach(
        (value, channel) => (sum += Math.abs(value - other[channel])),
      );
    }
  }
  return sum / (cells * cells * 3 * 255);
}
