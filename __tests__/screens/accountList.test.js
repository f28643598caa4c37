import { screen, within } from '@testing-library/react-native';
import { ROW_HEIGHT } from '../../constants/layout';
import { interceptConnection } from '../../dev/node/interceptConnection';
import { endSubscription, runAndSettle, startApp } from '../support/appLifecycle';
import { createGate } from '../support/createGate';
import {
  createAccounts,
  createExport,
  createUsernames,
  toAccounts,
} from '../support/exportFixtures';
import { VIEWPORT_LAYOUT, VIEWPORT_ROW_COUNT } from '../support/listLayout';
import {
  findRenderedUsernames,
  getAccountRow,
  getHeading,
  getListedNames,
  queryButton,
} from '../support/screenQueries';
import {
  fireAndSettle,
  pressButton,
  pressLink,
  searchUsernames,
  selectOption,
  typeText,
} from '../support/userActions';

const PAGE_SIZE = 100;
const LONG_EXPORT = createExport({ nonFollowerCount: 25 });
const LOCKED_USERNAMES = createUsernames('account', 25).slice(20);

const startPremiumApp = (datesByUsername) =>
  startApp({
    isPremium: true,
    exports: [createExport({ following: toAccounts(datesByUsername) })],
  });

/** Makes each later multi-row query await `handleRows(rows, parameters)` before it resolves. */
function observeQueryResults({ connection }, handleRows) {
  const { getAllAsync } = connection;
  connection.getAllAsync = async (sql, parameters) => {
    const rows = await getAllAsync(sql, parameters);
    await handleRows(rows, parameters);
    return rows;
  };
}

function scrollToRow(rowIndex, rowCount) {
  return fireAndSettle(screen.getByTestId('account-list'), 'scroll', {
    nativeEvent: {
      contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
      contentSize: { width: VIEWPORT_LAYOUT.width, height: rowCount * ROW_HEIGHT },
      layoutMeasurement: VIEWPORT_LAYOUT,
    },
  });
}

describe('the free limit', () => {
  test('renders no locked username, as text or in a label', async () => {
    await startApp({ exports: [LONG_EXPORT] });
    expect(findRenderedUsernames(['account.020', ...LOCKED_USERNAMES])).toEqual(['account.020']);
  });

  test('has no locked row for exactly 20 accounts', async () => {
    await startApp({ exports: [createExport({ nonFollowerCount: 20 })] });
    expect(getListedNames()).toHaveLength(20);
    expect(queryButton('Upgrade to Premium')).toBeNull();
  });

  test('offers neither search nor sort', async () => {
    await startApp({ exports: [createExport()] });
    expect(screen.queryByRole('searchbox')).toBeNull();
    expect(screen.queryByRole('radio', { name: 'Oldest first' })).toBeNull();
  });

  test('removes locked usernames at a lapse, before the limited query resolves', async () => {
    const device = await startApp({ isPremium: true, exports: [LONG_EXPORT] });
    expect(findRenderedUsernames(LOCKED_USERNAMES)).not.toEqual([]);

    observeQueryResults(device, () => createGate().promise);
    await endSubscription(device);
    expect(findRenderedUsernames(LOCKED_USERNAMES)).toEqual([]);
  });

  test('locks a covered screen too at a lapse', async () => {
    const device = await startApp({ isPremium: true, exports: [LONG_EXPORT] });
    await pressButton('Settings');
    await endSubscription(device);
    expect(findRenderedUsernames(['account.020', ...LOCKED_USERNAMES])).toEqual(['account.020']);
  });

  test('drops an active search and sort at a lapse', async () => {
    const device = await startApp({ isPremium: true, exports: [LONG_EXPORT] });
    await searchUsernames('account.02');
    await selectOption('Oldest first');
    await endSubscription(device);
    expect(getListedNames()).toEqual(createUsernames('account', 20));
  });
});

describe('sorting', () => {
  const DATES = { bruno: '2021-01-01', ada: null, dara: '2023-01-01', camila: '2023-01-01' };

  test('starts newest first, with ties by username and null dates last', async () => {
    await startPremiumApp(DATES);
    expect(getListedNames()).toEqual(['camila', 'dara', 'bruno', 'ada']);
  });

  test('by name is alphabetical', async () => {
    await startPremiumApp(DATES);
    await selectOption('Name, A to Z');
    expect(getListedNames()).toEqual(['ada', 'bruno', 'camila', 'dara']);
  });
});

describe('search', () => {
  const DATES = { ab_c: '2023-01-01', abxc: '2022-01-01', zoe: '2021-01-01' };

  test('ignores a leading @, spaces and capitals', async () => {
    await startPremiumApp(DATES);
    await searchUsernames(' @ZO ');
    expect(getListedNames()).toEqual(['zoe']);
  });

  test('matches _ literally', async () => {
    await startPremiumApp(DATES);
    await searchUsernames('b_c');
    expect(getListedNames()).toEqual(['ab_c']);
  });

  test('matches % literally', async () => {
    await startPremiumApp(DATES);
    await searchUsernames('%');
    expect(getHeading('No matches')).toBeOnTheScreen();
  });

  test('shows every row again after "Clear search"', async () => {
    await startPremiumApp(DATES);
    await searchUsernames('nobody');
    await pressButton('Clear search');
    expect(getListedNames()).toEqual(['ab_c', 'abxc', 'zoe']);
  });

  test('keeps its field mounted, and so focused, while results change', async () => {
    await startPremiumApp(DATES);
    const field = screen.getByRole('searchbox');
    await searchUsernames('nobody');
    expect(field).toBeOnTheScreen();
  });

  // Database access is serialized, so the earlier answer always arrives first.
  test('never shows the answer to a slow earlier search once a newer one is typed', async () => {
    const device = await startPremiumApp(DATES);
    const gates = { ab: createGate(), zo: createGate() };
    observeQueryResults(device, (rows, parameters) => gates[parameters.$search]?.promise);
    await searchUsernames('ab');
    await typeText('Search usernames', 'zo');

    await runAndSettle(gates.ab.open);
    expect(getListedNames()).toEqual(['ab_c', 'abxc', 'zoe']);
    await runAndSettle(gates.zo.open);
    expect(getListedNames()).toEqual(['zoe']);
  });
});

describe('a row', () => {
  test('shows the follow date as a UTC calendar date', async () => {
    await startPremiumApp({ ada: '2023-01-01T01:00:00Z' });
    expect(getAccountRow('ada')).toHaveTextContent(/You followed Jan 1, 2023/);
  });

  test('opens the profile in Instagram', async () => {
    const device = await startPremiumApp({ ada: null });
    await pressLink('Open in Instagram: ada');
    expect(device.links.openedUrls).toEqual(['https://www.instagram.com/ada/']);
  });

  test('reports a profile that no app can open', async () => {
    const device = await startPremiumApp({ ada: null });
    jest.spyOn(device.links, 'openUrl').mockRejectedValue(new Error('no handler'));
    await pressLink('Open in Instagram: ada');
    expect(screen.getByText('Couldn’t open Instagram or a browser.')).toBeOnTheScreen();
  });

  test('of a deleted account has no username and no link', async () => {
    await startPremiumApp({ __deleted__abcdef: null });
    expect(within(getAccountRow('Deleted account')).queryByRole('link')).toBeNull();
    expect(findRenderedUsernames(['__deleted__'])).toEqual([]);
  });
});

describe('loading', () => {
  test('of 100,000 followers reads one page and mounts about a screenful', async () => {
    const followers = createAccounts('follower', 100_000);
    const device = await startApp({ isPremium: true, exports: [createExport({ followers })] });
    const rowCounts = [];
    observeQueryResults(device, (rows) => rowCounts.push(rows.length));

    await pressButton('Followers, 100,000');

    expect(rowCounts).toEqual([PAGE_SIZE]);
    expect(getListedNames().length).toBeGreaterThanOrEqual(VIEWPORT_ROW_COUNT);
    expect(getListedNames().length).toBeLessThan(2 * VIEWPORT_ROW_COUNT);
  });

  test('continues across a page boundary without a skipped or repeated row', async () => {
    const usernames = createUsernames('account', 150);
    await startPremiumApp(Object.fromEntries(usernames.map((username) => [username, null])));

    await scrollToRow(PAGE_SIZE - VIEWPORT_ROW_COUNT, PAGE_SIZE);
    await scrollToRow(PAGE_SIZE - 5, usernames.length);

    expect(getListedNames().join()).toContain(usernames.slice(PAGE_SIZE - 5, PAGE_SIZE + 5).join());
  });

  test('can be retried after a failed query', async () => {
    const device = await startApp({ exports: [createExport()] });
    const beforeStatement = jest.fn().mockRejectedValueOnce(new Error('disk I/O error'));
    interceptConnection(device.connection, beforeStatement);
    await pressButton('Followers, 1');
    expect(getHeading('This didn’t load')).toBeOnTheScreen();

    await pressButton('Try again');
    expect(getListedNames()).toEqual(['mutual.001']);
  });
});
