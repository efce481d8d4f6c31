import {chromium, type Page} from '@playwright/test';
import path from 'node:path';
import {launchOptions} from '../chromium';
import {bundleTool} from './bundleTool';

const CANVASKIT = path.dirname(
  require.resolve('canvaskit-wasm/bin/full/canvaskit.js'),
);

/** Loads an entry built on the app's own code. Files come from disk, not a server. */
export async function loadTool(page: Page, entry: string): Promise<void> {
  const folder = bundleTool(entry);
  await page.route('**/*', route => {
    const {pathname} = new URL(route.request().url());
    const root = pathname.startsWith('/canvaskit') ? CANVASKIT : folder;
    return route.fulfill(
      pathname === '/'
        ? {contentType: 'text/html', body: '<meta charset="utf-8">'}
        : {path: path.join(root, pathname)},
    );
  });
  await page.goto('http://localhost/');
  await page.addScriptTag({url: '/canvaskit.js'});
  await page.evaluate('CanvasKitInit().then(kit => { self.CanvasKit = kit; })');
  await page.addScriptTag({url: '/tool.bundle'});
}

export async function withTool<Result>(
  entry: string,
  work: (page: Page) => Promise<Result>,
): Promise<Result> {
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage();
    await loadTool(page, entry);
    return await work(page);
  } finally {
    await browser.close();
  }
}
