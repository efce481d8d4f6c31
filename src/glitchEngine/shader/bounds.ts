/** Of the photo's short side, for all displacement together. */
export const MAX_DISPLACEMENT = 0.06;

export const MAX_TRAIL_OPACITY = 0.5;

export const LIMIT_OFFSET = `
float2 within(float2 offset, float limit) {
  return offset * saturate(limit / sqrt(dot(offset, offset) + 1e-12));
}`;

/**
 * A quarter of the hue range is a right angle between two colours' tints. This
 * stops a few degrees short of it, and lets go as the original turns grey.
 */
export const HOLD_HUE = `
float3 holdColour(float3 colour, float3 original) {
  float3 tint = colour - dot(colour, float3(1.0 / 3));
  float3 home = original - dot(original, float3(1.0 / 3));
  float power = dot(home, home) + 1e-6;
  float stray = 0.12 * sqrt(dot(tint, tint) * power) - dot(tint, home);
  return saturate(colour + home * (max(stray, 0) / max(power, 0.005)));
}`;

function skslColour(hex: string): string {
  const channels = [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16));
  return `float3(${channels.join(', ')}) / 255`;
}

/** For a style that recolours: its first channel picks along the palette. */
export function holdToPalette(palette: readonly string[]): string {
  const [first, ...rest] = palette.map(skslColour);
  const ramps = rest.map(
    (stop, index) =>
      `(${stop} - ${skslColour(palette[index])}) * saturate(along - ${index})`,
  );
  return `
float3 holdColour(float3 colour, float3 original) {
  float along = colour.x * ${rest.length};
  return ${[first, ...ramps].join(' + ')};
}`;
}

/** Every style's picture goes through here, and so through all three bounds. */
export const BOUNDED_MAIN = `
uniform shader trailMap;
uniform float2 trailScale;

half4 main(float2 xy) {
  here = xy * pixel;
  float2 offset = within(bend(here), reach);
  float2 source = here + offset;
  float3 seen = toned(photoMap.eval(source * pixels));
  float3 colour = saturate(shade(here, offset, seen));

  float4 trail = trailMap.eval(source * trailScale);
  float3 earlier = trail.rgb * (gain / (trail.a + 1e-5)) + black;
  float4 ghost = afterimage(earlier);
  float opacity = ${MAX_TRAIL_OPACITY} * saturate(ghost.a * trail.a);
  return half4(holdColour(mix(colour, saturate(ghost.rgb), opacity),
                          mix(seen, earlier, opacity)), 1);
}`;
