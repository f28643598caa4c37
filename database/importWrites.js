import { throwIfAborted } from '../utils/abort';
import { ACCOUNT_SETS } from './accountSets';
import { throwIfDuplicate } from './duplicateImports';
import { ENTRY_LIST } from './entryLists';

const selectCount = (setName) => `(SELECT count(*) FROM (${ACCOUNT_SETS[setName]}))`;

/** Commits a 'parsing' row and returns its key. */
export async function insertParsingImport(database, { id, importedAt, sourceFileName }) {
  const { lastInsertRowId } = await database.run(
    `INSERT INTO imports (id, imported_at, source_file_name, status)
     VALUES ($id, $importedAt, $sourceFileName, 'parsing')`,
    { $id: id, $importedAt: importedAt, $sourceFileName: sourceFileName },
  );
  return lastInsertRowId;
}

/** Inserts a batch per statement. A repeated username keeps its first date. */
async function insertEntries(connection, { importKey, parsedExport, signal }) {
  for (const [listName, list] of Object.entries(ENTRY_LIST)) {
    for (const batch of parsedExport[listName]?.batches ?? []) {
      throwIfAborted(signal);
      // SQLite's grammar requires a WHERE clause between a SELECT and ON CONFLICT.
      await connection.runAsync(
        `INSERT INTO entries (import_key, list, username, timestamp)
         SELECT $importKey, $list, key, value FROM json_each(CAST($batch AS TEXT)) WHERE true
         ON CONFLICT DO UPDATE SET timestamp = excluded.timestamp WHERE timestamp IS NULL`,
        { $importKey: importKey, $list: list, $batch: batch },
      );
    }
  }
}

async function storeEarliestFollower(connection, importKey) {
  await connection.runAsync(
    `UPDATE imports SET (earliest_follower_username, earliest_follower_timestamp) = (
       SELECT username, timestamp FROM (${ACCOUNT_SETS.followers})
       WHERE timestamp IS NOT NULL ORDER BY timestamp, username LIMIT 1)
     WHERE import_key = $importKey`,
    { $importKey: importKey },
  );
}

async function markImportReady(connection, { importKey, ownerUsername, parsedExport }) {
  await connection.runAsync(
    `UPDATE imports SET
       status = 'ready',
       owner_username = $ownerUsername,
       exported_on = $exportedOn,
       newest_timestamp = $newestTimestamp,
       has_limited_date_range = $hasLimitedDateRange,
       follower_count = ${selectCount('followers')},
       following_count = ${selectCount('following')},
       pending_count = CASE WHEN $isPendingKnown THEN ${selectCount('pending')} END,
       mutual_count = ${selectCount('mutuals')}
     WHERE import_key = $importKey`,
    {
      $importKey: importKey,
      $ownerUsername: ownerUsername,
      $exportedOn: parsedExport.exportedOn,
      $newestTimestamp: parsedExport.newestTimestamp,
      $hasLimitedDateRange: parsedExport.hasLimitedDateRange,
      $isPendingKnown: parsedExport.pending !== null,
    },
  );
}

/**
 * Stores the entries of `parsedExport`, marks the import 'ready' and selects its owner, in one
 * transaction. It rolls back and rejects with DuplicateImportError when the export is already
 * stored, so concurrent imports of one file cannot both succeed, and with AbortError when `signal`
 * aborts before the commit.
 */
export function saveImport(database, { importKey, ownerUsername, parsedExport, signal }) {
  return database.transact(async (connection) => {
    await insertEntries(connection, { importKey, parsedExport, signal });
    await storeEarliestFollower(connection, importKey);
    await markImportReady(connection, { importKey, ownerUsername, parsedExport });
    await throwIfDuplicate(connection, importKey);
    await connection.runAsync('UPDATE settings SET selected_owner = $ownerUsername', {
      $ownerUsername: ownerUsername,
    });
    throwIfAborted(signal);
  });
}

export async function markImportFailed(database, importKey, errorCode) {
  await database.run(
    `UPDATE imports SET status = 'failed', error_code = $errorCode
     WHERE import_key = $importKey AND status = 'parsing'`,
    { $importKey: importKey, $errorCode: errorCode },
  );
}

export async function deleteParsingImport(database, importKey) {
  await database.run(`DELETE FROM imports WHERE import_key = $importKey AND status = 'parsing'`, {
    $importKey: importKey,
  });
}

/** Marks every 'parsing' row 'failed' and returns how many there were. */
export async function markParsingImportsFailed(database) {
  const { changes } = await database.run(
    `UPDATE imports SET status = 'failed' WHERE status = 'parsing'`,
  );
  return changes;
}
