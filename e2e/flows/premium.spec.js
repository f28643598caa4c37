import { expect, test } from '../support/fixtures';

async function subscribeFromLockedRow(app) {
  await app.importSamples('second-account');
  await app.expectText('Ad banner');
  await app.scrollListUntil(app.getControl('Upgrade to Premium'));
  await app.tap('Upgrade to Premium');
  await app.tap('Subscribe');
  await app.expectText('34 accounts');
}

test('a purchase from the locked row returns to the full list', async ({ app }) => {
  await subscribeFromLockedRow(app);

  await expect(app.getControl('Upgrade to Premium')).toBeHidden();
});

test('the ad is gone after a purchase', async ({ app }) => {
  await subscribeFromLockedRow(app);

  await expect(app.getText('Ad banner')).toBeHidden();
});

test('"Delete all data" returns to Welcome, also after a reload', async ({ app }) => {
  await app.importSamples('second-account');

  await app.tap('Settings');
  await app.tap('Delete all data');
  await app.tap('Delete everything');

  await app.expectText('See who doesn’t follow you back');
  await app.open();
  await app.expectText('See who doesn’t follow you back');
});
