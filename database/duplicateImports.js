const MAX_NEWEST_TIMESTAMP_DIFFERENCE_SECONDS = 60;
// Identical lists that were exported further apart are two exports with no change.
const MAX_EXPORT_DATE_DIFFERENCE_DAYS = 1;

export class DuplicateImportError extends Error {
  constructor(existingImportId) {
    super(`import ${existingImportId} holds the same export`);
    this.name = 'DuplicateImportError';
    this.existingImportId = existingImportId;
  }
}

/** The imports have equal counts, so an empty difference proves that their lists are equal. */
async function haveSameUsernames(connection, importKey, otherKey) {
  const differingRow = await connection.getFirstAsync(
    `SELECT list, username FROM entries WHERE import_key = $importKey
     EXCEPT
     SELECT list, username FROM entries WHERE import_key = $otherKey
     ORDER BY list, username LIMIT 1`,
    { $importKey: importKey, $otherKey: otherKey },
  );
  return differingRow === null;
}

/** Throws DuplicateImportError when another ready import holds the same export as `importKey`. */
export async function throwIfDuplicate(connection, importKey) {
  const candidates = await connection.getAllAsync(
    `SELECT other.import_key, other.id FROM imports AS saved
     JOIN imports AS other USING (owner_username, follower_count, following_count)
     WHERE saved.import_key = $importKey AND other.import_key <> $importKey
       AND other.status = 'ready'
       AND other.pending_count IS saved.pending_count
       AND (other.newest_timestamp IS saved.newest_timestamp
         OR abs(other.newest_timestamp - saved.newest_timestamp)
           <= ${MAX_NEWEST_TIMESTAMP_DIFFERENCE_SECONDS})
       AND coalesce(abs(julianday(other.exported_on) - julianday(saved.exported_on)), 0)
         <= ${MAX_EXPORT_DATE_DIFFERENCE_DAYS}
     ORDER BY other.import_key DESC`,
    { $importKey: importKey },
  );
  for (const { import_key: otherKey, id } of candidates) {
    if (await haveSameUsernames(connection, importKey, otherKey))
      throw new DuplicateImportError(id);
  }
}
