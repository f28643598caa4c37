import { screen, within } from '@testing-library/react-native';
import { onlineManager } from '@tanstack/react-query';
import { buildHtmlExport } from '../../dev/exports/buildExport';
import { createFakeAds } from '../../dev/FakeAds';
import { createFakeBilling } from '../../dev/FakeBilling';
import { advanceTime, startApp } from '../support/appLifecycle';
import { CAPTURED_IMAGE_URI } from '../support/createTestDevice';
import {
  createAccounts,
  createExport,
  createUsernames,
  FEBRUARY_EXPORT,
  JANUARY_EXPORT,
  OWNER,
  toAccounts,
} from '../support/exportFixtures';
import { addDays } from '../support/fakeClock';
import {
  findRenderedUsernames,
  getButton,
  getChartValues,
  getHeading,
  getHistoryLabels,
  getListedNames,
  getNonFollowerCount,
  queryPaywall,
  queryWelcome,
} from '../support/screenQueries';
import {
  deleteFromHistory,
  goBack,
  importExport,
  importFile,
  layOutChart,
  pressButton,
  searchUsernames,
  selectOption,
} from '../support/userActions';

const COUNT_UP_ALLOWANCE_MS = 1000;

afterEach(() => onlineManager.setOnline(true));

test('check 1: a fresh install shows Welcome and holds no data', async () => {
  const device = await startApp();

  expect(queryWelcome()).toBeOnTheScreen();
  expect(getButton('Import ZIP')).toBeOnTheScreen();
  expect(getButton('How to get your file')).toBeOnTheScreen();
  expect(await device.connection.getAllAsync('SELECT * FROM imports')).toEqual([]);
});

test('check 2: a free import shows the count 40, then 20 rows and a locked row', async () => {
  const device = await startApp();

  await importExport(
    device,
    createExport({
      nonFollowerCount: 40,
      mutualCount: 110,
      followers: [...createAccounts('mutual', 110), ...createAccounts('follower', 10)],
    }),
  );
  await advanceTime(COUNT_UP_ALLOWANCE_MS);

  expect(getHeading('40 don’t follow you back')).toHaveTextContent('40');
  expect(getButton('Following, 150')).toBeOnTheScreen();
  expect(getButton('Followers, 120')).toBeOnTheScreen();
  expect(getListedNames()).toEqual(createUsernames('account', 20));
  expect(screen.getByText('20 more accounts')).toBeOnTheScreen();
  expect(getButton('Upgrade to Premium')).toBeOnTheScreen();
});

test('check 3: an HTML export shows its error and leaves History unchanged', async () => {
  const device = await startApp({ exports: [JANUARY_EXPORT] });

  await importFile(device, await buildHtmlExport());
  expect(getHeading('This export is HTML; request JSON in the export settings.')).toBeOnTheScreen();

  await pressButton('Close');
  await pressButton('History');
  expect(getHistoryLabels()).toEqual([expect.stringMatching(/^Jan 5, 2026/)]);
});

test('check 4: Compare lists a lost follower for a Premium user', async () => {
  await startApp({ isPremium: true, exports: [JANUARY_EXPORT, FEBRUARY_EXPORT] });

  await pressButton(/^Compare/);
  await selectOption('Lost followers, 1');

  expect(getHeading('Lost followers')).toBeOnTheScreen();
  expect(getListedNames()).toEqual(['lost.follower']);
});

test('check 5: Compare shows a free user counts, with names behind the Paywall', async () => {
  const changedUsernames = ['new.follower', 'lost.follower', 'unfollowed.account', 'late.mutual'];
  await startApp({ exports: [JANUARY_EXPORT, FEBRUARY_EXPORT] });

  await pressButton(/^Compare/);
  for (const tileName of [
    'New followers, 2',
    'Lost followers, 1',
    'Unfollowed by you, 1',
    'Followed you back, 1',
  ]) {
    await selectOption(tileName);
    expect(screen.getByText(/^\d names? (is|are) locked$/)).toBeOnTheScreen();
    expect(findRenderedUsernames(changedUsernames)).toEqual([]);
  }

  await pressButton('Upgrade to Premium');
  expect(queryPaywall()).toBeOnTheScreen();
});

test('check 6: hiding a sixth account opens the Paywall and hides nothing', async () => {
  await startApp({
    exports: [createExport({ nonFollowerCount: 7 })],
    hiddenUsernames: createUsernames('account', 5),
  });

  await pressButton('Hide account.006');
  expect(queryPaywall()).toBeOnTheScreen();

  await pressButton('Close');
  expect(getListedNames()).toEqual(['account.006', 'account.007']);
  expect(getButton('Hidden accounts, 5')).toBeOnTheScreen();
});

test('check 7: searching "ab", oldest first, lists matches by date with null dates last', async () => {
  const following = toAccounts({
    'abby.undated': null,
    gabe: '2024-05-01',
    'no.match': '2020-01-01',
    tabitha: '2021-03-01',
    abel: '2022-09-01',
  });
  await startApp({ isPremium: true, exports: [createExport({ following })] });

  await searchUsernames('ab');
  await selectOption('Oldest first');

  expect(getListedNames()).toEqual(['tabitha', 'abel', 'gabe', 'abby.undated']);
});

test('check 8: the captured share card has counts and a date, and no username', async () => {
  const device = await startApp({
    exports: [createExport({ nonFollowerCount: 4, mutualCount: 3 })],
  });

  await pressButton('Share card');
  await pressButton('Share');

  const [viewRef, imageSize] = device.sharing.captureImage.mock.calls[0];
  const card = screen.getByTestId(viewRef.current.props.testID);
  const cardTexts = within(card).getAllByText(/./);
  expect(cardTexts.map(({ children }) => children.join(''))).toEqual([
    ...['Bothways', 'Mar 10, 2026'],
    ...['4', 'don’t follow me back'],
    ...['3', 'Followers', '7', 'Following'],
  ]);
  expect(findRenderedUsernames([OWNER, 'account.', 'mutual.'], card)).toEqual([]);
  expect(imageSize).toEqual({ width: 1080, height: 1350 });
  expect(device.sharing.shareImage).toHaveBeenCalledWith(CAPTURED_IMAGE_URI);
});

test('check 9: an import schedules one reminder 30 days later', async () => {
  const device = await startApp({
    isPremium: true,
    settings: { reminderEnabled: true, reminderDays: 30 },
  });
  const importTime = Date.now();

  await importExport(device, createExport());

  expect(device.notifications.pendingReminders).toEqual([
    expect.objectContaining({ date: addDays(importTime, 30) }),
  ]);
});

test('check 10: an import succeeds in airplane mode', async () => {
  onlineManager.setOnline(false);
  const device = await startApp({
    billing: createFakeBilling({ outcome: 'offline' }),
    ads: createFakeAds({ shouldFail: true }),
  });

  await importExport(device, createExport({ nonFollowerCount: 2 }));

  expect(getNonFollowerCount()).toBe(2);
  expect(getListedNames()).toEqual(['account.001', 'account.002']);
});

test('check 11: a deleted import leaves History, and Compare is disabled', async () => {
  await startApp({ exports: [JANUARY_EXPORT, FEBRUARY_EXPORT] });
  expect(getButton(/^Compare/)).toBeEnabled();

  await pressButton('History');
  await deleteFromHistory(/^Feb 5, 2026/);
  expect(getHistoryLabels()).toEqual([expect.stringMatching(/^Jan 5, 2026/)]);

  await goBack();
  expect(getButton(/^Compare/)).toBeDisabled();
});

test('check 12: year grouping of 2021–2024 shows 4 bars that sum to the dated count', async () => {
  const followers = [
    ...createAccounts('first', 3, '2021-02-10'),
    ...createAccounts('second', 1, '2022-07-10'),
    ...createAccounts('third', 4, '2023-11-10'),
    ...createAccounts('fourth', 2, '2024-05-10'),
    ...toAccounts({ undated: null }),
  ];
  await startApp({ exports: [createExport({ followers })] });

  await pressButton('Chart');
  await selectOption('Year');
  await layOutChart();

  expect(getChartValues()).toEqual([3, 1, 4, 2]);
  expect(
    screen.getByRole('adjustable', {
      name: /^Bar chart of 10 followers in 4 years, from 2021 to 2024/,
    }),
  ).toBeOnTheScreen();
});
