import { getFollowerCountsByMonth } from '../../database/followerMonths';
import { toTimestamp } from '../../utils/timestamps';
import { checkProperty, listsArbitrary } from './arbitraries';
import { openTestDatabase } from './testDatabase';

test('month counts sum to the number of dated followers', () =>
  checkProperty({ lists: listsArbitrary }, async ({ database, storeImport }, { lists }) => {
    const { key } = await storeImport(lists);

    const months = await getFollowerCountsByMonth(database, key);

    expect(months.reduce((sum, { followerCount }) => sum + followerCount, 0)).toBe(
      Object.values(lists.followers).filter((timestamp) => timestamp !== null).length,
    );
  }));

test('groups by UTC month, oldest first', async () => {
  const { database, storeImport } = await openTestDatabase();
  const { key } = await storeImport({
    followers: {
      a: toTimestamp('2024-01-31T23:59:59Z'),
      b: toTimestamp('2024-01-01T00:00:00Z'),
      c: toTimestamp('2023-12-31T23:59:59Z'),
    },
  });

  expect(await getFollowerCountsByMonth(database, key)).toEqual([
    { month: '2023-12', followerCount: 1 },
    { month: '2024-01', followerCount: 2 },
  ]);
});
