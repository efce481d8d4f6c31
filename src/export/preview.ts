import {ImageFormat, type SkImage} from '@shopify/react-native-skia';
import type {Gpu} from '../device/threads';
import {drawAveraged} from '../glitchEngine/averaging';
import {
  shortSideOf,
  sizeOf,
  withShortSide,
  type Size,
} from '../glitchEngine/geometry';
import {readBack, renderImage} from '../glitchEngine/surfaces';
import type {Print} from './drawPrint';
import {encodePrint} from './encodePrint';
import {composePrint, type PrintOrder, type Renderer} from './exportPhoto';
import {planPrint} from './printPlan';

/** Data URIs, which a plain image shows and which leave nothing to dispose. */
export interface Preview extends Size {
  processedUri: string;
  /** The same print around the unprocessed photo. */
  originalUri: string;
}

const JPEG_QUALITY = 95;

/** A copy in main memory, which the caller disposes. It is never enlarged. */
export function reducePhoto(
  gpu: Gpu,
  photo: SkImage,
  shortSide: number,
): SkImage {
  'worklet';
  const whole = sizeOf(photo);
  const size = withShortSide(whole, Math.min(shortSide, shortSideOf(whole)));
  return readBack(
    renderImage(gpu, size, on => drawAveraged(on, gpu, photo, size)),
  );
}

/** The print at the screen's own pixels, so that fine patterns don't shimmer. */
export async function renderPreview(
  {threads, gpu}: Renderer,
  source: SkImage,
  order: PrintOrder,
  stage: Size,
): Promise<Preview> {
  const plan = planPrint(sizeOf(source), order.prefs, {
    ...stage,
    pixels: Infinity,
  });
  const print = await composePrint(source, order, plan);
  const uriOf = async (shown: Print) => {
    const jpeg = await threads.run(
      'preview',
      encodePrint,
      gpu,
      shown,
      ImageFormat.JPEG,
      JPEG_QUALITY,
    );
    return `data:image/jpeg;base64,${jpeg}`;
  };
  return {
    processedUri: await uriOf(print),
    originalUri: await uriOf({...print, recipe: null, watermark: false}),
    ...plan.sheet,
  };
}
