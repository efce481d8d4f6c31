import {expect, test} from './support/test';

/** Presses a control, and names the one that a second tap there would meet on the next screen. */
const underSecondTap = (control, nextScreen) =>
  control.evaluate(
    (element, words) =>
      new Promise(resolve => {
        const {x, y, width, height} = element.getBoundingClientRect();
        new MutationObserver(() => {
          if (document.body.innerText.includes(words)) {
            const met = document.elementFromPoint(
              x + width / 2,
              y + height / 2,
            );
            resolve(met.closest('button')?.innerText ?? null);
          }
        }).observe(document.body, {childList: true, subtree: true});
        element.click();
      }),
    nextScreen,
  );

test('a double tap on Keep does not reach Save', async ({app, page}) => {
  await app.open();
  await app.button('Shutter').hover();
  await page.mouse.down();
  await expect(app.button('Keep')).toBeVisible();
  await page.mouse.up();
  await page.getByRole('radio').first().click();
  expect(await underSecondTap(app.button('Keep'), 'Share')).toBeNull();
  expect((await app.download()).name).toMatch(/\.jpg$/);
});

test('the tabs take no press while a shot is under way', async ({
  app,
  page,
}) => {
  await app.open({camera: 'hanging'});
  const settings = page.getByRole('tab', {name: 'Settings'});
  await app.button('Shutter').click();
  await settings.click({force: true});
  await expect(page.getByText('Capture failed, try again')).toBeVisible();
  await expect(settings).toHaveAttribute('aria-selected', 'false');
  await settings.click();
  await expect(settings).toHaveAttribute('aria-selected', 'true');
});
