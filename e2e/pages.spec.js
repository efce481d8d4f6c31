import {expect, test} from './support/test';

// These pages need no camera, and are much quicker to test without it.
test.beforeEach(async ({app}) => {
  await app.launch({cameraAccess: 'refused'});
  await app.button('Continue').click();
});

test('settings last across launches, and so does a reset', async ({
  app,
  page,
}) => {
  const watermark = page.getByRole('switch', {name: 'Watermark'});
  const haptics = page.getByRole('switch', {name: 'Haptics'});
  const fast = page.getByRole('radio', {name: 'Fast'});
  const openSettings = () => page.getByRole('tab', {name: 'Settings'}).click();

  await openSettings();
  await watermark.click();
  await page.getByText('Haptics').click();
  await fast.click();
  await page.reload();
  await openSettings();
  await expect(watermark).not.toBeChecked();
  await expect(haptics).not.toBeChecked();
  await expect(fast).toBeChecked();

  await app.button('Reset to defaults').click();
  await app.button('Reset').click();
  await page.reload();
  await openSettings();
  await expect(watermark).toBeChecked();
  await expect(fast).not.toBeChecked();
});

test("the Guide's pictures arrive without moving the page", async ({page}) => {
  await page.getByText(/Camera access is required/).waitFor();
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route(/sample\.jpg/, route =>
    released.then(() => route.continue()),
  );

  await page.getByRole('tab', {name: 'Guide'}).click();
  const lastCard = page.getByRole('heading', {name: 'What is kept'});
  const pictures = page.locator('[tabindex]', {has: lastCard}).locator('img');
  await lastCard.waitFor();
  await page.evaluate(() => document.fonts.ready);
  await expect(pictures).toHaveCount(0);
  const place = await lastCard.boundingBox();

  release();
  // The banner, a pair for each control, and the styles.
  await expect(pictures).toHaveCount(1 + 6 + 9);
  expect(await lastCard.boundingBox()).toEqual(place);
});
