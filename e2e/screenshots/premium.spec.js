import { test } from './fixtures';

const LONG_DELAY_MS = 10_000;

test('paywall', async ({ app, capture }) => {
  const openPaywall = () => app.tap(/^Upgrade to Premium/);
  await app.tap('Settings');

  await app.configureBilling({ outcome: 'offline' });
  await openPaywall();
  await capture('paywall-unavailable');
  await app.configureBilling({ outcome: 'success', delayMs: 2000 });
  await app.tap('Try again');
  await capture('paywall-loading');
  await app.expectText('$19.99');
  await capture('paywall');

  await app.configureBilling({ delayMs: 0 });
  await app.tap('Restore');
  await capture('paywall-nothing-to-restore');
  await app.configureBilling({ outcome: 'failure' });
  await app.tap('Subscribe');
  await capture('paywall-declined');
  await app.configureBilling({ outcome: 'success', delayMs: 3000 });
  await app.tap('Subscribe');
  await capture('paywall-purchasing');
  await app.expectText('Premium is yours');
  await capture('paywall-success');
});

test('settings', async ({ app, page, capture }) => {
  await app.enablePremium();
  await app.importSamples('second-account');
  await app.tap(/^Hide /);
  await app.expectText('Undo');
  await app.importSamples('first-month');
  await app.tap(/^Hide /);
  await app.expectText('Undo');
  await app.tap('Settings');
  const setPermission = (isGranted) =>
    page.evaluate((value) => {
      globalThis.devServices.notifications.settings.isPermissionGranted = value;
    }, isGranted);

  await setPermission(false);
  await page.getByRole('switch').click();
  await capture('settings-permission-denied');
  await setPermission(true);
  await page.getByRole('switch').click();
  await capture('settings-reminder');
  await app.tap('Manage hidden accounts');
  await capture('settings-manage-hidden');
  await app.goBack();
  await app.tap('Privacy');
  await capture('settings-privacy');
  await app.goBack();
  await app.tap('Delete all data');
  await capture('settings-delete-confirmation');
});

test('lapse', async ({ app, page, capture }) => {
  await app.enablePremium();
  await app.importSamples('second-account');
  await app.tap('History');
  await app.tap(/^Dec 8/);
  await app.configureBilling({ expiresAt: null });
  // The browser's equivalent of returning to the foreground.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await app.expectText('This import is locked');
  await capture('results-locked-after-lapse');
});

test('share card', async ({ app, page, capture }) => {
  await app.importSamples('first-month');
  await app.tap('Share card');
  await capture('share-card');

  const download = page.waitForEvent('download');
  await app.tap('Share');
  await (await download).saveAs('screenshots/shared-image.png');

  await page.evaluate(() => (globalThis.devServices.sharing.settings.shouldFail = true));
  await app.tap('Share');
  await app.expectText('couldn’t be shared');
  await capture('share-failed');

  await page.evaluate((delayMs) => {
    globalThis.devServices.sharing.captureImage = () =>
      new Promise((resolve) => setTimeout(resolve, delayMs));
  }, LONG_DELAY_MS);
  await app.tap('Share');
  await capture('share-capturing');
});
