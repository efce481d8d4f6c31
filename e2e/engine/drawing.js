import {makeRecipe, readRgba} from './specimens';
import {gpu} from '../../dev/device/gpu';
import {drawAveraged} from '../../src/glitchEngine/averaging';
import {withDisposal} from '../../src/glitchEngine/disposal';
import {drawGlitch} from '../../src/glitchEngine/drawGlitch';
import {drawFitted} from '../../src/glitchEngine/fitPhoto';
import {sizeOf} from '../../src/glitchEngine/geometry';
import {renderImage} from '../../src/glitchEngine/surfaces';

export const atWidth = (image, width) => ({
  width,
  height: Math.round((width * image.height()) / image.width()),
});

export function fitted(image, width) {
  const size = atWidth(image, width);
  return renderImage(gpu, size, on => drawFitted(on, image, size));
}

export const seenAt = (image, size) =>
  withDisposal(own =>
    readRgba(
      own(renderImage(gpu, size, on => drawAveraged(on, gpu, image, size))),
    ),
  );

/** The styled photo's pixels, averaged to `size` when one is given. */
export const styled = (photo, {trail = null, ...recipe}, size) =>
  withDisposal(own => {
    const image = own(
      renderImage(gpu, sizeOf(photo), on =>
        drawGlitch(on, gpu, {photo, trail}, makeRecipe(recipe)),
      ),
    );
    return size ? seenAt(image, size) : readRgba(image);
  });
