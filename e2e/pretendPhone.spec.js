import AxeBuilder from '@axe-core/playwright';
import {makePng, makeWav} from './support/media';
import {expect, test} from './support/test';
import {CARD, paintCard, quartersOf} from './support/testCard';

const PHOTO = {
  name: 'card.png',
  mimeType: 'image/png',
  buffer: makePng(paintCard(501, 333)),
};

const viewfinderQuarters = app =>
  expect.poll(async () => quartersOf(await app.look('Viewfinder')));

for (const [hold, back, front] of [
  ['upright', 'red green blue yellow', 'green red yellow blue'],
  ['right', 'green yellow red blue', 'red blue green yellow'],
  ['upsideDown', 'yellow blue green red', 'blue yellow red green'],
  ['left', 'blue red yellow green', 'yellow green blue red'],
]) {
  test(`held ${hold}, the world turns on the screen and the photo is upright`, async ({
    app,
  }) => {
    await app.open({hold});
    await app.loadFile(PHOTO);
    await viewfinderQuarters(app).toEqual(back.split(' '));
    await app.waitForFrames(20);
    expect(quartersOf(await app.shootAndSave())).toEqual(CARD);

    await app.button('Done').click();
    await app.button('Switch camera').click();
    await viewfinderQuarters(app).toEqual(front.split(' '));
    expect(quartersOf(await app.shootAndSave())).toEqual([
      'green',
      'red',
      'yellow',
      'blue',
    ]);
  });
}

test('frames and shots leave no WebGL context or texture behind', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const gl = WebGL2RenderingContext.prototype;
    const {createTexture} = gl;
    const made = [];
    gl.createTexture = function () {
      const texture = createTexture.call(this);
      made.push({context: this, texture});
      return texture;
    };
    window.countGl = () => ({
      contexts: new Set(made.map(({context}) => context)).size,
      textures: made.filter(({context, texture}) => context.isTexture(texture))
        .length,
    });
  });
  const shootAndCount = async () => {
    await app.shootAndSave();
    await app.button('Done').click();
    await app.waitForFrames(40);
    return page.evaluate(() => window.countGl());
  };
  await app.open();
  const first = await shootAndCount();
  const second = await shootAndCount();
  expect(second.contexts).toBe(first.contexts);
  // Skia's cache holds a few more or fewer; a leak would be one for each frame.
  expect(second.textures - first.textures).toBeLessThan(20);
});

test('a wrong value in the address is named', async ({page, faults}) => {
  await page.goto('/app?lights=dim');
  await expect(page.getByText(/wrong value.*"dim".*lights/s)).toBeVisible();
  await expect.poll(() => faults.splice(0).join()).toContain('wrong value');
});

test('a narrow window has no panel', async ({app}) => {
  await app.launch();
  await expect(app.button('Continue')).toBeVisible();
  await expect(app.button('Clap')).toBeHidden();
});

test.describe('the panel', () => {
  test.use({viewport: {width: 1000, height: 800}});

  test('is accessible, and its lights and faults reach the app', async ({
    app,
    page,
  }) => {
    await app.launch();
    await page.getByText('Faults').click();
    const {violations} = await new AxeBuilder({page})
      .include('#panel')
      .analyze();
    expect(violations).toEqual([]);

    await app.button('Continue').click();
    const light = expect.poll(() => app.meter('Light'));
    await light.toBeGreaterThan(40);
    await page.getByLabel('Lights off').check();
    await light.toBeLessThan(10);

    const refuseCamera = page.getByRole('checkbox', {
      name: 'Camera',
      exact: true,
    });
    await refuseCamera.check();
    await expect(app.button('Open system settings')).toBeVisible();
    await refuseCamera.uncheck();
    await expect(app.button('Shutter')).toBeVisible();
  });

  test('takes a photo and a sound, and keeps them past bad files', async ({
    app,
    page,
  }) => {
    await app.open();
    const picker = page.getByLabel('Your own photo, video or sound file');
    const buffer = makeWav(1.5, time => 0.5 * Math.sin(3000 * time), 8000);
    // A browser plays sound only after a click, which Continue was.
    await picker.setInputFiles([
      PHOTO,
      {name: 'hum.wav', mimeType: 'audio/wav', buffer},
    ]);
    await expect
      .poll(() => app.meter('Noise'), {intervals: [100]})
      .toBeGreaterThan(60);

    for (const [name, mimeType, content, cause] of [
      ['<b>.txt', 'text/plain', 'words', 'is not a photo, a video or a sound'],
      ['none.png', 'image/png', '', 'is empty'],
      ['bad.jpg', 'image/jpeg', 'words', "can't be decoded"],
      ['bad.mp4', 'video/mp4', 'words', "can't be decoded"],
      ['bad.wav', 'audio/wav', 'words', "can't be decoded"],
    ]) {
      await picker.setInputFiles({
        name,
        mimeType,
        buffer: Buffer.from(content),
      });
      await expect(page.getByText(`${name} ${cause}`)).toBeVisible();
    }
    await viewfinderQuarters(app).toEqual(CARD);

    await app.button('Remove card.png').click();
    await viewfinderQuarters(app).not.toEqual(CARD);
  });
});
