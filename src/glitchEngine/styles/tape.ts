import type {GlitchStyle} from '../style';

const LINES = 240;

export const tape: GlitchStyle = {
  name: 'Tape',
  hint: 'A home video, played too many times',
  guide:
    'Noise widens the tracking band and drops out lines. Light lifts the faded blacks and warms the whites. Motion warps the tape and drags colour behind whatever moves.',
  softSide: 180,
  common: `
float2 shiftOf(float4 line) {
  return float2(line.x * 0.11 - 0.055, 0);
}`,
  layers: [
    {
      name: 'lines',
      cells: [1, LINES],
      blend: 'none',
      readsPhoto: false,
      shader: `
float band(float y, float centre, float height) {
  return smoothstep(0, 1, 1 - abs(y - centre) / height);
}

// Shift, the odds of a dropout, and two numbers that lay dropouts out.
float4 fill(float2 p) {
  float line = floor(p.y * ${LINES});
  float3 luck = chances(float2(line, mod(floor(clock * 15), 1024)));
  // At rest the band keeps below the middle, where faces seldom are.
  float centre = frame.y * (0.7 + 0.16 * seed.x + 0.07 * sin(clock * 0.9));
  float tracking = band(p.y, centre, 0.05 * depth + 0.06 * noise + 0.06 * bass)
    + mid * band(p.y, frame.y * fract(seed.y * 0.5 + clock * 0.05), 0.05);
  float wobble = tracking * (0.6 + 0.4 * noise)
    * (0.5 * sin(p.y * 110 + clock * 7) + 0.35 + 0.7 * (luck.x - 0.5));
  float flutter = (drift(float2(p.y * 4 + clock, 5)) - 0.5) * (0.08 + 1.1 * bass + 0.9 * motion)
    + (drift(float2(p.y * 30 - clock * 3, 9)) - 0.5) * (0.025 + 0.22 * mid)
    + (luck.x - 0.5) * (0.015 + 0.2 * treble);
  float headSwitch = saturate((p.y - frame.y) / (0.04 + 0.03 * noise) + 1);
  float skew = -sqrt(headSwitch) * (0.75 + 0.25 * luck.x);
  float dropout = tracking * (0.3 + 0.2 * noise) * (0.2 + luck.y * tracking) + 0.12 * headSwitch
    + pow(luck.y, 30) * (0.03 + 0.1 * noise + 0.35 * treble);
  return float4(0.5 + 0.5 * (wobble + flutter + skew), dropout, luck.z,
                chance(float2(line + 500, floor(luck.y * 999))));
}`,
    },
    {
      name: 'playback',
      cells: [180, 130],
      blend: 'both',
      readsPhoto: true,
      shader: `
// The picture but for its sharp share of brightness, and how bright a dropout is.
float4 fill(float2 p) {
  float4 line = lines(p);
  float2 shift = shiftOf(line);
  float2 back = float2(-0.0078, 0);
  float3 a = soft(shift);
  float3 b = soft(shift + back);
  float3 c = soft(shift + back * 2);
  float3 d = soft(shift + back * (3.2 + noise));
  float3 e = soft(shift + back * (4.4 + noise + motion));
  float level = luma(2.1 * a - 1.55 * b + 0.55 * c - 0.1 * d);
  float3 late = 0.12 * a + 0.22 * (b + c + d + e);
  float streak = drift(float2(p.x * 2.5, p.y * 42) + floor(clock * 2.5)) - 0.5;
  // The colour's phase wanders in broad bands, which turns its hue.
  float wander = (drift(float2(p.y * 7 - clock * 0.7, 40)) - 0.5) * (0.25 + 1.1 * noise + 0.7 * bass + motion);
  float3 tint = (late - luma(late)) * (1.15 - 1.5 * line.y);
  tint += (tint.brg - tint.gbr + float3(0.1, -0.03, -0.1)) * wander * 0.5
    + float3(1, -0.4, 0.9) * (streak * (0.05 + 0.1 * noise + 0.15 * treble) + (0.08 + 0.5 * light) * line.y);
  float3 faded = mix(float3(0.15, 0.14, 0.2) * (0.4 + light), float3(0.98, 0.94, 0.83),
                     tint + 0.5 * (level + luma(a)) + 0.35 * light * line.y);
  return float4((faded - luma(a) * 0.42 + 0.39) / 1.5, 0.12 + 1.7 * light);
}`,
    },
  ],
  shader: `
float4 line;

float2 bend(float2 p) {
  line = lines(p);
  return shiftOf(line);
}

float3 shade(float2 p, float2 offset, float3 seen) {
  float4 played = playback();
  float along = p.x * (12 + 26 * line.z) + line.w * 613;
  float luck = chance(float2(floor(along), floor(line.z * 255.5)));
  float tail = 1 - fract(along);
  float dropout = saturate((line.y - luck) * 40) * tail * tail;
  return played.rgb * 1.5 + (luma(seen) * 0.42 + luck * 0.025 + dropout * played.a - 0.4);
}

float4 afterimage(float3 earlier) {
  return float4(earlier * float3(0.95, 0.8, 0.8) + 0.1, 0.6 + motion + line.z);
}`,
};
