import {makePng} from './support/media';
import {difference, meanColour, paintPicture} from './support/pictures';
import {expect, test} from './support/test';

test.use({hasTouch: true});

const viewfinder = page => page.getByRole('img', {name: 'Viewfinder'});

/** Each finger goes from one share of the viewfinder's width to another. */
async function drag(page, ...fingers) {
  const {x, y, width, height} = await viewfinder(page).boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  for (let step = 0; step <= 8; step++) {
    await touch(
      step === 0 ? 'touchStart' : 'touchMove',
      fingers.map(([from, to], id) => ({
        id,
        x: x + width * (from + ((to - from) * step) / 8),
        y: y + height / 2,
      })),
    );
  }
  await touch('touchEnd', []);
}

test('acceptance 3: a swipe to the left is the next style, and the arrow goes back', async ({
  app,
  page,
}) => {
  await app.open();
  await drag(page, [0.8, 0.2]);
  await expect(app.button('Style: Tape')).toBeVisible();
  expect(await app.activity()).toMatchObject({zoom: 1, focus: null});
  await app.button('Previous style').click();
  await expect(app.button('Style: Static')).toBeVisible();

  await drag(page, [0.2, 0.8]);
  await expect(app.button('Style: Bleed')).toBeVisible();
  await page.reload();
  await expect(app.button('Style: Bleed')).toBeVisible();
});

test('acceptance 4: in a dark, still room Match this place chooses Phosphor', async ({
  app,
  page,
}) => {
  await app.open({lights: 'off'});
  await expect.poll(() => app.meter('Light')).toBeLessThan(25);
  await app.button('Style: Static').click();
  await expect(page.getByRole('dialog').locator('img')).toHaveCount(9);
  await app.button('Match this place').click();
  await expect(page.getByText('Dark here: Phosphor')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.button('Style: Phosphor')).toBeVisible();
});

test('a pinch zooms, with a passing read-out, and changes no style', async ({
  app,
  page,
}) => {
  await app.open();
  const wide = await app.look('Viewfinder');
  const pinch = () => drag(page, [0.5, 0.1], [0.7, 0.8]);
  const readOut = page.getByText(/^\d\.\d×$/);
  await Promise.all([readOut.waitFor(), pinch()]);
  await expect(readOut).toBeHidden();
  await app.waitForFrames(3);

  const {zoom, focus} = await app.activity();
  // The fingers part 3.5 times as far, and the first of that is the slop.
  expect(zoom).toBeGreaterThan(1.5);
  expect(zoom).toBeLessThanOrEqual(3.5);
  expect(focus).toBeNull();
  expect(difference(wide, await app.look('Viewfinder'))).toBeGreaterThan(0.05);

  await pinch();
  await expect
    .poll(async () => (await app.activity()).zoom)
    .toBeCloseTo(zoom * zoom);
  await expect(app.button('Style: Static')).toBeVisible();
});

test('a tap focuses on that place, and changes no style', async ({
  app,
  page,
}) => {
  await app.open();
  const {width, height} = await viewfinder(page).boundingBox();
  await viewfinder(page).tap({position: {x: width / 4, y: height * 0.6}});
  await expect
    .poll(async () => (await app.activity()).focus)
    .toEqual({x: expect.closeTo(0.25), y: expect.closeTo(0.6)});
  await expect(app.button('Style: Static')).toBeVisible();
});

test('the front camera mirrors viewfinder and photo alike, and switching fires no auto shot', async ({
  app,
  page,
}) => {
  const brightSide = picture =>
    meanColour(picture, {right: 0.4})[1] > meanColour(picture, {left: 0.6})[1]
      ? 'left'
      : 'right';
  const inViewfinder = async () => brightSide(await app.look('Viewfinder'));
  await app.launch();
  await app.loadFile({
    name: 'halves.png',
    mimeType: 'image/png',
    buffer: makePng(
      paintPicture(300, 400, x => Array(3).fill(x < 0.5 ? 240 : 15)),
    ),
  });
  await app.button('Continue').click();
  await expect.poll(inViewfinder).toBe('left');
  await app.button('Auto shot').click();
  await expect(page.getByText('Listening')).toBeVisible();

  await app.button('Switch camera').click();
  await expect.poll(inViewfinder).toBe('right');
  expect(await app.activity()).toMatchObject({
    facing: 'front',
    haptics: ['arming'],
  });
  await app.button('Shutter').click();
  expect(brightSide(await app.download())).toBe('right');
});
