import { buildFiles, createAccount, getTimestampAtAge, parseFiles } from './fixtures';

describe('exportedOn', () => {
  // The newest default entry is from 2026-11-28T00:00Z, and files are modified at noon.
  const readExportDate = async (options) => (await parseFiles(buildFiles(), options)).exportedOn;

  test('is the date in the name', async () => {
    expect(await readExportDate({ modifiedOn: '2027-03-01' })).toBe('2026-12-08');
  });

  test.each(['Archive.zip', 'instagram-maya-2026-02-30-Ab3dEf9h.zip'])(
    'is the modification date for the name %s',
    async (fileName) => {
      expect(await readExportDate({ fileName, modifiedOn: '2026-12-01' })).toBe('2026-12-01');
    },
  );

  test('can be less than a day before the newest timestamp', async () => {
    expect(await readExportDate({ fileName: 'Archive.zip', modifiedOn: '2026-11-27' })).toBe(
      '2026-11-27',
    );
  });

  test('is null when the modification date is more than a day before the newest timestamp', async () => {
    expect(await readExportDate({ fileName: 'Archive.zip', modifiedOn: '2026-11-26' })).toBeNull();
  });
});

test('newestTimestamp covers all three lists', async () => {
  const { newestTimestamp } = await parseFiles(buildFiles({ pending: [createAccount('esme', 1)] }));
  expect(newestTimestamp).toBe(getTimestampAtAge(1));
});

describe('hasLimitedDateRange', () => {
  async function detect({ followerAge, followingAge, followCount }, options) {
    const files = buildFiles({
      followers: [createAccount('oldest', followerAge), createAccount('newest', 100)],
      following: Array.from({ length: followCount }, (_, index) =>
        createAccount(`user${index}`, followingAge),
      ),
      pending: [],
    });
    return (await parseFiles(files, options)).hasLimitedDateRange;
  }

  test.each`
    followerAge | followingAge | followCount | expected
    ${1100}     | ${1280}      | ${10}       | ${true}
    ${1101}     | ${2000}      | ${10}       | ${false}
    ${1100}     | ${1279}      | ${10}       | ${false}
    ${1100}     | ${1280}      | ${9}        | ${false}
    ${350}      | ${370}       | ${1}        | ${true}
    ${349}      | ${360}       | ${1}        | ${false}
    ${360}      | ${371}       | ${1}        | ${false}
    ${360}      | ${360}       | ${0}        | ${false}
  `(
    'is $expected for followers from $followerAge days ago and $followCount follows from $followingAge days ago',
    async ({ expected, ...ages }) => {
      expect(await detect(ages)).toBe(expected);
    },
  );

  test('measures from the newest timestamp when the export date is unknown', async () => {
    const options = { fileName: 'Archive.zip', modifiedOn: '1980-01-01' };
    expect(await detect({ followerAge: 460, followingAge: 460, followCount: 1 }, options)).toBe(
      true,
    );
  });

  test('is false when no follower has a date', async () => {
    const files = buildFiles({ followers: [{ username: 'ada', timestamp: null }] });
    expect((await parseFiles(files)).hasLimitedDateRange).toBe(false);
  });
});
