import type {GlitchStyle} from '../style';

export const broadcastStatic: GlitchStyle = {
  name: 'Static',
  hint: 'A far-off broadcast, losing its signal',
  guide:
    'Noise tears the rows and drowns the colour in snow. Light sets how clean the signal is. Motion pushes the ghost picture away and leaves snowy trails.',
  common: 'const float ROWS = 320;',
  layers: [
    {
      name: 'rows',
      cells: [1, 320],
      smooth: false,
      shader: `
// Sync is lost on one row and creeps back over those below it.
float tear(float row, float height, float odds, float lane) {
  float along = row / height + 1.3 * drift(float2(row / height, lane));
  float band = floor(along);
  float beat = floor(clock * 2.5 + chance(float2(band, lane + 1)));
  float3 luck = chances(float2(band + lane * 31, beat));
  float recovery = 1 - fract(along);
  float lost = saturate((odds - luck.x) * 7);
  return lost * sign(luck.y - 0.4) * (0.45 + 0.55 * luck.z) * recovery * recovery;
}

float4 fill(float2 p) {
  float row = floor(p.y * ROWS);
  float3 luck = chances(float2(row, floor(clock * 20) - 1024 * floor(clock * 20 / 1024)));
  float torn = tear(row, 34, 0.16 + 0.3 * noise + 0.3 * bass, 3) * (0.3 + 0.45 * noise + 0.3 * bass)
    + tear(row, 9, 0.08 + 0.14 * noise + 0.32 * mid, 7) * (0.2 + 0.5 * noise);
  float sway = (drift(float2(p.y * 5 + clock * 0.8, 11)) - 0.5) * (0.5 * bass + 0.4 * motion);
  float jitter = (luck.x - 0.5) * (0.025 + 0.05 * noise + 0.22 * treble + 0.2 * abs(torn));
  float fade = smoothstep(0.35, 0.95, drift(float2(p.y * 6 - clock * 0.4, 17)));
  float loss = 0.14 * depth + 0.1 * (1 - light) + fade * (0.16 + 0.34 * noise)
    + 0.2 * noise + 0.45 * abs(torn) + luck.y * luck.y * (0.06 + 0.2 * treble);
  return float4(0.5 + 0.5 * (torn + sway + jitter), loss, luck.z, chance(float2(row + 700, floor(luck.y * 999))));
}`,
    },
  ],
  shader: `
float4 row;
float snow;

float2 bend(float2 p) {
  row = rows(p);
  return float2((row.x - 0.5) * 0.11, 0);
}

float3 shade(float2 p, float2 offset, float3 seen) {
  float loss = row.y;
  float2 lane = floor(row.zw * 255 + 0.5);
  float along = p.x * (95 + 70 * row.z) + lane.y * 3.3;
  float3 flake = mix(chances(float2(floor(along), lane.x)),
                     chances(float2(floor(along) + 1, lane.x)), fract(along)) - 0.5;
  snow = flake.x * (0.5 + 5 * flake.x * flake.x);

  float level = luma(seen);
  float ghost = luma(look(offset * 0.5 - float2(0.02 + 0.012 * seed.x + 0.022 * motion, 0)));
  float signal = mix(level, ghost, 0.17 + 0.08 * motion);
  float3 tint = (seen - level) * saturate(1.25 - 1.6 * loss);
  float3 confetti = float3(flake.y, -0.3 * flake.y - 0.1 * flake.z, flake.z) * 0.22;
  float3 cold = float3(-0.02, 0.004, 0.035) * (1.3 - light);
  return signal + tint + cold + (snow + confetti) * loss * (0.55 + 0.5 * signal);
}

float4 afterimage(float2 p, float3 earlier, float3 seen) {
  return float4(mix(float3(luma(earlier)), earlier, 0.6) + 0.35 * snow, 1 + motion);
}`,
};
