import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

const LOCAL_PROTOCOLS = ['blob:', 'data:'];

// The development build's start-up notices, and the browser capture's timing lines.
// Any other console output fails the test, so no log holds a username.
const TOOLING_MESSAGES = [
  /Download the React DevTools/,
  /Running application "main"/,
  /Reduced motion setting is enabled/,
  /^#\d+ \d+ms /,
];

/** `app` opens the preview, and fails a test that logs anything or contacts another origin. */
export const test = baseTest.extend({
  app: async ({ page, baseURL }, provideFixture) => {
    const consoleMessages = [];
    const foreignRequests = [];
    page.on('console', (message) => {
      const isTooling = TOOLING_MESSAGES.some((pattern) => pattern.test(message.text()));
      if (!isTooling) consoleMessages.push(`${message.type()}: ${message.text()}`);
    });
    page.on('pageerror', (error) => consoleMessages.push(`uncaught: ${error.message}`));
    page.context().on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && !LOCAL_PROTOCOLS.includes(protocol)) foreignRequests.push(origin);
    });

    const app = new AppDriver(page);
    await app.open();
    await provideFixture(app);

    expect(consoleMessages).toEqual([]);
    expect(foreignRequests).toEqual([]);
  },
});

export { expect };
