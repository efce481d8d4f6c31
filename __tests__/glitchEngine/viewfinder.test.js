import {drawGlitch} from '../../src/glitchEngine/drawGlitch';
import {drawFitted} from '../../src/glitchEngine/fitPhoto';
import {sizeOf, turnedSize} from '../../src/glitchEngine/geometry';
import {renderImage} from '../../src/glitchEngine/surfaces';
import {
  makeImage,
  makePhoto,
  makeRecipe,
  meanDifference,
  readRgba,
  testGpu,
} from '../support/pixels';
import {openViewfinder, UPRIGHT} from './rig';

const frame = makePhoto(60, 80);

function turned(image, turns) {
  const size = turnedSize(sizeOf(image), turns);
  return renderImage(testGpu, size, on =>
    drawFitted(on, image, size, {turns, mirrored: false}),
  );
}

test.each([0, 1, 2, 3])(
  'held at %i quarter turns, it shows the photo that a shot would give',
  async hold => {
    const recipe = makeRecipe({styleId: 'ripple', noise: 0.7});
    const rig = openViewfinder({nextView: () => ({recipe, hold})});
    await rig.show(frame);
    const photo = turned(frame, hold);
    const shot = renderImage(testGpu, sizeOf(photo), on =>
      drawGlitch(on, testGpu, {photo, trail: null}, recipe),
    );
    expect(
      meanDifference(rig.pictures[0], readRgba(turned(shot, -hold))),
    ).toBeLessThan(0.5);
    expect(meanDifference(rig.pictures[0], readRgba(frame))).toBeGreaterThan(7);
  },
);

test('the scene is sampled unprocessed, area-averaged, and alike in any hold', async () => {
  const stripes = makeImage(720, 960, (x, y) => [
    x % 2 ? 255 : 0,
    y < 480 ? 200 : 0,
    0,
  ]);
  const rig = openViewfinder();
  rig.view = {recipe: makeRecipe({noise: 1}), hold: 1};
  await rig.show(stripes);
  await rig.show(stripes);
  const expected = readRgba(
    makeImage(64, 64, (_, y) => [128, y < 32 ? 200 : 0, 0]),
  );
  expect(
    rig.scenes.map(scene => meanDifference(scene, expected) < 0.5),
  ).toEqual([true, true]);
});

test.each([12, 30, 60])(
  'at %i frames a second it samples ten times a second',
  async rate => {
    const rig = openViewfinder();
    await rig.show(frame);
    for (let shown = 0; shown < rate; shown++) {
      await rig.show(frame, {afterMs: Math.ceil(1000 / rate)});
    }
    expect(rig.scenes).toHaveLength(1 + 10);
  },
);

test('frames are skipped while one is still on its way', async () => {
  const rig = openViewfinder();
  rig.onFrame({image: frame, orientation: UPRIGHT});
  rig.onFrame({image: frame, orientation: UPRIGHT});
  await rig.show(frame, {afterMs: 0});
  expect(rig.pictures).toHaveLength(1);
  await rig.show(frame);
  expect(rig.pictures).toHaveLength(2);
});

test('a frame from before a restart is never shown', async () => {
  const rig = openViewfinder();
  rig.onFrame({image: frame, orientation: UPRIGHT});
  rig.viewfinder.restart();
  await Promise.resolve();
  expect([rig.pictures, rig.viewfinder.copyScene()]).toEqual([[], null]);
  await rig.show(frame);
  expect(rig.pictures).toHaveLength(1);
});

test('a frame that fails is reported, and the next is drawn', async () => {
  const makeSurface = jest.fn(testGpu.makeSurface).mockReturnValueOnce(null);
  const rig = openViewfinder({gpu: {makeSurface}});
  await rig.show(makePhoto(50, 50));
  await rig.show(frame);
  expect(rig.faults).toEqual([expect.stringContaining("can't draw")]);
  expect(rig.pictures).toHaveLength(1);
});
