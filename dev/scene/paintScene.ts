import type {Facing} from '../../src/device/camera';
import type {Size} from '../../src/glitchEngine/geometry';
import type {Pen} from '../feeds/feed';
import {drawFlight} from './flight';
import {drawLandscape} from './landscape';
import {placed, SIDE} from './pen';
import {drawSelfie} from './selfie';

interface View {
  facing: Facing;
  size: Size;
  zoom: number;
}

/** The two last used: one for the frames and one for the stills. */
let backdrops: {key: string; image: ImageBitmap}[] = [];

function framed(
  pen: Pen,
  {size: {width, height}, zoom}: View,
  draw: () => void,
): void {
  const side = Math.max(width, height) * zoom;
  placed(pen, [(width - side) / 2, (height - side) / 2], side / SIDE, draw);
}

function renderBackdrop(view: View): ImageBitmap {
  const canvas = new OffscreenCanvas(view.size.width, view.size.height);
  const pen = canvas.getContext('2d', {alpha: false})!;
  framed(pen, view, () => drawLandscape(pen));
  return canvas.transferToImageBitmap();
}

function backdropFor(view: View): ImageBitmap {
  const key = [view.size.width, view.size.height, view.zoom].join();
  const backdrop = backdrops.find(each => each.key === key) ?? {
    key,
    image: renderBackdrop(view),
  };
  backdrops = [...new Set([backdrop, ...backdrops])];
  backdrops.splice(2).forEach(({image}) => image.close());
  return backdrop.image;
}

/** A balloon over a mountain lake at sunset, `seconds` into its flight. */
export function paintScene(pen: Pen, view: View, seconds: number): void {
  pen.drawImage(backdropFor(view), 0, 0);
  framed(pen, view, () =>
    (view.facing === 'back' ? drawFlight : drawSelfie)(pen, seconds),
  );
}
