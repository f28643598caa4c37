import { MONTHS_PER_YEAR, MS_PER_DAY } from '../constants/time';
import { formatQuantity } from './format';

/** Counts months since year 0, in UTC. */
export function getMonthIndex(date) {
  return date.getUTCFullYear() * MONTHS_PER_YEAR + date.getUTCMonth();
}

const getDayIndex = (date) => Math.floor(date.getTime() / MS_PER_DAY);

/** Formats the span between two UTC calendar dates in its largest whole unit. */
export function formatDuration(startIsoDate, endIsoDate) {
  const start = new Date(startIsoDate);
  const end = new Date(endIsoDate);
  const isLastMonthIncomplete = end.getUTCDate() < start.getUTCDate();
  const monthCount = getMonthIndex(end) - getMonthIndex(start) - (isLastMonthIncomplete ? 1 : 0);
  const dayCount = getDayIndex(end) - getDayIndex(start);

  if (monthCount >= MONTHS_PER_YEAR) {
    return formatQuantity(Math.floor(monthCount / MONTHS_PER_YEAR), 'year');
  }
  if (monthCount >= 1) return formatQuantity(monthCount, 'month');
  return dayCount >= 1 ? formatQuantity(dayCount, 'day') : 'less than a day';
}
