import type {GlitchStyle} from '../style';

const ROWS = 300;

export const broadcastStatic: GlitchStyle = {
  name: 'Static',
  hint: 'A far-off broadcast losing its signal',
  guide:
    'Noise tears the rows and drowns the colour in snow. Light cleans and warms the signal. Motion pushes the ghost picture away and leaves snowy trails.',
  layers: [
    {
      name: 'rows',
      cells: [1, ROWS],
      blend: 'none',
      readsPhoto: false,
      shader: `
// Sync is lost on one row and creeps back over those below it.
float tear(float row, float height, float odds, float lane) {
  float along = row / height + 0.65 * drift(float2(row / height, lane));
  float band = floor(along);
  float beat = floor(clock * 2.5 + chance(float2(band, lane + 1)));
  float3 luck = chances(float2(band + lane * 31, beat));
  float recovery = 1 - fract(along);
  // Even steps rather than luck, so that no layout is left without a tear.
  float turn = fract(band * 0.382 + beat * 0.27 + seed.y);
  float lost = saturate((odds - turn) * 12);
  return lost * sign(luck.y - 0.45) * (0.7 + 0.3 * luck.z) * recovery * (1.4 - 0.4 * recovery);
}

// Shift, signal lost, and two numbers that lay out the row's snow.
float4 fill(float2 p) {
  float row = floor(p.y * ${ROWS});
  float3 luck = chances(float2(row, mod(floor(clock * 20), 1024)));
  float torn = tear(row, 27, 0.24 + 0.2 * noise + 0.3 * bass, 3) * (0.42 + 0.65 * noise + 0.2 * bass)
    + tear(row, 7, 0.06 + 0.06 * noise + 0.16 * mid, 7) * (0.2 + 0.6 * noise);
  float sway = (drift(float2(p.y * 5 + clock * 0.8, 11)) - 0.5) * (0.6 * bass + 0.4 * motion);
  float jitter = (luck.x - 0.5) * (0.02 + 0.02 * noise + 0.14 * treble * treble + 0.06 * abs(torn));
  float fade = smoothstep(0.45, 0.95, drift(float2(p.y * 9 - clock * 0.4, 17)));
  float loss = 0.12 * depth + 0.08 * (1 - light) + fade * (0.14 + 0.14 * noise)
    + 0.05 * noise + 0.5 * abs(torn) + pow(luck.y, 4) * (0.1 + 0.4 * treble);
  return float4(0.5 + 0.5 * (torn + sway + jitter), loss, luck.z,
                chance(float2(row + 700, floor(luck.y * 999))));
}`,
    },
  ],
  shader: `
float4 row;
float snow;

float2 bend(float2 p) {
  row = rows(p);
  return float2(row.x * 0.11 - 0.055, 0);
}

float3 shade(float2 p, float2 offset, float3 seen) {
  float loss = row.y;
  float along = p.x * (45 + 65 * row.z) + row.w * 841;
  float flake = chance(float2(floor(along), floor(row.z * 255.5))) - 0.5;
  float2 across = fract(float2(along, p.y * ${ROWS}));
  float2 rounded = across - across * across;
  snow = flake * (1.6 + 20 * flake * flake) * rounded.x
    * mix(1, 6 * rounded.y, resolved(0.7 / ${ROWS}));

  float level = luma(seen);
  float ghost = luma(look(float2(offset.x * 0.4 - 0.026 - 0.022 * motion, 0)));
  float signal = mix(mix(level, ghost, 0.2), 0.15 + 0.75 * light, loss * loss * 0.3);
  // A torn row takes its black level from the wrong place.
  signal += offset.x * (2 * light + 3.2 * signal);
  float3 tint = (seen - level) * saturate(1.3 - 1.9 * loss);
  float3 cold = float3(-0.03, 0.004, 0.045) * (1.2 - light);
  return tint + cold + (signal + snow * (0.06 + 0.5 * loss) * min(1, 0.68 + light));
}

float4 afterimage(float3 earlier) {
  return float4(earlier + 0.3 * snow, 1 + motion);
}`,
};
