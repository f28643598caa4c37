import * as fc from 'fast-check';
import { countAccounts, getAccountPage, getOldestAccount } from '../../database/accounts';
import { checkProperty, listArbitrary, usernameArbitrary } from './arbitraries';
import { getImportSource } from '../../utils/imports';
import { openTestDatabase } from './testDatabase';

/** Orders by `direction * timestamp` with nulls last, and then by username. */
function sortByDate(list, direction) {
  const usernames = Object.keys(list).sort();
  const datedUsernames = usernames
    .filter((username) => list[username] !== null)
    .sort((left, right) => direction * (list[left] - list[right]));
  return [...datedUsernames, ...usernames.filter((username) => list[username] === null)];
}

const EXPECTED_ORDERS = {
  name: (list) => Object.keys(list).sort(),
  oldest: (list) => sortByDate(list, 1),
  newest: (list) => sortByDate(list, -1),
};

async function readAllPages(database, source, options) {
  const usernames = [];
  let cursor = null;
  do {
    const page = await getAccountPage(database, source, { ...options, cursor });
    usernames.push(...page.accounts.map(({ username }) => username));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return usernames;
}

async function storeFollowers(followers) {
  const testDatabase = await openTestDatabase();
  const source = getImportSource('followers', await testDatabase.storeImport({ followers }));
  return { ...testDatabase, source };
}

describe('paging', () => {
  test.each(Object.keys(EXPECTED_ORDERS))(
    'returns each matching account once, in %s order, with equal and null dates',
    (sortOrder) =>
      checkProperty(
        {
          followers: listArbitrary,
          limit: fc.integer({ min: 1, max: 5 }),
          search: fc.oneof(fc.constant(''), usernameArbitrary),
        },
        async ({ database, storeImport }, { followers, limit, search }) => {
          const source = getImportSource('followers', await storeImport({ followers }));

          expect(await readAllPages(database, source, { sortOrder, limit, search })).toEqual(
            EXPECTED_ORDERS[sortOrder](followers).filter((username) => username.includes(search)),
          );
        },
      ),
  );

  test('returns no more than `limit` accounts', async () => {
    const { getUsernames, source } = await storeFollowers({ a: 1, b: 2, c: 3 });
    expect(await getUsernames(source, { limit: 2 })).toEqual(['a', 'b']);
  });

  test('skips no account when a row of an earlier page is hidden', async () => {
    const { database, storeImport, hideAccounts, getUsernames } = await openTestDatabase();
    const source = getImportSource(
      'nonFollowers',
      await storeImport({ following: { a: 1, b: 1, c: 1 } }),
    );
    const { nextCursor } = await getAccountPage(database, source, { limit: 2 });

    await hideAccounts(['a']);

    expect(await getUsernames(source, { limit: 2, cursor: nextCursor })).toEqual(['c']);
  });
});

describe('search', () => {
  const FOLLOWERS = { a_b: 1, axb: 2, cab: 3 };

  test.each([
    ['treats `_` as a literal', 'a_b', ['a_b']],
    ['treats `%` as a literal', 'a%b', []],
    ['treats a quote as a literal', "'", []],
    ['ignores case, spaces and a leading `@`', ' @A b ', ['cab']],
  ])('%s', async (description, search, expectedUsernames) => {
    const { getUsernames, source } = await storeFollowers(FOLLOWERS);
    expect(await getUsernames(source, { search })).toEqual(expectedUsernames);
  });

  test('applies to the count', async () => {
    const { database, source } = await storeFollowers(FOLLOWERS);
    expect(await countAccounts(database, source, '_')).toBe(1);
  });
});

describe('getOldestAccount', () => {
  test('returns the account with the oldest date', async () => {
    const { database, source } = await storeFollowers({ a: null, b: 20, c: 10 });
    expect(await getOldestAccount(database, source)).toMatchObject({ username: 'c' });
  });

  test('returns null when no account has a date', async () => {
    const { database, source } = await storeFollowers({ a: null });
    expect(await getOldestAccount(database, source)).toBeNull();
  });
});
