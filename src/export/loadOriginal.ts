import {
  AlphaType,
  ColorType,
  Skia,
  type SkData,
  type SkImage,
} from '@shopify/react-native-skia';
import type {Device} from '../device/device';
import {MAX_TEXTURE_SIDE} from '../device/threads';
import {withDisposal} from '../glitchEngine/disposal';
import {drawFitted} from '../glitchEngine/fitPhoto';
import {sizeOf} from '../glitchEngine/geometry';

/** Skia decodes at full size, and a phone has no memory for more than this. */
const MAX_SOURCE_MEGAPIXELS = 110;

/** On the CPU, since the GPU draws an oversized source blank. */
function reduceToTextureLimit(source: SkImage): SkImage | null {
  'worklet';
  const {width, height} = sizeOf(source);
  const scale = MAX_TEXTURE_SIDE / Math.max(width, height);
  const size = {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
  const surface = Skia.Surface.Make(size.width, size.height);
  return (
    surface &&
    withDisposal(own => {
      drawFitted(own(surface).getCanvas(), source, size);
      return surface.makeImageSnapshot();
    })
  );
}

/** Skia decodes a cut-off file without complaint, and leaves the rest clear. */
function hasClearCorner(image: SkImage): boolean {
  'worklet';
  const {width, height, alphaType} = image.getImageInfo();
  const pixel = {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType,
  };
  return [
    image.readPixels(0, 0, pixel),
    image.readPixels(width - 1, height - 1, pixel),
  ].some(corner => corner?.[3] === 0);
}

function decode(data: SkData): SkImage {
  'worklet';
  // This reads only the header. Its size is already the upright one.
  const encoded = Skia.Image.MakeImageFromEncoded(data);
  if (!encoded) {
    throw new Error("The photo's file is damaged, or isn't a JPEG or PNG");
  }
  return withDisposal(own => {
    const {width, height} = sizeOf(own(encoded));
    if (width * height > MAX_SOURCE_MEGAPIXELS * 1e6) {
      throw new Error(
        `The photo is ${width} × ${height} pixels, over the limit of ${MAX_SOURCE_MEGAPIXELS} megapixels`,
      );
    }
    const image =
      Math.max(width, height) > MAX_TEXTURE_SIDE
        ? reduceToTextureLimit(encoded)
        : encoded.makeNonTextureImage();
    if (!image) {
      throw new Error("The photo's file is damaged, or memory is short");
    }
    if (
      encoded.getImageInfo().alphaType === AlphaType.Opaque &&
      hasClearCorner(image)
    ) {
      image.dispose();
      throw new Error("The photo's file is damaged: part of it is missing");
    }
    return image;
  });
}

/**
 * Decodes a still away from the JS thread. The image is upright, in main memory
 * and within the texture limit, and the caller disposes it.
 */
export async function loadOriginal(
  device: {
    tempFiles: Pick<Device['tempFiles'], 'read'>;
    threads: Device['threads'];
  },
  uri: string,
): Promise<SkImage> {
  const data = await device.tempFiles.read(uri).catch(() => {
    throw new Error("The photo's file couldn't be read");
  });
  return device.threads
    .run('preview', decode, data)
    .finally(() => data.dispose());
}
