import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkRuntimeEffect,
  type SkShader,
} from '@shopify/react-native-skia';
import {withDisposal} from './disposal';
import {perRuntime} from './perRuntime';

interface Pass {
  sksl: string;
  uniforms: number[];
  inputs: SkShader[];
  /** By default the pass replaces what is there. */
  blendMode?: BlendMode;
}

function effectFor(sksl: string): SkRuntimeEffect {
  'worklet';
  const built = perRuntime('effects', () => new Map<string, SkRuntimeEffect>());
  const effect = built.get(sksl) ?? Skia.RuntimeEffect.Make(sksl);
  if (!effect) {
    throw new Error("A shader didn't compile");
  }
  built.set(sksl, effect);
  return effect;
}

/** Reads past an edge are mirrored, so edges are never blank or wrapped. */
export function imageShader(image: SkImage, smooth = true): SkShader {
  'worklet';
  return image.makeShaderOptions(
    TileMode.Mirror,
    TileMode.Mirror,
    smooth ? FilterMode.Linear : FilterMode.Nearest,
    MipmapMode.None,
  );
}

/** Runs a shader over the canvas's whole clip. */
export function shadeCanvas(canvas: SkCanvas, pass: Pass): void {
  'worklet';
  withDisposal(own => {
    const effect = effectFor(pass.sksl);
    const paint = own(Skia.Paint());
    paint.setAntiAlias(false);
    paint.setBlendMode(pass.blendMode ?? BlendMode.Src);
    paint.setShader(
      own(effect.makeShaderWithChildren(pass.uniforms, pass.inputs)),
    );
    canvas.drawPaint(paint);
  });
}
