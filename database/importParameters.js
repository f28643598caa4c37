import { ENTRY_LIST } from './entryLists';

// One statement per batch avoids a native call per row, and keeps each JavaScript block short.
const ENTRIES_PER_BATCH = 2500;

/** The rows of a batch: `key` is the username and `value` is the timestamp. */
export const BATCH_ROWS = 'json_each(CAST($entries AS TEXT))';

// UTF-8 bytes reach SQLite in one copy, whereas each driver converts a string first.
const encodeBatch = (list, members) => ({
  $list: list,
  $entries: new TextEncoder().encode(`{${members.join(',')}}`),
});

/**
 * Yields the entries of `parsedExport` as the parameters `{ $list, $entries }` of BATCH_ROWS. A
 * batch is one JSON object, because SQLite would parse each row of an array of pairs again.
 */
export function* generateEntryBatches(parsedExport) {
  for (const [listName, list] of Object.entries(ENTRY_LIST)) {
    let members = [];
    for (const [username, timestamp] of parsedExport[listName]?.timestamps ?? []) {
      members.push(`${JSON.stringify(username)}:${timestamp}`);
      if (members.length === ENTRIES_PER_BATCH) {
        yield encodeBatch(list, members);
        members = [];
      }
    }
    if (members.length > 0) yield encodeBatch(list, members);
  }
}

/** Returns the parameters that the duplicate lookup matches and the import row stores. */
export function getSummaryParameters(ownerUsername, parsedExport) {
  return {
    $ownerUsername: ownerUsername,
    $exportedOn: parsedExport.exportedOn,
    $newestTimestamp: parsedExport.newestTimestamp,
    $followerCount: parsedExport.followers.timestamps.size,
    $followingCount: parsedExport.following.timestamps.size,
    $pendingCount: parsedExport.pending?.timestamps.size ?? null,
  };
}
