import {request} from '@playwright/test';

/** Metro's first build is slow, so it happens here, on no test's clock. */
export default async function buildBundle(config) {
  const server = await request.newContext({baseURL: config.webServer.url});
  const response = await server.get('/dev/index.bundle?platform=web', {
    timeout: 0,
  });
  if (!response.ok()) {
    throw new Error(
      `The app does not bundle: ${(await response.json()).message}`,
    );
  }
  await server.dispose();
}
