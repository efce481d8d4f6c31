import {JsiSkImage, type SkImage} from '@shopify/react-native-skia';
import {JsiSkSurface} from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import type {Gpu} from '../../src/device/threads';

// Skia's own MakeOffscreen opens a WebGL context for each surface and never
// frees it. A phone has one context a thread, and so does this.
const context = CanvasKit.MakeWebGLContext(
  CanvasKit.GetWebGLContext(document.createElement('canvas')),
);
if (!context) {
  throw new Error('Glitch Camera needs WebGL, which is off in this browser.');
}

const uploader = CanvasKit.MakeRenderTarget(context, 1, 1)!;

const pixelsOf = (width: number, height: number) => ({
  width,
  height,
  colorType: CanvasKit.ColorType.RGBA_8888,
  alphaType: CanvasKit.AlphaType.Premul,
});

export const gpu: Gpu = {
  makeSurface(width, height) {
    // MakeRenderTarget would add mipmaps, which a phone's surfaces don't have.
    const surface = uploader.makeSurface({
      ...pixelsOf(width, height),
      colorSpace: CanvasKit.ColorSpace.SRGB,
    });
    return surface && new JsiSkSurface(CanvasKit, surface);
  },
};

/**
 * CanvasKit reads and frees textures through the context that drew last, which
 * may be a mounted Canvas's. A flush makes ours the current one again.
 */
export function enterGpu(): void {
  uploader.flush();
}

export function uploadTexture(source: HTMLCanvasElement): SkImage {
  return new JsiSkImage(
    CanvasKit,
    // WebGL uploads a canvas as it does an image; CanvasKit's types omit that.
    uploader.makeImageFromTextureSource(
      source as unknown as HTMLImageElement,
      pixelsOf(source.width, source.height),
    )!,
  );
}
