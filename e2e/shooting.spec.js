import {decodePicture, difference} from './support/pictures';
import {expect, test} from './support/test';

const PHOTO_ID = /[0-9A-F]{4}-[0-9A-F]{4}/;

const running = async app => (await app.activity()).running;

test('acceptance 5: a clap after quiet takes one shot, and auto shot turns off', async ({
  app,
  page,
}) => {
  await app.open();
  await app.button('Auto shot').click();
  await expect(page.getByText('Armed', {exact: true})).toBeVisible();
  await expect(page.getByText('Listening')).toBeVisible();
  expect(await running(app)).toContain('keepAwake');

  await app.clap();
  await expect(app.button('Save')).toBeVisible();
  await expect(page.getByText(/Auto shot/).filter({visible: true})).toHaveCount(
    1,
  );
  await expect(app.button('Shutter')).toBeHidden();
  expect((await app.activity()).haptics).toEqual(['arming', 'shutter']);

  await app.button('Discard').click();
  await expect(app.button('Auto shot')).toHaveAttribute(
    'aria-pressed',
    'false',
  );
  expect(await running(app)).not.toContain('keepAwake');
});

test('acceptance 6: a volume key shoots, and is taken only on Camera', async ({
  app,
  page,
}) => {
  await app.open();
  expect(await running(app)).not.toContain('volumeKeys');
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('switch', {name: 'Volume buttons as shutter'}).click();
  expect(await running(app)).toEqual([]);

  await page.getByRole('tab', {name: 'Camera'}).click();
  await expect.poll(() => running(app)).toContain('volumeKeys');
  await app.pressVolumeKey();
  await expect(app.button('Save')).toBeVisible();
  await expect(page.getByText(/Volume/).filter({visible: true})).toHaveCount(1);
  expect(await running(app)).toEqual([]);
});

test('acceptance 7: holding the shutter takes four, and Keep opens the chosen one', async ({
  app,
  page,
}) => {
  await app.open();
  await app.button('Shutter').hover();
  await page.mouse.down();
  const tiles = page.getByRole('radio', {name: /^Photo \d/});
  await expect(tiles).toHaveCount(4);
  await page.mouse.up();

  const ids = (await tiles.allTextContents()).map(
    text => text.match(PHOTO_ID)[0],
  );
  expect(new Set(ids).size).toBe(4);
  await expect(tiles.locator('img')).toHaveCount(4);
  const uris = await tiles
    .locator('img')
    .evaluateAll(all => all.map(({src}) => src));
  const thumbnails = uris.map(uri =>
    decodePicture(Buffer.from(uri.split(',')[1], 'base64')),
  );

  await tiles.nth(2).click();
  await app.button('Keep').click();
  const photo = await app.download();
  expect(photo.name).toContain(ids[2]);
  const differences = thumbnails.map(thumbnail =>
    difference(thumbnail, photo, 100),
  );
  expect(differences.indexOf(Math.min(...differences))).toBe(2);
  await expect.poll(app.tempFiles).toEqual([]);
});

test('a camera lost in a shot says so, leaves no file, and comes back', async ({
  app,
  page,
}) => {
  await app.open({camera: 'hanging'});
  await app.button('Shutter').click();
  await app.set({camera: 'lost'});
  await expect(page.getByText('Capture failed, try again')).toBeVisible();
  await expect(page.getByText('Camera unavailable')).toBeVisible();
  expect(await app.tempFiles()).toEqual([]);

  await app.set({camera: 'working'});
  await expect(page.getByText('Camera unavailable')).toBeHidden();
  await app.button('Shutter').click();
  await expect(app.button('Save')).toBeVisible();
});

test('a phone without live frames says so, and still takes a styled photo', async ({
  app,
  page,
}) => {
  await app.open({camera: 'stillsOnly'});
  await expect(page.getByText(/can't show the effect live/)).toBeVisible();
  await app.button('Style: Static').click();
  await page.getByRole('button', {name: /^Thermal/}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const plain = await app.look('Viewfinder');
  await app.button('Shutter').click();
  expect(difference(plain, await app.download())).toBeGreaterThan(0.1);
});
