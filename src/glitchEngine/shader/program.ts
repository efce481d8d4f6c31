import type {GlitchStyle, Layer} from '../style';
import {BOUNDED_MAIN, HOLD_HUE, holdToPalette, LIMIT_OFFSET} from './bounds';
import {PRELUDE} from './prelude';

export type LayerPass = Omit<Layer, 'shader' | 'reach'> & {sksl: string};

/** A style's passes, ready to run. Each takes the ones before it as inputs. */
export interface Program extends Pick<GlitchStyle, 'readsSoft' | 'uniforms'> {
  layers: LayerPass[];
  sksl: string;
}

/** Pixels on the short side of the photo that `soft` reads. */
export const SOFT_SIDE = 180;

/** How far averaging and a smooth read together spread one pixel. */
const SOFT_SPREAD = 2.8 / SOFT_SIDE;

interface Input {
  map: string;
  reader: string;
  /** The reader's result, in a pass that may reach as far as `limit`. */
  read(limit: string): string;
  holdsPhoto: boolean;
}

const PHOTO: Input = {
  map: 'photoMap',
  reader: 'float3 look(float2 offset)',
  read: limit =>
    `toned(photoMap.eval((here + within(offset, ${limit})) / pixel))`,
  holdsPhoto: true,
};

const SOFT: Input = {
  map: 'softMap',
  reader: 'float3 soft(float2 offset)',
  read: limit =>
    `toned(softMap.eval((here + within(offset, ${limit} - ${SOFT_SPREAD})) *
       (${SOFT_SIDE} / min(frame.x, frame.y))))`,
  holdsPhoto: true,
};

function layerInput({name, cells, smooth, reach}: Layer): Input {
  const map = `${name}Map`;
  const at = (position: string) =>
    `${map}.eval(${position} * float2(${cells}))`;
  if (reach === undefined) {
    const reader = `float4 ${name}(float2 p)`;
    return {map, reader, read: () => at('p'), holdsPhoto: false};
  }
  const spread = Math.hypot(1 / cells[0], 1 / cells[1]) * (smooth ? 1 : 0.5);
  return {
    map,
    reader: `float4 ${name}(float2 offset)`,
    read: limit => at(`(here + within(offset, ${limit} - ${reach + spread}))`),
    holdsPhoto: true,
  };
}

/**
 * The textures and the pixel's position are declared after the style's code,
 * which therefore cannot name them: its only way to the photo is the readers.
 */
function assemble(code: string, inputs: Input[], limit?: string): string {
  const readable = inputs.filter(input => limit || !input.holdsPhoto);
  return [
    PRELUDE,
    ...readable.map(input => `${input.reader};`),
    code,
    ...inputs.map(input => `uniform shader ${input.map};`),
    'float2 here;',
    'float3 toned(float4 colour) { return (colour.rgb - light) * gain + light; }',
    LIMIT_OFFSET,
    ...readable.map(
      input => `${input.reader} { return ${input.read(limit ?? '0')}; }`,
    ),
  ].join('\n');
}

export function buildProgram(style: GlitchStyle): Program {
  const {common = '', palette, readsSoft, uniforms} = style;
  const inputs = readsSoft ? [PHOTO, SOFT] : [PHOTO];
  const layers = (style.layers ?? []).map(layer => {
    const {shader, reach, ...pass} = layer;
    const sksl = `${assemble(common + shader, inputs, reach?.toFixed(5))}
half4 main(float2 xy) {
  here = xy / float2(${layer.cells});
  return half4(saturate(fill(here)));
}`;
    inputs.push(layerInput(layer));
    return {...pass, sksl};
  });
  const sksl = [
    assemble(common + style.shader, inputs, 'reach'),
    palette ? holdToPalette(palette) : HOLD_HUE,
    BOUNDED_MAIN,
  ].join('\n');
  return {readsSoft, uniforms, layers, sksl};
}
