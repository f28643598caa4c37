const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/findChromium');

const PORT = Number(process.env.PREVIEW_PORT ?? 8090);
const BASE_URL = `http://localhost:${PORT}`;

const PHONE = { viewport: { width: 390, height: 844 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

const createScreenshotProject = (name, use) => ({
  name: `screenshots-${name}`,
  testDir: 'e2e/screenshots',
  use: { ...use, deviceScaleFactor: 2, reducedMotion: 'reduce' },
});

module.exports = defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: BASE_URL,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    createScreenshotProject('dark', { colorScheme: 'dark' }),
    createScreenshotProject('light', { colorScheme: 'light' }),
    createScreenshotProject('small-dark', { ...SMALL_PHONE, colorScheme: 'dark' }),
    createScreenshotProject('small-light', { ...SMALL_PHONE, colorScheme: 'light' }),
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: BASE_URL,
    timeout: 180_000,
    reuseExistingServer: !process.env.CI,
  },
});
