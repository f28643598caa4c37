import { toTimestamp } from '../../utils/timestamps';

// Each fixture is the options of buildExport.

export const OWNER = 'maya.frames';
export const OTHER_OWNER = 'frames.studio';

/** Converts `{ username: isoDate | null }` to the accounts of one list. */
export function toAccounts(datesByUsername) {
  return Object.entries(datesByUsername).map(([username, isoDate]) => ({
    username,
    timestamp: isoDate && toTimestamp(isoDate),
  }));
}

/** Returns `prefix.001`, `prefix.002` and so on, newest first, a minute apart. */
export function createAccounts(prefix, count, newestDate = '2022-06-15T12:00:00Z') {
  return Array.from({ length: count }, (_, index) => ({
    username: `${prefix}.${String(index + 1).padStart(3, '0')}`,
    timestamp: toTimestamp(newestDate) - index * 60,
  }));
}

export const createUsernames = (prefix, count) =>
  createAccounts(prefix, count).map(({ username }) => username);

/** Returns an export that names its owner. Its non-followers are `account.001` and so on. */
export function createExport({ nonFollowerCount = 2, mutualCount = 1, ...options } = {}) {
  const mutuals = createAccounts('mutual', mutualCount);
  return {
    owner: OWNER,
    exportedOn: '2026-03-01',
    includeProfile: true,
    followers: mutuals,
    following: [...mutuals, ...createAccounts('account', nonFollowerCount)],
    ...options,
  };
}

export const OTHER_OWNER_EXPORT = createExport({
  owner: OTHER_OWNER,
  exportedOn: '2026-02-15',
  following: createAccounts('studio', 3),
});

/** Its followers start on Jun 15, 2025, years after the accounts that it follows. */
export const LIMITED_RANGE_EXPORT = createExport({
  followers: toAccounts({ 'recent.follower': '2025-06-15' }),
  following: createAccounts('account', 10),
});

// From January to February, each comparison set has one account of its own. `late.mutual` is also
// a new follower.
export const JANUARY_EXPORT = createExport({
  exportedOn: '2026-01-05',
  followers: toAccounts({ 'steady.mutual': '2020-01-01', 'lost.follower': '2021-01-01' }),
  following: toAccounts({
    'steady.mutual': '2020-01-02',
    'late.mutual': '2021-02-01',
    'unfollowed.account': '2021-03-01',
    'non.follower': '2021-04-01',
  }),
});

export const FEBRUARY_EXPORT = createExport({
  exportedOn: '2026-02-05',
  followers: toAccounts({
    'steady.mutual': '2020-01-01',
    'late.mutual': '2026-01-20',
    'new.follower': '2026-01-25',
  }),
  following: toAccounts({
    'steady.mutual': '2020-01-02',
    'late.mutual': '2021-02-01',
    'non.follower': '2021-04-01',
  }),
});

/** The lists of FEBRUARY_EXPORT, exported a month later. */
export const UNCHANGED_MARCH_EXPORT = { ...FEBRUARY_EXPORT, exportedOn: '2026-03-05' };
