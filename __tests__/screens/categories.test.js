import { screen } from '@testing-library/react-native';
import { LISTS_DIRECTORY } from '../../dev/exports/buildExport';
import { startApp } from '../support/appLifecycle';
import {
  createAccounts,
  createExport,
  createUsernames,
  LIMITED_RANGE_EXPORT,
  toAccounts,
} from '../support/exportFixtures';
import {
  findRenderedUsernames,
  getAccountRow,
  getButton,
  getHeading,
  getListedNames,
} from '../support/screenQueries';
import { pressButton, selectOption } from '../support/userActions';

async function openCategory(tileName, exportOptions) {
  const device = await startApp({ exports: [createExport(exportOptions)] });
  await pressButton(tileName);
  return device;
}

describe('Pending requests', () => {
  const pending = toAccounts({ recent: '2026-02-26', old: '2023-12-01', undated: null });

  test('shows the age of each request on the export date', async () => {
    await openCategory('Pending requests, 3', { pending });
    expect(getAccountRow('recent')).toHaveTextContent(/Sent Feb 26, 2026 · 3 days/);
    expect(getAccountRow('old')).toHaveTextContent(/Sent Dec 1, 2023 · 2 years/);
    expect(getAccountRow('undated')).toHaveTextContent(/No date in your file/);
  });

  test('summarizes the longest wait', async () => {
    await openCategory('Pending requests, 3', { pending });
    expect(screen.getByText(/^The longest wait was 2 years/)).toBeOnTheScreen();
  });

  test('says "None pending" for an export without requests', async () => {
    await openCategory('Pending requests, 0');
    expect(getHeading('None pending')).toBeOnTheScreen();
  });

  test('says that an unrecognized list could not be read', async () => {
    await openCategory('Pending requests, could not be read', {
      extraFiles: { [`${LISTS_DIRECTORY}pending_follow_requests.json`]: 'not JSON' },
    });
    expect(getHeading('This list could not be read')).toBeOnTheScreen();
  });

  test('applies the free limit', async () => {
    await openCategory('Pending requests, 21', { pending: createAccounts('request', 21) });
    expect(getListedNames()).toEqual(createUsernames('request', 20));
    expect(findRenderedUsernames(['request.021'])).toEqual([]);
  });
});

describe('Mutual followers', () => {
  const lists = {
    followers: toAccounts({ ada: '2020-01-01', kai: '2022-01-01', uma: '2021-01-01', zoe: null }),
    following: toAccounts({ ada: '2023-01-01', kai: '2021-06-01', uma: null, zoe: null, o: null }),
  };

  test('sorts by the later of the two dates, with missing dates last', async () => {
    await openCategory('Mutuals, 4', lists);
    expect(getListedNames()).toEqual(['ada', 'kai', 'uma', 'zoe']);
  });

  test('describes each row by the dates that the file has', async () => {
    await openCategory('Mutuals, 4', lists);
    expect(getAccountRow('ada')).toHaveTextContent(/Since Jan 1, 2023 · They followed first/);
    expect(getAccountRow('kai')).toHaveTextContent(/Since Jan 1, 2022 · You followed first/);
    expect(getAccountRow('uma')).toHaveTextContent(/Jan 1, 2021 · Your date is missing/);
    expect(getAccountRow('zoe')).toHaveTextContent(/No date in your file/);
  });

  test('summarizes the share of following and the longest-standing mutual', async () => {
    await openCategory('Mutuals, 4', lists);
    expect(screen.getByText('That’s 80% of the accounts you follow.')).toBeOnTheScreen();
    expect(screen.getByText('Longest-standing: kai, since Jan 1, 2022.')).toBeOnTheScreen();
  });

  test('names no longest-standing mutual without a date', async () => {
    const accounts = toAccounts({ zoe: null });
    await openCategory('Mutuals, 1', { followers: accounts, following: accounts });
    expect(screen.queryByText(/Longest-standing/)).toBeNull();
  });
});

describe('Earliest follower', () => {
  const TILE_NAME = 'Earliest follower · Feb 3, 2019, first';
  const lists = {
    followers: toAccounts({
      third: '2022-01-01',
      first: '2019-02-03',
      undated: null,
      second: '2020-01-01',
    }),
    following: toAccounts({ first: '2019-03-01' }),
  };

  test('shows how long they have followed and that the user follows back', async () => {
    await openCategory(TILE_NAME, lists);
    expect(screen.getByText('7 years')).toBeOnTheScreen();
    expect(screen.getByText('Yes')).toBeOnTheScreen();
  });

  test('lists the next earliest dated followers', async () => {
    await openCategory(TILE_NAME, lists);
    expect(getListedNames()).toEqual(['second', 'third']);
  });

  test('links to the profile', async () => {
    const device = await openCategory(TILE_NAME, lists);
    await pressButton('Open in Instagram');
    expect(device.links.openedUrls).toEqual(['https://www.instagram.com/first/']);
  });

  test('names no one without a dated follower', async () => {
    await openCategory('Earliest follower, No follow dates in this file', {
      followers: toAccounts({ undated: null }),
    });
    expect(getHeading('No earliest follower')).toBeOnTheScreen();
  });

  test('restricts its claim to a limited date range', async () => {
    await openCategory(/^Earliest in this date range/, LIMITED_RANGE_EXPORT);
    expect(screen.getByText(/only the earliest within this file’s date range/)).toBeOnTheScreen();
  });
});

describe('Followers and Following', () => {
  const lists = {
    followers: toAccounts({ mutual: '2021-01-01', fan: '2020-01-01' }),
    following: toAccounts({ mutual: '2021-01-01', celebrity: '2020-01-01' }),
  };

  test('Followers starts oldest first, so its preview omits the newest followers', async () => {
    await openCategory('Followers, 21', { followers: createAccounts('follower', 21) });
    expect(getListedNames()).toEqual(createUsernames('follower', 21).slice(1).reverse());
    expect(getButton('Upgrade to Premium')).toBeOnTheScreen();
  });

  test('Followers filters to the accounts that the user does not follow back', async () => {
    await openCategory('Followers, 2', lists);
    await selectOption('You don’t follow back');
    expect(getListedNames()).toEqual(['fan']);
  });

  test.each([
    ['Followers, 2', 'fan'],
    ['Following, 2', 'celebrity'],
  ])('"%s" marks only mutual rows', async (tileName, oneWayUsername) => {
    await openCategory(tileName, lists);
    expect(getAccountRow('mutual')).toHaveTextContent(/Mutual/);
    expect(getAccountRow(oneWayUsername)).not.toHaveTextContent(/Mutual/);
  });
});
