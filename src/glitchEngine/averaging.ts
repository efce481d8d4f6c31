import type {SkCanvas, SkImage} from '@shopify/react-native-skia';
import type {Gpu} from '../device/threads';
import {withDisposal} from './disposal';
import type {Size} from './geometry';
import {createImageShader, shadeCanvas} from './shading';
import {renderScratch} from './surfaces';

/** Four smooth reads cover four pixels each way. */
const MAX_STEP = 4;

const AVERAGE = `
uniform shader source;
uniform float2 ratio;

half4 main(float2 xy) {
  float2 low = (xy - 0.25) * ratio;
  float2 high = (xy + 0.25) * ratio;
  return 0.25 * (source.eval(low) + source.eval(float2(low.x, high.y)) +
                 source.eval(high) + source.eval(float2(high.x, low.y)));
}`;

/** The last two steps are equal, as a last step near 1 would blur. */
function stepToward(target: number, from: number): number {
  'worklet';
  return Math.ceil(from / Math.min(MAX_STEP, Math.sqrt(from / target)));
}

function drawStep(canvas: SkCanvas, image: SkImage, size: Size): void {
  'worklet';
  withDisposal(own =>
    shadeCanvas(canvas, {
      sksl: AVERAGE,
      uniforms: [image.width() / size.width, image.height() / size.height],
      inputs: [own(createImageShader(image, 'smooth'))],
    }),
  );
}

/**
 * Fills the canvas with `image`, area-averaged to a small `size`. Mipmaps would
 * cost a full copy of the texture, and differ between GPUs.
 */
export function drawAveraged(
  canvas: SkCanvas,
  gpu: Gpu,
  image: SkImage,
  size: Size,
): void {
  'worklet';
  withDisposal(own => {
    let source = image;
    while (
      source.width() > size.width * MAX_STEP ||
      source.height() > size.height * MAX_STEP
    ) {
      const larger = source;
      const next = {
        width: stepToward(size.width, larger.width()),
        height: stepToward(size.height, larger.height()),
      };
      source = own(
        renderScratch(gpu, 'average', next, on => drawStep(on, larger, next)),
      );
    }
    drawStep(canvas, source, size);
  });
}
