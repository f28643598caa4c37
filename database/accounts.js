import { toIsoDateTime } from '../utils/timestamps';
import { normalizeTypedUsername } from '../utils/usernames';
import { ACCOUNT_SETS } from './accountSets';
import { ENTRY_LIST } from './entryLists';

/**
 * @typedef {object} AccountSource
 * @property {string} setName A key of ACCOUNT_SETS.
 * @property {string} ownerUsername
 * @property {number} [importKey] The import; in a comparison, the later one.
 * @property {number} [earlierKey] The earlier import of a comparison.
 */

// Exceeds every timestamp, so that null dates sort last in both directions.
const NULL_SORT_KEY = Number.MAX_SAFE_INTEGER;
const NO_LIMIT = -1;

// `columns` is a total order, so the values of a page's last row identify where the next starts.
const BY_DATE = { columns: 'sort_key, username', cursor: '$afterSortKey, $afterUsername' };
const SORT_ORDERS = {
  newest: { ...BY_DATE, sortKey: `coalesce(-timestamp, ${NULL_SORT_KEY})` },
  oldest: { ...BY_DATE, sortKey: `coalesce(timestamp, ${NULL_SORT_KEY})` },
  name: { columns: 'username', cursor: '$afterUsername', sortKey: 'NULL' },
};

// instr() has no wildcards, so `_` and `%` in a search are literal.
const MATCHES_SEARCH = `($search = '' OR instr(username, $search) > 0)`;

function getSourceParameters({ ownerUsername, importKey = null, earlierKey = null }, search) {
  return {
    $ownerUsername: ownerUsername,
    $importKey: importKey,
    $earlierKey: earlierKey,
    $search: normalizeTypedUsername(search),
  };
}

function toAccount(row) {
  return {
    username: row.username,
    listedAt: toIsoDateTime(row.timestamp),
    followsYou: row.follows_you === 1,
    followedYouAt: toIsoDateTime(row.follower_timestamp),
    isFollowedByYou: row.is_followed_by_you === 1,
    youFollowedAt: toIsoDateTime(row.following_timestamp),
  };
}

/**
 * Reads up to `limit` accounts of `source` that follow `cursor`, each with its relationship in
 * `source.importKey`. `nextCursor` is null when the page is shorter than `limit`.
 *
 * @param {AccountSource} source
 */
export async function getAccountPage(
  database,
  source,
  { search = '', sortOrder = 'name', cursor = null, limit = NO_LIMIT } = {},
) {
  const order = SORT_ORDERS[sortOrder];
  const rows = await database.getAll(
    `WITH page AS (
       SELECT username, timestamp, ${order.sortKey} AS sort_key
       FROM (${ACCOUNT_SETS[source.setName]})
       WHERE ${MATCHES_SEARCH} ${cursor ? `AND (${order.columns}) > (${order.cursor})` : ''}
       ORDER BY ${order.columns} LIMIT $limit
     )
     SELECT page.*,
       follower.username IS NOT NULL AS follows_you,
       follower.timestamp AS follower_timestamp,
       followed.username IS NOT NULL AS is_followed_by_you,
       followed.timestamp AS following_timestamp
     FROM page
     LEFT JOIN entries AS follower ON follower.import_key = $importKey
       AND follower.list = ${ENTRY_LIST.followers} AND follower.username = page.username
     LEFT JOIN entries AS followed ON followed.import_key = $importKey
       AND followed.list = ${ENTRY_LIST.following} AND followed.username = page.username
     ORDER BY page.sort_key, page.username`,
    {
      ...getSourceParameters(source, search),
      $afterSortKey: cursor?.sortKey ?? null,
      $afterUsername: cursor?.username ?? null,
      $limit: limit,
    },
  );
  const lastRow = rows.length === limit ? rows[rows.length - 1] : undefined;
  return {
    accounts: rows.map(toAccount),
    nextCursor: lastRow ? { sortKey: lastRow.sort_key, username: lastRow.username } : null,
  };
}

/** @param {AccountSource} source */
export async function countAccounts(database, source, search = '') {
  const row = await database.getFirst(
    `SELECT count(*) AS account_count FROM (${ACCOUNT_SETS[source.setName]})
     WHERE ${MATCHES_SEARCH}`,
    getSourceParameters(source, search),
  );
  return row.account_count;
}

/** Returns the account of `source` with the oldest date, or null when none has a date. */
export async function getOldestAccount(database, source) {
  const { accounts } = await getAccountPage(database, source, { sortOrder: 'oldest', limit: 1 });
  return accounts[0]?.listedAt ? accounts[0] : null;
}

export async function isFollowedByOwner(database, importKey, username) {
  const row = await database.getFirst(
    `SELECT 1 FROM entries
     WHERE import_key = $importKey AND list = ${ENTRY_LIST.following} AND username = $username`,
    { $importKey: importKey, $username: username },
  );
  return row !== null;
}
