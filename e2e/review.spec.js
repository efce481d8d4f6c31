import {setTextScale} from './accessibility/phoneSettings';
import {makePng} from './support/media';
import {difference, meanColour, paintPicture} from './support/pictures';
import {expect, test} from './support/test';

const PAPER = [245, 241, 238];

/** The first luminance steps of the JPEG standard's table, which is quality 50. */
const STEPS_AT_50 = [
  16, 11, 12, 14, 12, 10, 16, 14, 13, 14, 18, 17, 16, 19, 24, 40, 26, 24, 22,
  22, 24, 49,
];

const stepsAt = quality =>
  STEPS_AT_50.map(step =>
    Math.max(1, Math.round((step * (100 - quality)) / 50)),
  );

const SCENE = paintPicture(600, 800, (x, y) =>
  Math.hypot(x - 0.4, y - 0.4) < 0.2
    ? [40, 70, 200]
    : [120 + 100 * x, 200, 120 + 100 * y],
);

async function choose(page, ...names) {
  for (const name of names) {
    await page.getByRole('radio', {name, exact: true}).click();
  }
}

async function shoot(app, page) {
  await app.waitForFrames(2);
  await app.button('Shutter').click();
  await page.getByLabel('Photo', {exact: true}).waitFor();
}

async function openOnScene(app) {
  await app.open();
  await app.loadFile({
    name: 'scene.png',
    mimeType: 'image/png',
    buffer: makePng(SCENE),
  });
}

/** The segments before a JPEG's pixels. */
function headerOf(jpeg) {
  const segments = [];
  for (let at = 2; jpeg[at + 1] !== 0xda; at += 2 + jpeg.readUInt16BE(at + 2)) {
    segments.push({marker: jpeg[at + 1], body: jpeg.subarray(at + 4)});
  }
  return segments;
}

/** Counts the runs of rows that hold anything but paper. */
function countPrintedBands(picture) {
  const printed = Array.from({length: picture.height}, (_, y) =>
    meanColour(picture, {
      top: y / picture.height,
      bottom: (y + 1) / picture.height,
    }).some((value, channel) => value !== PAPER[channel]),
  );
  return printed.filter((row, y) => row && !printed[y - 1]).length;
}

test('holding the photo shows the original, and letting go the effect', async ({
  app,
  page,
}) => {
  await openOnScene(app);
  await shoot(app, page);
  await app.button('Thermal').click();
  const fromScene = async () => difference(await app.look('Photo'), SCENE);
  await expect.poll(fromScene).toBeGreaterThan(0.15);

  await page.getByLabel('Photo', {exact: true}).hover();
  await page.mouse.down();
  await expect.poll(fromScene).toBeLessThan(0.02);
  await page.mouse.up();
  await expect.poll(fromScene).toBeGreaterThan(0.15);
});

test('Maximum on a 50 MP sensor saves 24 MP at most', async ({app, page}) => {
  test.slow();
  await app.open();
  await shoot(app, page);
  await choose(page, 'Maximum');
  await app.set({sensorSize: '50MP'});
  await app.button('Discard').click();
  await shoot(app, page);

  const file = await app.download();
  expect(file.width * file.height).toBeLessThanOrEqual(24e6);
  expect(file.width * file.height).toBeGreaterThan(23.9e6);
  await expect(
    page.getByText(`${file.width} × ${file.height} px`),
  ).toBeVisible();
  expect(difference(file, await app.look('Photo'))).toBeLessThan(0.03);
});

test('a 9:16 poster holds its title, and the context line when that is on', async ({
  app,
  page,
}) => {
  await app.open();
  await shoot(app, page);
  await choose(page, '9:16', 'Poster', 'PNG');
  const plain = await app.download();
  await page.getByRole('switch', {name: 'Context line'}).click();
  const file = await app.download();

  const id = await page.getByText(/^[0-9A-F]{4}-[0-9A-F]{4}$/).textContent();
  expect(file.name).toBe(`glitch-camera-${id}.png`);
  // A 918 × 1632 picture, its margins and its foot.
  expect([file.width, file.height]).toEqual([1048, 2000]);
  // The picture and the title with the ID; then a rule and the context line.
  expect([plain, file].map(countPrintedBands)).toEqual([2, 4]);
});

test('with the watermark off in Settings, the file has none', async ({
  app,
  page,
}) => {
  async function darkeningOfCorner() {
    await shoot(app, page);
    const file = await app.download();
    await app.button('Done').click();
    const greenAt = left =>
      meanColour(file, {left, right: left + 0.15, top: 0.96, bottom: 0.98})[1];
    return 1 - greenAt(0.82) / greenAt(0.62);
  }
  await openOnScene(app);
  expect(await darkeningOfCorner()).toBeGreaterThan(0.2);

  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('switch', {name: 'Watermark'}).click();
  await page.getByRole('tab', {name: 'Camera'}).click();
  expect(Math.abs(await darkeningOfCorner())).toBeLessThan(0.1);
});

test('JPEGs have quality 85, 92 and 97, and no metadata', async ({
  app,
  page,
}) => {
  await app.open();
  await shoot(app, page);
  for (const [level, quality] of Object.entries({
    Standard: 85,
    High: 92,
    Maximum: 97,
  })) {
    await choose(page, level);
    const header = headerOf((await app.download()).bytes);
    const table = header.find(({marker}) => marker === 0xdb).body;
    expect([...table.subarray(1, 1 + STEPS_AT_50.length)]).toEqual(
      stepsAt(quality),
    );
    // EXIF, XMP and comments all have markers above JFIF's. So has the sRGB tag.
    expect(
      header
        .map(({marker}) => marker)
        .filter(marker => marker > 0xe0 && marker !== 0xe2),
    ).toEqual([]);
  }
});

test('a restyled photo is saved at full size as it was previewed', async ({
  app,
  page,
}) => {
  await app.open();
  await shoot(app, page);
  await app.button('Prism').click();
  await choose(page, '4:5', 'Sound strip');
  const firstPattern = await app.download();
  await app.button('New pattern').click();
  const file = await app.download('Share');

  expect([file.width, file.height]).toEqual([1224, 1714]);
  await expect
    .poll(async () => difference(file, await app.look('Photo')))
    .toBeLessThan(Math.min(0.016, difference(file, firstPattern)));
  await expect.poll(app.tempFiles).toEqual([]);
});

test('after a refusal, a full disk and a cancelled share, the shot still saves', async ({
  app,
  page,
}) => {
  await app.open({galleryAccess: 'refused', share: 'cancelled'});
  await shoot(app, page);
  await app.button('Save').click();
  await expect(page.getByText("Can't save — allow photo access")).toBeVisible();
  await app.button('Share instead').click();
  await expect(page.getByText('Hold to compare')).toBeVisible();

  await app.set({galleryAccess: 'allowed', disk: 'full'});
  await app.button('Save').click();
  await expect(page.getByText('Not enough space')).toBeVisible();
  await expect(app.button('Discard')).toBeVisible();

  await app.set({disk: 'free'});
  expect((await app.download()).width).toBe(1224);
  await expect(page.getByText('Saved', {exact: true})).toBeVisible();
  expect(await app.tempFiles()).toEqual([]);
});

test('on a small phone with large text, the photo keeps half the height while the options scroll', async ({
  app,
  page,
}) => {
  await setTextScale(page, 2);
  await app.open();
  await shoot(app, page);
  await page.setViewportSize({width: 320, height: 568});
  const photo = page.getByLabel('Photo', {exact: true});
  await expect
    .poll(async () => (await photo.boundingBox()).height)
    .toBeCloseTo(284, 0);
  await expect(app.button('Static')).toBeInViewport({ratio: 1});

  await choose(page, 'PNG');
  for (const part of [photo, ...['Discard', 'Share', 'Save'].map(app.button)]) {
    await expect(part).toBeInViewport({ratio: 1});
  }
});
