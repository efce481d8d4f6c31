import {seeded, type Drive} from '../drive';
import type {GlitchStyle} from '../style';

const CUTS = 8;

/**
 * Straight cuts round a flat middle, like the table of a gem. Gives each cut's
 * normal and distance, then how it turns the light beyond it, a list at a time.
 */
function cuts(drive: Drive): number[] {
  'worklet';
  const {frame, seed, clock, depth, noise, motion, bass, mid} = drive;
  const all = Array.from({length: CUTS}, (_, index) => {
    const luck = (which: number) => seeded(seed, 20 + index * 4 + which);
    const sway = Math.sin(clock * 1.3 + index * 2);
    const angle =
      2 * Math.PI * (seeded(seed, 10) + (index + 0.7 * luck(0)) / CUTS) +
      0.18 * motion * sway;
    const [x, y] = [Math.cos(angle), Math.sin(angle)];
    const inset = 0.22 + 0.16 * luck(1) - noise * (index % 2 ? 0.08 : -0.04);
    const distance =
      (x * frame.width + y * frame.height) / 2 +
      inset * Math.hypot(x * frame.width, y * frame.height);
    const heading = angle + (luck(2) - 0.5) * 2 + mid * sway;
    const turn =
      (index % 2 ? 1 : -1) *
      (0.7 + 0.5 * luck(3)) *
      (0.014 * depth + 0.004 * noise + 0.012 * bass);
    return [x, y, distance, turn * Math.cos(heading), turn * Math.sin(heading)];
  });
  return all[0].flatMap((_, field) => all.map(cut => cut[field]));
}

export const prism: GlitchStyle = {
  name: 'Prism',
  hint: 'Cut glass that splits edges into rainbows',
  guide:
    'Noise tilts the facets and widens the spectrum. Light brightens the seams. Motion turns the glass and leaves split reflections.',
  softSide: 240,
  uniforms: cuts,
  common: `
uniform float4 normalX[2];
uniform float4 normalY[2];
uniform float4 distances[2];
uniform float4 turnX[2];
uniform float4 turnY[2];

// How far this point lies beyond each cut.
float4 first;
float4 second;

float2 facetTurn(float2 p) {
  first = normalX[0] * p.x + normalY[0] * p.y - distances[0];
  second = normalX[1] * p.x + normalY[1] * p.y - distances[1];
  float4 a = step(0, first);
  float4 b = step(0, second);
  return float2(dot(a, turnX[0]) + dot(b, turnX[1]), dot(a, turnY[0]) + dot(b, turnY[1]));
}`,
  layers: [
    {
      name: 'spectrum',
      cells: [180, 180],
      blend: 'both',
      readsPhoto: true,
      shader: `
// What splitting the light adds to the picture, and in alpha the seams' sparkle.
float4 fill(float2 p) {
  float2 turn = facetTurn(p);
  turn *= min(1, 0.024 * inversesqrt(dot(turn, turn) + 1e-9));
  float2 spread = turn + (p - frame / 2) * 0.012 + 0.001;
  spread *= (0.0078 + 0.003 * noise + 0.005 * treble) / (length(spread) + 0.005);
  float3 green = soft(turn);
  // Red to violet. Each channel's weights sum to 1, so flat areas keep their colour.
  float3 split = soft(turn - 3 * spread) * float3(0.36, 0, 0)
    + soft(turn - 2 * spread) * float3(0.38, 0.05, 0)
    + soft(turn - spread) * float3(0.2, 0.28, 0)
    + green * float3(0, 0.42, 0.04)
    + soft(turn + spread) * float3(0, 0.25, 0.24)
    + soft(turn + 2 * spread) * float3(0, 0, 0.42)
    + soft(turn + 3 * spread) * float3(0.06, 0, 0.3);

  // Each facet catches the light along its cut, and less so further in.
  float4 a = step(0, first) / (1 + 10 * abs(first));
  float4 b = step(0, second) / (1 + 10 * abs(second));
  float sparkle = drift(p * 3.5 + clock * 0.3);
  float sheen = dot(a + b, float4(1, -0.7, 1, -0.7)) * (0.06 + 0.16 * sparkle + 0.04 * noise) * (0.2 + 0.6 * light + luma(green));
  float3 fringe = mix(float3(luma(split - green)), split - green, 1.55);
  return float4(0.5 + 0.5 * (fringe + sheen), sparkle * sparkle);
}`,
    },
  ],
  shader: `
float3 fringe;

float2 bend(float2 p) {
  float2 turn = facetTurn(p);
  return turn * min(1, 0.024 * inversesqrt(dot(turn, turn) + 1e-9));
}

float3 shade(float2 p, float2 offset, float3 seen) {
  float4 split = spectrum();
  fringe = split.rgb * 2 - 1;
  float4 near = min(abs(first), abs(second));
  float seam = saturate(1 - min(min(near.x, near.y), min(near.z, near.w)) * min(480, pixels * 0.7));
  return mix(seen + fringe, float3(1), seam * (0.18 + split.a) * (0.5 + 0.6 * light));
}

float4 afterimage(float3 earlier) {
  return float4(earlier + 2 * fringe, 1 + motion);
}`,
};
