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
    [14, 0.62 * depth + 0.15 * noise],
    [6, 0.16 + 0.8 * bass],
    [19, 0.5 * depth + 0.35 * mid],
    [27, 0.3 + 0.5 * treble],
  ];
  return rings.flatMap((ring, index) => {
    const turn =
      seeded(seed, 10) + (index + 0.5 * seeded(seed, 11 + index)) / 4;
    const out = 0.34 + 0.12 * seeded(seed, 15 + index);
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
      cells: [190, 190],
      blend: 'both',
      readsPhoto: false,
      shader: `
// How the surface bends light, how it focuses it, and how squarely it faces the sun.
float4 fill(float2 p) {
  float swell = dot(p, float2(7, 22)) + 1.5 * sin(p.x * 5 + seed.x * TURN) - clock * 3;
  float2 slope = float2(0.3, 0.95) * sin(swell) * (0.04 + 0.3 * motion);
  float2 refraction = slope * 1.3;
  float focus = cos(swell) * (0.04 + 0.2 * motion);
  // The water is calmest in the middle, where the subject usually is.
  float open = 0.35 + 0.2 * noise + (0.65 - 0.2 * noise) * smoothstep(0.1, 0.42, distance(p, frame * float2(0.5, 0.42)));
  for (int index = 0; index < 4; index++) {
    float4 drop = drops[index];
    float2 away = p - drop.xy;
    float radius = sqrt(dot(away, away) + 0.0001);
    // Rings widen and fade as they travel.
    float phase = TURN * drop.z * radius / (1 + 0.55 * radius) - clock * 6 - 1.4 * noise;
    float height = open * drop.w / (1 + radius * radius * radius * (26 - 17 * noise));
    float2 tilt = away * (height * sin(phase) / radius);
    slope += tilt;
    refraction += tilt * 10 / drop.z;
    focus += height * cos(phase);
  }
  float facing = dot(slope, float2(-0.6, -0.8)) / (0.62 + 0.3 * noise + 0.15 * motion);
  return float4(0.5 + refraction * (0.17 + 0.14 * noise + 0.08 * motion), 0.5 - 0.36 * focus, 0.4 + 0.4 * facing);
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
  // Light gathers into thin bright lines under crests, and thins out between.
  float caustic = 0.42 / (1.22 - surface.z) - 0.6;
  float glint = saturate(surface.w * 8 - 5.1);
  float3 deep = seen * float3(0.93, 1.01, 1.05) + float3(0, 0.025, 0.045);
  float sheen = caustic * 0.26 + (surface.w - 0.4) * 0.24;
  return deep * (1 + 0.7 * caustic)
    + (float3(0.75, 0.95, 1) * sheen + glint * glint * 0.5) * (0.45 + light);
}

float4 afterimage(float3 earlier) {
  return float4(earlier * float3(0.85, 1, 1.08), (1 + motion) * surface.z * 2);
}`,
};
