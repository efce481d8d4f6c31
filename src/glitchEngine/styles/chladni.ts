import {seeded, type Drive} from '../drive';
import type {GlitchStyle} from '../style';

/** The plate's two wave numbers, which rise with pitch, and how they combine. */
function mode({seed, bass, mid, treble}: Drive): number[] {
  'worklet';
  const pitch = 1 - 0.3 * bass + 0.22 * mid + 0.7 * treble;
  const low = 1.2 + 1.5 * seeded(seed, 10);
  const high = low + 2.2 + 1.4 * seeded(seed, 11);
  const blend = 0.8 + 0.2 * seeded(seed, 12);
  return [Math.PI * low * pitch, Math.PI * high * pitch, blend];
}

export const chladni: GlitchStyle = {
  name: 'Chladni',
  hint: 'Sand that draws the sound on a plate',
  guide:
    'Noise shakes the plate and scatters the sand, and its pitch picks the figure. Light turns the sand from pale to ochre. Motion tips the plate and leaves trails of grains.',
  common: 'uniform float3 mode;',
  uniforms: mode,
  layers: [
    {
      name: 'plate',
      cells: [160, 160],
      smooth: true,
      readsPhoto: false,
      shader: `
// The plate's slope, how thickly the sand lies, and the light on the plate.
float4 fill(float2 p) {
  float2 q = p - frame / 2;
  q += motion * 0.035 * sin(q.yx * 5 + clock * float2(1.9, 1.3));
  float4 phase = q.xyxy * mode.xyyx;
  float4 c = cos(phase);
  float4 s = sin(phase) * mode.xyyx;
  float height = c.x * c.y + mode.z * c.z * c.w;
  float2 slope = -(s.xy * c.yx + mode.z * s.zw * c.wz) / mode.y;

  float fromNode = height / (mode.y * sqrt(dot(slope, slope) + 0.03));
  float width = (0.0055 + 0.013 * noise) * (0.65 + 0.8 * drift(p * 11));
  float apart = fromNode * fromNode / (width * width);
  float sand = (1.05 - 0.45 * noise) / (1 + apart * apart) + (0.07 + 0.03 * noise) / (1 + 0.07 * apart);
  float lit = dot(slope, float2(0.6, 0.8));
  float shadow = fromNode / width - 0.9 * lit * inversesqrt(dot(slope, slope) + 0.03);
  float shine = lit * (0.07 * depth + 0.07 * noise) - (0.3 - 0.12 * noise) / (1 + shadow * shadow * 0.6);
  return float4(0.5 + 0.33 * slope, sqrt(sand), 0.6 + shine);
}`,
    },
  ],
  shader: `
const float GRAINS = 290;

float4 metal;
float3 luck;

float2 bend(float2 p) {
  metal = plate(p);
  return (metal.xy - 0.5) * (0.026 + 0.035 * noise + 0.04 * bass);
}

float3 shade(float2 p, float2 offset, float3 seen) {
  // A slanted lattice, so that grains never line up with pixels.
  float2 at = float2(dot(p, float2(0.87, 0.49) * GRAINS), dot(p, float2(-0.49, 0.87) * GRAINS));
  luck = chances(floor(at) + floor(fract(clock * 0.1) * 120));
  float2 inGrain = fract(at) - 0.36 - 0.28 * luck.yz;
  float grain = saturate(2.1 - dot(inGrain, inGrain) * 8) * step(luck.x, metal.z * metal.z);
  float3 sand = mix(float3(1, 0.95, 0.82), float3(0.72, 0.52, 0.28), saturate(seen.g * light * 1.5 - 0.2));
  return mix(seen * (0.4 + metal.w), sand * (0.82 + 0.25 * luck.y - 0.4 * inGrain.y), grain);
}

float4 afterimage(float3 earlier) {
  return float4(earlier, (1 + motion) * luck.z * 2);
}`,
};
