import { randomUUID } from 'node:crypto';
import { getAccountPage } from '../../database/accounts';
import { createDatabase } from '../../database/createDatabase';
import { hideAccount } from '../../database/hiddenAccounts';
import { getReadyImports } from '../../database/imports';
import { insertParsingImport, saveImport } from '../../database/importWrites';
import { openSqlJsConnection } from '../../dev/node/sqlJsConnection';

export const OWNER = 'owner';
export const OTHER_OWNER = 'other.owner';
export const HIDDEN_TIMESTAMP = 1_767_225_600;

const toParsedList = (timestampsByUsername) => ({
  batches: [new TextEncoder().encode(JSON.stringify(timestampsByUsername))],
});

/** Returns an empty, migrated database with shortcuts for filling and reading it. */
export async function openTestDatabase() {
  const connection = await openSqlJsConnection();
  const database = await createDatabase(connection);

  /** Stores and returns a ready import. Each list is an object of timestamps by username. */
  async function storeImport({
    ownerUsername = OWNER,
    exportedOn = '2026-01-01',
    importedAt = '2026-06-01T12:00:00.000Z',
    followers = {},
    following = {},
    pending = {},
  } = {}) {
    const id = randomUUID();
    const sourceFileName = `instagram-${ownerUsername}.zip`;
    await saveImport(database, {
      importKey: await insertParsingImport(database, { id, importedAt, sourceFileName }),
      ownerUsername,
      parsedExport: {
        followers: toParsedList(followers),
        following: toParsedList(following),
        pending: toParsedList(pending),
        exportedOn,
        newestTimestamp: null,
        hasLimitedDateRange: false,
      },
    });
    return (await getReadyImports(database)).find((storedImport) => storedImport.id === id);
  }

  /** Stores two imports of OWNER, exported a month apart, and returns them in that order. */
  const storeImportPair = async (earlierLists, laterLists) => [
    await storeImport({ ...earlierLists, exportedOn: '2026-01-01' }),
    await storeImport({ ...laterLists, exportedOn: '2026-02-01' }),
  ];

  /** Issues one concurrent hideAccount call per username and resolves to their results. */
  function hideAccounts(usernames, { ownerUsername = OWNER, limit = null } = {}) {
    const hiddenAt = new Date(HIDDEN_TIMESTAMP * 1000).toISOString();
    return Promise.all(
      usernames.map((username) =>
        hideAccount(database, { ownerUsername, username, hiddenAt, limit }),
      ),
    );
  }

  async function getUsernames(source, options) {
    const { accounts } = await getAccountPage(database, source, options);
    return accounts.map(({ username }) => username);
  }

  return { connection, database, storeImport, storeImportPair, hideAccounts, getUsernames };
}

export const getHiddenSource = (ownerUsername = OWNER) => ({ setName: 'hidden', ownerUsername });
