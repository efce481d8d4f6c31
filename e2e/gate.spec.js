import {expect, test} from './support/test';

test('the explanation shows on the first launch only', async ({app, page}) => {
  await app.launch();
  await expect(page.getByText('Required', {exact: true})).toBeVisible();
  await expect(page.getByText('Optional', {exact: true})).toBeVisible();
  await app.button('Continue').click();
  await expect(app.button('Shutter')).toBeVisible();

  await page.reload();
  await expect(app.button('Shutter')).toBeVisible();
  await expect(app.button('Continue')).toBeHidden();
});

test('a refused camera blocks until system settings allow it', async ({
  app,
  page,
}) => {
  await app.launch({cameraAccess: 'refused'});
  await app.button('Continue').click();
  await expect(page.getByText(/Camera access is required/)).toBeVisible();
  await expect(app.button('Shutter')).toBeHidden();

  await app.button('Open system settings').click();
  expect(await app.activity()).toMatchObject({settingsOpened: 1, frames: 0});
  await app.set({app: 'background', cameraAccess: 'allowed'});
  await app.set({app: 'front'});
  await expect(app.button('Shutter')).toBeVisible();
});
