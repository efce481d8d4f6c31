import type {Size} from './geometry';
import {pitchOf} from './pitch';
import type {Recipe, Strength} from './recipe';

/** A recipe as styles see it. `shader/prelude.ts` describes each value. */
export interface Drive {
  frame: Size;
  pixel: number;
  noise: number;
  light: number;
  motion: number;
  bass: number;
  mid: number;
  treble: number;
  pitch: number;
  clock: number;
  depth: number;
  seed: number;
}

/** Slope at zero. Steady sound reads about 0.06, so the low end must show. */
const STEEPNESS: Record<Strength, number> = {
  subtle: 1.2,
  normal: 4,
  strong: 11,
};

function respond(reading: number, strength: Strength): number {
  'worklet';
  const slope = STEEPNESS[strength];
  return (slope * reading) / (1 + (slope - 1) * reading);
}

/** The seed's `index`th value, from 0 to 1. Near seeds share nothing. */
export function seeded(seed: number, index: number): number {
  'worklet';
  /* eslint-disable no-bitwise */
  let bits = seed + Math.imul(index + 1, 0x6c8e9cf5);
  for (let round = 0; round < 3; round++) {
    bits = Math.imul(bits ^ (bits >>> 15), 0x5d3a72c9);
  }
  return (bits >>> 0) / 2 ** 32;
  /* eslint-enable no-bitwise */
}

export function driveFor(recipe: Recipe, size: Size): Drive {
  'worklet';
  const {controls, nudges, strength} = recipe;
  const pixel = 1 / (Math.min(size.width, size.height) * nudges.size);
  const noise = respond(controls.noise, strength);
  // Energy gathers in the bass, so the root gives the other bands a voice.
  const band = (share: number) => Math.sqrt(share) * noise;
  return {
    frame: {width: size.width * pixel, height: size.height * pixel},
    pixel,
    noise: noise * nudges.disturbance,
    light: controls.light,
    motion: respond(controls.motion, strength),
    bass: band(controls.bass),
    mid: band(controls.mid),
    treble: band(controls.treble),
    pitch: recipe.pitch ?? pitchOf(controls),
    clock: recipe.clock,
    depth: nudges.depth,
    seed: recipe.seed,
  };
}
