import { getImportSource } from '../utils/imports';
import { countAccounts } from './accounts';
import { selectDifference } from './accountSets';
import { ENTRY_LIST } from './entryLists';

/** Returns the AccountSource of one comparison set between two imports of one owner. */
export function getComparisonSource(setName, earlierImport, laterImport) {
  if (earlierImport.ownerUsername !== laterImport.ownerUsername) {
    throw new Error(`imports ${earlierImport.id} and ${laterImport.id} have different owners`);
  }
  return { ...getImportSource(setName, laterImport), earlierKey: earlierImport.key };
}

/** Returns the size of each of the four comparison sets, keyed by set name. */
export async function getComparisonCounts(database, earlierImport, laterImport) {
  const countSet = (setName) =>
    countAccounts(database, getComparisonSource(setName, earlierImport, laterImport));
  const newFollowers = await countSet('newFollowers');
  return {
    newFollowers,
    // |A − B| = |A| − |B| + |B − A|, which saves a second pass over both follower lists.
    lostFollowers: earlierImport.followerCount - laterImport.followerCount + newFollowers,
    unfollowedByYou: await countSet('unfollowedByYou'),
    followedBack: await countSet('followedBack'),
  };
}

function getListRenames(database, list, earlierImport, laterImport) {
  return database.getAll(
    `SELECT max(removed_username) AS oldUsername, max(added_username) AS newUsername
     FROM (
       SELECT timestamp, username AS removed_username, NULL AS added_username
       FROM (${selectDifference(list, '$earlierKey', '$importKey')})
       UNION ALL
       SELECT timestamp, NULL, username
       FROM (${selectDifference(list, '$importKey', '$earlierKey')})
     )
     WHERE timestamp IS NOT NULL
     GROUP BY timestamp
     HAVING count(removed_username) = 1 AND count(added_username) = 1`,
    { $earlierKey: earlierImport.key, $importKey: laterImport.key },
  );
}

/**
 * A username change keeps its follow timestamp, so exactly one removed and exactly one added
 * username that share a timestamp within one list are probably one account.
 *
 * Returns `{ oldUsername, newUsername }` pairs per list, and `all`, their sorted union.
 */
export async function getRenames(database, earlierImport, laterImport) {
  const findRenames = (list) => getListRenames(database, list, earlierImport, laterImport);
  const followers = await findRenames(ENTRY_LIST.followers);
  const following = await findRenames(ENTRY_LIST.following);
  const renamesByPair = new Map(
    [...followers, ...following].map((rename) => [
      `${rename.oldUsername} ${rename.newUsername}`,
      rename,
    ]),
  );
  const all = [...renamesByPair.keys()].sort().map((pair) => renamesByPair.get(pair));
  return { followers, following, all };
}
