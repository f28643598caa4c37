import { SECONDS_PER_DAY } from '../../constants/time';
import { toTimestamp } from '../../utils/timestamps';
import { buildExport, buildHtmlExport } from './buildExport';
import { createAccountGenerator, generateLists, sortNewestFirst } from './generateAccounts';

const FIRST_EXPORT_DATE = '2026-12-08';
const SECOND_EXPORT_DATE = '2027-01-08';
const DAYS_BETWEEN_EXPORTS = 30;
const DELETED_USERNAME = '__deleted__bhiebeaeqzkxwmtra';

function generateFirstMonth(generator = createAccountGenerator(1)) {
  return generateLists({
    generator,
    followerCount: 1452,
    followingCount: 987,
    mutualCount: 764,
    pendingCount: 7,
    exportedOn: FIRST_EXPORT_DATE,
  });
}

const getUsernames = (accounts) => accounts.map(({ username }) => username);

/** Returns `count` usernames from every `step`th account, starting at `startIndex`. */
function sampleUsernames(accounts, { startIndex, step, count }) {
  return Array.from({ length: count }, (_, index) => accounts[startIndex + index * step].username);
}

function generateSecondMonth() {
  const generator = createAccountGenerator(1);
  const { followers, following, pending } = generateFirstMonth(generator);
  const followerUsernames = new Set(getUsernames(followers));
  const nonFollowers = following.filter(({ username }) => !followerUsernames.has(username));

  // Samples of one list share a step and differ in startIndex, so they are disjoint.
  const lost = sampleUsernames(followers, { startIndex: 0, step: 40, count: 27 });
  const renamed = sampleUsernames(followers, { startIndex: 201, step: 40, count: 3 });
  const undated = sampleUsernames(followers, { startIndex: 402, step: 40, count: 3 });
  const unfollowed = sampleUsernames(nonFollowers, { startIndex: 20, step: 10, count: 16 });
  const followedBack = sampleUsernames(nonFollowers, { startIndex: 1, step: 10, count: 9 });
  const undatedFollows = sampleUsernames(nonFollowers, { startIndex: 52, step: 10, count: 2 });

  const newUsernames = new Map([
    ...renamed.map((username) => [username, generator.createUsername()]),
    [nonFollowers[13].username, DELETED_USERNAME],
  ]);
  const applyChanges = (accounts, removedUsernames, undatedUsernames) =>
    accounts
      .filter(({ username }) => !removedUsernames.includes(username))
      .map(({ username, timestamp }) => ({
        username: newUsernames.get(username) ?? username,
        timestamp: undatedUsernames.includes(username) ? null : timestamp,
      }));
  const createRecentAccounts = (count) =>
    generator.createAccounts(count, SECOND_EXPORT_DATE, DAYS_BETWEEN_EXPORTS);
  const toRecentAccount = (username) => ({
    username,
    timestamp: generator.createTimestamp(SECOND_EXPORT_DATE, DAYS_BETWEEN_EXPORTS),
  });

  const newFollowers = createRecentAccounts(52);
  return {
    followers: sortNewestFirst([
      ...applyChanges(followers, lost, undated),
      ...newFollowers,
      ...followedBack.map(toRecentAccount),
    ]),
    following: sortNewestFirst([
      ...applyChanges(following, unfollowed, undatedFollows),
      ...getUsernames(newFollowers.slice(0, 14)).map(toRecentAccount),
      ...createRecentAccounts(6),
    ]),
    pending: sortNewestFirst([...pending.slice(2), ...createRecentAccounts(1)]),
  };
}

/** The "Last year" date range drops older followers and keeps every follow. */
function generateLimitedRange() {
  const lists = generateFirstMonth();
  const rangeStart = toTimestamp(FIRST_EXPORT_DATE) - 365 * SECONDS_PER_DAY;
  return {
    ...lists,
    followers: lists.followers.filter(({ timestamp }) => timestamp >= rangeStart),
  };
}

/** `build()` resolves to `{ name, bytes }`, a picked file for `memoryFiles`. */
export const SAMPLE_EXPORTS = [
  {
    id: 'first-month',
    label: 'First month',
    build: () => buildExport({ exportedOn: FIRST_EXPORT_DATE, ...generateFirstMonth() }),
  },
  {
    id: 'second-month',
    label: 'Second month',
    build: () => buildExport({ exportedOn: SECOND_EXPORT_DATE, ...generateSecondMonth() }),
  },
  {
    id: 'second-account',
    label: 'Second account',
    build: () =>
      buildExport({
        owner: 'frames.studio',
        ...generateLists({
          seed: 2,
          followerCount: 386,
          followingCount: 142,
          mutualCount: 108,
          pendingCount: 2,
        }),
      }),
  },
  {
    id: 'large',
    label: '100,000 followers',
    build: () =>
      buildExport({
        owner: 'frames.daily',
        ...generateLists({
          seed: 3,
          followerCount: 100_000,
          followingCount: 2400,
          mutualCount: 1650,
          pendingCount: 31,
        }),
      }),
  },
  {
    id: 'limited-range',
    label: 'Limited date range',
    build: () => buildExport({ exportedOn: FIRST_EXPORT_DATE, ...generateLimitedRange() }),
  },
  { id: 'html', label: 'HTML export', build: buildHtmlExport },
];
