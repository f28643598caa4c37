import { MONTHS_PER_YEAR } from '../constants/time';
import { getMonthIndex } from './duration';

const MONTHS_PER_PERIOD = { month: 1, year: MONTHS_PER_YEAR };
const SCALE_SECTION_COUNT = 4;
const SCALE_STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/**
 * Sums `monthCounts` (oldest first) into consecutive periods of `grouping`, 'month' or 'year',
 * from the first dated follower to the last. A period without followers has a count of 0.
 */
export function groupIntoPeriods(monthCounts, grouping) {
  if (monthCounts.length === 0) return [];
  const periodLength = MONTHS_PER_PERIOD[grouping];
  const getPeriodIndex = ({ month }) =>
    Math.floor(getMonthIndex(new Date(`${month}-01`)) / periodLength);
  const firstIndex = getPeriodIndex(monthCounts[0]);
  const lastIndex = getPeriodIndex(monthCounts[monthCounts.length - 1]);

  const periods = Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => {
    const monthIndex = (firstIndex + offset) * periodLength;
    const startDate = new Date(
      Date.UTC(Math.floor(monthIndex / MONTHS_PER_YEAR), monthIndex % MONTHS_PER_YEAR),
    );
    return { startsAt: startDate.toISOString(), followerCount: 0 };
  });
  for (const monthCount of monthCounts) {
    periods[getPeriodIndex(monthCount) - firstIndex].followerCount += monthCount.followerCount;
  }
  return periods;
}

/** Returns the period with the most followers; the latest one on a tie. */
export function getLargestPeriod(periods) {
  return periods.reduce((largest, period) =>
    period.followerCount >= largest.followerCount ? period : largest,
  );
}

/** Returns an axis that reaches `maxCount` in round, whole-number steps. */
export function getChartScale(maxCount) {
  const minimumStep = Math.max(1, maxCount / SCALE_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = SCALE_STEP_FACTORS.map((factor) => factor * magnitude).find(
    (candidate) => Number.isInteger(candidate) && candidate >= minimumStep,
  );
  return { step, sectionCount: Math.max(1, Math.ceil(maxCount / step)) };
}
