import {chromium} from '@playwright/test';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {launchOptions} from '../../dev/chromium';

interface Picture {
  file: string;
  pixels: number;
  /** How much of the drawing's 108 units shows. */
  units: number;
  css: string;
}

const ROOT = path.resolve(__dirname, '../..');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/GlitchCamera/Images.xcassets';

const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const MARK = '#ground {display: none}';
const ONE_COLOUR = `${MARK} .colour {display: none} svg {--only: white}`;

const ANDROID_LAYERS = {
  background: '#mark {display: none}',
  foreground: MARK,
  monochrome: ONE_COLOUR,
};

const IOS_ICONS = {
  icon: '',
  'icon-dark': MARK,
  'icon-tinted': `${ONE_COLOUR} svg {background: black}`,
};

const PICTURES: Picture[] = [
  ...Object.entries(DENSITIES).flatMap(([density, scale]) =>
    Object.entries(ANDROID_LAYERS).map(([layer, css]) => ({
      file: `${ANDROID}/mipmap-${density}/ic_launcher_${layer}.png`,
      pixels: 108 * scale,
      units: 108,
      css,
    })),
  ),
  ...Object.entries(IOS_ICONS).map(([name, css]) => ({
    file: `${IOS}/AppIcon.appiconset/${name}.png`,
    pixels: 1024,
    units: 72,
    css,
  })),
  ...[2, 3].map(scale => ({
    file: `${IOS}/LaunchMark.imageset/mark@${scale}x.png`,
    pixels: 144 * scale,
    units: 72,
    css: MARK,
  })),
];

async function generate(): Promise<void> {
  const drawing = readFileSync(path.join(__dirname, 'icon.svg'), 'utf8');
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage();
    for (const {file, pixels, units, css} of PICTURES) {
      const viewBox = `viewBox="${-units / 2} ${-units / 2} ${units} ${units}"`;
      await page.setViewportSize({width: pixels, height: pixels});
      await page.setContent(
        `<style>body {margin: 0} svg {display: block} ${css}</style>` +
          drawing.replace(/viewBox="[^"]+"/, viewBox),
      );
      await page.screenshot({
        path: path.join(ROOT, file),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

generate();
