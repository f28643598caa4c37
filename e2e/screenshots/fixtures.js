import { test as baseTest } from '../support/fixtures';

// Long enough for a sheet, a list or a toast to settle.
const SETTLE_DELAY_MS = 500;
const HIDE_DEV_HANDLE = '[data-testid="dev-menu-handle"] { opacity: 0; }';

/** `capture(name)` writes screenshots/<variant>/<name>.png. */
export const test = baseTest.extend({
  capture: async ({ page }, provideFixture, testInfo) => {
    const variant = testInfo.project.name.replace('screenshots-', '');
    await provideFixture(async (name) => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `screenshots/${variant}/${name}.png`, style: HIDE_DEV_HANDLE });
    });
  },
});
