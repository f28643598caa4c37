import { getAccountPage } from '../../database/accounts';
import { getComparisonSource, getRenames } from '../../database/comparison';
import { createDatabase } from '../../database/createDatabase';
import { getReadyImports } from '../../database/imports';
import { getSettings } from '../../database/settings';
import { openSqlJsConnection } from './sqlJsConnection';
import { importUnattended } from './unattendedImport';

const COMPARISON_SET_NAMES = ['newFollowers', 'lostFollowers', 'unfollowedByYou', 'followedBack'];

async function getUsernames(database, source) {
  const { accounts } = await getAccountPage(database, source, { sortOrder: 'name' });
  return accounts.map(({ username }) => username);
}

async function describeResult(database, result) {
  const { status, errorCode = null, importId, profileUsername, suggestedUsername } = result;
  if (status === 'failed') return result;

  const storedImport = (await getReadyImports(database)).find(({ id }) => id === importId);
  const source = { ownerUsername: storedImport.ownerUsername, importKey: storedImport.key };
  return {
    status,
    errorCode,
    profileUsername,
    suggestedUsername,
    exportedOn: storedImport.exportedOn,
    hasLimitedDateRange: storedImport.hasLimitedDateRange,
    followerCount: storedImport.followerCount,
    followingCount: storedImport.followingCount,
    pendingCount: storedImport.pendingCount,
    mutualCount: storedImport.mutualCount,
    nonFollowerCount: storedImport.nonFollowerCount,
    earliestFollower: storedImport.earliestFollower?.username ?? null,
    nonFollowers: await getUsernames(database, { ...source, setName: 'nonFollowers' }),
    pendingRequests: await getUsernames(database, { ...source, setName: 'pending' }),
  };
}

/** Compares the latest two imports of the owner who was imported last. */
async function describeComparison(database) {
  const { selectedOwner } = await getSettings(database);
  const [laterImport, earlierImport] = (await getReadyImports(database)).filter(
    ({ ownerUsername }) => ownerUsername === selectedOwner,
  );
  if (!earlierImport) return null;

  const comparison = {};
  for (const setName of COMPARISON_SET_NAMES) {
    const source = getComparisonSource(setName, earlierImport, laterImport);
    comparison[setName] = await getUsernames(database, source);
  }
  const renames = await getRenames(database, earlierImport, laterImport);
  return {
    ...comparison,
    renames: renames.all.map(({ oldUsername, newUsername }) => [oldUsername, newUsername]),
  };
}

/** Imports `pickedFiles` in order into an empty database, and returns what the app would show. */
export async function inspectExports(pickedFiles, files) {
  const connection = await openSqlJsConnection();
  const database = await createDatabase(connection);
  const imports = [];
  for (const pickedFile of pickedFiles) {
    const result = await importUnattended(database, pickedFile, files);
    imports.push(await describeResult(database, result));
  }
  const comparison = await describeComparison(database);
  await connection.closeAsync();
  return { imports, comparison };
}
