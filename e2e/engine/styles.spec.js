import {expect, test} from '@playwright/test';
import {loadTool} from '../../dev/render/openTool';
import {STYLE_IDS} from '../../src/glitchEngine/styleIds';
import {STYLES} from '../../src/glitchEngine/styles';

/** The least differences, in 8-bit steps on a normally lit photo. */
const FLOORS = {
  fromOriginal: 7,
  fromOthers: 7,
  whisper: 2,
  talk: 5,
  extreme: 12,
  nextSeed: 8,
  bassFromTreble: 3,
  midFromEither: 2,
  motion: 2,
  light: 2,
  leastNudge: 0.01,
};

let page;

const measure = (name, request) =>
  page.evaluate(all => globalThis.measureEngine(all), {name, ...request});

test.beforeAll(async ({browser}) => {
  page = await browser.newPage();
  await loadTool(page, 'e2e/engine/page.js');
});

test.afterAll(() => page.close());

for (const [time, share] of Object.entries({day: 1, night: 0.5})) {
  test(`by ${time}, each style has a look of its own that follows the room`, async () => {
    const looks = await measure('measureLooks', {time});
    for (const styleId of STYLE_IDS) {
      const measured = name =>
        expect.soft(looks[styleId][name], `${styleId} ${name}`);
      for (const [name, floor] of Object.entries(FLOORS)) {
        measured(name).toBeGreaterThanOrEqual(floor * share);
      }
      measured('likeness').toBeGreaterThanOrEqual(0.7);
      measured('acrossSizes').toBeLessThanOrEqual(4);
    }
    if (share < 1) {
      expect(looks.phosphor.lift).toBeGreaterThan(2);
    }
  });
}

for (const styleId of STYLE_IDS) {
  test(`${styleId} keeps the three bounds on Strong`, async () => {
    expect(await measure('furthestChange', {styleId})).toBeLessThanOrEqual(
      0.06,
    );
    if (STYLES[styleId].palette) {
      expect(await measure('furthestFromPalette', {styleId})).toBeLessThan(2);
    } else {
      expect(await measure('furthestHue', {styleId})).toBeLessThanOrEqual(0.25);
    }
    const trail = await measure('strongestTrail', {styleId});
    expect(trail).toBeGreaterThan(50);
    expect(trail).toBeLessThanOrEqual(128);
  });

  test(`${styleId} flashes no large area over three times a second`, async () => {
    // WCAG's quarter of a 10° field is an eighth of a phone's viewfinder.
    for (const [strength, hertz] of Object.entries({
      subtle: 4,
      normal: 4,
      strong: 7.5,
    })) {
      expect(
        await measure('flashingShare', {styleId, strength, hertz}),
      ).toBeLessThan(0.1);
    }
  });
}
