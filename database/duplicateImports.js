import { throwIfAborted } from '../utils/abort';
import { BATCH_ROWS, generateEntryBatches, getSummaryParameters } from './importParameters';

const MAX_NEWEST_TIMESTAMP_DIFFERENCE_SECONDS = 60;
// Identical lists that were exported further apart are two exports with no change.
const MAX_EXPORT_DATE_DIFFERENCE_DAYS = 1;

async function containsEveryUsername(connection, importKey, parsedExport, signal) {
  for (const batch of generateEntryBatches(parsedExport)) {
    throwIfAborted(signal);
    const missingRow = await connection.getFirstAsync(
      `SELECT 1 FROM ${BATCH_ROWS} AS parsed WHERE NOT EXISTS (
         SELECT 1 FROM entries
         WHERE import_key = $importKey AND list = $list AND username = parsed.key)`,
      { ...batch, $importKey: importKey },
    );
    if (missingRow !== null) return false;
  }
  return true;
}

/** Returns the id of the owner's ready import that holds the same export, or null. */
export async function findDuplicateImportId(connection, { ownerUsername, parsedExport, signal }) {
  const candidates = await connection.getAllAsync(
    `SELECT import_key, id FROM imports
     WHERE status = 'ready' AND owner_username = $ownerUsername
       AND follower_count = $followerCount AND following_count = $followingCount
       AND pending_count IS $pendingCount
       AND (newest_timestamp IS $newestTimestamp
         OR abs(newest_timestamp - $newestTimestamp) <= ${MAX_NEWEST_TIMESTAMP_DIFFERENCE_SECONDS})
       AND coalesce(abs(julianday(exported_on) - julianday($exportedOn)), 0)
         <= ${MAX_EXPORT_DATE_DIFFERENCE_DAYS}
     ORDER BY import_key DESC`,
    getSummaryParameters(ownerUsername, parsedExport),
  );
  // The counts are equal, so containment proves that the lists are equal.
  for (const { import_key: importKey, id } of candidates) {
    if (await containsEveryUsername(connection, importKey, parsedExport, signal)) return id;
  }
  return null;
}
