import type {ImageFormat} from '@shopify/react-native-skia';
import type {Gpu} from '../device/threads';
import {withDisposal} from '../glitchEngine/disposal';
import {renderImage} from '../glitchEngine/surfaces';
import {drawPrint, type Print} from './drawPrint';

/** Gives base64. Skia writes pixels only, so no metadata can reach the file. */
export function encodePrint(
  gpu: Gpu,
  print: Print,
  format: ImageFormat,
  jpegQuality: number,
): string {
  'worklet';
  const base64 = withDisposal(own =>
    own(
      renderImage(gpu, print.plan.sheet, on => drawPrint(on, gpu, print)),
    ).encodeToBase64(format, jpegQuality),
  );
  if (!base64) {
    throw new Error("The picture couldn't be encoded");
  }
  return base64;
}
