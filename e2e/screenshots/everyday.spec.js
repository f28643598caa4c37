import { buildSample } from '../../dev/buildSample';
import { test } from './fixtures';

test('welcome and guide', async ({ app, capture }) => {
  await capture('welcome');
  await app.tap('How to get your file');
  await capture('guide-1');
  await app.tap('Next');
  await capture('guide-2');
  await app.tap('Next');
  await capture('guide-3');
});

async function captureLists(app, capture, tier) {
  const tiles = {
    followers: /^Followers, /,
    following: /^Following, /,
    mutuals: /^Mutuals, /,
    pending: /^Pending requests/,
    hidden: /^Hidden accounts/,
    earliest: /^Earliest follower/,
    compare: /^Compare/,
    history: 'History',
    settings: 'Settings',
  };
  for (const [name, label] of Object.entries(tiles)) {
    await app.tap(label);
    await capture(`${name}-${tier}`);
    await app.goBack();
  }
}

test('free tier', async ({ app, capture }) => {
  await app.chooseDevOption('production');
  await app.importSamples('first-month');
  await capture('results-free-one-import');
  await app.importSamples('second-account', 'second-month');
  await capture('results-free');
  await app.tap(/^Switch account/);
  await capture('results-account-picker');
  await app.tap(/^maya\.frames/, 'radio');
  await app.scrollListTo(400);
  await app.tap(/^Hide /);
  await app.expectText('Undo');
  await capture('results-undo');
  await app.scrollListUntil(app.getControl('Upgrade to Premium'));
  await capture('results-locked-row');
  await captureLists(app, capture, 'free');
  await app.tap(/^Compare/);
  await app.scrollListUntil(app.getControl('Upgrade to Premium'));
  await capture('compare-free-locked');
});

test('premium tier', async ({ app, page, capture }) => {
  await app.enablePremium();
  await app.importSamples('first-month', 'second-month');
  await capture('results-premium');
  await captureLists(app, capture, 'premium');

  await page.getByRole('searchbox').fill('an');
  await capture('results-search');
  await page.getByRole('searchbox').fill('no.such.name');
  await capture('results-search-no-match');
  await app.tap('Clear search');

  await app.tap(/^Compare/);
  await app.tap(/^Lost followers/, 'radio');
  await app.scrollListTo(900);
  await capture('compare-renames');
  await app.tap(/^Earlier import/);
  await capture('compare-import-picker');
  await app.tap(/^Dec 8/, 'radio');
  await app.goBack();

  await app.tap('Chart');
  await capture('chart-month');
  await app.tap('Year', 'radio');
  await capture('chart-year');
  await app.goBack();

  await app.tap('History');
  await app.tap(/^Dec 8/);
  await capture('results-older-import');
  await app.goBack();
  await app.swipeLeft(app.getControl(/^Jan 8/));
  await capture('history-swiped');
  await app.getText(/^Delete$/).click();
  await capture('history-delete-confirmation');
});

test('limited date range', async ({ app, capture }) => {
  await app.importSamples('second-month');
  await app.pickFile(await buildSample('limited-range'));
  await app.expectText('Some followers may be missing');
  await capture('import-limited-range');
  await app.tap('I chose All time, show results');
  await app.tap('Continue');
  await capture('results-limited-range');
  await app.tap(/^Earliest in/);
  await capture('earliest-limited-range');
  await app.goBack();
  await app.tap(/^Compare/);
  await capture('compare-limited-range');
  await app.goBack();
  await app.tap('History');
  await capture('history-limited-range');
});
