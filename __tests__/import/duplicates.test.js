import { buildZip } from '../../dev/exports/buildExport';
import { buildFiles, createAccount, LISTS, PENDING_PATH } from '../parser/fixtures';
import { buildDefaultExport, createImportHarness } from './importHarness';

const [NEWEST_FOLLOWER, ...OLDER_FOLLOWERS] = LISTS.followers;

const shiftNewestTimestamp = (seconds) => ({
  followers: [
    { ...NEWEST_FOLLOWER, timestamp: NEWEST_FOLLOWER.timestamp + seconds },
    ...OLDER_FOLLOWERS,
  ],
});

async function importPair(firstFile, secondFile) {
  const harness = await createImportHarness();
  const firstResult = await harness.importFile(await firstFile);
  const secondResult = await harness.importFile(await secondFile, {
    requestOwner: async ({ suggestedUsername }) => suggestedUsername ?? 'maya.frames',
  });
  return { ...harness, firstResult, secondResult };
}

test('a duplicate resolves to the existing import', async () => {
  const { firstResult, secondResult } = await importPair(
    buildDefaultExport(),
    buildDefaultExport(),
  );
  expect(secondResult).toEqual({ ...firstResult, status: 'duplicate' });
});

test('a duplicate leaves no import row', async () => {
  const { getImportRows } = await importPair(buildDefaultExport(), buildDefaultExport());
  expect(await getImportRows()).toEqual([{ status: 'ready', error_code: null }]);
});

test('a duplicate changes no data', async () => {
  const { importFile, getUserData } = await importPair(
    buildDefaultExport(),
    buildDefaultExport({ owner: 'frames.studio' }),
  );
  const expectedData = await getUserData();
  await importFile(await buildDefaultExport());
  expect(await getUserData()).toEqual(expectedData);
});

test.each([
  ['other compression', 'duplicate', { compression: 'DEFLATE' }],
  ['an export date one day later', 'duplicate', { exportedOn: '2026-12-09' }],
  ['an export date two days later', 'ready', { exportedOn: '2026-12-10' }],
  ['a newest timestamp 60 seconds later', 'duplicate', shiftNewestTimestamp(60)],
  ['a newest timestamp 61 seconds later', 'ready', shiftNewestTimestamp(61)],
  ['another owner', 'ready', { owner: 'frames.studio' }],
  ['one follower fewer', 'ready', { followers: LISTS.followers.slice(0, 2) }],
  [
    'another follower',
    'ready',
    { followers: [...LISTS.followers.slice(0, 2), createAccount('zoe')] },
  ],
  ['another follow', 'ready', { following: [LISTS.following[0], createAccount('zoe')] }],
  ['another pending request', 'ready', { pending: [createAccount('zoe')] }],
])('a second export with %s is %s', async (description, expectedStatus, options) => {
  const { secondResult } = await importPair(buildDefaultExport(), buildDefaultExport(options));
  expect(secondResult.status).toBe(expectedStatus);
});

test('an unknown export date does not count as different', async () => {
  const bytes = await buildZip(buildFiles(), { modifiedOn: '1980-01-01' });
  const { secondResult } = await importPair(buildDefaultExport(), { name: 'Archive.zip', bytes });
  expect(secondResult.status).toBe('duplicate');
});

test('an export with no dates and an unrecognized pending file is its own duplicate', async () => {
  const pickedFile = buildDefaultExport({
    followers: [{ username: 'ada', timestamp: null }],
    following: [],
    extraFiles: { [PENDING_PATH]: '{' },
  });
  expect((await importPair(pickedFile, pickedFile)).secondResult.status).toBe('duplicate');
});

test('concurrent imports of one file store it once', async () => {
  const { importFile } = await createImportHarness();
  const pickedFile = await buildDefaultExport();
  const results = await Promise.all([importFile(pickedFile), importFile(pickedFile)]);
  expect(results.map(({ status }) => status).sort()).toEqual(['duplicate', 'ready']);
});
