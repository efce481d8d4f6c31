import {seeded, type Drive} from '../drive';
import {shortSideOf} from '../geometry';
import {MAX_DISPLACEMENT} from './bounds';

/**
 * What every pass of every style starts with. Lengths are in short sides of the
 * photo (nudged by the cues), from its top left corner.
 */
export const PRELUDE = `
uniform float2 frame;  // the photo's size
uniform float pixel;   // one output pixel
uniform float pixels;  // its inverse
uniform float reach;   // the furthest that a read may go
uniform float noise;   // 0 to about 1, after the strength's curve
uniform float light;
uniform float gain;    // contrast, which every read of the photo has had
uniform float black;   // where that gain puts black, pivoting on the light
uniform float motion;
uniform float bass;    // each band is 0 in a quiet room, and at most 1
uniform float mid;
uniform float treble;
uniform float pitch;   // -0.5 to 1; slow to change, so it may re-lay a pattern
uniform float clock;   // seconds; it stands still in a room at rest
uniform float depth;   // about 1: the cues' nudge to the base look
uniform float4 seed;   // each 0 to 1
uniform float2 salt;

const float TURN = 6.2831853;

float luma(float3 colour) {
  return dot(colour, float3(0.2126, 0.7152, 0.0722));
}

// The middle bits of a product of two stepped sequences. For whole numbers under
// 4096 every step is exact in 32 bits, so all GPUs agree.
const float2 STRIDE_A = float2(1547, 1167) / 2048;
const float2 STRIDE_B = float2(859, 1682) / 2048;

// 0 to 1 for a whole-numbered cell, laid out by the seed.
float chance(float2 cell) {
  float2 ab = 1 + fract(float2(dot(cell, STRIDE_A), dot(cell, STRIDE_B)) + salt);
  return fract(ab.x * ab.y * 64);
}

float3 chances(float2 cell) {
  float2 ab = 1 + fract(float2(dot(cell, STRIDE_A), dot(cell, STRIDE_B)) + salt);
  return fract(ab.xxy * ab.yxy * 64);
}

// Chance, blended smoothly between cells.
float drift(float2 at) {
  float2 cell = floor(at);
  float2 blend = smoothstep(0, 1, at - cell);
  return mix(
    mix(chance(cell), chance(cell + float2(1, 0)), blend.x),
    mix(chance(cell + float2(0, 1)), chance(cell + 1), blend.x),
    blend.y);
}

// Fades out detail whose pitch is too few pixels to draw without moiré.
float resolved(float pitch) {
  return saturate(pitch * pixels - 2);
}
`;

export function preludeUniforms(drive: Drive): number[] {
  'worklet';
  const gain = 0.8 + 0.6 * drive.light;
  const salt = (index: number) =>
    Math.floor(seeded(drive.seed, index) * 2048) / 2048;
  return [
    drive.frame.width,
    drive.frame.height,
    drive.pixel,
    1 / drive.pixel,
    // A smooth read also touches the pixels beside it.
    Math.max(
      0,
      MAX_DISPLACEMENT * shortSideOf(drive.frame) - 1.5 * drive.pixel,
    ),
    drive.noise,
    drive.light,
    gain,
    drive.light * (1 - gain),
    drive.motion,
    drive.bass,
    drive.mid,
    drive.treble,
    drive.pitch,
    drive.clock,
    drive.depth,
    seeded(drive.seed, 0),
    seeded(drive.seed, 1),
    seeded(drive.seed, 2),
    seeded(drive.seed, 3),
    salt(4),
    salt(5),
  ];
}
