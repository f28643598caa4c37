const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

const PORT = 8091;
const BASE_URL = `http://localhost:${PORT}`;

module.exports = defineConfig({
  timeout: 600_000,
  expect: baseConfig.expect,
  workers: 1,
  reporter: 'list',
  outputDir: '../../test-results',
  use: { ...baseConfig.use, baseURL: BASE_URL },
  webServer: {
    command: `npm run dev -- --no-dev --minify --port ${PORT}`,
    cwd: '../..',
    url: BASE_URL,
    timeout: baseConfig.webServer.timeout,
  },
});
