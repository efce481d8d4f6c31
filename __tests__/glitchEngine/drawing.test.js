import {Skia} from '@shopify/react-native-skia';
import {drawAveraged} from '../../src/glitchEngine/averaging';
import {driveFor, seeded} from '../../src/glitchEngine/drive';
import {drawFitted} from '../../src/glitchEngine/fitPhoto';
import {sizeOf} from '../../src/glitchEngine/geometry';
import {preludeUniforms} from '../../src/glitchEngine/shader/prelude';
import {buildProgram} from '../../src/glitchEngine/shader/program';
import {createImageShader, shadeCanvas} from '../../src/glitchEngine/shading';
import {renderImage} from '../../src/glitchEngine/surfaces';
import {
  makeImage,
  makeRecipe,
  meanDifference,
  readRgba,
  testGpu,
} from '../support/pixels';

const flat = (colour, side = 4) => makeImage(side, side, () => colour);

/** Draws a style that is made of these three expressions. */
function drawStyle(photo, parts) {
  const {
    bend = 'float2(0)',
    shade = 'seen',
    afterimage = 'float4(earlier, 1)',
    trail = flat([0, 0, 0, 0]),
    light = 1 / 3,
  } = parts;
  const {sksl} = buildProgram({
    shader: `
      float2 bend(float2 p) { return ${bend}; }
      float3 shade(float2 p, float2 offset, float3 seen) { return ${shade}; }
      float4 afterimage(float3 earlier) { return ${afterimage}; }`,
  });
  const drive = driveFor(makeRecipe({light}), sizeOf(photo));
  const uniforms = [...preludeUniforms(drive), 1, 1];
  const inputs = [photo, trail].map(image =>
    createImageShader(image, 'smooth'),
  );
  return readRgba(
    renderImage(testGpu, sizeOf(photo), on =>
      shadeCanvas(on, {sksl, uniforms, inputs}),
    ),
  );
}

describe('a style that tries to pass the bounds', () => {
  test.each([
    {bend: 'float2(0.5, 0)'},
    {shade: 'look(float2(9, 0))'},
    {bend: 'float2(1, 0)', shade: 'look(offset * 2)'},
  ])('moves nothing over 6%% of the short side with %j', parts => {
    const edge = makeImage(200, 200, x => [x < 100 ? 0 : 255, 0, 0]);
    const firstLit =
      drawStyle(edge, parts).findIndex(
        (value, at) => at % 4 === 0 && value > 0,
      ) / 4;
    expect(firstLit).toBeGreaterThanOrEqual(100 - 12);
    expect(firstLit).toBeLessThan(100 - 9);
  });

  test.each(['float3(0, 1, 0)', 'float3(0, 0, 9)', 'seen.gbr', '1 - seen'])(
    'turns red by under a quarter of the hue range with %s',
    shade => {
      const [red, green, blue] = drawStyle(flat([200, 60, 60]), {shade});
      expect(2 * red - green - blue).toBeGreaterThan(0);
    },
  );

  test.each([
    {original: [40, 180, 190], shade: 'float3(1, 0.6, 1)'},
    {original: [110, 74, 52], shade: 'float3(0, 0.7, 0)'},
    {original: [200, 190, 40], shade: 'float3(1, 0.5, 1)'},
  ])(
    'keeps $shade within 86° of the hue of $original at the gamut boundary',
    ({original, shade}) => {
      const computeHue = ([red, green, blue]) =>
        Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
      const pixels = drawStyle(flat(original), {shade});
      const hueDistance = Math.acos(
        Math.cos(computeHue(pixels) - computeHue(original)),
      );
      // The bound is 90°; 8-bit quantisation of a low chroma needs the remainder.
      expect((hueDistance * 180) / Math.PI).toBeLessThan(86);
    },
  );

  test('covers half with a trail, and nothing where there is none', () => {
    const afterimage = 'float4(50)';
    const black = flat([0, 0, 0]);
    expect(
      drawStyle(black, {afterimage, trail: flat([255, 255, 255])})[0],
    ).toBe(128);
    expect(drawStyle(black, {afterimage})[0]).toBe(0);
  });

  test.each([
    'photoMap.eval(p).rgb',
    'trailMap.eval(p).rgb',
    'look(here += 1)',
  ])('does not compile with %s', shade => {
    const errors = [];
    jest
      .spyOn(Skia.RuntimeEffect, 'Make')
      .mockImplementationOnce(sksl =>
        global.CanvasKit.RuntimeEffect.Make(sksl, error => errors.push(error)),
      );
    expect(() => drawStyle(flat([0, 0, 0]), {shade})).toThrow("didn't compile");
    expect(errors[0]).toContain('unknown identifier');
  });
});

test("contrast gain is 0.8 + 0.6 × light, and pivots on the scene's mean", () => {
  const grey = (value, light) =>
    drawStyle(flat([value, value, value]), {light})[0];
  expect([grey(204, 0.8), grey(104, 0.8)]).toEqual([204, 204 - 128]);
  expect([grey(51, 0.2), grey(151, 0.2)]).toEqual([51, 51 + 92]);
  expect(grey(0, 0.03)).toBeLessThanOrEqual(2);
});

test.each([
  ['fitting', drawFitted],
  ['averaging', (canvas, ...rest) => drawAveraged(canvas, testGpu, ...rest)],
])('%s a large photo to a small size does not alias', (_, reduce) => {
  const grain = makeImage(400, 400, (x, y) =>
    Array(3).fill(seeded(x, y) < 0.5 ? 0 : 255),
  );
  const size = {width: 30, height: 30};
  const small = renderImage(testGpu, size, on => reduce(on, grain, size));
  expect(
    meanDifference(readRgba(small), readRgba(flat([128, 128, 128], 30))),
  ).toBeLessThan(15);
});

test('a surface past the texture limit is refused before the GPU is asked', () => {
  const gpu = {makeSurface: jest.fn()};
  expect(() => renderImage(gpu, {width: 8193, height: 1}, () => {})).toThrow(
    '8193 × 1',
  );
  expect(gpu.makeSurface).not.toHaveBeenCalled();
});
