import { formatDuration } from '../../utils/duration';

test.each([
  ['2026-01-05T01:00:00Z', '2026-01-05T23:00:00Z', 'less than a day'],
  ['2026-01-05T23:00:00Z', '2026-01-06T01:00:00Z', '1 day'],
  ['2026-01-05', '2026-02-04', '30 days'],
  ['2026-01-05', '2026-02-05', '1 month'],
  ['2025-01-05', '2026-01-04', '11 months'],
  ['2025-01-05', '2026-01-05', '1 year'],
  ['2019-06-30', '2026-06-29', '6 years'],
  ['2024-02-29', '2025-03-01', '1 year'],
])('the span from %s to %s is "%s"', (startDate, endDate, expected) => {
  expect(formatDuration(startDate, endDate)).toBe(expected);
});

test('a start after the end is not a negative duration', () => {
  expect(formatDuration('2026-02-01T03:00:00Z', '2026-01-31')).toBe('less than a day');
});
