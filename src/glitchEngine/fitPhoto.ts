import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import type {Orientation} from '../device/camera';
import {sizeOf, turnCanvas, turnedSize, type Size} from './geometry';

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
  canvas.drawImageRectOptions(
    image,
    {x: 0, y: 0, ...sizeOf(image)},
    {x: 0, y: 0, ...turnedSize(size, turns)},
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  canvas.restore();
}
