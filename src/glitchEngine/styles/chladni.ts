import {seeded, type Drive} from '../drive';
import type {GlitchStyle} from '../style';

/** Two modes of the plate, each a pair of wave numbers that rise with pitch. */
function modes({seed, pitch}: Drive): number[] {
  'worklet';
  const frequency =
    Math.PI * (5.6 + 1.6 * seeded(seed, 10)) * (1 + 0.6 * pitch);
  // Modes of one frequency ring together, and that makes the ornate figures.
  const first = 0.05 + 0.25 * seeded(seed, 11);
  const second = 0.45 + 0.3 * seeded(seed, 12);
  // In step with the first, the second would only round it into plain rings.
  const share = -0.15 - 0.85 * seeded(seed, 13);
  return [first, second]
    .flatMap(angle => [
      frequency * Math.sin(angle),
      frequency * Math.cos(angle),
    ])
    .concat(share);
}

export const chladni: GlitchStyle = {
  name: 'Chladni',
  hint: 'Sand that draws the sound on a plate',
  guide:
    'Noise shakes the plate and scatters the sand, and its pitch picks the figure. Light turns the sand from pale to ochre. Motion tips the plate and leaves trails of grains.',
  common: 'uniform float4 modes; uniform float share;',
  uniforms: modes,
  layers: [
    {
      name: 'plate',
      cells: [160, 160],
      blend: 'both',
      readsPhoto: false,
      shader: `
// A square plate's slope, and its height.
float3 ringing(float2 q, float2 mode) {
  float4 phase = q.xyxy * mode.xyyx;
  float4 c = cos(phase);
  float4 s = sin(phase) * mode.xyyx / length(mode);
  return float3(-s.xy * c.yx - s.zw * c.wz, c.x * c.y + c.z * c.w);
}

// How the plate bends the picture, how thickly the sand lies, and the light on it.
float4 fill(float2 p) {
  float2 q = p - frame / 2;
  q += motion * 0.03 * sin(q.yx * 5 + clock * float2(1.3, 0.9));
  float3 wave = (ringing(q, modes.xy) + share * ringing(q, modes.zw)) * 0.85;
  float steepness = sqrt(dot(wave.xy, wave.xy) + 0.03);
  float outward = smoothstep(0.08, 0.42, length(q + float2(0, 0.08)));

  float scatter = 1 + 1.5 * noise;
  float width = (0.004 + 0.0035 * outward) * scatter * (0.65 + 0.7 * drift(p * 11));
  float fromNode = wave.z / (length(modes.xy) * steepness * width);
  float apart = fromNode * fromNode;
  float sand = (1.15 / (1 + apart * apart) + 0.09 / (1 + 0.12 * apart))
    * (0.45 + 0.55 * outward) / (1 + 2.6 * noise);
  float lit = dot(wave.xy, float2(0.6, 0.8));
  float shadow = fromNode - 0.9 * lit / steepness;
  float shine = lit * 0.15 * depth + 0.03 * min(wave.z * wave.z, 2)
    - (0.12 + 0.2 * outward) / (scatter + shadow * shadow * 0.6);
  float flex = (0.2 + 0.3 * outward + 0.25 * noise + 0.25 * bass) * 0.36;
  return float4(0.5 + flex * wave.xy, sqrt(sand), 0.6 + shine);
}`,
    },
  ],
  shader: `
const float GRAINS = 250;

float4 metal;
float3 luck;

float2 bend(float2 p) {
  metal = plate(p);
  return (metal.xy - 0.5) * 0.07;
}

float3 shade(float2 p, float2 offset, float3 seen) {
  // A slanted lattice, so that grains never line up with pixels.
  float2 at = float2(dot(p, float2(0.87, 0.49) * GRAINS), dot(p, float2(-0.49, 0.87) * GRAINS));
  luck = chances(floor(at) + floor(fract(clock * 0.1) * 120));
  float2 inGrain = fract(at) - 0.4 - 0.2 * luck.yz;
  float shape = mix(0.63, saturate(2.6 - dot(inGrain * inGrain, 7 + 11 * luck.zy * luck.zy)), resolved(1.3 / GRAINS));
  float grain = shape * step(luck.x + 0.002, metal.z * metal.z);
  float3 sand = mix(float3(1.05, 0.97, 0.78), float3(0.7, 0.46, 0.18), saturate(seen.g * (3 + 2 * light) - 2.6));
  float lit = (0.82 + 0.25 * luck.y - 0.4 * inGrain.y) * min(1, 0.24 + 2.6 * light);
  return mix(seen * (0.4 + metal.w), sand * lit, grain);
}

float4 afterimage(float3 earlier) {
  return float4(earlier, (1 + motion) * luck.z * 2);
}`,
};
