import { screen } from '@testing-library/react-native';
import { endSubscription, startApp } from '../support/appLifecycle';
import {
  createExport,
  FEBRUARY_EXPORT,
  JANUARY_EXPORT,
  LIMITED_RANGE_EXPORT,
  OTHER_OWNER_EXPORT,
  toAccounts,
  UNCHANGED_MARCH_EXPORT,
} from '../support/exportFixtures';
import {
  findRenderedUsernames,
  getAccountRow,
  getButton,
  getHeading,
  getListedNames,
} from '../support/screenQueries';
import { pressButton, selectOption } from '../support/userActions';

const TWO_MONTHS = [JANUARY_EXPORT, FEBRUARY_EXPORT];
const THREE_MONTHS = [...TWO_MONTHS, UNCHANGED_MARCH_EXPORT];

async function openCompare(exports, { isPremium = true } = {}) {
  const device = await startApp({ isPremium, exports });
  await pressButton(/^Compare/);
  return device;
}

describe('the pickers', () => {
  test('start on the latest two imports', async () => {
    await openCompare(THREE_MONTHS);
    expect(getButton('Earlier import, Feb 5, 2026')).toBeOnTheScreen();
    expect(getButton('Later import, Mar 5, 2026')).toBeOnTheScreen();
  });

  test('swap a reversed choice', async () => {
    await openCompare(THREE_MONTHS);
    await pressButton(/^Later import/);
    await selectOption(/^Jan 5, 2026/);
    expect(getButton('Earlier import, Jan 5, 2026')).toBeOnTheScreen();
    expect(getButton('Later import, Feb 5, 2026')).toBeOnTheScreen();
    expect(getListedNames()).toEqual(['new.follower', 'late.mutual']);
  });

  test('do not let an import be compared with itself', async () => {
    await openCompare(TWO_MONTHS);
    await pressButton(/^Earlier import/);
    expect(screen.getByRole('radio', { name: /^Feb 5, 2026/ })).toBeDisabled();
  });

  test('offer no import of another owner', async () => {
    await openCompare([OTHER_OWNER_EXPORT, ...TWO_MONTHS]);
    await pressButton(/^Earlier import/);
    expect(screen.getAllByRole('radio', { name: /^\w+ \d+, 2026/ })).toHaveLength(2);
  });
});

test.each([
  ['Unfollowed by you, 1', 'unfollowed.account'],
  ['Followed you back, 1', 'late.mutual'],
])('"%s" selects its list', async (tileName, expectedUsername) => {
  await openCompare(TWO_MONTHS);
  await selectOption(tileName);
  expect(getListedNames()).toEqual([expectedUsername]);
});

test('two exports with the same lists have their own state', async () => {
  await openCompare([FEBRUARY_EXPORT, UNCHANGED_MARCH_EXPORT]);
  expect(getHeading('No follower changes')).toBeOnTheScreen();
});

test('a limited date range is pointed out', async () => {
  await openCompare([JANUARY_EXPORT, LIMITED_RANGE_EXPORT]);
  expect(screen.getByText(/^An export in this comparison seems to cover/)).toBeOnTheScreen();
});

test('a lapse locks the names', async () => {
  const device = await openCompare(TWO_MONTHS);
  await endSubscription(device);
  expect(screen.getByText('2 names are locked')).toBeOnTheScreen();
  expect(findRenderedUsernames(['new.follower', 'late.mutual'])).toEqual([]);
});

describe('a rename', () => {
  const createMonth = (exportedOn, username) =>
    createExport({
      exportedOn,
      followers: toAccounts({ first: '2019-01-01', [username]: '2020-05-05' }),
    });
  const exports = [createMonth('2026-01-05', 'old.name'), createMonth('2026-02-05', 'new.name')];

  test('is labelled in both lists', async () => {
    await openCompare(exports);
    expect(getAccountRow('new.name')).toHaveTextContent(/Probably was old\.name/);
    await selectOption('Lost followers, 1');
    expect(getAccountRow('old.name')).toHaveTextContent(/Probably renamed to new\.name/);
  });

  test('is counted for a free user without either name', async () => {
    await openCompare(exports, { isPremium: false });
    expect(screen.getByText(/^1 change looks like a renamed account/)).toBeOnTheScreen();
    expect(findRenderedUsernames(['old.name', 'new.name'])).toEqual([]);
  });
});
