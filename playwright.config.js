const {execFileSync} = require('node:child_process');
const {defineConfig} = require('@playwright/test');
const {launchOptions} = require('./dev/chromium');

// A config cannot await, so a child process asks the system for a free port.
const PRINT_FREE_PORT = `
  const server = net.createServer().listen(0, 'localhost', () => {
    process.stdout.write(String(server.address().port));
    server.close();
  });`;

// The workers and the dev server inherit it.
process.env.PORT ||= execFileSync(process.execPath, ['-e', PRINT_FREE_PORT], {
  encoding: 'utf8',
});

const baseURL = `http://localhost:${process.env.PORT}`;

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildBundle.js',
  // Without a GPU, one live viewfinder takes two cores.
  workers: 1,
  timeout: 240000,
  expect: {timeout: 60000},
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  reportSlowTests: null,
  use: {
    baseURL,
    launchOptions,
    viewport: {width: 390, height: 844},
    actionTimeout: 60000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run dev',
    url: `${baseURL}/app`,
    reuseExistingServer: true,
    timeout: 180000,
  },
});
