import {seeded, type Drive} from '../drive';
import type {GlitchStyle} from '../style';

/** For each drop: where it fell, its rings per short side, and its height. */
function drops({
  frame,
  seed,
  depth,
  noise,
  bass,
  mid,
  treble,
}: Drive): number[] {
  'worklet';
  const rings = [
    [9, 0.5 * depth + 0.25 * noise],
    [5, 0.1 + 0.95 * bass],
    [13, 0.3 * depth + 0.5 * mid],
    [19, 0.17 + 0.5 * treble],
  ];
  return rings.flatMap((ring, index) => {
    // Spread round the middle, where the subject usually is.
    const turn =
      seeded(seed, 10) + (index + 0.5 * seeded(seed, 11 + index)) / 4;
    const out = 0.3 + 0.14 * seeded(seed, 15 + index);
    return [
      frame.width * (0.5 + out * Math.cos(2 * Math.PI * turn)),
      frame.height * (0.5 + out * Math.sin(2 * Math.PI * turn)),
    ].concat(ring);
  });
}

export const ripple: GlitchStyle = {
  name: 'Ripple',
  hint: 'Seen through water as the drops land',
  guide:
    'Noise raises the waves: bass the long ones, treble the fine ones. Light sets the glints and the focused light. Motion draws a swell across and leaves a wake.',
  common: 'uniform float4 drops[4];',
  uniforms: drops,
  layers: [
    {
      name: 'water',
      cells: [220, 220],
      smooth: true,
      readsPhoto: false,
      shader: `
// The surface's slope, how strongly it focuses, and how squarely it faces the sun.
float4 fill(float2 p) {
  float swell = dot(p, float2(6, 17)) + 1.5 * sin(p.x * 5 + seed.x * TURN) - clock * 3;
  float2 slope = float2(0.33, 0.94) * sin(swell) * (0.05 + 0.36 * motion);
  float focus = cos(swell) * (0.04 + 0.2 * motion);
  for (int index = 0; index < 4; index++) {
    float4 drop = drops[index];
    float2 away = p - drop.xy;
    float radius = sqrt(dot(away, away) + 0.0002);
    float rings = radius * drop.z;
    // Rings widen and fade as they travel.
    float phase = 24 * sqrt(rings + 1) - clock * 6;
    float height = drop.w / (1 + radius * radius * radius * (34 - 24 * noise));
    slope += away * (height * sin(phase) / radius);
    focus += height * cos(phase) * (0.5 + drop.z * 0.06);
  }
  float facing = dot(slope, float2(-0.6, -0.8)) / (0.56 + 0.5 * noise + 0.25 * motion);
  return float4(0.5 + 0.35 * slope, 0.5 - 0.3 * focus, 0.3 + 0.5 * facing);
}`,
    },
  ],
  shader: `
float4 surface;

float2 bend(float2 p) {
  surface = water(p);
  return surface.xy * 0.064 - 0.032;
}

float3 shade(float2 p, float2 offset, float3 seen) {
  float focus = surface.z * 2 - 1;
  float caustic = max(focus, 0);
  float glint = saturate(surface.w * 9 - 6.1);
  float3 deep = seen * float3(0.88, 0.98, 1.02) + float3(0, 0.02, 0.04);
  float sheen = caustic * caustic * 0.3 + (surface.w - 0.3) * 0.16;
  return deep * (1 + 0.42 * focus)
    + (float3(0.7, 0.95, 1) * sheen + glint * glint * 0.6) * (0.5 + light);
}

float4 afterimage(float3 earlier) {
  return float4(earlier * float3(0.85, 1, 1.08), (1 + motion) * surface.z * 2);
}`,
};
