import {frameSize, paintZoomed, type Feed} from './feed';

export interface OwnPhoto {
  whole: ImageBitmap;
  frame: ImageBitmap;
}

export async function decodePhoto(file: File): Promise<OwnPhoto> {
  const whole = await createImageBitmap(file);
  const {width, height} = frameSize(whole);
  const frame = await createImageBitmap(whole, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'high',
  });
  return {whole, frame};
}

/** The browser decodes more than these, but Skia does not. */
const STILL_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export function photoFeed(file: File, {whole, frame}: OwnPhoto): Feed {
  return {
    stillSize: () => ({width: whole.width, height: whole.height}),
    advance: () => true,
    paint: (pen, size, zoom) =>
      paintZoomed(
        pen,
        size.width * zoom > frame.width ? whole : frame,
        size,
        zoom,
      ),
    original: STILL_TYPES.includes(file.type) ? file : undefined,
  };
}
