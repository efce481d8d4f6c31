import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkMatrix,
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

/** `mirrored` is linear filtering with mirror tiling; the other modes clamp. */
export function createImageShader(
  image: SkImage,
  samplingMode: 'nearest' | 'smooth' | 'mirrored',
  localMatrix?: SkMatrix,
): SkShader {
  'worklet';
  const tileMode =
    samplingMode === 'mirrored' ? TileMode.Mirror : TileMode.Clamp;
  const filterMode =
    samplingMode === 'nearest' ? FilterMode.Nearest : FilterMode.Linear;
  return image.makeShaderOptions(
    tileMode,
    tileMode,
    filterMode,
    MipmapMode.None,
    localMatrix,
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
