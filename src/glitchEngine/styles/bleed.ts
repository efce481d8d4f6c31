import type {GlitchStyle} from '../style';

const COLUMNS = 200;

export const bleed: GlitchStyle = {
  name: 'Bleed',
  hint: 'Sorted pixels that run like wet ink',
  guide:
    'Noise wets more of the picture and lengthens the runs. Light picks which tones run. Motion loosens the ink and leaves streaked trails.',
  softSide: 240,
  layers: [
    {
      name: 'wetness',
      cells: [24, 12],
      smooth: true,
      readsPhoto: false,
      shader: `
float4 fill(float2 p) {
  return float4(drift(float2(p.x * 6, p.y * 2.2 - clock * 0.15)));
}`,
    },
    {
      name: 'runs',
      cells: [COLUMNS, 200],
      smooth: false,
      readsPhoto: true,
      shader: `
const float FALL = 0.042;

// The run's colour, and in alpha where it was taken from: 0 where nothing runs.
float4 fill(float2 p) {
  float column = floor(p.x * ${COLUMNS});
  float group = floor(column / 4);
  float broad = chance(float2(group, 900)) + 0.6 * bass - 0.7 * treble;
  float width = broad > 0.9 ? 4 : broad > 0.45 ? 2 : 1;
  column = floor(column / width) * width;

  float3 lane = chances(float2(column, 1));
  float span = 0.06 + 0.2 * lane.x * lane.x;
  float along = (p.y - clock * (0.01 + 0.04 * lane.z)) / span + lane.y;
  float3 luck = chances(float2(column, mod(floor(along), 512) + 2));
  float down = fract(along);

  float wet = wetness(p).x;
  float flow = saturate(0.6 + 0.3 * wet + 0.5 * noise + 0.3 * motion);
  float2 toSource = float2((column + width / 2) / ${COLUMNS} - p.x,
                           max(0.012 - down * span, -FALL * flow));
  float3 own = soft(float2(0));
  float3 between = soft(toSource * float2(1, 0.5));
  float3 source = soft(toSource);
  float3 levels = float3(luma(own), luma(between), luma(source));

  // A run ends at the first tone outside the window.
  float window = (0.2 + 0.22 * noise + 0.06 * mid) * (0.5 + light) * (0.7 + 0.7 * wet);
  float2 outside = abs(levels.xy - light * 1.1 - 0.04) - window;
  float odds = 0.1 * depth + 0.95 * wet + 0.5 * noise + 0.2 * motion;
  if (max(outside.x, outside.y) > 0 || luck.x > odds) {
    return float4(0);
  }
  float grade = (down - 0.5) * (0.22 + 0.3 * luck.y + 0.25 * noise);
  float3 ink = mix(float3(levels.z), source, 1.25 - grade) * (1 + grade);
  return float4(ink, 0.7 + toSource.y * 12);
}`,
    },
  ],
  shader: `
float4 run;
float running;

float2 bend(float2 p) {
  run = runs();
  running = step(0.01, run.a);
  return float2(0, running * (run.a - 0.7) / 12);
}

float3 shade(float2 p, float2 offset, float3 seen) {
  return mix(seen, run.rgb, running);
}

float4 afterimage(float3 earlier) {
  return float4(earlier, 0.7 + running + motion);
}`,
};
