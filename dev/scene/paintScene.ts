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
let backdrops: {key: string; canvas: HTMLCanvasElement}[] = [];

function framed(
  pen: Pen,
  {size: {width, height}, zoom}: View,
  draw: () => void,
): void {
  const side = Math.max(width, height) * zoom;
  placed(pen, [(width - side) / 2, (height - side) / 2], side / SIDE, draw);
}

function renderBackdrop(view: View): HTMLCanvasElement {
  // An OffscreenCanvas would leave the edges of clips jagged.
  const canvas = Object.assign(document.createElement('canvas'), view.size);
  const pen = canvas.getContext('2d', {alpha: false})!;
  framed(pen, view, () => drawLandscape(pen));
  return canvas;
}

function backdropFor(view: View): HTMLCanvasElement {
  const key = [view.size.width, view.size.height, view.zoom].join();
  const backdrop = backdrops.find(each => each.key === key) ?? {
    key,
    canvas: renderBackdrop(view),
  };
  backdrops = [...new Set([backdrop, ...backdrops])];
  backdrops.splice(2).forEach(({canvas}) => (canvas.width = 0));
  return backdrop.canvas;
}

/** A balloon over a mountain lake at sunset, `seconds` into its flight. */
export function paintScene(pen: Pen, view: View, seconds: number): void {
  pen.drawImage(backdropFor(view), 0, 0);
  framed(pen, view, () =>
    (view.facing === 'back' ? drawFlight : drawSelfie)(pen, seconds),
  );
}
