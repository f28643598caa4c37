import { countAccounts, getAccountPage } from '../../database/accounts';
import { ACCOUNT_SETS } from '../../database/accountSets';
import { getComparisonCounts, getComparisonSource } from '../../database/comparison';
import { getReadyImports } from '../../database/imports';
import { toIsoDateTime } from '../../utils/timestamps';
import { checkProperty, hiddenArbitrary, listsArbitrary } from './arbitraries';
import { getImportSource } from '../../utils/imports';
import { HIDDEN_TIMESTAMP, OTHER_OWNER } from './testDatabase';

// A set is an object of timestamps by username. Each operation keeps the left operand's timestamps.
const filterSet = (set, predicate) => Object.fromEntries(Object.entries(set).filter(predicate));
const subtractSet = (left, right) => filterSet(left, ([username]) => !(username in right));
const intersectSets = (left, right) => filterSet(left, ([username]) => username in right);
const getSize = (set) => Object.keys(set).length;

const getHiddenSet = (usernames) =>
  Object.fromEntries(usernames.map((username) => [username, HIDDEN_TIMESTAMP]));

const getNonFollowers = ({ following, followers }, hidden) =>
  subtractSet(subtractSet(following, followers), getHiddenSet(hidden));

function getMutuals({ following, followers }) {
  return Object.fromEntries(
    Object.keys(intersectSets(following, followers)).map((username) => {
      const timestamps = [following[username], followers[username]];
      return [username, timestamps.includes(null) ? null : Math.max(...timestamps)];
    }),
  );
}

const EXPECTED_SETS = {
  followers: ({ later }) => later.followers,
  following: ({ later }) => later.following,
  pending: ({ later }) => later.pending,
  nonFollowers: ({ later, hidden }) => getNonFollowers(later, hidden),
  followersNotFollowed: ({ later }) => subtractSet(later.followers, later.following),
  nextEarliestFollowers: ({ later }, { earliestFollower }) =>
    filterSet(
      later.followers,
      ([username, timestamp]) => timestamp !== null && username !== earliestFollower.username,
    ),
  mutuals: ({ later }) => getMutuals(later),
  hidden: ({ hidden }) => getHiddenSet(hidden),
  newFollowers: ({ earlier, later }) => subtractSet(later.followers, earlier.followers),
  lostFollowers: ({ earlier, later }) => subtractSet(earlier.followers, later.followers),
  unfollowedByYou: ({ earlier, later }) => subtractSet(earlier.following, later.following),
  followedBack: ({ earlier, later, hidden }) =>
    intersectSets(later.followers, getNonFollowers(earlier, hidden)),
};

const SCENARIO = {
  earlier: listsArbitrary,
  later: listsArbitrary,
  hidden: hiddenArbitrary,
  otherOwnerLists: listsArbitrary,
  otherOwnerHidden: hiddenArbitrary,
};

/** Stores a second owner's overlapping data too, which must affect no result. */
async function storeScenario({ storeImport, storeImportPair, hideAccounts }, scenario) {
  await storeImport({ ...scenario.otherOwnerLists, ownerUsername: OTHER_OWNER });
  await hideAccounts(scenario.otherOwnerHidden, { ownerUsername: OTHER_OWNER });
  await hideAccounts(scenario.hidden);
  return storeImportPair(scenario.earlier, scenario.later);
}

describe.each(Object.keys(ACCOUNT_SETS))('%s', (setName) => {
  test('has the usernames and dates of the plain set', () =>
    checkProperty(SCENARIO, async (testDatabase, scenario) => {
      const [earlierImport, laterImport] = await storeScenario(testDatabase, scenario);
      const source = getComparisonSource(setName, earlierImport, laterImport);
      const expectedSet = EXPECTED_SETS[setName](scenario, laterImport);

      const { accounts } = await getAccountPage(testDatabase.database, source);

      expect(accounts.map(({ username, listedAt }) => [username, listedAt])).toEqual(
        Object.keys(expectedSet)
          .sort()
          .map((username) => [username, toIsoDateTime(expectedSet[username])]),
      );
    }));

  test('is counted as the size of the plain set', () =>
    checkProperty(SCENARIO, async (testDatabase, scenario) => {
      const [earlierImport, laterImport] = await storeScenario(testDatabase, scenario);
      const source = getComparisonSource(setName, earlierImport, laterImport);

      expect(await countAccounts(testDatabase.database, source)).toBe(
        getSize(EXPECTED_SETS[setName](scenario, laterImport)),
      );
    }));
});

test('splits following into mutuals, non-followers and hidden non-followers', () =>
  checkProperty(SCENARIO, async (testDatabase, scenario) => {
    const { following, followers } = scenario.later;
    await storeScenario(testDatabase, scenario);

    const [laterImport] = await getReadyImports(testDatabase.database);

    expect(laterImport).toMatchObject({
      followingCount: getSize(following),
      mutualCount: getSize(intersectSets(following, followers)),
      nonFollowerCount: getSize(getNonFollowers(scenario.later, scenario.hidden)),
      hiddenNonFollowerCount: getSize(
        intersectSets(subtractSet(following, followers), getHiddenSet(scenario.hidden)),
      ),
    });
  }));

test('counts the four comparison sets as the sizes of the plain sets', () =>
  checkProperty(SCENARIO, async (testDatabase, scenario) => {
    const importPair = await storeScenario(testDatabase, scenario);

    expect(await getComparisonCounts(testDatabase.database, ...importPair)).toEqual({
      newFollowers: getSize(EXPECTED_SETS.newFollowers(scenario)),
      lostFollowers: getSize(EXPECTED_SETS.lostFollowers(scenario)),
      unfollowedByYou: getSize(EXPECTED_SETS.unfollowedByYou(scenario)),
      followedBack: getSize(EXPECTED_SETS.followedBack(scenario)),
    });
  }));

test('gives each account its relationship in the import', () =>
  checkProperty(SCENARIO, async (testDatabase, scenario) => {
    const { following, followers } = scenario.later;
    const [, laterImport] = await storeScenario(testDatabase, scenario);

    const page = await getAccountPage(
      testDatabase.database,
      getImportSource('pending', laterImport),
    );

    for (const account of page.accounts) {
      expect(account).toMatchObject({
        followsYou: account.username in followers,
        followedYouAt: toIsoDateTime(followers[account.username] ?? null),
        isFollowedByYou: account.username in following,
        youFollowedAt: toIsoDateTime(following[account.username] ?? null),
      });
    }
  }));
