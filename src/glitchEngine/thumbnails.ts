import {ImageFormat} from '@shopify/react-native-skia';
import type {Gpu} from '../device/threads';
import {drawAveraged} from './averaging';
import {withDisposal} from './disposal';
import {drawGlitch, type Picture} from './drawGlitch';
import {sizeOf, withShortSide} from './geometry';
import type {Recipe} from './recipe';
import {readBack, renderImage} from './surfaces';

const JPEG_QUALITY = 92;

/**
 * Gives a data URI for each recipe. A plain image shows one, so a list of them
 * needs no canvas and leaves nothing to dispose.
 */
export function renderThumbnails(
  gpu: Gpu,
  picture: Picture,
  recipes: readonly Recipe[],
  shortSide: number,
): string[] {
  'worklet';
  const size = withShortSide(sizeOf(picture.photo), shortSide);
  return withDisposal(own => {
    const photo = own(
      renderImage(gpu, size, on => drawAveraged(on, gpu, picture.photo, size)),
    );
    return recipes.map(recipe => {
      const styled = renderImage(gpu, size, on =>
        drawGlitch(on, gpu, {photo, trail: picture.trail}, recipe),
      );
      const jpeg = own(readBack(styled)).encodeToBase64(
        ImageFormat.JPEG,
        JPEG_QUALITY,
      );
      return `data:image/jpeg;base64,${jpeg}`;
    });
  });
}
