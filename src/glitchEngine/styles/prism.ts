import {seeded, type Drive} from '../drive';
import type {GlitchStyle} from '../style';

/**
 * Four pairs of parallel cuts leave a flat middle, like the table of a gem. For
 * each pair: its direction, middle and half width, and how far it turns light.
 */
function cuts(drive: Drive): number[] {
  'worklet';
  const {frame, seed, clock, depth, noise, motion, bass, mid} = drive;
  const pairs = [0, 1, 2, 3].map(index => {
    const luck = (which: number) => seeded(seed, 20 + index * 4 + which);
    const sway = Math.sin(clock * 1.3 + index * 2);
    const odd = index % 2 === 1;
    const angle =
      Math.PI * (seeded(seed, 10) + (index + 0.6 * luck(0)) / 4) +
      (0.16 * motion + 0.05 * mid) * sway;
    const [x, y] = [Math.cos(angle), Math.sin(angle)];
    const extent = Math.hypot(x * frame.width, y * frame.height);
    return [
      x,
      y,
      x * frame.width * 0.5 + y * frame.height * 0.45 + 0.1 * (luck(1) - 0.5),
      extent * (0.27 + 0.1 * luck(2) + noise * (odd ? 0.05 : -0.08)),
      (odd ? -0.8 : 1) * (0.8 + 0.4 * luck(3)) * (0.016 * depth + 0.012 * bass),
    ];
  });
  return pairs[0].flatMap((_, field) => pairs.map(pair => pair[field]));
}

export const prism: GlitchStyle = {
  name: 'Prism',
  hint: 'Cut glass that splits edges into rainbows',
  guide:
    'Noise tilts the facets and widens the spectrum. Light brightens the seams. Motion turns the glass and leaves split reflections.',
  softSide: 200,
  uniforms: cuts,
  common: `
uniform float4 acrossX;
uniform float4 acrossY;
uniform float4 middles;
uniform float4 halfWidths;
uniform float4 turns;

float4 beyond;

float2 facetTurn(float2 p) {
  float4 across = acrossX * p.x + acrossY * p.y - middles;
  beyond = abs(across) - halfWidths;
  float4 turn = step(0, beyond) * clamp(across * 99, -1, 1) * turns;
  return float2(dot(turn, acrossX), dot(turn, acrossY));
}`,
  layers: [
    {
      name: 'spectrum',
      cells: [150, 150],
      blend: 'both',
      readsPhoto: true,
      shader: `
// What splitting the light adds to the picture, and in alpha the seams' sparkle.
float4 fill(float2 p) {
  float2 turn = facetTurn(p);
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
  float4 catches = step(0, beyond) / (1 + 8 * abs(beyond));
  float sparkle = drift(p * 3.5 + clock * 0.3);
  float sheen = dot(catches, float4(1, -0.7, 1, -0.7)) * (0.1 + 0.17 * sparkle + 0.05 * noise);
  sheen *= sheen > 0 ? min(0.25 + 2.2 * light, 1.15) * (1.15 - luma(green)) : 1.1 * luma(green);
  float3 fringe = mix(float3(luma(split - green)), split - green, 1.55);
  return float4(0.5 + 0.5 * (fringe + sheen), (0.18 + sparkle * sparkle) * (0.55 + 0.6 * light));
}`,
    },
  ],
  shader: `
float3 fringe;

float2 bend(float2 p) {
  return facetTurn(p);
}

float3 shade(float2 p, float2 offset, float3 seen) {
  float4 split = spectrum();
  fringe = split.rgb * 2 - 1;
  float4 near = abs(beyond);
  float seam = saturate(1 - min(min(near.x, near.y), min(near.z, near.w)) * min(400, 0.7 * pixels));
  return seen + fringe + seam * split.a;
}

float4 afterimage(float3 earlier) {
  return float4(earlier + fringe, 1 + motion);
}`,
};
