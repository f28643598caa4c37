import { MS_PER_SECOND, SECONDS_PER_DAY } from '../constants/time';
import { toTimestamp } from '../utils/timestamps';
import { getTimestampsByUsername } from './accountList';

// Exports since December 2025 apply the date range only to followers.
const MAX_CUT_FOLLOWERS_AGE_DAYS = 1100;
const MIN_FOLLOWING_LEAD_DAYS = 180;
const MIN_EARLIER_FOLLOW_COUNT = 10;

// Earlier exports apply it to both lists, and its default is one year.
const MIN_ONE_YEAR_AGE_DAYS = 350;
const MAX_ONE_YEAR_AGE_DAYS = 370;

/** Returns the newest timestamp in any of `lists`, or null when no entry has a date. */
export function getNewestTimestamp(lists) {
  const timestamps = lists.map((list) => list?.newestTimestamp).filter(Boolean);
  return timestamps.length > 0 ? Math.max(...timestamps) : null;
}

/**
 * Returns the UTC date of `modifiedAt`, or null when the lists do not support it: some archivers
 * reset modification times. One day of tolerance covers the ZIP format's missing time zone.
 */
export function getPlausibleExportDate(modifiedAt, newestTimestamp) {
  const isPlausible =
    newestTimestamp !== null &&
    modifiedAt.getTime() / MS_PER_SECOND >= newestTimestamp - SECONDS_PER_DAY;
  return isPlausible ? modifiedAt.toISOString().split('T')[0] : null;
}

function countEntriesBefore(list, endTimestamp) {
  const timestamps = [...getTimestampsByUsername(list).values()];
  return timestamps.filter((timestamp) => timestamp !== null && timestamp < endTimestamp).length;
}

/** Infers whether the export was requested for less than "All time", which it does not record. */
export function detectLimitedDateRange({ followers, following, exportedOn, newestTimestamp }) {
  if (followers.oldestTimestamp === null || following.oldestTimestamp === null) return false;

  const referenceTimestamp = exportedOn === null ? newestTimestamp : toTimestamp(exportedOn);
  const getAgeDays = (list) => (referenceTimestamp - list.oldestTimestamp) / SECONDS_PER_DAY;
  const isOneYearOld = (list) =>
    getAgeDays(list) >= MIN_ONE_YEAR_AGE_DAYS && getAgeDays(list) <= MAX_ONE_YEAR_AGE_DAYS;

  const followersStart = followers.oldestTimestamp;
  const areFollowersCut =
    getAgeDays(followers) <= MAX_CUT_FOLLOWERS_AGE_DAYS &&
    followersStart - following.oldestTimestamp >= MIN_FOLLOWING_LEAD_DAYS * SECONDS_PER_DAY &&
    countEntriesBefore(following, followersStart) >= MIN_EARLIER_FOLLOW_COUNT;

  return areFollowersCut || (isOneYearOld(followers) && isOneYearOld(following));
}
