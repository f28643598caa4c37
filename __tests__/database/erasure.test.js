import { deleteImport } from '../../database/deletion';
import { unhideAccount } from '../../database/hiddenAccounts';
import { insertParsingImport, markImportFailed } from '../../database/importWrites';
import { createAccountGenerator } from '../../dev/exports/generateAccounts';
import { OWNER, openTestDatabase } from './testDatabase';

// With these values, page rebalancing leaves a stale copy of a username that only VACUUM removes.
const HIDDEN_COUNT = 1000;
const SEEDS = [1, 9, 17];

let testDatabase;
let database;

const readFileText = () => Buffer.from(testDatabase.connection.exportFile()).toString('latin1');

beforeEach(async () => {
  testDatabase = await openTestDatabase();
  ({ database } = testDatabase);
});

test.each(SEEDS)(
  'unhidden usernames that no import holds leave the file (seed %i)',
  async (seed) => {
    const { createUsername } = createAccountGenerator(seed);
    const usernames = Array.from(
      { length: HIDDEN_COUNT },
      (_, index) => `${createUsername()}.${index % 4 === 0 ? 'erased' : 'kept'}`,
    );
    await testDatabase.hideAccounts(usernames);

    for (const username of usernames.filter((name) => name.endsWith('.erased'))) {
      await unhideAccount(database, { ownerUsername: OWNER, username });
    }

    const fileText = readFileText();
    expect(fileText.includes('.kept')).toBe(true);
    expect(fileText.match(/[\w.]+\.erased/g)).toBeNull();
  },
);

test('deleteImport erases the file name of a failed import', async () => {
  const sourceFileName = 'instagram-failed.owner-2026-01-01-Ab3dEf9h.zip';
  const importedAt = '2026-01-02T00:00:00.000Z';
  const failedKey = await insertParsingImport(database, { id: 'id', importedAt, sourceFileName });
  await markImportFailed(database, failedKey, 'HTML_EXPORT');
  const readyImport = await testDatabase.storeImport();

  await deleteImport(database, readyImport.key);

  expect(readFileText().includes('failed.owner')).toBe(false);
});
