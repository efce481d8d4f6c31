import type {Pen} from '../feeds/feed';

export type Point = [x: number, y: number];
export type Ink = string | CanvasGradient;
export type Random = (low: number, high: number) => number;

/** The scene is a square of this side. A 3:4 picture is its middle, either way up. */
export const SIDE = 1200;
export const WATERLINE = 842;
export const SUN: Point = [822, 648];

/** Seeded, so that the scene is the same at every size. */
export function seeded(seed: number): Random {
  let state = seed * 7919 + 104729;
  return (low, high) => {
    state = (state * 48271) % 2147483647;
    return low + ((high - low) * state) / 2147483647;
  };
}

/** `count` results of `make`, which also gets how far along it is, 0 to 1. */
export function along<Item>(
  count: number,
  make: (share: number, index: number) => Item,
): Item[] {
  return Array.from({length: count}, (_, index) =>
    make(index / (count - 1), index),
  );
}

export const mix = (from: number, to: number, share: number) =>
  from + (to - from) * share;

export const outline = (points: Point[]) => new Path2D(`M${points.join(' ')}Z`);

export function fill(pen: Pen, ink: Ink, shape: Path2D | string): void {
  pen.fillStyle = ink;
  pen.fill(new Path2D(shape));
}

export function stroke(
  pen: Pen,
  ink: Ink,
  width: number,
  shape: Path2D | string,
): void {
  Object.assign(pen, {
    strokeStyle: ink,
    lineWidth: width,
    lineCap: 'round',
    lineJoin: 'round',
  });
  pen.stroke(new Path2D(shape));
}

export function box(
  pen: Pen,
  ink: Ink,
  [x, y]: Point,
  width: number,
  height: number,
): void {
  pen.fillStyle = ink;
  pen.fillRect(x, y, width, height);
}

export function oval(
  pen: Pen,
  ink: Ink,
  [x, y]: Point,
  across: number,
  down = across,
  turn = 0,
): void {
  pen.fillStyle = ink;
  pen.beginPath();
  pen.ellipse(x, y, across, down, turn, 0, 2 * Math.PI);
  pen.fill();
}

function withStops(gradient: CanvasGradient, colours: string[]): Ink {
  colours.forEach((colour, index) =>
    gradient.addColorStop(index / (colours.length - 1), colour),
  );
  return gradient;
}

export const fade = (
  pen: Pen,
  top: number,
  bottom: number,
  ...colours: string[]
) => withStops(pen.createLinearGradient(0, top, 0, bottom), colours);

export const glow = (
  pen: Pen,
  centre: Point,
  radius: number,
  ...colours: string[]
) =>
  withStops(pen.createRadialGradient(...centre, 0, ...centre, radius), colours);

export function within(
  pen: Pen,
  shape: Path2D | string,
  draw: () => void,
): void {
  pen.save();
  pen.clip(new Path2D(shape));
  draw();
  pen.restore();
}

export function placed(
  pen: Pen,
  origin: Point,
  scale: number | Point,
  draw: () => void,
): void {
  pen.save();
  pen.translate(...origin);
  pen.scale(...(typeof scale === 'number' ? ([scale, scale] as Point) : scale));
  draw();
  pen.restore();
}
