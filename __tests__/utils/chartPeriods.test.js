import * as fc from 'fast-check';
import { getChartScale, getLargestPeriod, groupIntoPeriods } from '../../utils/chartPeriods';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const sumCounts = (rows) => rows.reduce((sum, { followerCount }) => sum + followerCount, 0);

const monthCountsArbitrary = fc
  .uniqueArray(
    fc.record({
      month: fc
        .date({ min: new Date('2010-01-01'), max: new Date('2030-01-01'), noInvalidDate: true })
        .map((date) => date.toISOString().slice(0, 7)),
      followerCount: fc.integer({ min: 1, max: 100_000 }),
    }),
    { selector: ({ month }) => month },
  )
  .map((rows) => rows.sort((left, right) => Date.parse(left.month) - Date.parse(right.month)));

describe('groupIntoPeriods', () => {
  test('fills an empty month across a year boundary with zero', () => {
    const monthCounts = [
      { month: '2021-12', followerCount: 2 },
      { month: '2022-02', followerCount: 5 },
    ];
    expect(groupIntoPeriods(monthCounts, 'month')).toEqual([
      { startsAt: '2021-12-01T00:00:00.000Z', followerCount: 2 },
      { startsAt: '2022-01-01T00:00:00.000Z', followerCount: 0 },
      { startsAt: '2022-02-01T00:00:00.000Z', followerCount: 5 },
    ]);
  });

  test('groups by calendar year, with an empty year as zero', () => {
    const monthCounts = [
      { month: '2021-01', followerCount: 1 },
      { month: '2021-12', followerCount: 2 },
      { month: '2023-01', followerCount: 5 },
    ];
    expect(groupIntoPeriods(monthCounts, 'year')).toEqual([
      { startsAt: '2021-01-01T00:00:00.000Z', followerCount: 3 },
      { startsAt: '2022-01-01T00:00:00.000Z', followerCount: 0 },
      { startsAt: '2023-01-01T00:00:00.000Z', followerCount: 5 },
    ]);
  });

  test.each(['month', 'year'])('%s bars sum to the dated follower count', (grouping) => {
    fc.assert(
      fc.property(monthCountsArbitrary, (monthCounts) => {
        expect(sumCounts(groupIntoPeriods(monthCounts, grouping))).toBe(sumCounts(monthCounts));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('getLargestPeriod prefers the latest period on a tie', () => {
  const periods = [5, 1, 5, 2].map((followerCount) => ({ followerCount }));
  expect(getLargestPeriod(periods)).toBe(periods[2]);
});

describe('getChartScale', () => {
  test.each([
    [0, { step: 1, sectionCount: 1 }],
    [5, { step: 2, sectionCount: 3 }],
    [57, { step: 15, sectionCount: 4 }],
    [1000, { step: 250, sectionCount: 4 }],
  ])('for a maximum of %i is %j', (maxCount, expected) => {
    expect(getChartScale(maxCount)).toEqual(expected);
  });

  test('reaches the maximum in at most four whole-number steps, with no empty section', () => {
    const maxCountArbitrary = fc.oneof(
      ...[50, 5000, 5e6].map((max) => fc.integer({ min: 1, max })),
    );
    fc.assert(
      fc.property(maxCountArbitrary, (maxCount) => {
        const { step, sectionCount } = getChartScale(maxCount);
        expect(Number.isInteger(step)).toBe(true);
        expect(sectionCount).toBeLessThanOrEqual(4);
        expect(step * sectionCount).toBeGreaterThanOrEqual(maxCount);
        expect(step * (sectionCount - 1)).toBeLessThan(maxCount);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
