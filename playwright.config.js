const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./e2e/support/browser');

// Workers inherit the id. It keeps the files and databases of overlapping runs apart.
process.env.E2E_RUN_ID ??= String(process.pid);

const PHONE_VIEWPORT = { width: 390, height: 844 };

function defineScreenshotProject(name, use) {
  // The activity catalogue and the printed pages are the same on every screen size.
  const testIgnore =
    name === 'phone' ? [] : ['**/{activities,printedPages}.spec.js'];
  return { name, testDir: 'e2e/screenshots', testIgnore, use };
}

module.exports = defineConfig({
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  outputDir: path.join(__dirname, 'test-results', process.env.E2E_RUN_ID),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // Tests spend much of their time waiting for speech and feedback.
  workers: '100%',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    hasTouch: true,
    launchOptions,
    locale: 'ko-KR',
    screenshot: 'only-on-failure',
    viewport: PHONE_VIEWPORT,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    defineScreenshotProject('tablet', {
      viewport: { width: 1180, height: 820 },
    }),
    defineScreenshotProject('small', {
      viewport: { width: 360, height: 640 },
      studentSettings: { textScale: 200, highContrast: true },
    }),
    defineScreenshotProject('phone', { viewport: PHONE_VIEWPORT }),
  ],
});
