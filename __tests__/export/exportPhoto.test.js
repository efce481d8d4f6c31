import {Skia} from '@shopify/react-native-skia';
import {exportPhoto} from '../../src/export/exportPhoto';
import {CROPS, LAYOUTS} from '../../src/export/options';
import {reducePhoto, renderPreview} from '../../src/export/preview';
import {planFile} from '../../src/export/printPlan';
import {sizeOf} from '../../src/glitchEngine/geometry';
import {STYLE_IDS} from '../../src/glitchEngine/styleIds';
import {
  makeImage,
  makePhoto,
  meanDifference,
  readRgba,
  testGpu,
} from '../support/pixels';
import {createRuntime} from '../support/workletRuntime';
import {imageOf, makeOrder, pixelsIn} from './fixtures';

const direct = {
  gpu: testGpu,
  threads: {run: async (_, job, ...args) => job(...args)},
};
const asOnPhone = {
  gpu: testGpu,
  threads: {run: async (_, ...job) => createRuntime().run(...job)},
};

const photo = makePhoto(160, 120);

async function exported(choices, source = photo) {
  const order = makeOrder({format: 'png', ...choices});
  return imageOf((await exportPhoto(direct, source, order)).base64);
}

test.each([
  ['jpeg', 'glitch-camera-D0D0-80CB.jpg', 'image/jpeg', 'ffd8ff'],
  ['png', 'glitch-camera-D0D0-80CB.png', 'image/png', '89504e'],
])('a %s is named for its photo ID', async (format, name, mimeType, magic) => {
  const file = await exportPhoto(direct, photo, makeOrder({format}));
  expect(file).toMatchObject({name, mimeType, width: 160, height: 120});
  expect(Buffer.from(file.base64, 'base64').toString('hex', 0, 3)).toBe(magic);
});

describe.each(LAYOUTS)('the %s layout', layout => {
  test.each(CROPS)(
    'at %s shows the middle of the uncropped pattern, and is opaque',
    async crop => {
      const plan = planFile(sizeOf(photo), {crop, layout, quality: 'high'});
      const {width, height} = plan.picture;
      const middle = {x: Math.floor((160 - width) / 2), y: 0, width, height};
      const file = await exported({crop, layout});
      expect(sizeOf(file)).toEqual(plan.sheet);
      expect(
        meanDifference(
          pixelsIn(file, plan.picture),
          pixelsIn(await exported(), middle),
        ),
      ).toBe(0);
      expect(
        readRgba(file).every((byte, at) => at % 4 < 3 || byte === 255),
      ).toBe(true);
    },
  );

  const order = makeOrder({
    layout,
    crop: '4:5',
    contextLine: true,
    watermark: true,
    format: 'png',
  });

  test('gives the same file and previews on a worklet runtime', async () => {
    const stage = {width: 80, height: 80};
    expect(await exportPhoto(asOnPhone, photo, order)).toEqual(
      await exportPhoto(direct, photo, order),
    );
    expect(await renderPreview(asOnPhone, photo, order, stage)).toEqual(
      await renderPreview(direct, photo, order, stage),
    );
  });

  test('is previewed as it is saved, and compared in the same place', async () => {
    const smooth = makeImage(160, 120, (x, y) => [40 + x, 60 + y, 120]);
    const preview = await renderPreview(direct, smooth, order, {
      width: 400,
      height: 400,
    });
    const jpeg = {
      ...order,
      prefs: {...order.prefs, format: 'jpeg', quality: 'maximum'},
    };
    const file = await exportPhoto(direct, smooth, jpeg);
    const {picture} = planFile(sizeOf(smooth), order.prefs);
    expect(
      meanDifference(
        readRgba(imageOf(preview.processedUri)),
        readRgba(imageOf(file.base64)),
      ),
    ).toBeLessThan(3);
    expect(
      meanDifference(
        pixelsIn(imageOf(preview.originalUri), picture),
        pixelsIn(smooth, {...picture, x: 32, y: 0}),
      ),
    ).toBeLessThan(1.5);
  });
});

test('the smaller copies are the same on a worklet runtime, and never enlarged', () => {
  const there = createRuntime().run(reducePhoto, testGpu, photo, 24);
  expect(sizeOf(there)).toEqual({width: 32, height: 24});
  expect(readRgba(there)).toEqual(readRgba(reducePhoto(testGpu, photo, 24)));
  expect(sizeOf(reducePhoto(testGpu, photo, 500))).toEqual(sizeOf(photo));
});

test('Picture only shows neither the photo ID nor the context line', async () => {
  const order = makeOrder({contextLine: true});
  const other = {...makeOrder(), capture: {...order.capture, id: '1111-1111'}};
  expect((await exportPhoto(direct, photo, order)).base64).toBe(
    (await exportPhoto(direct, photo, other)).base64,
  );
});

test("the shot's trail is in the file", async () => {
  const order = makeOrder({format: 'png', recipe: {motion: 0.8}});
  const trail = makeImage(16, 12, () => [255, 255, 255, 255]);
  const file = await exportPhoto(direct, photo, {
    ...order,
    capture: {...order.capture, trail},
  });
  const without = await exported({recipe: {motion: 0.8}});
  expect(
    meanDifference(readRgba(imageOf(file.base64)), readRgba(without)),
  ).toBeGreaterThan(10);
});

test.each([
  {outputWidth: 160, expectedCount: 0},
  {outputWidth: 108, expectedCount: 0},
  {outputWidth: 100, expectedCount: 1},
])(
  'scaling 160 px to $outputWidth px allocates $expectedCount intermediate surfaces',
  async ({outputWidth, expectedCount}) => {
    const makeSurface = jest.fn(testGpu.makeSurface);
    const renderer = {...direct, gpu: {...testGpu, makeSurface}};
    await renderPreview(renderer, photo, makeOrder(), {
      width: outputWidth,
      height: 500,
    });
    // A preview has two output surfaces: processed and original.
    expect(
      makeSurface.mock.calls.filter(([width]) => width === outputWidth),
    ).toHaveLength(expectedCount + 2);
  },
);

test.each(STYLE_IDS)(
  '%s renders a directly sampled source like a downscaled one',
  async styleId => {
    const source = makeImage(160, 120, (x, y) => [40 + x, 60 + y, 120]);
    const downscaledSource = reducePhoto(testGpu, source, 90);
    const renderPixels = async image => {
      const order = makeOrder({recipe: {styleId}});
      const preview = await renderPreview(
        direct,
        image,
        order,
        sizeOf(downscaledSource),
      );
      return readRgba(imageOf(preview.processedUri));
    };
    expect(
      meanDifference(
        await renderPixels(source),
        await renderPixels(downscaledSource),
      ),
    ).toBeLessThan(1.5);
  },
);

test('a font that fails to load is tried again', async () => {
  const fromURI = jest.spyOn(Skia.Data, 'fromURI');
  let loadTypefaces;
  jest.isolateModules(
    () => ({loadTypefaces} = require('../../src/export/typefaces')),
  );
  fromURI.mockRejectedValueOnce(new Error('Busy'));
  await expect(loadTypefaces()).rejects.toThrow('Busy');
  expect(await loadTypefaces()).toBe(await loadTypefaces());
});
