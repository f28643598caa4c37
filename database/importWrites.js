import { throwIfAborted } from '../utils/abort';
import { ACCOUNT_SETS } from './accountSets';
import { findDuplicateImportId } from './duplicateImports';
import { BATCH_ROWS, generateEntryBatches, getSummaryParameters } from './importParameters';

/** Commits a 'parsing' row and returns its key. */
export async function insertParsingImport(database, { id, importedAt, sourceFileName }) {
  const { lastInsertRowId } = await database.run(
    `INSERT INTO imports (id, imported_at, source_file_name, status)
     VALUES ($id, $importedAt, $sourceFileName, 'parsing')`,
    { $id: id, $importedAt: importedAt, $sourceFileName: sourceFileName },
  );
  return lastInsertRowId;
}

async function insertEntries(connection, { importKey, parsedExport, signal }) {
  for (const batch of generateEntryBatches(parsedExport)) {
    await connection.runAsync(
      `INSERT INTO entries (import_key, list, username, timestamp)
       SELECT $importKey, $list, key, value FROM ${BATCH_ROWS}`,
      { ...batch, $importKey: importKey },
    );
    throwIfAborted(signal);
  }
}

async function markImportReady(connection, { importKey, ownerUsername, parsedExport }) {
  const earliestFollower = parsedExport.followers.oldest;
  await connection.runAsync(
    `UPDATE imports SET
       status = 'ready',
       owner_username = $ownerUsername,
       exported_on = $exportedOn,
       newest_timestamp = $newestTimestamp,
       has_limited_date_range = $hasLimitedDateRange,
       follower_count = $followerCount,
       following_count = $followingCount,
       pending_count = $pendingCount,
       mutual_count = (SELECT count(*) FROM (${ACCOUNT_SETS.mutuals})),
       earliest_follower_username = $earliestUsername,
       earliest_follower_timestamp = $earliestTimestamp
     WHERE import_key = $importKey`,
    {
      ...getSummaryParameters(ownerUsername, parsedExport),
      $importKey: importKey,
      $hasLimitedDateRange: parsedExport.hasLimitedDateRange,
      $earliestUsername: earliestFollower?.username ?? null,
      $earliestTimestamp: earliestFollower?.timestamp ?? null,
    },
  );
}

/**
 * Stores the entries, marks the import 'ready' and selects its owner, in one transaction. When the
 * export is already stored, writes nothing and resolves to that import's id in `duplicateId`. The
 * lookup shares the transaction, so concurrent imports of one file cannot both be stored.
 *
 * @param {{ importKey: number, ownerUsername: string, parsedExport: object, signal?: AbortSignal }} newImport
 */
export function saveImport(database, newImport) {
  return database.transact(async (connection) => {
    const duplicateId = await findDuplicateImportId(connection, newImport);
    if (duplicateId === null) {
      await insertEntries(connection, newImport);
      await markImportReady(connection, newImport);
      await connection.runAsync('UPDATE settings SET selected_owner = $ownerUsername', {
        $ownerUsername: newImport.ownerUsername,
      });
    }
    return { duplicateId };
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
