import { toIsoDateTime } from '../utils/timestamps';
import { ENTRY_LIST } from './entryLists';

const buildHiddenMembershipTest = (list) => `EXISTS (
  SELECT 1 FROM entries
  WHERE import_key = imports.import_key AND list = ${list} AND username = hidden.username)`;

function toImport(row) {
  return {
    id: row.id,
    key: row.import_key,
    ownerUsername: row.owner_username,
    importedAt: row.imported_at,
    sourceFileName: row.source_file_name,
    status: row.status,
    errorCode: row.error_code,
    exportedOn: row.exported_on,
    newestTimestamp: toIsoDateTime(row.newest_timestamp),
    hasLimitedDateRange: row.has_limited_date_range === 1,
    followerCount: row.follower_count,
    followingCount: row.following_count,
    pendingCount: row.pending_count,
    mutualCount: row.mutual_count,
    hiddenNonFollowerCount: row.hidden_non_follower_count,
    nonFollowerCount: row.following_count - row.mutual_count - row.hidden_non_follower_count,
    earliestFollower:
      row.earliest_follower_username === null
        ? null
        : {
            username: row.earliest_follower_username,
            followedAt: toIsoDateTime(row.earliest_follower_timestamp),
          },
  };
}

/**
 * Returns every ready import, latest first. This is the app's only order of imports: by export
 * date, so that an older file imported second is still the earlier one, then by import time.
 */
export async function getReadyImports(database) {
  const rows = await database.getAll(
    `SELECT *, (
       SELECT count(*) FROM hidden_accounts AS hidden
       WHERE hidden.owner_username = imports.owner_username
         AND ${buildHiddenMembershipTest(ENTRY_LIST.following)}
         AND NOT ${buildHiddenMembershipTest(ENTRY_LIST.followers)}
     ) AS hidden_non_follower_count
     FROM imports WHERE status = 'ready'
     ORDER BY coalesce(exported_on, date(imported_at)) DESC, imported_at DESC, import_key DESC`,
  );
  return rows.map(toImport);
}
