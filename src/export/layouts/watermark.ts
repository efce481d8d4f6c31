import {ClipOp, Skia, type SkCanvas} from '@shopify/react-native-skia';
import {withDisposal} from '../../glitchEngine/disposal';
import {shortSideOf} from '../../glitchEngine/geometry';
import type {Box} from '../printPlan';
import type {Lettering, Pen} from './pen';

const TEXT = 'Glitch Camera';
const OPACITY = 0.6;

// In thousandths of the picture's short side.
const TYPE: Lettering = {face: 'title', size: 22, colour: 'white', tracking: 0};
const TAG_HEIGHT = 36;
const PADDING = 12;
const INSET = 22;

/** White words on a black tag, so that one of the two shows on any picture. */
export function drawWatermark(canvas: SkCanvas, pen: Pen, picture: Box): void {
  'worklet';
  const unit = shortSideOf(picture) / 1000;
  const width = pen.widthOf(TEXT, TYPE) + 2 * PADDING;
  const tag = {
    x: -INSET - width,
    y: -INSET - TAG_HEIGHT,
    width,
    height: TAG_HEIGHT,
  };
  const saved = canvas.save();
  canvas.translate(picture.x + picture.width, picture.y + picture.height);
  canvas.scale(unit, unit);
  withDisposal(own => {
    const veil = own(Skia.Paint());
    veil.setAlphaf(OPACITY);
    canvas.clipRect(tag, ClipOp.Intersect, false);
    canvas.saveLayer(veil);
  });
  pen.fill(tag, 'black', 9);
  pen.write(TEXT, tag.x + PADDING, tag.y + 25.7, TYPE);
  canvas.restoreToCount(saved);
}
