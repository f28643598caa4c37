import { buildExport, LISTS_DIRECTORY } from '../../dev/exports/buildExport';
import { test } from './fixtures';

const TEN_YEARS_AGO = Date.UTC(2016, 11) / 1000;
const SECONDS_PER_WEEK = 604_800;

const createAccounts = (count, getUsername, getTimestamp) =>
  Array.from({ length: count }, (_, index) => ({
    username: getUsername(index),
    timestamp: getTimestamp(index),
  }));

async function captureTiles(app, capture, labelsByName) {
  for (const [name, label] of Object.entries(labelsByName)) {
    await app.tap(label);
    await capture(name);
    await app.goBack();
  }
}

test('empty lists', async ({ app, capture }) => {
  await app.chooseDevOption('failing');
  const following = createAccounts(
    3,
    (index) => `account.${index}`,
    () => null,
  );
  await app.importFile(await buildExport({ following }));
  await capture('results-few-rows-ad-collapsed');
  await captureTiles(app, capture, {
    'followers-empty': /^Followers, /,
    'mutuals-empty': /^Mutuals, /,
    'pending-empty': /^Pending requests/,
    'hidden-empty': /^Hidden accounts/,
    'earliest-empty': /^Earliest follower/,
    'chart-empty': 'Chart',
  });
});

test('unchanged lists', async ({ app, capture }) => {
  const accounts = createAccounts(
    4,
    (index) => `account.${index}`,
    () => TEN_YEARS_AGO,
  );
  const options = {
    followers: accounts,
    following: accounts,
    extraFiles: { [`${LISTS_DIRECTORY}pending_follow_requests.json`]: { unknown: true } },
  };
  await app.importFile(await buildExport({ ...options, exportedOn: '2026-11-08' }));
  await app.importFile(await buildExport({ ...options, exportedOn: '2026-12-08' }));
  await app.scrollListTo(400);
  await capture('results-everyone-follows-back');
  await captureTiles(app, capture, {
    'pending-unreadable': /^Pending requests/,
    'compare-no-changes': /^Compare/,
    'chart-one-bar': 'Chart',
  });

  await app.importFile(
    await buildExport({ ...options, followers: accounts.slice(1), exportedOn: '2027-01-08' }),
  );
  await app.tap(/^Compare/);
  await app.tap(/^New followers/, 'radio');
  await capture('compare-empty-set');
});

test('long usernames and seven-digit counts', async ({ app, page, capture }) => {
  // Only the stored totals are raised: a real export with a million followers exceeds the limit.
  const raiseCounts = () =>
    page.evaluate(async () => {
      const connection = await globalThis.devServices.openConnection();
      await connection.execAsync(
        `UPDATE imports SET follower_count = follower_count + 2345678,
           following_count = following_count + 2469134, mutual_count = mutual_count + 1234567`,
      );
    });
  const accounts = createAccounts(
    520,
    (index) => `${'wm'.repeat(13)}_${String(index).padStart(3, '0')}`,
    (index) => TEN_YEARS_AGO + index * SECONDS_PER_WEEK,
  );
  const options = {
    owner: 'a_very_long_account_name_30_ch',
    following: accounts.slice(0, 60),
    pending: accounts.slice(100, 104),
  };

  await app.importSamples('second-account');
  await app.importFile(
    await buildExport({ ...options, followers: accounts.slice(40), exportedOn: '2025-11-08' }),
  );
  await app.importFile(await buildExport({ ...options, followers: accounts.slice(30) }));
  await captureTiles(app, capture, { 'chart-ten-years': 'Chart' });
  await raiseCounts();
  await app.enablePremium();

  await capture('long-results');
  await captureTiles(app, capture, {
    'long-followers': /^Followers, /,
    'long-mutuals': /^Mutuals, /,
    'long-earliest': /^Earliest follower/,
    'long-history': 'History',
    'long-share-card': 'Share card',
  });
  await app.scrollListTo(640);
  await capture('long-results-rows');
});
