import type {LaunchOptions} from '@playwright/test';
import which from 'which';

const USUAL_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium(): string {
  const names = process.env.CHROMIUM ? [process.env.CHROMIUM] : USUAL_NAMES;
  const found = names
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);
  if (!found) {
    throw new Error(
      `Could not find ${names[0]}. Put Chromium on PATH, or set CHROMIUM to its executable.`,
    );
  }
  return found;
}

export const launchOptions = {
  executablePath: findChromium(),
} satisfies LaunchOptions;
