import type {Drive} from '../drive';
import type {GlitchStyle} from '../style';

/** Returns `slope`, `bulge` and `relief`. `slope`, the shadow gain, falls with `light`. */
function computeUniforms({noise, light, motion}: Drive): number[] {
  'worklet';
  return [1 / (0.04 + 3.3 * light * light), 0.24 + 0.14 * motion, 2.5 * noise];
}

export const phosphor: GlitchStyle = {
  name: 'Phosphor',
  hint: 'A glowing tube that sees in the dark',
  guide:
    'Noise bends the beams over bright shapes and rolls hum bars down the tube. Light sets the gain, so a dark room is lifted most. Motion bulges the glass and leaves a long afterglow.',
  palette: ['#010607', '#04402f', '#14a257', '#7bf296', '#f4ffe6'],
  softSide: 180,
  uniforms: computeUniforms,
  common: `
uniform float slope;
uniform float bulge;
uniform float relief;

float excite(float3 colour) {
  float level = saturate(dot(colour, float3(0.36, 0.5, 0.14)) - 0.008);
  return level * slope / (level * slope + 1 - level);
}

float2 curvature(float2 p) {
  float2 q = p / frame - 0.5;
  return q * (dot(q, q) - 0.36) * bulge;
}`,
  layers: [
    {
      name: 'glass',
      cells: [64, 100],
      blend: 'both',
      readsPhoto: true,
      shader: `
// The beam's deflection, the glow, and how brightly this part of the tube burns.
float4 fill(float2 p) {
  float2 pull = float2(
    bass * 0.9 * sin(p.y * 7 + clock * 2.2 + seed.x * TURN)
      + mid * 0.8 * (drift(float2(p.y * 13 - clock * 1.5, 3)) - 0.5)
      + treble * 0.26 * sin(p.y * 105 + clock * 9) * drift(float2(p.y * 6, 8)),
    noise * 0.5 * (drift(p * float2(4, 3) + float2(clock * 0.6, 20)) - 0.5)
      + treble * 0.06 * sin(p.x * 60 + p.y * 20));
  float2 centre = curvature(p) + pull * 0.03;
  float glow = 0;
  for (int tap = 0; tap < 8; tap++) {
    float angle = float(tap) * 2.4;
    float level = excite(soft(centre + 0.0085 * sqrt(float(tap) + 0.5) * float2(cos(angle), sin(angle))));
    glow += level * level / 8;
  }
  float2 q = 2 * p / frame - 1;
  float2 rim = 1 - pow(q * q, float2(4));
  float hum = sin(p.y * 6.5 - clock * 1.7 + seed.y * TURN) * (0.04 * depth + 0.12 * noise + 0.07 * bass);
  float burn = (0.45 + 0.55 * sqrt(max(rim.x * rim.y, 0))) * (1 + hum);
  return float4(0.5 + 0.5 * pull, glow, burn * 0.75);
}`,
    },
  ],
  shader: `
const float BEAMS = 104;
const float MASK = 190;

float4 tube;
float level;
float beam;

float2 bend(float2 p) {
  tube = glass();
  return curvature(p) + tube.xy * 0.06 - 0.03;
}

float3 shade(float2 p, float2 offset, float3 seen) {
  level = excite(seen);
  // Noise leaks the picture into the deflection, so beams ride over bright shapes.
  float off = 2 * abs(fract((p.y + offset.y) * BEAMS + tube.z * relief) - 0.5);
  // Near a sine, which cannot alias; the dark gap closes as the beam brightens.
  float gap = off * off * (3 - 2 * off);
  beam = 1 - gap * mix(0.95, 0.5 * gap, min(level, 1));
  float mask = (abs(fract(p.x * MASK) - 0.5) - 0.25) * 0.4 * resolved(1 / MASK);
  return float3((level * beam * (1.05 + mask) + tube.z * 0.42 + 0.06 * beam) * tube.w);
}

// Only what was brighter glows on.
float4 afterimage(float3 earlier) {
  float was = excite(earlier);
  return float4(float3(was * (0.4 + 0.8 * beam)), saturate((was - level) * 8) * (3 + 3 * motion));
}`,
};
