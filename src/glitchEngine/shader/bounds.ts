/** Of the photo's short side, for all displacement together. */
export const MAX_DISPLACEMENT = 0.06;

export const MAX_TRAIL_OPACITY = 0.5;

export const LIMIT_OFFSET = `
float2 within(float2 offset, float limit) {
  return offset * saturate(limit / sqrt(dot(offset, offset) + 1e-12));
}`;

/**
 * A quarter of the hue range is 90° between two chroma vectors. This limits the
 * angle to a few degrees less, and fades out as `original` approaches grey.
 */
export const CLAMP_HUE = `
float3 clampColour(float3 colour, float3 original) {
  float3 chroma = colour - dot(colour, float3(1.0 / 3));
  float3 originalChroma = original - dot(original, float3(1.0 / 3));
  float squaredNorm = dot(originalChroma, originalChroma) + 1e-6;
  float deficit = 0.12 * sqrt(dot(chroma, chroma) * squaredNorm) - dot(chroma, originalChroma);
  float3 corrected = colour + originalChroma * (max(deficit, 0) / max(squaredNorm, 0.005));
  // Clipping each channel would rotate the hue, so all three are rescaled together.
  float lowerBound = min(min(corrected.r, corrected.g), min(corrected.b, 0));
  float upperBound = max(max(corrected.r, corrected.g), max(corrected.b, 1));
  return (corrected - lowerBound) / (upperBound - lowerBound);
}`;

function skslColour(hex: string): string {
  const channels = [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16));
  return `float3(${channels.join(', ')}) / 255`;
}

/** For a style that recolours: its first channel picks along the palette. */
export function buildPaletteClamp(palette: readonly string[]): string {
  const [first, ...rest] = palette.map(skslColour);
  const ramps = rest.map(
    (stop, index) =>
      `(${stop} - ${skslColour(palette[index])}) * saturate(along - ${index})`,
  );
  return `
float3 clampColour(float3 colour, float3 original) {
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
  return half4(clampColour(mix(colour, saturate(ghost.rgb), opacity),
                           mix(seen, earlier, opacity)), 1);
}`;
