import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { deflateRawSync } from 'node:zlib';

import { MAX_ENTRY_BYTES } from '../../constants/importLimits';
import { memoryFiles } from '../../dev/exports/memoryFiles';
import { SAMPLE_EXPORTS } from '../../dev/exports/samples';
import { inspectExports } from '../../dev/node/inspectExports';
import { FOLLOWERS_PATH } from '../parser/fixtures';
import { setCentralFields } from '../parser/zipEditing';
import { buildDefaultExport } from './importHarness';

const SCRIPT_PATH = require.resolve('../../dev/inspectExport');
const DEFLATE_METHOD = 8;

function runScript({ name, bytes }, nodeOptions = []) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'bothways-test-'));
  try {
    const filePath = path.join(directory, name);
    fs.writeFileSync(filePath, bytes);
    return JSON.parse(
      execFileSync(process.execPath, [
        ...nodeOptions,
        '--require',
        'tsx/cjs',
        SCRIPT_PATH,
        filePath,
      ]),
    );
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

async function inspectSamples(...ids) {
  const builds = ids.map((id) => SAMPLE_EXPORTS.find((sample) => sample.id === id).build());
  return inspectExports(await Promise.all(builds), memoryFiles);
}

test('prints the lists of an export on disk', async () => {
  expect(runScript(await buildDefaultExport())).toMatchObject({
    imports: [{ status: 'ready', nonFollowers: ['dev'], pendingRequests: ['esme'] }],
    comparison: null,
  });
});

test('refuses an entry that expands far beyond its declared size, in a heap below the entry limit', async () => {
  const deflatedBytes = deflateRawSync(Buffer.alloc(3 * MAX_ENTRY_BYTES, ' '));
  const pickedFile = await buildDefaultExport({ extraFiles: { [FOLLOWERS_PATH]: deflatedBytes } });
  setCentralFields(pickedFile.bytes, FOLLOWERS_PATH, {
    compressionMethod: DEFLATE_METHOD,
    uncompressedSize: 1000,
  });
  expect(runScript(pickedFile, ['--max-old-space-size=40']).imports).toMatchObject([
    { status: 'failed', errorCode: 'FILE_TOO_LARGE', limitBytes: MAX_ENTRY_BYTES },
  ]);
});

test('compares two months in export order when the older one is imported second', async () => {
  const { comparison } = await inspectSamples('second-month', 'first-month');
  const counts = Object.fromEntries(
    Object.entries(comparison).map(([name, rows]) => [name, rows.length]),
  );
  expect(counts).toEqual({
    newFollowers: 64,
    lostFollowers: 30,
    unfollowedByYou: 17,
    followedBack: 9,
    renames: 4,
  });
});

test.each([
  ['first-month', { status: 'ready', hasLimitedDateRange: false, nonFollowerCount: 223 }],
  ['second-account', { status: 'ready', suggestedUsername: 'frames.studio' }],
  ['limited-range', { status: 'ready', hasLimitedDateRange: true }],
  ['html', { status: 'failed', errorCode: 'HTML_EXPORT' }],
])('imports the sample %s as %j', async (id, expectedImport) => {
  expect((await inspectSamples(id)).imports).toMatchObject([expectedImport]);
});
