import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {expect, test as base} from '@playwright/test';
import {driveApp} from './driveApp';

export {expect};

export const test = base.extend({
  /** `{y4m, wav}`: bytes that Chromium plays as its camera and microphone. */
  webcam: [null, {option: true, scope: 'worker'}],

  launchOptions: [
    async ({launchOptions, webcam}, provide) => {
      if (!webcam) {
        return provide(launchOptions);
      }
      const folder = await mkdtemp(path.join(tmpdir(), 'glitch-camera-'));
      const video = path.join(folder, 'camera.y4m');
      const sound = path.join(folder, 'microphone.wav');
      await writeFile(video, webcam.y4m);
      await writeFile(sound, webcam.wav);
      await provide({
        ...launchOptions,
        args: [
          '--use-fake-ui-for-media-stream',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${video}`,
          `--use-file-for-fake-audio-capture=${sound}`,
        ],
      });
      return rm(folder, {recursive: true});
    },
    {scope: 'worker'},
  ],

  /** Console errors, uncaught errors and requests off the origin. Any one fails the test. */
  faults: [
    async ({page, baseURL}, provide) => {
      const faults = [];
      const {host} = new URL(baseURL);
      const isForeign = url => url.host !== host;
      page.on('pageerror', error => faults.push(error.stack ?? error.message));
      page.on('console', message => {
        if (message.type() === 'error') {
          faults.push(message.text());
        }
      });
      await page.route(isForeign, route => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      });
      // No socket is connected, so an edit cannot reload the page under a test.
      await page.routeWebSocket(/./, socket => {
        if (isForeign(new URL(socket.url()))) {
          faults.push(`Socket to ${socket.url()}`);
        }
      });
      await provide(faults);
      expect(faults).toEqual([]);
    },
    {auto: true},
  ],

  app: ({page}, provide) => provide(driveApp(page)),
});
