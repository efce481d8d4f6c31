import {transformSync} from '@babel/core';
import fs from 'node:fs';
import {STYLE_IDS} from '../../src/glitchEngine/styleIds';
import {sweepTrail} from '../../src/glitchEngine/sweepTrail';
import {renderThumbnails} from '../../src/glitchEngine/thumbnails';
import {
  makeImage,
  makePhoto,
  makeRecipe,
  meanDifference,
  readRgba,
  streetColour,
  testGpu,
} from '../support/pixels';
import {createRuntime} from '../support/workletRuntime';
import {openViewfinder, takePixels} from './rig';

const photo = makePhoto(60, 80);

test('the frame worklet draws the same pictures, scenes and trail on a runtime of its own', async () => {
  const film = async runtime => {
    const rig = openViewfinder({runtime});
    rig.view = {recipe: makeRecipe({noise: 0.5}), hold: 3};
    for (const shift of [0, 0.1, 0.2]) {
      const frame = makeImage(80, 60, (x, y) =>
        streetColour(y / 60, x / 80 + shift),
      );
      await rig.show(frame, {orientation: {turns: 1, mirrored: true}});
    }
    const {faults, pictures, scenes} = rig;
    const trail = takePixels(rig.viewfinder.copyTrail());
    expect([faults, pictures.length, scenes.length]).toEqual([[], 3, 3]);
    expect(trail.some(Boolean)).toBe(true);
    return Buffer.concat([...pictures, ...scenes, trail]);
  };
  expect((await film(createRuntime())).equals(await film())).toBe(true);
});

test.each(STYLE_IDS)('%s draws the same on a runtime of its own', styleId => {
  const trail = makeImage(3, 4, x => [255, 200, 0, x * 100]);
  const recipes = [makeRecipe({styleId, noise: 0.6, motion: 0.4})];
  const args = [testGpu, {photo, trail}, recipes, 48];
  const [thumbnail] = renderThumbnails(...args);
  expect(thumbnail).toMatch(/^data:image\/jpeg;base64,.{1000}/);
  expect(createRuntime().run(renderThumbnails, ...args)[0]).toBe(thumbnail);
});

test('a swept trail is the same on a runtime of its own', () => {
  const there = createRuntime().run(sweepTrail, testGpu, photo);
  const here = sweepTrail(testGpu, photo);
  expect(meanDifference(readRgba(there), readRgba(here))).toBe(0);
});

test('a missing directive, which a browser forgives, fails here as on a phone', () => {
  const filename = require.resolve('../../src/glitchEngine/geometry.ts');
  const source = fs.readFileSync(filename, 'utf8');
  const withoutOne = source.replace(
    /(function shortSideOf[^']*)'worklet';/,
    '$1',
  );
  const [whole, broken] = [source, withoutOne].map(text => {
    const compiled = {};
    // eslint-disable-next-line no-new-func
    new Function('exports', 'require', transformSync(text, {filename}).code)(
      compiled,
      require,
    );
    return compiled.withShortSide;
  });
  const args = [{width: 30, height: 40}, 3];
  expect(createRuntime().run(whole, ...args)).toEqual(broken(...args));
  expect(() => createRuntime().run(broken, ...args)).toThrow(
    'shortSideOf is not a worklet',
  );
});
