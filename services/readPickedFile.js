import { MAX_ARCHIVE_BYTES } from '../constants/importLimits';
import { checkSizeLimit, ImportError } from '../parser/ImportError';

// `readBytes` is synchronous on the device, so each call is kept short.
const READ_CHUNK_BYTES = 1024 * 1024;

/** Reads `pickedFile` into one Uint8Array. A file over the limit is refused before any read. */
export async function readPickedFile(files, pickedFile, scheduler) {
  const file = await files.openFile(pickedFile);
  try {
    const { size } = file;
    checkSizeLimit('the archive', size, MAX_ARCHIVE_BYTES);
    const bytes = new Uint8Array(size);
    let offset = 0;
    while (offset < size) {
      await scheduler.yieldIfExpired();
      const chunk = await file.readBytes(Math.min(READ_CHUNK_BYTES, size - offset));
      if (chunk.length === 0) {
        throw new ImportError('ARCHIVE_DAMAGED', `the file ended at byte ${offset} of ${size}`);
      }
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  } finally {
    await file.close();
  }
}
