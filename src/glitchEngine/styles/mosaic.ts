import type {GlitchStyle} from '../style';

/** The largest blocks whose own contents stay within the displacement bound. */
const BLOCKS = 28;

export const mosaic: GlitchStyle = {
  name: 'Mosaic',
  hint: 'A stream that broke into blocks',
  guide:
    'Noise starves the stream and corrupts runs of blocks. Light sets how many tones survive. Motion drags blocks out of place and leaves stale ones behind.',
  softSide: BLOCKS * 8,
  common: `
const float BLOCKS = ${BLOCKS};

float2 toCentre(float2 p, float cells) {
  return (floor(p * cells) + 0.5) / cells - p;
}`,
  layers: [
    {
      name: 'plan',
      cells: [BLOCKS * 2, BLOCKS * 2],
      blend: 'none',
      readsPhoto: true,
      shader: `
float contrastAround(float2 centre, float step) {
  float4 levels = float4(
    luma(soft(centre - step)), luma(soft(centre + step)),
    luma(soft(centre + float2(step, -step))), luma(soft(centre + float2(-step, step))));
  return length(levels - dot(levels, float4(0.25))) / (0.35 + light);
}

// An error spoils the blocks after it in reading order, until the next marker.
// Gives how fresh the error is, and which kind.
float2 damage(float2 block, float span, float odds, float lane) {
  // A fixed row length, or one pixel of rounding could re-lay all the damage.
  float along = (block.y * 40 + block.x) / span + seed.x;
  float run = floor(along);
  float beat = floor(clock * 2 + chance(float2(run, lane)));
  float3 luck = chances(float2(run + lane, beat));
  float age = (fract(along) - 0.6 * luck.y) / (1 - 0.6 * luck.y);
  float struck = step(fract(run * 0.382 + beat * 0.27 + seed.y + 0.15 * luck.x), odds);
  return struck * step(0, age) * float2(1 - 0.75 * age, luck.z);
}

// How many times the block is halved, its damage, and how far it has slipped.
float4 fill(float2 p) {
  float2 block = floor(p * BLOCKS);
  float2 wide = damage(block, 47, 0.07 * depth + 0.06 * noise + 0.3 * bass, 3);
  float2 brief = damage(block, 6.3, 0.015 + 0.08 * mid + 0.2 * treble, 400);
  float2 error = wide.x > 0 ? wide : brief;

  float starved = (depth + noise + 0.7 * bass) * (0.6 + 0.9 * chance(block));
  float coarse = contrastAround(toCentre(p, BLOCKS), 0.25 / BLOCKS) / starved;
  float fine = contrastAround(float2(0), 0.125 / BLOCKS) / starved;
  float halvings = step(0.075, coarse) * (1 + step(0.07, fine) + step(0.16, fine));
  float dragged = 1.3 * motion * smoothstep(0.3, 0.65, drift(block * float2(0.12, 0.3) + floor(clock * 2)));
  float slip = error.x > 0 ? (error.y - 0.5) * 2 : -dragged;
  return float4((error.x > 0 ? min(halvings, 1) : halvings) / 3, error, 0.5 + 0.5 * slip);
}`,
    },
    {
      name: 'decoded',
      cells: [BLOCKS * 8, BLOCKS * 8],
      blend: 'none',
      readsPhoto: true,
      shader: `
// The block's colour, and in alpha how many times it was halved.
float4 fill(float2 p) {
  float4 block = plan();
  float cells = BLOCKS * exp2(floor(block.x * 3 + 0.5));
  float2 slip = float2((block.w - 0.5) * 0.066, 0);
  float level = luma(soft(toCentre(p, cells) + slip));
  float3 colour = soft(toCentre(p, max(BLOCKS, cells / 4)) + slip);
  float tones = 30 - 18 * light;
  level = mix(level, floor(level * tones + 0.5) / tones, 0.6);

  float3 luck = chances(floor(p * cells) + cells);
  float2 waves = cos(fract(p * cells) * floor(luck.xy * (2.6 + 4 * block.y + 2 * treble)) * TURN / 2);
  float ringing = waves.x * waves.y * (luck.z - 0.5)
    * (0.08 + 0.06 * noise + 0.5 * block.y * block.y) * (0.5 + light);
  float hue = block.z * 40;
  float3 stain = (float3(1, -0.4, 0.8) * cos(hue) + float3(-0.6, 0.1, 0.8) * sin(hue)) * block.y * (0.1 + 0.22 * level);
  return float4((colour - luma(colour)) * 1.12 + level + ringing + stain, block.x);
}`,
    },
  ],
  shader: `
float4 block;
float2 place;

float2 bend(float2 p) {
  block = decoded();
  float halvings = floor(block.a * 3 + 0.5);
  float cells = BLOCKS * max(1 + halvings, 4 * halvings - 4);
  place = p * cells;
  return (0.5 - fract(place)) / cells;
}

float3 shade(float2 p, float2 offset, float3 seen) {
  return block.rgb;
}

float4 afterimage(float3 earlier) {
  return float4(earlier, 1.5 + motion);
}`,
};
