import { ENTRY_LIST } from './entryLists';

const { followers, following, pending } = ENTRY_LIST;

const selectEntries = (key, list) => `
  SELECT entry.username, entry.timestamp FROM entries AS entry
  WHERE entry.import_key = ${key} AND entry.list = ${list}`;

const buildMembershipTest = (key, list) => `EXISTS (
  SELECT 1 FROM entries
  WHERE import_key = ${key} AND list = ${list} AND username = entry.username)`;

const IS_HIDDEN = `EXISTS (
  SELECT 1 FROM hidden_accounts
  WHERE owner_username = $ownerUsername AND username = entry.username)`;

/**
 * Selects the entries of `list` that import `key` has and import `otherKey` lacks. The ordered
 * EXCEPT merges two primary-key ranges in one pass; without LIMIT, SQLite drops the subquery's
 * ORDER BY and builds a temporary index instead.
 */
export const selectDifference = (list, key, otherKey) => `
  SELECT entry.username, entry.timestamp
  FROM (
    SELECT username FROM entries WHERE import_key = ${key} AND list = ${list}
    EXCEPT
    SELECT username FROM entries WHERE import_key = ${otherKey} AND list = ${list}
    ORDER BY username LIMIT -1
  ) AS difference
  CROSS JOIN entries AS entry
    ON entry.import_key = ${key} AND entry.list = ${list} AND entry.username = difference.username`;

/**
 * One SELECT of `(username, timestamp)` per set. `timestamp` is the date that the set is sorted
 * by. The parameters are `$importKey`, `$earlierKey` and `$ownerUsername`.
 */
export const ACCOUNT_SETS = {
  followers: selectEntries('$importKey', followers),
  following: selectEntries('$importKey', following),
  pending: selectEntries('$importKey', pending),

  nonFollowers: `${selectEntries('$importKey', following)}
    AND NOT ${buildMembershipTest('$importKey', followers)} AND NOT ${IS_HIDDEN}`,

  // NOT IN probes a small temporary index instead of the whole table, once per follower.
  followersNotFollowed: `${selectEntries('$importKey', followers)}
    AND entry.username NOT IN (SELECT username FROM (${selectEntries('$importKey', following)}))`,

  nextEarliestFollowers: `${selectEntries('$importKey', followers)}
    AND entry.timestamp IS NOT NULL
    AND entry.username <> (
      SELECT earliest_follower_username FROM imports WHERE import_key = $importKey)`,

  // The scalar max() is NULL when either date is missing: the mutual date is then unknown.
  // CROSS JOIN keeps the following list, which Instagram caps, as the outer loop.
  mutuals: `
    SELECT entry.username, max(entry.timestamp, follower.timestamp) AS timestamp
    FROM entries AS entry
    CROSS JOIN entries AS follower
      ON follower.import_key = $importKey AND follower.list = ${followers}
      AND follower.username = entry.username
    WHERE entry.import_key = $importKey AND entry.list = ${following}`,

  hidden: `
    SELECT username, hidden_timestamp AS timestamp FROM hidden_accounts
    WHERE owner_username = $ownerUsername`,

  newFollowers: selectDifference(followers, '$importKey', '$earlierKey'),
  lostFollowers: selectDifference(followers, '$earlierKey', '$importKey'),
  unfollowedByYou: selectDifference(following, '$earlierKey', '$importKey'),

  followedBack: `
    SELECT entry.username, follower.timestamp
    FROM entries AS entry
    CROSS JOIN entries AS follower
      ON follower.import_key = $importKey AND follower.list = ${followers}
      AND follower.username = entry.username
    WHERE entry.import_key = $earlierKey AND entry.list = ${following}
      AND NOT ${buildMembershipTest('$earlierKey', followers)} AND NOT ${IS_HIDDEN}`,
};
