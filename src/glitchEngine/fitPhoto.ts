import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import type {Orientation} from '../device/camera';
import {turnCanvas, turnedSize, type Size} from './geometry';

/**
 * The first step of drawing: the source, upright and reduced to `size`. Styles
 * read the result without mipmaps, which would corrupt the edges of a tear.
 */
export function drawFitted(
  canvas: SkCanvas,
  image: SkImage,
  size: Size,
  orientation?: Orientation,
): void {
  'worklet';
  const turns = orientation?.turns ?? 0;
  canvas.save();
  if (orientation?.mirrored) {
    canvas.translate(size.width, 0);
    canvas.scale(-1, 1);
  }
  turnCanvas(canvas, size, turns);
  const {width, height} = turnedSize(size, turns);
  canvas.scale(width / image.width(), height / image.height());
  // Down to a half, a smooth read misses no pixel, and mipmaps only cost memory.
  const mipmaps =
    2 * width < image.width() ? MipmapMode.Linear : MipmapMode.None;
  // Skia ignores mipmaps when it is given a source rectangle.
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, mipmaps);
  canvas.restore();
}
