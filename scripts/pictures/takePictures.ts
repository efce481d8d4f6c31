import {test} from '@playwright/test';
import fs from 'node:fs';
import type {Sheet} from '../../dev/render/drawSheet';
import {loadTool} from '../../dev/render/openTool';
import {STYLE_IDS} from '../../src/glitchEngine/styleIds';
import {STYLES} from '../../src/glitchEngine/styles';
import {onPaper} from '../../src/theme/tokens';

const SETTLE_MS = 6000;

test('the app', async ({page}) => {
  const screens: string[] = [];
  const press = (name: string | RegExp) =>
    page.getByRole('button', {name, exact: true}).click();
  async function keepScreen() {
    await page.waitForTimeout(SETTLE_MS);
    screens.push((await page.screenshot()).toString('base64'));
  }

  // Cuts off Fast Refresh, which would reload the page on any edit.
  await page.routeWebSocket(/./, () => {});
  await page.goto('/app?room=calm');
  await press('Continue');
  await press('Style: Static');
  await keepScreen();
  await press(/^Ripple/);
  await keepScreen();
  await press('Shutter');
  await press('Bleed');
  await page.getByRole('radio', {name: 'Poster'}).click();
  await page
    .getByRole('button', {name: 'Bleed', exact: true})
    .scrollIntoViewIfNeeded();
  await keepScreen();
  await press('Discard');
  await page.getByRole('tab', {name: 'Guide'}).click();
  await keepScreen();

  const [sheet, camera, ...rest] = screens;
  await page.setViewportSize({width: 1000, height: 514});
  await page.setContent(`
    <body style="margin:0;padding:24px;display:flex;gap:16px;background:${onPaper.hairline}">
      ${[camera, sheet, ...rest]
        .map(
          png =>
            `<img src="data:image/png;base64,${png}" style="width:226px;border-radius:20px;align-self:start">`,
        )
        .join('')}
    </body>`);
  await page.screenshot({path: 'docs/pictures/app.jpg', quality: 88});
});

test('the nine styles', async ({page}) => {
  const sheet: Sheet = {
    cells: STYLE_IDS.map(styleId => ({
      label: STYLES[styleId].name,
      styleId,
      controls: {noise: 0.1},
    })),
    columns: 3,
    longSide: 720,
    seed: 4,
  };
  const photo = fs.readFileSync('src/assets/sample.jpg', 'base64');
  await loadTool(page, 'dev/render/page.ts');
  fs.writeFileSync(
    'docs/pictures/styles.jpg',
    await page.evaluate(args => renderTools.drawSheet(...args), [
      photo,
      sheet,
    ] as const),
    'base64',
  );
});
