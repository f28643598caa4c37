import { getHiddenCounts, unhideAccount } from '../../database/hiddenAccounts';
import { OTHER_OWNER, OWNER, getHiddenSource, openTestDatabase } from './testDatabase';

let database;
let hideAccounts;
let getUsernames;

beforeEach(async () => {
  ({ database, hideAccounts, getUsernames } = await openTestDatabase());
});

test('stores no more than `limit` accounts under concurrent calls', async () => {
  await hideAccounts(['a', 'b', 'c', 'd'], { limit: 2 });
  expect(await getUsernames(getHiddenSource())).toEqual(['a', 'b']);
});

test('resolves to false for each call beyond `limit`', async () => {
  expect(await hideAccounts(['a', 'b', 'c'], { limit: 1 })).toEqual([true, false, false]);
});

test('resolves to true at `limit` for an account that is already hidden', async () => {
  expect(await hideAccounts(['a', 'a'], { limit: 1 })).toEqual([true, true]);
});

test('keeps the accounts beyond a lowered `limit` and adds none', async () => {
  await hideAccounts(['a', 'b', 'c']);
  await hideAccounts(['d'], { limit: 2 });
  expect(await getUsernames(getHiddenSource())).toEqual(['a', 'b', 'c']);
});

test('allows another account after one is unhidden', async () => {
  await hideAccounts(['a'], { limit: 1 });
  await unhideAccount(database, { ownerUsername: OWNER, username: 'a' });
  expect(await hideAccounts(['b'], { limit: 1 })).toEqual([true]);
});

test('applies `limit` per owner', async () => {
  await hideAccounts(['a'], { ownerUsername: OTHER_OWNER, limit: 1 });
  expect(await hideAccounts(['b'], { limit: 1 })).toEqual([true]);
});

test('unhides an account for one owner only', async () => {
  await hideAccounts(['a']);
  await hideAccounts(['a'], { ownerUsername: OTHER_OWNER });

  await unhideAccount(database, { ownerUsername: OWNER, username: 'a' });

  expect(await getHiddenCounts(database)).toEqual([{ ownerUsername: OTHER_OWNER, hiddenCount: 1 }]);
});
