import {makeWav, makeY4m} from './support/media';
import {difference} from './support/pictures';
import {expect, test} from './support/test';
import {CARD, paintCard, quartersOf} from './support/testCard';

const FRAMES = 23;

test.use({
  webcam: {
    y4m: makeY4m(
      Array.from({length: FRAMES}, (_, index) =>
        paintCard(426, 240, index / FRAMES),
      ),
    ),
    wav: makeWav(
      5,
      time => (time < 3 ? 0.002 : 0.5) * Math.sin(4000 * time),
      44100,
    ),
  },
});

test('a wide webcam is shown whole, moves and is saved', async ({app}) => {
  await app.open({source: 'webcam'});
  const shown = await app.look('Viewfinder');
  expect(shown.width / shown.height).toBeCloseTo(426 / 240, 1);
  expect(quartersOf(shown)).toEqual(CARD);
  await expect
    .poll(async () => difference(shown, await app.look('Viewfinder')))
    .toBeGreaterThan(0.03);

  const saved = await app.shootAndSave();
  expect([saved.width, saved.height]).toEqual([426, 240]);
  expect(quartersOf(saved)).toEqual(CARD);
});

test('the real microphone lifts N, and lets it fall', async ({app}) => {
  await app.open({source: 'webcam'});
  const noise = expect.poll(() => app.meter('Noise'), {intervals: [100]});
  await noise.toBeGreaterThan(60);
  await noise.toBeLessThan(15);
});

test("the browser's permission lasts across a reload", async ({app, page}) => {
  await app.open({source: 'webcam'});
  await page.reload();
  await expect(app.button('Shutter')).toBeVisible();
  await app.waitForFrames(3);
  await expect(page.getByText('Sound off')).toBeHidden();
});
