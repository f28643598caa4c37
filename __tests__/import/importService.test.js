import { MAX_ARCHIVE_BYTES } from '../../constants/importLimits';
import { getSettings } from '../../database/settings';
import { buildHtmlExport } from '../../dev/exports/buildExport';
import { memoryFiles } from '../../dev/exports/memoryFiles';
import { toIsoDateTime } from '../../utils/timestamps';
import {
  createAccount,
  EXPORT_FILE_NAME,
  FOLLOWING_PATH,
  getTimestampAtAge,
  PENDING_PATH,
} from '../parser/fixtures';
import { buildDefaultExport, buildLimitedExport, createImportHarness } from './importHarness';

const getDateAtAge = (ageDays) => toIsoDateTime(getTimestampAtAge(ageDays));

async function importOnce(pickedFile, { files, ...options } = {}) {
  const harness = await createImportHarness({ files });
  const result = await harness.importFile(await pickedFile, options);
  return { ...harness, result, storedImport: await harness.getLatestImport() };
}

describe('a successful import', () => {
  test('stores the summary under the returned id', async () => {
    const { result, storedImport } = await importOnce(buildDefaultExport());
    expect(storedImport).toMatchObject({
      id: result.importId,
      ownerUsername: 'maya.frames',
      sourceFileName: EXPORT_FILE_NAME,
      exportedOn: '2026-12-08',
      newestTimestamp: getDateAtAge(10),
      hasLimitedDateRange: false,
      followerCount: 3,
      followingCount: 2,
      pendingCount: 1,
      mutualCount: 1,
      earliestFollower: { username: 'cleo', followedAt: getDateAtAge(2000) },
    });
  });

  test('selects its owner', async () => {
    const { database } = await importOnce(buildDefaultExport({ owner: 'frames.studio' }));
    expect((await getSettings(database)).selectedOwner).toBe('frames.studio');
  });

  test('reports the stages in order, with file counts while parsing', async () => {
    const onProgress = jest.fn();
    await importOnce(buildDefaultExport(), { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([
      { stage: 'unzipping' },
      { stage: 'finding' },
      ...[0, 1, 2, 3].map((completedCount) => ({
        stage: 'parsing',
        completedCount,
        totalCount: 3,
      })),
      { stage: 'saving' },
    ]);
  });

  test('stores lists that span several batches and parts', async () => {
    const followers = Array.from({ length: 5001 }, (_, index) => createAccount(`user${index}`));
    const { storedImport } = await importOnce(
      buildDefaultExport({ followers, followersPerPart: 4500 }),
    );
    expect(storedImport.followerCount).toBe(5001);
  });

  test('stores a username that repeats across parts once, with its first date', async () => {
    const followers = [
      { username: 'ada', timestamp: null },
      createAccount('Ada', 1500),
      createAccount(' ADA', 1600),
    ];
    const { storedImport } = await importOnce(
      buildDefaultExport({ followers, followersPerPart: 2 }),
    );
    expect(storedImport).toMatchObject({
      followerCount: 1,
      earliestFollower: { username: 'ada', followedAt: getDateAtAge(1500) },
    });
  });

  test.each(['007', '1e5', '__proto__', '__deleted__bhiebeaeqzkxwmtra', 'a"b\\c'])(
    'stores the username %s unchanged',
    async (username) => {
      const { storedImport } = await importOnce(
        buildDefaultExport({ followers: [createAccount(username)] }),
      );
      expect(storedImport.earliestFollower.username).toBe(username);
    },
  );

  test('breaks a tie for the earliest follower by username', async () => {
    const followers = ['zoe', 'abel', 'mira'].map((username) => createAccount(username));
    const { storedImport } = await importOnce(buildDefaultExport({ followers }));
    expect(storedImport.earliestFollower.username).toBe('abel');
  });

  test('has no earliest follower when no follower has a date', async () => {
    const { storedImport } = await importOnce(
      buildDefaultExport({ followers: [{ username: 'ada', timestamp: null }] }),
    );
    expect(storedImport.earliestFollower).toBeNull();
  });

  test.each([
    ['0 when the file is absent', { pending: [] }, 0],
    ['null when the file is unrecognized', { extraFiles: { [PENDING_PATH]: [{ id: 1 }] } }, null],
  ])('has a pendingCount of %s', async (description, options, expectedCount) => {
    const { storedImport } = await importOnce(buildDefaultExport(options));
    expect(storedImport.pendingCount).toBe(expectedCount);
  });
});

describe('the owner question', () => {
  test('suggests the username in the file name', async () => {
    const requestOwner = jest.fn(async () => 'typed.name');
    await importOnce(buildDefaultExport(), { requestOwner });
    expect(requestOwner).toHaveBeenCalledWith({ suggestedUsername: 'maya.frames' });
  });

  test('decides the owner', async () => {
    const { result } = await importOnce(buildDefaultExport(), {
      requestOwner: async () => 'typed.name',
    });
    expect(result).toMatchObject({ status: 'ready', ownerUsername: 'typed.name' });
  });

  test('is skipped when the profile names the owner', async () => {
    const { result } = await importOnce(buildDefaultExport({ includeProfile: true }), {
      requestOwner: async () => null,
    });
    expect(result).toMatchObject({ status: 'ready', ownerUsername: 'maya.frames' });
  });
});

describe('the date range question', () => {
  test('precedes the owner question, with the date of the oldest follower', async () => {
    const answerQuestion = jest.fn().mockResolvedValueOnce(true).mockResolvedValueOnce('maya');
    await importOnce(buildLimitedExport(), {
      confirmLimitedDateRange: answerQuestion,
      requestOwner: answerQuestion,
    });
    expect(answerQuestion.mock.calls.flat()).toEqual([
      { followersStartAt: getDateAtAge(360) },
      { suggestedUsername: 'maya.frames' },
    ]);
  });

  test('marks the import as limited when confirmed', async () => {
    expect((await importOnce(buildLimitedExport())).storedImport.hasLimitedDateRange).toBe(true);
  });

  test('is skipped for a complete export', async () => {
    const { result } = await importOnce(buildDefaultExport(), {
      confirmLimitedDateRange: async () => false,
    });
    expect(result.status).toBe('ready');
  });
});

describe('a failed import', () => {
  test('keeps a failed row with its error code', async () => {
    const { getImportRows } = await importOnce(buildHtmlExport());
    expect(await getImportRows()).toEqual([{ status: 'failed', error_code: 'HTML_EXPORT' }]);
  });

  test('names the list that is unrecognized', async () => {
    const { result } = await importOnce(
      buildDefaultExport({ extraFiles: { [FOLLOWING_PATH]: '{' } }),
    );
    expect(result).toEqual({
      status: 'failed',
      errorCode: 'FORMAT_UNRECOGNIZED',
      listName: 'following',
    });
  });
});

describe('the picked file', () => {
  const DAMAGED = { status: 'failed', errorCode: 'ARCHIVE_DAMAGED', listName: null };
  const throwIoError = () => {
    throw new Error('I/O error');
  };

  function importWithFile(getOverrides) {
    const openFile = async (pickedFile) => {
      const file = memoryFiles.openFile(pickedFile);
      return { ...file, ...getOverrides(file) };
    };
    return importOnce(buildDefaultExport(), { files: { openFile } });
  }

  test('is refused before any read when it exceeds the limit', async () => {
    const { result } = await importWithFile(() => ({
      size: MAX_ARCHIVE_BYTES + 1,
      readBytes: throwIoError,
    }));
    expect(result).toEqual({
      status: 'failed',
      errorCode: 'FILE_TOO_LARGE',
      listName: null,
      limitBytes: MAX_ARCHIVE_BYTES,
    });
  });

  test('can arrive in short asynchronous reads', async () => {
    const { result } = await importWithFile((file) => ({
      readBytes: async (length) => file.readBytes(Math.min(length, 7)),
    }));
    expect(result.status).toBe('ready');
  });

  test('is damaged when it ends before its size', async () => {
    expect((await importWithFile((file) => ({ size: file.size + 1 }))).result).toEqual(DAMAGED);
  });

  test('is damaged when it cannot be opened', async () => {
    expect((await importWithFile(throwIoError)).result).toEqual(DAMAGED);
  });

  test('is closed after a read error', async () => {
    const close = jest.fn();
    await importWithFile(() => ({ readBytes: throwIoError, close }));
    expect(close).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a success', buildDefaultExport, {}],
    ['a failure', buildHtmlExport, {}],
    ['a cancellation', buildDefaultExport, { requestOwner: async () => null }],
  ])('is deleted after %s', async (description, buildFile, options) => {
    const deletePickedFile = jest.fn();
    const pickedFile = await buildFile();
    await importOnce(pickedFile, { ...options, files: { deletePickedFile } });
    expect(deletePickedFile.mock.calls).toEqual([[pickedFile]]);
  });

  test('does not change the result when its deletion fails', async () => {
    const { result } = await importOnce(buildDefaultExport(), {
      files: { deletePickedFile: throwIoError },
    });
    expect(result.status).toBe('ready');
  });
});
