import fc from 'fast-check';
import {CROPS, LAYOUTS, QUALITIES} from '../../src/export/options';
import {planFile, planPrint} from '../../src/export/printPlan';
import {shortfallNote} from '../../src/export/sizeNote';

const CAPS = {standard: 4e6, high: 12e6, maximum: 24e6};
const RATIOS = {'1:1': 1, '4:5': 0.8, '9:16': 0.5625};

const side = fc.oneof(
  fc.integer({min: 1, max: 50}),
  fc.integer({min: 1, max: 17000}),
);
const sources = fc.record({width: side, height: side});
const choices = fc.record({
  crop: fc.constantFrom(...CROPS),
  layout: fc.constantFrom(...LAYOUTS),
  quality: fc.constantFrom(...QUALITIES),
});

function forAnyFile(check) {
  fc.assert(
    fc.property(sources, choices, (source, prefs) => {
      check(planFile(source, prefs), source, prefs);
    }),
    {numRuns: 2000},
  );
}

describe('for any source and choices', () => {
  test('the whole file is within the cap and the texture limit', () => {
    forAnyFile(({sheet}, _, {quality}) => {
      expect(sheet.width * sheet.height).toBeLessThanOrEqual(CAPS[quality]);
      expect(Math.max(sheet.width, sheet.height)).toBeLessThanOrEqual(8192);
    });
  });

  test('the photo is never enlarged, nor reduced further than it must be', () => {
    forAnyFile(({sheet, photo}, source, {quality}) => {
      expect(photo.width).toBeLessThanOrEqual(source.width);
      expect(photo.height).toBeLessThanOrEqual(source.height);
      const used = Math.max(
        photo.width / source.width,
        ((sheet.width + 4) * (sheet.height + 4)) / CAPS[quality],
        (Math.max(sheet.width, sheet.height) + 4) / 8192,
      );
      expect(used).toBeGreaterThan(0.995);
    });
  });

  test('the crop is centred, and as large as the photo allows', () => {
    forAnyFile(({picture, photo}) => {
      const spareAcross = photo.width - picture.width;
      const spareDown = photo.height - picture.height;
      expect(Math.min(spareAcross, spareDown)).toBe(0);
      expect(Math.abs(picture.x - photo.x - spareAcross / 2)).toBeLessThan(1);
      expect(Math.abs(picture.y - photo.y - spareDown / 2)).toBeLessThan(1);
    });
  });

  test('the picture is within one pixel of its ratio, width to height', () => {
    forAnyFile(({picture: {width, height}}, source, {crop}) => {
      const ratio = RATIOS[crop] ?? source.width / source.height;
      const error = Math.abs(width - height * ratio);
      expect(Math.min(error, error / ratio)).toBeLessThanOrEqual(1);
    });
  });

  test('the picture lies on the sheet, in whole pixels', () => {
    forAnyFile(({sheet, picture, photo}) => {
      const numbers = [sheet, picture, photo].flatMap(Object.values);
      expect(numbers.every(Number.isInteger)).toBe(true);
      expect(Math.min(picture.width, picture.height)).toBeGreaterThan(0);
      expect(2 * picture.x + picture.width).toBe(sheet.width);
      expect(picture.y + picture.height).toBeLessThanOrEqual(sheet.height);
    });
  });
});

test.each([
  [3024, 4032, 'high', 'original', 'picture', 3000, 4000],
  [3024, 4032, 'maximum', 'original', 'picture', 3024, 4032],
  [3024, 4032, 'standard', '1:1', 'picture', 2000, 2000],
  // Cropped first, it fits the cap and keeps every pixel.
  [4000, 3000, 'high', '4:5', 'picture', 2400, 3000],
  [6000, 4000, 'high', '9:16', 'picture', 2250, 4000],
  // The strip is 12% of the picture's height.
  [1500, 1000, 'high', 'original', 'strip', 1500, 1120],
])(
  '%i × %i at %s, %s, %s is %i × %i',
  (w, h, quality, crop, layout, width, height) => {
    const {sheet} = planFile({width: w, height: h}, {quality, crop, layout});
    expect(sheet).toEqual({width, height});
  },
);

test('a stage with no room still gives a drawable plan', () => {
  const {sheet} = planPrint(
    {width: 300, height: 400},
    {crop: 'original', layout: 'picture'},
    {width: 0, height: 0, pixels: Infinity},
  );
  expect(sheet).toEqual({width: 1, height: 1});
});

test.each([
  [3024, 'high', false, undefined],
  [
    3024,
    'maximum',
    false,
    "This shot was taken at 12.2 MP. The next will use the camera's largest size.",
  ],
  [
    3024,
    'maximum',
    true,
    'This shot was taken at 12.2 MP, and is never enlarged.',
  ],
  [
    1224,
    'standard',
    false,
    'This shot was taken at 2 MP, and is never enlarged.',
  ],
  [6120, 'maximum', true, undefined],
])(
  'the note on a shot %i wide at %s (largest: %s)',
  (width, quality, largest, note) => {
    expect(
      shortfallNote({width, height: (width * 4) / 3}, quality, largest),
    ).toBe(note);
  },
);
