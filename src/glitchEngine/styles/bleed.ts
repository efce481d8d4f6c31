import type {GlitchStyle} from '../style';

const COLUMNS = 190;

export const bleed: GlitchStyle = {
  name: 'Bleed',
  hint: 'Sorted pixels that run like wet ink',
  guide:
    'Noise wets more of the picture and lengthens the runs. Light picks which tones run. Motion loosens the ink and leaves streaked trails.',
  softSide: 180,
  layers: [
    {
      name: 'wetness',
      cells: [24, 12],
      blend: 'both',
      readsPhoto: false,
      shader: `
// The middle, where the subject usually is, stays driest.
float4 fill(float2 p) {
  float outward = min(length((p - frame * float2(0.5, 0.4)) * float2(1, 0.8)), 0.45);
  float patches = drift(float2(p.x * 7, p.y * 2 - clock * 0.15));
  return float4(1.25 * outward * depth + 0.6 * patches - 0.14 + 0.4 * noise + 0.2 * motion);
}`,
    },
    {
      name: 'runs',
      cells: [COLUMNS, 150],
      blend: 'down',
      readsPhoto: true,
      shader: `
const float STEP = 0.011;

float2 window;
float4 darkest;
float4 lightest;

bool inWindow(float3 colour) {
  float level = luma(colour);
  return level > window.x && level < window.y;
}

// Follows the run to the first tone outside the window, noting its extremes.
// Gives how far that is, or a whole side if it goes on out of reach.
float follow(float2 start, float stride) {
  float end = 1;
  for (int tap = 0; tap < 3; tap++) {
    float2 offset = start + float2(0, stride * float(tap));
    float3 colour = soft(offset);
    float4 found = float4(colour, luma(colour));
    end = inWindow(colour) ? end : min(end, abs(offset.y));
    darkest = end == 1 && found.a < darkest.a ? found : darkest;
    lightest = end == 1 && found.a > lightest.a ? found : lightest;
  }
  return end;
}

// The ink's colour, and in alpha how far it has dripped: 0 where there is none.
float4 fill(float2 p) {
  float column = floor(p.x * ${COLUMNS});
  float broad = chance(float2(floor(column / 4), 900)) + 0.24 - 0.9 * pitch;
  float width = broad > 1.25 ? 4 : broad > 0.8 ? 2 : 1;
  column = floor(column / width) * width;
  float aside = (column + width / 2) / ${COLUMNS} - p.x;

  float3 lane = chances(float2(column, 1));
  float together = drift(float2(column / 7, 600));
  float wet = wetness(float2(p.x + aside, p.y + 0.3 * (lane.y - 0.5))).x;
  float3 own = soft(float2(aside, 0));
  if (wet < 0.3 + 0.3 * lane.x) {
    return float4(own, 0);
  }
  window = float2((0.03 + 0.59 * light) * (1 - 0.35 * noise), 0.85 + 0.35 * light + 0.09 * noise);

  float drip = (lane.z * lane.z * together * 1.6 + 0.2 * mid * lane.y) * (0.024 + 0.03 * noise + 0.02 * bass + 0.03 * motion);
  float3 above = soft(float2(aside, -drip));
  if (inWindow(own) != inWindow(above)) {
    return float4(above, 0.1 + min(drip, 3 * STEP) * 20);
  }
  if (!inWindow(own)) {
    return float4(own, 0);
  }

  darkest = float4(own, 9);
  lightest = float4(own, -9);
  float past = fract(p.y / STEP + lane.y) * STEP;
  float toTop = follow(float2(aside, -past), -STEP);
  float toFoot = follow(float2(aside, STEP - past), STEP);

  float span = 0.16 + 0.22 * together + 0.1 * lane.x;
  float along = fract((p.y - clock * (0.02 + 0.03 * lane.z)) / span + (0.35 + 0.12 * mid) * lane.y + 2 * together);
  toTop = min(toTop, along * span);
  float down = toTop / (toTop + min(toFoot, span - along * span) + 1e-4);
  float3 ink = mix(darkest.rgb, lightest.rgb, down);
  float grade = (down * down - 0.36) * (0.34 + 0.16 * noise + 0.12 * treble);
  return float4(mix(float3(luma(ink)), ink, 1.15 - grade) * (1 + grade) + 0.05 * grade, 0.1);
}`,
    },
  ],
  shader: `
float4 run;
float running;

float2 bend(float2 p) {
  run = runs();
  running = saturate(run.a * 10.5);
  return float2(0, min(0.1 - run.a, 0) / 20);
}

float3 shade(float2 p, float2 offset, float3 seen) {
  // Each run stands proud like wet ink, with the light along one side.
  float gloss = (0.5 - fract(p.x * ${COLUMNS})) * 0.06 * resolved(0.7 / ${COLUMNS});
  return mix(seen, run.rgb * (1 + gloss), running);
}

float4 afterimage(float3 earlier) {
  return float4(earlier, 0.7 + running + motion);
}`,
};
