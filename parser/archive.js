// Expo's global TextDecoder tests each byte in JavaScript; this one tests 16 at a time.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import CRC32 from 'crc-32';
// The package's entry point for Metro is the minified build, which patches/ does not change.
import JSZip from 'jszip/dist/jszip';

import { MAX_ENTRY_BYTES } from '../constants/importLimits';
import { checkSizeLimit, ImportError } from './ImportError';

/**
 * @typedef {object} ArchiveEntry
 * @property {string} directory Empty, or ends with a forward slash.
 * @property {string} basename
 * @property {number} size The declared uncompressed size in bytes.
 * @property {number} crc32 The declared CRC32, as a signed integer.
 * @property {Date} modifiedAt
 * @property {object} zipObject
 */

function toArchiveEntry(zipObject) {
  const path = zipObject.name.replace(/\\/g, '/');
  const basenameIndex = path.lastIndexOf('/') + 1;
  // JSZip has no public accessor for these two fields, and omits them for an empty entry.
  const { uncompressedSize = 0, crc32 = 0 } = zipObject._data;
  return {
    directory: path.slice(0, basenameIndex),
    basename: path.slice(basenameIndex),
    // JSZip reads the unsigned field as a signed integer.
    size: uncompressedSize >>> 0,
    crc32,
    modifiedAt: zipObject.date,
    zipObject,
  };
}

/**
 * Lists the files of the ZIP in `bytes` without decompressing any. Entries that share a name are
 * all listed.
 *
 * @returns {Promise<ArchiveEntry[]>}
 */
export async function listArchiveEntries(bytes) {
  // JSZip's messages can quote an entry's path, which can hold a username.
  const zip = await JSZip.loadAsync(bytes).catch(() => {
    throw new ImportError('ARCHIVE_DAMAGED', 'the ZIP directory is unreadable');
  });
  const entries = [];
  for (const lastObject of Object.values(zip.files)) {
    for (let zipObject = lastObject; zipObject; zipObject = zipObject.replacedEntry) {
      if (!zipObject.dir) entries.push(toArchiveEntry(zipObject));
    }
  }
  return entries;
}

/**
 * Returns `readChunk()`, which resolves to the next decompressed chunk of `entry`, or to null at
 * the end. The stream runs only on demand, because JSZip's own loop never yields to the UI.
 */
function createChunkReader(entry) {
  const stream = entry.zipObject.internalStream('uint8array');
  // pause() takes effect after the current compressed block, which can emit many chunks.
  const chunks = [];
  let hasEnded = false;
  let notifyReader;

  function handleData(chunk) {
    chunks.push(chunk);
    stream.pause();
    notifyReader();
  }
  function handleEnd() {
    hasEnded = true;
    notifyReader();
  }
  // After an error, the chunks fail the caller's size or CRC32 check.
  stream.on('data', handleData).on('end', handleEnd).on('error', handleEnd);

  return async function readChunk() {
    if (chunks.length === 0 && !hasEnded) {
      await new Promise((resolve) => {
        notifyReader = resolve;
        stream.resume();
      });
    }
    return chunks.shift() ?? null;
  };
}

/** Returns the UTF-8 text of `entry`, without a byte order mark, after verifying its CRC32. */
export async function readEntryText(entry, scheduler) {
  const readChunk = createChunkReader(entry);
  const decoder = new TextDecoder();
  const textChunks = [];
  let byteCount = 0;
  let crc32 = 0;

  for (let chunk = await readChunk(); chunk !== null; chunk = await readChunk()) {
    await scheduler.yieldIfExpired();
    byteCount += chunk.length;
    checkSizeLimit(entry.basename, byteCount, MAX_ENTRY_BYTES);
    // An entry that exceeds its declared size is refused either way, so the excess is not kept.
    if (byteCount > entry.size) continue;
    crc32 = CRC32.buf(chunk, crc32);
    textChunks.push(decoder.decode(chunk, { stream: true }));
  }

  if (byteCount !== entry.size || crc32 !== entry.crc32) {
    throw new ImportError('ARCHIVE_DAMAGED', `${entry.basename} fails its size or CRC32 check`);
  }
  textChunks.push(decoder.decode());
  return textChunks.join('');
}
