import CRC32 from 'crc-32';
import JSZip from 'jszip/dist/jszip';

import { MAX_ENTRY_BYTES, MAX_TOTAL_ENTRY_BYTES } from '../../constants/importLimits';
import { buildZip, LISTS_DIRECTORY } from '../../dev/exports/buildExport';
import { listArchiveEntries, readEntryText } from '../../parser/archive';
import { createScheduler } from '../../utils/scheduler';
import {
  buildFiles,
  createAccount,
  FOLLOWERS_PATH,
  parseBytes,
  parseFiles,
  parseWithFiles,
  PENDING_PATH,
} from './fixtures';
import { addZip64EndRecords, overwriteFirst, setCentralFields } from './zipEditing';

const DAMAGED = { code: 'ARCHIVE_DAMAGED' };
const DOS_DIRECTORY_ATTRIBUTE = 0x10;
const ENCRYPTED_FLAG = 1;

const buildDefaultZip = (options) => buildZip(buildFiles(), options);

describe('ZIP variants', () => {
  test.each([
    ['deflated entries', () => buildDefaultZip({ compression: 'DEFLATE' })],
    ['data descriptors', () => buildDefaultZip({ compression: 'DEFLATE', streamFiles: true })],
    ['a comment of the maximum length', () => buildDefaultZip({ comment: 'c'.repeat(65_535) })],
    [
      'ZIP64 end records',
      async () => addZip64EndRecords(await buildDefaultZip(), { isRequired: true }),
    ],
    [
      'ZIP64 end records that its size does not require',
      async () => addZip64EndRecords(await buildDefaultZip(), { isRequired: false }),
    ],
    [
      'backslashes in only one copy of a name',
      async () => overwriteFirst(await buildDefaultZip(), 'connections/', 'connections\\'),
    ],
    [
      'damage in a file that is not read',
      async () =>
        overwriteFirst(await buildZip({ ...buildFiles(), 'a.jpg': 'pixels' }), 'pixels', 'pixelz'),
    ],
  ])('reads an archive with %s', async (description, buildBytes) => {
    expect(await parseBytes(await buildBytes())).toEqual(await parseWithFiles({}));
  });

  test('reads an archive with 50,000 entries', async () => {
    const mediaFiles = Object.fromEntries(
      Array.from({ length: 50_000 }, (_, index) => [`media/${index}.jpg`, '']),
    );
    expect(await parseWithFiles(mediaFiles)).toEqual(await parseWithFiles({}));
  });
});

describe('damage', () => {
  test.each([
    ['no bytes', () => new Uint8Array()],
    ['text instead of a ZIP', () => new TextEncoder().encode('[{"title":""}]')],
    ['a truncated end', (bytes) => bytes.subarray(0, -30)],
    ['a changed username', (bytes) => overwriteFirst(bytes, '"cleo"', '"clea"')],
    ['a changed pending request', (bytes) => overwriteFirst(bytes, '"esme"', '"esma"')],
    ['a changed entry name', (bytes) => overwriteFirst(bytes, 'pending_', 'pendinq_')],
  ])('refuses a file with %s', async (description, damageBytes) => {
    await expect(parseBytes(damageBytes(await buildDefaultZip()))).rejects.toMatchObject(DAMAGED);
  });

  test.each([
    { signature: 0 },
    { flags: ENCRYPTED_FLAG },
    { compressionMethod: 99 },
    { uncompressedSize: 0 },
    { uncompressedSize: 10 },
    { uncompressedSize: 100_000 },
    { externalAttributes: DOS_DIRECTORY_ATTRIBUTE },
  ])('refuses an optional file whose directory record has %j', async (fields) => {
    const bytes = setCentralFields(await buildDefaultZip(), PENDING_PATH, fields);
    await expect(parseBytes(bytes)).rejects.toMatchObject(DAMAGED);
  });

  test('keeps the path of a damaged entry out of the error', async () => {
    const bytes = await buildZip({ 'mira.k/a.txt': 'text' });
    setCentralFields(bytes, 'mira.k/a.txt', { compressionMethod: 99 });
    await expect(parseBytes(bytes)).rejects.toMatchObject({
      message: expect.not.stringContaining('mira'),
    });
  });
});

describe('size limits', () => {
  test.each([MAX_ENTRY_BYTES + 1, 0xf0_00_00_00])(
    'refuses a list that declares %i bytes',
    async (uncompressedSize) => {
      const bytes = setCentralFields(await buildDefaultZip(), FOLLOWERS_PATH, { uncompressedSize });
      await expect(parseBytes(bytes)).rejects.toMatchObject({
        code: 'FILE_TOO_LARGE',
        details: { limitBytes: MAX_ENTRY_BYTES },
      });
    },
  );

  test('refuses lists whose declared sizes add up to more than the total limit', async () => {
    const followers = Array.from({ length: 7 }, (_, index) => createAccount(`user${index}`));
    const bytes = await buildZip(buildFiles({ followers, followersPerPart: 1 }));
    followers.forEach((account, index) => {
      setCentralFields(bytes, `${LISTS_DIRECTORY}followers_${index + 1}.json`, {
        uncompressedSize: MAX_ENTRY_BYTES,
      });
    });
    await expect(parseBytes(bytes)).rejects.toMatchObject({
      code: 'FILE_TOO_LARGE',
      details: { limitBytes: MAX_TOTAL_ENTRY_BYTES },
    });
  });

  test('does not limit a file that is not read', async () => {
    const bytes = await buildZip({ ...buildFiles(), 'a.mp4': 'frames' });
    setCentralFields(bytes, 'a.mp4', { uncompressedSize: MAX_TOTAL_ENTRY_BYTES + 1 });
    expect(await parseBytes(bytes)).toEqual(await parseFiles(buildFiles()));
  });
});

describe('readEntryText', () => {
  // Three bytes a character, so that chunk boundaries fall inside characters.
  const TEXT = '€'.repeat(40_000);

  async function readText(compression, scheduler) {
    const [entry] = await listArchiveEntries(await buildZip({ 'a.txt': TEXT }, { compression }));
    return readEntryText(entry, scheduler);
  }

  test('decodes characters that span chunks', async () => {
    expect(await readText('STORE', createScheduler())).toBe(TEXT);
  });

  test.each(['STORE', 'DEFLATE'])(
    'resumes a %s entry that pauses at every chunk',
    async (compression) => {
      const yieldIfExpired = () => new Promise((resolve) => setTimeout(resolve, 0));
      expect(await readText(compression, { yieldIfExpired })).toBe(TEXT);
    },
  );

  test('stops inside an entry when the scheduler rejects', async () => {
    const error = new Error('aborted');
    const scheduler = { yieldIfExpired: () => Promise.reject(error) };
    await expect(readText('STORE', scheduler)).rejects.toBe(error);
  });
});

describe('JSZip', () => {
  test('exposes the declared size and CRC32 in _data', async () => {
    const [entry] = await listArchiveEntries(await buildZip({ 'a.txt': 'content' }));
    expect(entry).toMatchObject({ size: 7, crc32: CRC32.str('content') });
  });

  test('is patched not to visit every input byte while loading', async () => {
    const bytes = await buildZip({ 'a.jpg': new Uint8Array(100_000) });
    // The unpatched loop reads `length` once per byte.
    const getLength = jest.fn().mockReturnValue(bytes.length);
    Object.defineProperty(bytes, 'length', { get: getLength });
    await JSZip.loadAsync(bytes);
    expect(getLength.mock.calls.length).toBeLessThan(100);
  });

  test('is patched to search for the end record only near the end', async () => {
    // The download of an archive that stores another one stopped after the inner archive.
    const innerBytes = await buildDefaultZip();
    const outerBytes = await buildZip({
      'inner.zip': innerBytes,
      'a.jpg': new Uint8Array(200_000),
    });
    await expect(JSZip.loadAsync(outerBytes.subarray(0, -100_000))).rejects.toThrow(
      'end of central directory',
    );
  });
});
