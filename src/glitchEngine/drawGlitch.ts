import {
  ClipOp,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import type {Gpu} from '../device/threads';
import {drawAveraged} from './averaging';
import {withDisposal} from './disposal';
import {driveFor} from './drive';
import {sizeOf, withShortSide, type Size} from './geometry';
import type {Recipe} from './recipe';
import {preludeUniforms} from './shader/prelude';
import {buildProgram} from './shader/program';
import {createImageShader, shadeCanvas} from './shading';
import {STYLE_IDS} from './styleIds';
import {STYLES} from './styles';
import {renderScratch} from './surfaces';

export interface Picture {
  /** Upright and uncropped. */
  photo: SkImage;
  /** Afterimages over the same view, at any size. */
  trail: SkImage | null;
}

const PROGRAMS = Object.fromEntries(
  STYLE_IDS.map(id => [id, buildProgram(STYLES[id])]),
);

/**
 * The one drawing function, for viewfinder, thumbnails, preview and file. It
 * fills `outputSize`, by default the size of `photo`. It samples `photo` without
 * mipmaps, so the caller must downscale a much larger one first.
 */
export function drawGlitch(
  canvas: SkCanvas,
  gpu: Gpu,
  {photo, trail}: Picture,
  recipe: Recipe,
  outputSize?: Size,
): void {
  'worklet';
  const program = PROGRAMS[recipe.styleId];
  const size = outputSize ?? sizeOf(photo);
  const drive = driveFor(recipe, size);
  const {frame} = drive;
  const uniforms = preludeUniforms(drive).concat(
    program.uniforms?.(drive) ?? [],
  );

  withDisposal(own => {
    const photoToOutput = own(Skia.Matrix()).scale(
      size.width / photo.width(),
      size.height / photo.height(),
    );
    const inputs = [own(createImageShader(photo, 'mirrored', photoToOutput))];
    if (program.softSide) {
      const softSize = withShortSide(size, program.softSide);
      const soft = renderScratch(gpu, 'soft', softSize, on =>
        drawAveraged(on, gpu, photo, softSize),
      );
      inputs.push(own(createImageShader(own(soft), 'mirrored')));
    }
    program.layers.forEach(({name, cells, blend, sksl}) => {
      const layerSize = {
        width: Math.ceil(frame.width * cells[0]),
        height: Math.ceil(frame.height * cells[1]),
      };
      const layer = renderScratch(gpu, name, layerSize, on =>
        shadeCanvas(on, {sksl, uniforms, inputs}),
      );
      inputs.push(
        own(
          createImageShader(
            own(layer),
            blend === 'none' ? 'nearest' : 'smooth',
          ),
        ),
      );
    });

    const trailSize = trail ? sizeOf(trail) : frame;
    uniforms.push(
      trailSize.width / frame.width,
      trailSize.height / frame.height,
    );
    inputs.push(
      own(
        trail
          ? createImageShader(trail, 'smooth')
          : Skia.Shader.MakeColor(Skia.Color(0)),
      ),
    );
    canvas.save();
    canvas.clipRect({x: 0, y: 0, ...size}, ClipOp.Intersect, false);
    shadeCanvas(canvas, {sksl: program.sksl, uniforms, inputs});
    canvas.restore();
  });
}
