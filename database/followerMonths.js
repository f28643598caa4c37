import { SECONDS_PER_DAY } from '../constants/time';
import { ENTRY_LIST } from './entryLists';

/**
 * Returns `{ month: 'YYYY-MM', followerCount }` for each UTC month with a dated follower, oldest
 * first. Grouping by day first runs strftime once per day instead of once per follower.
 */
export function getFollowerCountsByMonth(database, importKey) {
  return database.getAll(
    `SELECT strftime('%Y-%m', day * ${SECONDS_PER_DAY}, 'unixepoch') AS month,
       sum(follower_count) AS followerCount
     FROM (
       SELECT timestamp / ${SECONDS_PER_DAY} AS day, count(*) AS follower_count FROM entries
       WHERE import_key = $importKey AND list = ${ENTRY_LIST.followers} AND timestamp IS NOT NULL
       GROUP BY day
     )
     GROUP BY month ORDER BY month`,
    { $importKey: importKey },
  );
}
