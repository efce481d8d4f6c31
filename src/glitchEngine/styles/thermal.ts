import type {GlitchStyle} from '../style';

export const thermal: GlitchStyle = {
  name: 'Thermal',
  hint: 'Heat vision, in the colours of hot iron',
  guide:
    'Noise makes the air shimmer and sends up plumes of heat. Light sets the range from cold to white hot. Motion blows the heat sideways and leaves warm prints.',
  palette: [
    '#04031a',
    '#2c0a78',
    '#8e1290',
    '#dc3c48',
    '#fa8a0e',
    '#ffd23c',
    '#fffbe6',
  ],
  softSide: 180,
  common: `
// Centred on the scene's mean. Skin of any tone is redder than it is green,
// so that share counts as heat as well as brightness does.
float computeHeat(float3 colour) {
  float level = max(luma(colour), 0);
  float redness = (colour.r - colour.g) / (level + 0.25);
  float heat = 0.03 + 0.52 * level / (level + max(light, 0.07)) + level * (0.2 + 0.3 * min(level, 1));
  // In low light, redness at full weight would outweigh the luminance contrast.
  float rednessWeight = min(level, 0.27) * min(1, 2.8 * light);
  return heat + max(1 - heat, 0) * rednessWeight * smoothstep(0.04, 0.3, redness);
}`,
  layers: [
    {
      name: 'air',
      cells: [48, 120],
      blend: 'both',
      readsPhoto: false,
      shader: `
// The shimmer's offset, and the heat that the air itself carries.
float4 fill(float2 p) {
  float2 rising = p + float2(clock * 0.03, clock * 0.12);
  float broad = drift(rising * float2(5, 2.6)) - 0.5;
  float curl = drift(rising * float2(11, 9) + broad * 2 + 30) - 0.5;
  float fine = sin(rising.y * 130 + curl * 9);
  float shimmer = bass * broad * 1.6 + (mid + 0.7 * motion) * curl
    + (0.015 + 0.06 * noise + 0.2 * treble) * fine
    + motion * 0.6 * (drift(float2(p.x * 2 - clock, p.y * 14)) - 0.5);
  float plume = broad * (0.13 * depth + 0.07 * noise + 0.1 * bass) + curl * (0.11 * noise + 0.16 * mid)
    + fine * 0.045 * treble;
  // A thermal lens reads cooler toward its rim, which sets the subject apart.
  float2 q = p / frame - 0.5;
  plume = plume * min(1, 0.5 + light) + (0.06 - min(dot(q, q), 0.3)) * light;
  return float4(0.5 + 0.5 * shimmer, 0.55 + 1.6 * plume, 0, 1);
}`,
    },
    {
      name: 'sensor',
      cells: [120, 120],
      blend: 'both',
      readsPhoto: true,
      shader: `
// Heat, how fast it changes, the brightness that edges stand out from, and the shimmer.
float4 fill(float2 p) {
  float4 flow = air(p);
  float2 centre = float2(flow.x * 0.06 - 0.03, 0);
  float3 a = soft(centre + float2(-0.0055, -0.0055));
  float3 b = soft(centre + float2(0.0055, -0.0055));
  float3 c = soft(centre + float2(-0.0055, 0.0055));
  float3 d = soft(centre + float2(0.0055, 0.0055));
  float4 heats = float4(computeHeat(a), computeHeat(b), computeHeat(c), computeHeat(d));
  float heat = dot(heats, float4(0.25));
  heat = mix(heat, smoothstep(0.1, 0.92, heat), 0.6) + (flow.y - 0.55) * 0.5;
  return float4(heat, length(heats.xy - heats.wz) * 4, luma(a + b + c + d) * 0.2 + 0.1, flow.x);
}`,
    },
  ],
  shader: `
const float ISOTHERMS = 8;

float4 field;

float2 bend(float2 p) {
  field = sensor();
  return float2(field.w * 0.06 - 0.03, 0);
}

float3 shade(float2 p, float2 offset, float3 seen) {
  float detail = luma(seen) - (field.z * 1.25 - 0.125);
  float edge = 0.2 * detail / (abs(detail) + 0.06 + 0.25 * light);
  // Dividing by the slope keeps every line equally thin.
  float apart = abs(fract(field.x * ISOTHERMS) - 0.5) / (field.y + 0.02);
  float isotherm = saturate(1 - apart * 2.4) * saturate(field.y * 25 - 0.4);
  float column = chance(float2(floor(p.x * 160), 0)) - 0.5;
  return float3(field.x + edge + isotherm * 0.1 + column * (0.018 + 0.05 * treble));
}

float4 afterimage(float3 earlier) {
  return float4(float3(field.x + 0.14 + abs(luma(earlier) - field.z) * 0.6), 1 + motion);
}`,
};
