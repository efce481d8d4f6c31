import jpeg from 'jpeg-js';
import {PNG} from 'pngjs';

export const makePng = picture => PNG.sync.write(picture);

export const makeJpeg = picture => jpeg.encode(picture, 95).data;

/** BT.601 in video range: an offset and RGB weights for each plane. */
const PLANES = [
  {step: 1, offset: 16, weights: [0.257, 0.504, 0.098]},
  {step: 2, offset: 128, weights: [-0.148, -0.291, 0.439]},
  {step: 2, offset: 128, weights: [0.439, -0.368, -0.071]},
];

function makePlane({width, height, data}, {step, offset, weights: [r, g, b]}) {
  const plane = [];
  for (let y = 0; y < height; y += step) {
    for (let x = 0; x < width; x += step) {
      const at = (y * width + x) * 4;
      plane.push(
        Math.round(offset + r * data[at] + g * data[at + 1] + b * data[at + 2]),
      );
    }
  }
  return Buffer.from(plane);
}

/** A clip for Chromium's fake camera, from pictures of one even size. */
export function makeY4m(pictures, framesPerSecond = 15) {
  const {width, height} = pictures[0];
  return Buffer.concat([
    Buffer.from(
      `YUV4MPEG2 W${width} H${height} F${framesPerSecond}:1 Ip A1:1 C420jpeg\n`,
    ),
    ...pictures.flatMap(picture => [
      Buffer.from('FRAME\n'),
      ...PLANES.map(plane => makePlane(picture, plane)),
    ]),
  ]);
}

/** Mono, 16 bits. `sampleAt(seconds)` gives -1 to 1. */
export function makeWav(seconds, sampleAt, sampleRate = 48000) {
  const samples = Int16Array.from(
    {length: Math.round(seconds * sampleRate)},
    (_, index) => 32767 * sampleAt(index / sampleRate),
  );
  const longs = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const shorts = (...values) => Buffer.from(Uint16Array.from(values).buffer);
  return Buffer.concat([
    Buffer.from('RIFF'),
    longs(36 + samples.byteLength),
    Buffer.from('WAVEfmt '),
    longs(16),
    shorts(1, 1),
    longs(sampleRate, 2 * sampleRate),
    shorts(2, 16),
    Buffer.from('data'),
    longs(samples.byteLength),
    Buffer.from(samples.buffer),
  ]);
}
