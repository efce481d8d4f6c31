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

/** `mirrored` is smooth too, and shows more picture past an edge, not a smear. */
export function imageShader(
  image: SkImage,
  reads: 'nearest' | 'smooth' | 'mirrored',
): SkShader {
  'worklet';
  const tiling = reads === 'mirrored' ? TileMode.Mirror : TileMode.Clamp;
  const filter = reads === 'nearest' ? FilterMode.Nearest : FilterMode.Linear;
  return image.makeShaderOptions(tiling, tiling, filter, MipmapMode.None);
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
