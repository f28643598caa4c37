import {
  formatCompactCount,
  formatCount,
  formatLocalDate,
  formatLocalTime,
  formatQuantity,
  formatPercentage,
  formatUtcDate,
  formatUtcMonthAndYear,
} from '../../utils/format';

// Dec 31, 2025, 5:30 PM in the time zone of setupLocale.js.
const NEW_YEAR_IN_UTC = '2026-01-01T01:30:00.000Z';

test('a date from an export is formatted in UTC', () => {
  expect(formatUtcDate(NEW_YEAR_IN_UTC)).toBe('Jan 1, 2026');
  expect(formatUtcMonthAndYear(NEW_YEAR_IN_UTC)).toBe('January 2026');
});

test("an event on the phone is formatted in the phone's time zone", () => {
  expect(formatLocalDate(NEW_YEAR_IN_UTC)).toBe('Dec 31, 2025');
  expect(formatLocalTime(NEW_YEAR_IN_UTC)).toMatch(/^5:30\sPM$/);
});

test('formatCount groups digits', () => {
  expect(formatCount(1_234_567)).toBe('1,234,567');
});

describe('formatQuantity', () => {
  test.each([
    [0, '0 accounts'],
    [1, '1 account'],
    [1200, '1,200 accounts'],
  ])('formats %i as "%s"', (count, expected) => {
    expect(formatQuantity(count, 'account')).toBe(expected);
  });

  test('accepts an irregular plural', () => {
    expect(formatQuantity(2, 'match', 'matches')).toBe('2 matches');
  });
});

test.each([
  [0, 0, '0%'],
  [0, 1000, '0%'],
  [1, 1000, '<1%'],
  [1, 3, '33%'],
  [999, 1000, '>99%'],
  [1000, 1000, '100%'],
])('formatPercentage formats %i of %i as "%s"', (part, total, expected) => {
  expect(formatPercentage(part, total)).toBe(expected);
});

test.each([
  [9999, '9,999'],
  [10_000, '10K'],
  [999_499, '999K'],
  [999_500, '1M'],
  [1_250_000, '1.3M'],
])('formatCompactCount formats %i as "%s"', (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});
