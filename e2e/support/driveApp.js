import {readFile} from 'node:fs/promises';
import {expect} from '@playwright/test';
import {decodePicture} from './pictures';

/** Nothing happens unasked, and stills are small. */
const TEST_CONDITIONS = {room: 'calm', sensorSize: '2MP'};

export function driveApp(page) {
  const standIn = name => argument =>
    page.evaluate(
      ([key, value]) => window.standIns[key](value),
      [name, argument],
    );

  const app = {
    set: standIn('set'),
    clap: standIn('clap'),
    shake: standIn('shake'),
    pressVolumeKey: standIn('pressVolumeKey'),
    tempFiles: standIn('tempFiles'),
    activity: standIn('activity'),

    button: name => page.getByRole('button', {name, exact: true}),

    /** A fresh install, on the permission gate. */
    async launch(conditions) {
      await page.goto(
        `/app?${new URLSearchParams({...TEST_CONDITIONS, ...conditions})}`,
      );
      await page.waitForFunction(() => window.standIns);
    },

    /** Past the gate, on Camera, once it has read its first frames. */
    async open(conditions) {
      await app.launch(conditions);
      await app.button('Continue').click();
      await app.waitForFrames(3);
    },

    async waitForFrames(count) {
      const frames = async () => (await app.activity()).frames;
      const wanted = (await frames()) + count;
      await expect
        .poll(frames, {intervals: [100]})
        .toBeGreaterThanOrEqual(wanted);
    },

    loadFile: ({name, mimeType, buffer}) =>
      page.evaluate(
        ([fileName, type, base64]) => {
          const bytes = Uint8Array.from(atob(base64), c => c.charCodeAt(0));
          return window.standIns.loadFile(new File([bytes], fileName, {type}));
        },
        [name, mimeType, buffer.toString('base64')],
      ),

    /** `Noise`, `Light` or `Motion`, from 0 to 100. */
    meter: async name =>
      Number(
        await page
          .getByRole('progressbar', {name})
          .getAttribute('aria-valuenow'),
      ),

    /** The pixels on screen of `Viewfinder` or `Photo`. */
    look: async name =>
      decodePicture(await page.getByLabel(name, {exact: true}).screenshot()),

    /** Takes a photo, and gives the saved file. */
    async shootAndSave() {
      await app.button('Shutter').click();
      return app.download();
    },

    /** Presses `Save` or `Share`, and gives the file's name, bytes and pixels. */
    async download(button = 'Save') {
      const [download] = await Promise.all([
        page.waitForEvent('download', {timeout: 180000}),
        app.button(button).click(),
      ]);
      const bytes = await readFile(await download.path());
      return {
        name: download.suggestedFilename(),
        bytes,
        ...decodePicture(bytes),
      };
    },
  };
  return app;
}
