import type {Drive} from './drive';

/** A small texture that a style works out first, so each pixel does less. */
export interface Layer {
  /** Later passes read it through a function of this name. */
  name: string;
  /** Cells per short side, across and down. */
  cells: readonly [number, number];
  /** Which ways a read blends between cells. */
  blend: 'none' | 'down' | 'both';
  /**
   * One that reads the photo is itself read in place, as `name()`, so that
   * offsets never add up. Pure pattern is read anywhere, as `name(p)`.
   */
  readsPhoto: boolean;
  /** Defines `float4 fill(float2 p)`. Each channel keeps 8 bits from 0 to 1. */
  shader: string;
}

export interface GlitchStyle {
  name: string;
  /** One line for the Style sheet. */
  hint: string;
  /** For the Guide: what noise, light and motion each do. */
  guide: string;
  /** For a style that recolours: even steps from dark to bright. */
  palette?: readonly string[];
  /** Short side of the averaged photo that it reads through `soft(offset)`. */
  softSide?: number;
  /** SkSL for all of its passes: constants, functions and `uniforms`' names. */
  common?: string;
  /** A worklet, for what is the same all over one picture. */
  uniforms?: (drive: Drive) => number[];
  layers?: readonly Layer[];
  /**
   * Defines three functions, called in this order. It can read the photo only
   * through `look(offset)`, which keeps the offset within the bound.
   *
   * - `float2 bend(float2 p)`: the offset to where this pixel is taken from.
   * - `float3 shade(float2 p, float2 offset, float3 seen)`: its colour.
   * - `float4 afterimage(float3 earlier)`: the trail's colour and weight.
   */
  shader: string;
}
