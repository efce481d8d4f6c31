import {difference} from './support/pictures';
import {expect, test} from './support/test';

test('without the microphone, Camera opens with sound off', async ({
  app,
  page,
}) => {
  await app.open({microphoneAccess: 'refused'});
  await expect(
    page.getByText('Sound off — noise control at zero.'),
  ).toBeVisible();

  await app.clap();
  await app.waitForFrames(5);
  expect(await app.meter('Noise')).toBe(0);
  expect((await app.activity()).running).not.toContain('microphone');
});

test('a clap lifts N within 300 ms, and disturbs the picture', async ({
  app,
  page,
}) => {
  // The page's clock is the test's, so a slow machine changes nothing.
  await page.clock.install({time: '2027-01-15T18:00'});
  await app.launch();
  await expect(app.button('Continue')).toBeVisible();
  await page.clock.pauseAt('2027-01-15T18:30');
  await app.button('Continue').click();
  await expect(async () => {
    await page.clock.runFor(200);
    expect((await app.activity()).frames).toBeGreaterThan(30);
  }).toPass({intervals: [0]});
  const quiet = await app.look('Viewfinder');
  await page.clock.runFor(300);
  const unprovoked = difference(quiet, await app.look('Viewfinder'), 96);
  expect(await app.meter('Noise')).toBeLessThan(3);

  await app.clap();
  await page.clock.runFor(300);
  await expect.poll(() => app.meter('Noise')).toBeGreaterThan(30);
  expect(unprovoked).toBeLessThan(0.005);
  expect(difference(quiet, await app.look('Viewfinder'), 96)).toBeGreaterThan(
    0.02,
  );
});

test('offline, a shot is saved as the viewfinder showed it', async ({
  app,
  page,
  context,
}) => {
  await app.launch();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await app.button('Continue').click();
  await app.waitForFrames(10);
  const shown = await app.look('Viewfinder');

  const saved = await app.shootAndSave();
  expect(saved.name).toMatch(/^glitch-camera-[\dA-F]{4}-[\dA-F]{4}\.jpg$/);
  expect([saved.width, saved.height]).toEqual([1224, 1632]);
  expect(difference(shown, saved)).toBeLessThan(0.015);

  await app.button('Done').click();
  await app.waitForFrames(3);
  expect(await app.tempFiles()).toEqual([]);
});

test('the picture moves, also after Review and another tab', async ({
  app,
  page,
}) => {
  const expectMovement = async () => {
    await app.waitForFrames(5);
    const before = await app.look('Viewfinder');
    await expect
      .poll(async () => difference(before, await app.look('Viewfinder')))
      .toBeGreaterThan(0.01);
  };
  await app.open({room: 'lively'});
  await expectMovement();

  await app.button('Shutter').click();
  await app.button('Discard').click();
  await expectMovement();

  await page.getByRole('tab', {name: 'Guide'}).click();
  await expect.poll(async () => (await app.activity()).running).toEqual([]);
  await page.getByRole('tab', {name: 'Camera'}).click();
  await expectMovement();
});
