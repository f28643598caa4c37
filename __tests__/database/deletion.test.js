import { deleteImport, deleteUserData } from '../../database/deletion';
import { getCachedEntitlement, saveEntitlement } from '../../database/entitlement';
import { getReadyImports } from '../../database/imports';
import { getSettings, updateSettings } from '../../database/settings';
import { createAccountGenerator } from '../../dev/exports/generateAccounts';
import { getImportSource } from '../../utils/imports';
import { OWNER, getHiddenSource, openTestDatabase } from './testDatabase';

// Enough rows to rebalance many B-tree pages. Whether that leaves a stale copy of a row in a page
// that stays in use depends on the usernames, so the erasure test runs with several seeds.
const ACCOUNT_COUNT = 3000;
const SEEDS = [1, 2, 3, 4];

const createList = (prefix, { createUsername }) =>
  Object.fromEntries(
    Array.from({ length: ACCOUNT_COUNT }, (_, index) => [prefix + createUsername(), index + 1]),
  );

let testDatabase;
let database;

const countOccurrencesInFile = (text) =>
  Buffer.from(testDatabase.connection.exportFile()).toString('latin1').split(text).length - 1;

beforeEach(async () => {
  testDatabase = await openTestDatabase();
  ({ database } = testDatabase);
});

test('a stored username is readable in the database file', async () => {
  await testDatabase.storeImport({ following: { 'stored.account': 1 } });
  expect(countOccurrencesInFile('stored.account')).toBeGreaterThan(0);
});

describe('deleteImport', () => {
  test.each(SEEDS)('leaves none of its usernames in the database file (seed %i)', async (seed) => {
    const generator = createAccountGenerator(seed);
    const [earlierImport] = await testDatabase.storeImportPair(
      { followers: createList('erased.', generator) },
      { followers: createList('kept.', generator) },
    );
    await deleteImport(database, earlierImport.key);
    expect(countOccurrencesInFile('erased.')).toBe(0);
  });

  test('keeps the entries of other imports', async () => {
    const [earlierImport, laterImport] = await testDatabase.storeImportPair(
      { followers: { a: 1, b: 2 } },
      { followers: { a: 1 } },
    );
    await deleteImport(database, earlierImport.key);
    expect(await testDatabase.getUsernames(getImportSource('followers', laterImport))).toEqual([
      'a',
    ]);
  });

  test("keeps the owner's hidden accounts", async () => {
    const { key } = await testDatabase.storeImport({ following: { a: 1 } });
    await testDatabase.hideAccounts(['a']);
    await deleteImport(database, key);
    expect(await testDatabase.getUsernames(getHiddenSource())).toEqual(['a']);
  });

  test('keeps the selected owner while that owner has another import', async () => {
    const [earlierImport] = await testDatabase.storeImportPair({}, {});
    await deleteImport(database, earlierImport.key);
    expect((await getSettings(database)).selectedOwner).toBe(OWNER);
  });

  test("clears the selected owner with that owner's last import", async () => {
    const { key } = await testDatabase.storeImport();
    await deleteImport(database, key);
    expect((await getSettings(database)).selectedOwner).toBeNull();
  });
});

describe('deleteUserData', () => {
  test("leaves no username in the database file, the owner's included", async () => {
    const ownerUsername = 'erased.owner';
    const followers = createList('erased.', createAccountGenerator(1));
    await testDatabase.storeImport({ ownerUsername, followers });
    await testDatabase.hideAccounts(['erased.hidden'], { ownerUsername });
    await deleteUserData(database);
    expect(countOccurrencesInFile('erased.')).toBe(0);
  });

  test('deletes every import', async () => {
    await testDatabase.storeImportPair({}, {});
    await deleteUserData(database);
    expect(await getReadyImports(database)).toEqual([]);
  });

  test('restores the default settings', async () => {
    const defaultSettings = await getSettings(database);
    await updateSettings(database, { reminderEnabled: true, reminderDays: 14, iconName: 'Indigo' });
    await deleteUserData(database);
    expect(await getSettings(database)).toEqual(defaultSettings);
  });

  test('keeps the entitlement', async () => {
    const entitlement = {
      isPremium: true,
      productId: 'yearly',
      expiresAt: '2027-01-01T00:00:00.000Z',
      lastCheckedAt: '2026-01-01T00:00:00.000Z',
    };
    await saveEntitlement(database, entitlement);
    await deleteUserData(database);
    expect(await getCachedEntitlement(database)).toEqual(entitlement);
  });
});
