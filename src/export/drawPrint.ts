import {
  ClipOp,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import type {Gpu} from '../device/threads';
import {withDisposal} from '../glitchEngine/disposal';
import {drawGlitch} from '../glitchEngine/drawGlitch';
import {drawFitted} from '../glitchEngine/fitPhoto';
import type {Recipe} from '../glitchEngine/recipe';
import {renderImage} from '../glitchEngine/surfaces';
import type {Caption} from './caption';
import type {Foot} from './layouts/foot';
import {createPen, type Pen} from './layouts/pen';
import {poster} from './layouts/poster';
import {strip} from './layouts/strip';
import {drawWatermark} from './layouts/watermark';
import type {Layout} from './options';
import type {PrintPlan} from './printPlan';
import type {Typefaces} from './typefaces';

/** One finished picture. All of it can cross to another thread. */
export interface Print {
  /** Upright and uncropped, and no smaller than the plan's photo. */
  source: SkImage;
  trail: SkImage | null;
  /** Null leaves the photo unprocessed, to compare with. */
  recipe: Recipe | null;
  plan: PrintPlan;
  caption: Caption;
  watermark: boolean;
  typefaces: Typefaces;
}

const FEET: Record<Layout, Foot | null> = {picture: null, strip, poster};

/**
 * From this scale up, the shader samples `print.source` directly. That saves a
 * pass and an intermediate texture, which would be a fifth full-size copy.
 */
const MIN_DIRECT_SAMPLING_SCALE = 2 / 3;

function drawStyledPhoto(
  canvas: SkCanvas,
  gpu: Gpu,
  print: Print,
  recipe: Recipe,
) {
  'worklet';
  const {source, trail} = print;
  const size = {width: print.plan.photo.width, height: print.plan.photo.height};
  withDisposal(own => {
    const photo =
      size.width >= source.width() * MIN_DIRECT_SAMPLING_SCALE
        ? source
        : own(renderImage(gpu, size, on => drawFitted(on, source, size)));
    drawGlitch(canvas, gpu, {photo, trail}, recipe, size);
  });
}

function drawPicture(canvas: SkCanvas, gpu: Gpu, print: Print): void {
  'worklet';
  const {x, y, width, height} = print.plan.photo;
  canvas.save();
  canvas.clipRect(print.plan.picture, ClipOp.Intersect, false);
  canvas.translate(x, y);
  if (print.recipe) {
    drawStyledPhoto(canvas, gpu, print, print.recipe);
  } else {
    drawFitted(canvas, print.source, {width, height});
  }
  canvas.restore();
}

function drawFoot(canvas: SkCanvas, pen: Pen, foot: Foot, print: Print): void {
  'worklet';
  const {sheet, picture} = print.plan;
  const top = picture.y + picture.height;
  const room = sheet.height - top;
  const height =
    foot.height[print.caption.contextLine ? 'withContext' : 'plain'];
  const unit = Math.min(room / height, picture.width / foot.minWidth);
  canvas.save();
  canvas.translate(picture.x, top + (room - height * unit) / 2);
  canvas.scale(unit, unit);
  foot.draw(pen, picture.width / unit, print.caption);
  canvas.restore();
}

/** The one drawing of a print, for the preview, the comparison and the file. */
export function drawPrint(canvas: SkCanvas, gpu: Gpu, print: Print): void {
  'worklet';
  const foot = FEET[print.plan.layout];
  if (foot) {
    canvas.clear(Skia.Color(foot.ground));
  }
  drawPicture(canvas, gpu, print);
  withDisposal(own => {
    const pen = createPen(canvas, print.typefaces, own);
    if (foot) {
      drawFoot(canvas, pen, foot, print);
    }
    if (print.watermark) {
      drawWatermark(canvas, pen, print.plan.picture);
    }
  });
}
