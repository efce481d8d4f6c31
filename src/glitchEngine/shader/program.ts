import type {GlitchStyle, Layer} from '../style';
import {
  BOUNDED_MAIN,
  buildPaletteClamp,
  CLAMP_HUE,
  LIMIT_OFFSET,
} from './bounds';
import {PRELUDE} from './prelude';

/** A style's passes, ready to run. Each takes the ones before it as inputs. */
export interface Program extends Pick<GlitchStyle, 'softSide' | 'uniforms'> {
  layers: (Omit<Layer, 'shader'> & {sksl: string})[];
  sksl: string;
}

interface Input {
  map: string;
  reader: string;
  /** What the reader returns. It may go no further than `limit`. */
  read(limit: string): string;
  readsPhoto: boolean;
}

const PHOTO: Input = {
  map: 'photoMap',
  reader: 'float3 look(float2 offset)',
  read: limit =>
    `toned(photoMap.eval((here + within(offset, ${limit})) * pixels))`,
  readsPhoto: true,
};

/** How many of its own pixels averaging and a smooth read together reach. */
const SOFT_SPREAD = 2.8;

const softInput = (side: number): Input => ({
  map: 'softMap',
  reader: 'float3 soft(float2 offset)',
  read: limit =>
    `toned(softMap.eval((here + within(offset, ${limit} - ${SOFT_SPREAD / side})) *
       (${side} / min(frame.x, frame.y))))`,
  readsPhoto: true,
});

/** Keeps a read to its own column, but for the one pixel that two share. */
const IN_COLUMN = `
float2 inColumn(float2 at, float columnPixels) {
  float border = floor(at.x + 0.5);
  return float2(border + clamp((at.x - border) * columnPixels, -0.5, 0.5), at.y);
}`;

function layerInput({name, cells, blend, readsPhoto}: Layer): Input {
  const at = `(${readsPhoto ? 'here' : 'p'} * float2(${cells}))`;
  const midColumn = `inColumn(${at}, pixels / ${cells[0]})`;
  return {
    map: `${name}Map`,
    reader: `float4 ${name}(${readsPhoto ? '' : 'float2 p'})`,
    read: () => `${name}Map.eval(${blend === 'down' ? midColumn : at})`,
    readsPhoto,
  };
}

/** How far these layers' cells carry a change in the photo, one after another. */
function spreadOf(layers: readonly Layer[]): number {
  return layers
    .filter(layer => layer.readsPhoto)
    .reduce(
      (sum, {cells, blend}) =>
        sum +
        Math.hypot(1 / cells[0], 1 / cells[1]) * (blend === 'none' ? 0.5 : 1),
      0,
    );
}

/**
 * The textures and the pixel's position are declared after the style's code,
 * which therefore cannot name them: its only way to the photo is the readers.
 */
function assemble(code: string, inputs: Input[], limit: string | null): string {
  const readable = inputs.filter(input => limit || !input.readsPhoto);
  return [
    PRELUDE,
    ...readable.map(input => `${input.reader};`),
    code,
    ...inputs.map(input => `uniform shader ${input.map};`),
    'float2 here;',
    'float3 toned(float4 colour) { return colour.rgb * gain + black; }',
    LIMIT_OFFSET,
    IN_COLUMN,
    ...readable.map(
      input => `${input.reader} { return ${input.read(limit ?? '0')}; }`,
    ),
  ].join('\n');
}

export function buildProgram(style: GlitchStyle): Program {
  const {common = '', layers = [], palette, softSide, uniforms} = style;
  const sources = softSide ? [PHOTO, softInput(softSide)] : [PHOTO];
  const inputsOf = (pass: number) => [
    ...sources,
    ...layers.slice(0, pass).map(layerInput),
  ];
  return {
    softSide,
    uniforms,
    layers: layers.map(({shader, ...layer}, pass) => {
      const limit = `reach - ${spreadOf(layers.slice(pass))}`;
      const sksl = `${assemble(common + shader, inputsOf(pass), layer.readsPhoto ? limit : null)}
half4 main(float2 xy) {
  here = xy / float2(${layer.cells});
  return half4(saturate(fill(here)));
}`;
      return {...layer, sksl};
    }),
    sksl: [
      assemble(common + style.shader, inputsOf(layers.length), 'reach'),
      palette ? buildPaletteClamp(palette) : CLAMP_HUE,
      BOUNDED_MAIN,
    ].join('\n'),
  };
}
