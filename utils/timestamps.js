import { MS_PER_SECOND } from '../constants/time';

/** Converts epoch seconds to an ISO datetime in UTC. Null stays null. */
export function toIsoDateTime(timestamp) {
  return timestamp === null ? null : new Date(timestamp * MS_PER_SECOND).toISOString();
}

/** Converts an ISO date or datetime to whole epoch seconds. */
export function toTimestamp(isoDate) {
  return Math.floor(Date.parse(isoDate) / MS_PER_SECOND);
}
