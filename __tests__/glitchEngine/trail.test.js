import {mean} from '../../dev/render/measures';
import {seeded} from '../../src/glitchEngine/drive';
import {makeImage, meanDifference, streetColour} from '../support/pixels';
import {openViewfinder, takePixels} from './rig';

const [WIDTH, HEIGHT] = [180, 240];

const scene = colourAt =>
  makeImage(WIDTH, HEIGHT, (x, y) =>
    colourAt(x / WIDTH, y / HEIGHT, y * WIDTH + x),
  );

const walkerAt = place =>
  scene((u, v) =>
    Math.abs(u - place) < 0.05 && v > 0.8
      ? [250, 250, 250]
      : streetColour(u, v),
  );

async function film(frames) {
  const rig = openViewfinder();
  for (const frame of frames) {
    await rig.show(frame);
  }
  return rig;
}

const opacities = rig =>
  Array.from(
    takePixels(rig.viewfinder.copyTrail()).filter((_, at) => at % 4 === 3),
    alpha => alpha / 255,
  );

const walk = [0.3, 0.33, 0.36, 0.39, 0.42, 0.45].map(walkerAt);

test('a slow walker leaves an afterimage in the picture, and all else stays clear', async () => {
  const rig = await film(walk);
  const trail = opacities(rig);
  const left = 216 * WIDTH + 60;
  expect(trail[left]).toBeGreaterThan(0.9);
  expect(mean(trail.slice(0, 185 * WIDTH))).toBe(0);
  const [withoutTrail] = (await film(walk.slice(-1))).pictures;
  expect(rig.pictures.at(-1)[left * 4]).toBeGreaterThan(
    withoutTrail[left * 4] + 20,
  );
});

test('an afterimage fades to nothing', async () => {
  const rig = await film([walk[0], ...Array(17).fill(walk[5])]);
  expect(mean(opacities(rig))).toBe(0);
});

test('a sweep of the phone leaves one', async () => {
  const rig = await film(
    [0, 0.04, 0.08].map(shift => scene((u, v) => streetColour(u + shift, v))),
  );
  expect(mean(opacities(rig))).toBeGreaterThan(0.25);
});

test('a dim, grainy scene in a trembling hand stays sharp', async () => {
  const frames = [0, 1, 2, 3, 4].map(index => {
    const [right, down] = [1, 2].map(axis => 0.006 * seeded(index, axis));
    return scene((u, v, at) =>
      streetColour(u + right, v + down).map(
        (value, channel) => 0.3 * value + 12 * seeded(at, index * 3 + channel),
      ),
    );
  });
  const shaken = (await film(frames)).pictures.at(-1);
  const [steady] = (await film(frames.slice(-1))).pictures;
  expect(meanDifference(shaken, steady)).toBeLessThan(0.2);
});

test('another camera leaves no afterimage of the last, and a copy outlives both', async () => {
  const rig = await film([walk[0], walk[5]]);
  const copy = rig.viewfinder.copyTrail();
  rig.viewfinder.restart();
  await rig.show(scene(() => [0, 90, 0]));
  expect(mean(opacities(rig))).toBe(0);
  expect(takePixels(copy).some(Boolean)).toBe(true);
});
