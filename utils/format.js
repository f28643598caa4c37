// An undefined locale is the phone's. Formatters are reused because Hermes builds them natively,
// which is slow enough to drop frames in a list.
const COUNT_FORMAT = new Intl.NumberFormat();
const PERCENT_FORMAT = new Intl.NumberFormat(undefined, { style: 'percent' });

function createDateFormatter(options) {
  const dateFormat = new Intl.DateTimeFormat(undefined, options);
  return (date) => dateFormat.format(new Date(date));
}

const FULL_DATE = { year: 'numeric', month: 'short', day: 'numeric' };
const UTC = { timeZone: 'UTC' };
// The chart's periods are Gregorian months, also where the phone uses another calendar.
const UTC_PERIOD = { ...UTC, calendar: 'gregory' };

/** For dates that come from an export: follow dates and the export date. */
export const formatUtcDate = createDateFormatter({ ...FULL_DATE, ...UTC });
export const formatUtcDay = createDateFormatter({ month: 'short', day: 'numeric', ...UTC });
export const formatUtcMonth = createDateFormatter({ month: 'short', ...UTC_PERIOD });
export const formatUtcYear = createDateFormatter({ year: 'numeric', ...UTC_PERIOD });
export const formatUtcMonthAndYear = createDateFormatter({
  year: 'numeric',
  month: 'long',
  ...UTC_PERIOD,
});

/** For events on this phone: an import, a reminder, a renewal. */
export const formatLocalDate = createDateFormatter(FULL_DATE);
export const formatLocalTime = createDateFormatter({ hour: 'numeric', minute: '2-digit' });

export function formatCount(count) {
  return COUNT_FORMAT.format(count);
}

export function selectPlural(count, singular, plural = `${singular}s`) {
  return count === 1 ? singular : plural;
}

/** Formats `count` with its noun, as in "1 account" and "1,200 accounts". */
export function formatQuantity(count, singular, plural) {
  return `${formatCount(count)} ${selectPlural(count, singular, plural)}`;
}

/** Formats `part` of `total` as a whole percentage that is 0% or 100% only when exactly so. */
export function formatPercentage(part, total) {
  const ratio = total === 0 ? 0 : part / total;
  if (ratio > 0 && ratio < 0.01) return `<${PERCENT_FORMAT.format(0.01)}`;
  if (ratio > 0.99 && ratio < 1) return `>${PERCENT_FORMAT.format(0.99)}`;
  return PERCENT_FORMAT.format(ratio);
}

/** Formats `count` in about four characters. Hermes on iOS lacks Intl's compact notation. */
export function formatCompactCount(count) {
  if (count < 10_000) return formatCount(count);
  if (count < 999_500) return `${formatCount(Math.round(count / 1000))}K`;
  return `${formatCount(Math.round(count / 100_000) / 10)}M`;
}
