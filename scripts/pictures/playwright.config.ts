import {defineConfig} from '@playwright/test';
import harness from '../../playwright.config';

// The test runner is borrowed for its dev server and its browser.
export default defineConfig({
  ...harness,
  globalSetup: undefined,
  testDir: '.',
  testMatch: 'takePictures.ts',
  use: {
    ...harness.use,
    deviceScaleFactor: 2,
    viewport: {width: 390, height: 800},
  },
});
