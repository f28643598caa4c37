import { toTimestamp } from '../utils/timestamps';
import { eraseDeletedRows } from './deletion';
import { ENTRY_LIST } from './entryLists';

/**
 * Hides `username` unless the owner already has `limit` hidden accounts (null: no limit). The
 * check and the insert are one transaction, so concurrent calls cannot exceed the limit.
 * Resolves to true when the account is hidden afterwards.
 */
export function hideAccount(database, { ownerUsername, username, hiddenAt, limit }) {
  const accountParameters = { $ownerUsername: ownerUsername, $username: username };
  return database.transact(async (connection) => {
    await connection.runAsync(
      `INSERT OR IGNORE INTO hidden_accounts (owner_username, username, hidden_timestamp)
       SELECT $ownerUsername, $username, $hiddenTimestamp
       WHERE $limit IS NULL
         OR (SELECT count(*) FROM hidden_accounts WHERE owner_username = $ownerUsername) < $limit`,
      { ...accountParameters, $hiddenTimestamp: toTimestamp(hiddenAt), $limit: limit },
    );
    const row = await connection.getFirstAsync(
      `SELECT 1 FROM hidden_accounts
       WHERE owner_username = $ownerUsername AND username = $username`,
      accountParameters,
    );
    return row !== null;
  });
}

export async function unhideAccount(database, { ownerUsername, username }) {
  await database.run(
    'DELETE FROM hidden_accounts WHERE owner_username = $ownerUsername AND username = $username',
    { $ownerUsername: ownerUsername, $username: username },
  );
  // Erasing rewrites the whole file, which is pointless while an import still holds the username.
  const storedEntry = await database.getFirst(
    `SELECT 1 FROM imports CROSS JOIN entries USING (import_key)
     WHERE list = ${ENTRY_LIST.following} AND username = $username`,
    { $username: username },
  );
  if (storedEntry === null) await eraseDeletedRows(database);
}

/** Returns `{ ownerUsername, hiddenCount }` for each owner with hidden accounts, by username. */
export function getHiddenCounts(database) {
  return database.getAll(
    `SELECT owner_username AS ownerUsername, count(*) AS hiddenCount
     FROM hidden_accounts GROUP BY owner_username ORDER BY owner_username`,
  );
}
