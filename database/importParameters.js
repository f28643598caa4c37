import { ENTRY_LIST } from './entryLists';

// One statement per batch avoids a native call per row, and keeps each JavaScript block short.
const ENTRIES_PER_BATCH = 2500;

/**
 * Yields the entries of `parsedExport` as the statement parameters `{ $list, $entries }`.
 * `$entries` is a JSON object of timestamps by username, which `json_each` reads as `key` and
 * `value` without parsing each row again.
 */
export function* generateEntryBatches(parsedExport) {
  for (const [listName, list] of Object.entries(ENTRY_LIST)) {
    const timestamps = parsedExport[listName]?.timestamps ?? new Map();
    const usernames = [...timestamps.keys()];
    for (let index = 0; index < usernames.length; index += ENTRIES_PER_BATCH) {
      const members = usernames
        .slice(index, index + ENTRIES_PER_BATCH)
        .map((username) => `${JSON.stringify(username)}:${timestamps.get(username)}`);
      yield { $list: list, $entries: `{${members.join(',')}}` };
    }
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
