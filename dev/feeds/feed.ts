import type {Size} from '../../src/glitchEngine/geometry';

export type Pen = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

/** What is in front of the lens, the right way up. */
export interface Feed {
  stillSize(): Size;
  /** Moves on to the present. False when there is no new frame yet. */
  advance(): boolean;
  /** Fills the rectangle from 0,0 to `size`. */
  paint(pen: Pen, size: Size, zoom: number): void;
  /** The file that is the still, as long as the lens changes nothing. */
  original?: Blob;
}

export function paintZoomed(
  pen: Pen,
  source: CanvasImageSource,
  {width, height}: Size,
  zoom: number,
): void {
  const inset = (1 - zoom) / 2;
  pen.drawImage(
    source,
    width * inset,
    height * inset,
    width * zoom,
    height * zoom,
  );
}

/** More than the viewfinder can show on this screen would only cost time. */
const FRAME_LONG_SIDE = devicePixelRatio > 1 ? 960 : 640;

/** Frames have the still's shape, and are never larger. */
export function frameSize({width, height}: Size): Size {
  const scale = Math.min(1, FRAME_LONG_SIDE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
