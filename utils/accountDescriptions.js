import { formatDuration } from './duration';
import { formatLocalDate, formatUtcDate } from './format';
import { getDisplayName } from './usernames';

// Each function returns the text under a username, for an account from getAccountPage.

const NO_DATE = 'No date in your file';

function describeDate(prefix, isoDate) {
  return isoDate ? `${prefix} ${formatUtcDate(isoDate)}` : NO_DATE;
}

export function describeFollowedAccount(account) {
  return describeDate('You followed', account.listedAt);
}

export function describeFollower(account) {
  return describeDate('Followed you', account.listedAt);
}

export function describeHiddenAccount(account) {
  return `Hidden ${formatLocalDate(account.listedAt)}`;
}

export function describePendingRequest(account, snapshotDate) {
  if (!account.listedAt) return NO_DATE;
  const age = formatDuration(account.listedAt, snapshotDate);
  return `${describeDate('Sent', account.listedAt)} · ${age}`;
}

function describeFollowOrder({ followedYouAt, youFollowedAt }) {
  if (followedYouAt === youFollowedAt) return 'Followed together';
  return followedYouAt < youFollowedAt ? 'They followed first' : 'You followed first';
}

export function describeMutual(account) {
  const { listedAt, followedYouAt, youFollowedAt } = account;
  if (listedAt) return `${describeDate('Since', listedAt)} · ${describeFollowOrder(account)}`;
  if (followedYouAt) return `${describeDate('Followed you', followedYouAt)} · Your date is missing`;
  if (youFollowedAt)
    return `${describeDate('You followed', youFollowedAt)} · Their date is missing`;
  return NO_DATE;
}

/**
 * Returns `describeAccount` for one comparison set. `renames` is the result of getRenames; a
 * rename label replaces the date, because it explains why the row is in the set.
 */
export function createChangeDescriber(setName, renames) {
  const isFollowingList = setName === 'unfollowedByYou';
  const listRenames = isFollowingList ? renames.following : renames.followers;
  const renameLabels = new Map(
    listRenames.flatMap(({ oldUsername, newUsername }) => [
      [oldUsername, `Probably renamed to ${getDisplayName(newUsername)}`],
      [newUsername, `Probably was ${getDisplayName(oldUsername)}`],
    ]),
  );

  return (account) => {
    if (renameLabels.has(account.username)) return renameLabels.get(account.username);
    if (isFollowingList) return describeFollowedAccount(account);
    return `${describeFollower(account)}${account.isFollowedByYou ? ' · You follow them' : ''}`;
  };
}
