import type {Pen} from '../feeds/feed';

type Bounds = Pick<DOMRect, 'x' | 'y' | 'width' | 'height'>;

/** Draws once for all the frames, and afresh when a still or a zoom needs more detail. */
export function sprite(
  {x, y, width, height}: Bounds,
  draw: (pen: Pen) => void,
): (pen: Pen) => void {
  let kept: ImageBitmap | undefined;
  const render = () => {
    const canvas = new OffscreenCanvas(width, height);
    const pen = canvas.getContext('2d')!;
    pen.translate(-x, -y);
    draw(pen);
    return canvas.transferToImageBitmap();
  };
  return pen => {
    const {a, b} = pen.getTransform();
    if (Math.hypot(a, b) < 1) {
      pen.drawImage((kept ??= render()), x, y);
    } else {
      draw(pen);
    }
  };
}
