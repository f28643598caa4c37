import { getComparisonCounts, getRenames } from '../../database/comparison';
import { OTHER_OWNER, openTestDatabase } from './testDatabase';

const RENAME = { oldUsername: 'old', newUsername: 'new' };

async function findRenames(earlierLists, laterLists) {
  const { database, storeImportPair } = await openTestDatabase();
  return getRenames(database, ...(await storeImportPair(earlierLists, laterLists)));
}

test('refuses to compare imports of different owners', async () => {
  const { database, storeImport } = await openTestDatabase();
  const importPair = [await storeImport(), await storeImport({ ownerUsername: OTHER_OWNER })];
  await expect(getComparisonCounts(database, ...importPair)).rejects.toThrow('different owners');
});

describe('getRenames', () => {
  test.each(['followers', 'following'])(
    'pairs one removed and one added username of %s that share a timestamp',
    async (listName) => {
      const renames = await findRenames({ [listName]: { old: 10 } }, { [listName]: { new: 10 } });
      expect(renames).toEqual({
        followers: [],
        following: [],
        [listName]: [RENAME],
        all: [RENAME],
      });
    },
  );

  test('ignores an unchanged username with the same timestamp', async () => {
    const renames = await findRenames(
      { followers: { old: 10, unchanged: 10 } },
      { followers: { new: 10, unchanged: 10 } },
    );
    expect(renames.all).toEqual([RENAME]);
  });

  test('lists a rename in both lists once in `all`', async () => {
    const renames = await findRenames(
      { followers: { old: 10 }, following: { old: 20 } },
      { followers: { new: 10 }, following: { new: 20 } },
    );
    expect(renames.all).toEqual([RENAME]);
  });

  test.each([
    ['different timestamps', { followers: { old: 10 } }, { followers: { new: 11 } }],
    ['null timestamps', { followers: { old: null } }, { followers: { new: null } }],
    ['two removed usernames', { followers: { a: 10, b: 10 } }, { followers: { new: 10 } }],
    ['two added usernames', { followers: { old: 10 } }, { followers: { a: 10, b: 10 } }],
    ['different lists', { followers: { old: 10 } }, { following: { new: 10 } }],
  ])('finds no rename with %s', async (description, earlierLists, laterLists) => {
    expect((await findRenames(earlierLists, laterLists)).all).toEqual([]);
  });
});
