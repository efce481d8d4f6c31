import type {SkImage} from '@shopify/react-native-skia';
import type {Device} from '../device/device';
import {loadOriginal} from './loadOriginal';
import {reducePhoto} from './preview';

/** The decoded original and its smaller copies, each made once, on demand. */
export interface Negative {
  full(): Promise<SkImage>;
  forPreview(): Promise<SkImage>;
  forThumbnails(): Promise<SkImage>;
  /** Call it when nothing is loading or drawing them any more. */
  dispose(): void;
}

/** Fills Review's stage with the tightest crop, on the sharpest screens. */
const PREVIEW_SOURCE_SIDE = 1440;

const THUMBNAIL_SIDE = 192;

export function openNegative(
  device: Pick<Device, 'tempFiles' | 'threads' | 'gpu'>,
  uri: string,
): Negative {
  const {threads, gpu} = device;
  const images: SkImage[] = [];

  // A failure is forgotten, so that the next call tries again.
  function once(make: () => Promise<SkImage>) {
    let made: Promise<SkImage> | undefined;
    return () => {
      if (!made) {
        made = make();
        made.then(
          image => images.push(image),
          () => (made = undefined),
        );
      }
      return made;
    };
  }

  const reduced = (larger: () => Promise<SkImage>, side: number) =>
    once(async () =>
      threads.run('preview', reducePhoto, gpu, await larger(), side),
    );

  const full = once(() => loadOriginal(device, uri));
  const forPreview = reduced(full, PREVIEW_SOURCE_SIDE);
  return {
    full,
    forPreview,
    forThumbnails: reduced(forPreview, THUMBNAIL_SIDE),
    dispose: () => images.splice(0).forEach(image => image.dispose()),
  };
}
