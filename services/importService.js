import { DuplicateImportError } from '../database/duplicateImports';
import {
  deleteParsingImport,
  insertParsingImport,
  markImportFailed,
  markParsingImportsFailed,
  saveImport,
} from '../database/importWrites';
import { ImportError } from '../parser/ImportError';
import { parseExport } from '../parser/parseExport';
import { AbortError, runUntilAborted } from '../utils/abort';
import { createScheduler } from '../utils/scheduler';
import { toIsoDateTime } from '../utils/timestamps';
import { readPickedFile } from './readPickedFile';

/**
 * @typedef {object} ImportOptions
 * @property {AbortSignal} [signal]
 * @property {(progress: { stage: 'unzipping' | 'finding' | 'parsing' | 'saving', completedCount?: number, totalCount?: number }) => void} [onProgress]
 *   The counts are files, and are present only for 'parsing'.
 * @property {(question: { followersStartAt: string }) => Promise<boolean>} confirmLimitedDateRange
 *   Resolves to false to cancel.
 * @property {(question: { suggestedUsername: string | null }) => Promise<string | null>} requestOwner
 *   Called when the export does not name its owner. Resolves to null to cancel.
 */

/** Converts `error` to a result. An error without a code of its own gets `defaultErrorCode`. */
function toErrorResult(error, defaultErrorCode) {
  if (error instanceof AbortError) return { status: 'cancelled' };
  const { code = defaultErrorCode, details } = error instanceof ImportError ? error : {};
  return { status: 'failed', errorCode: code, listName: null, ...details };
}

/** Asks the questions that precede saving. Resolves to the owner, or to null when cancelled. */
async function resolveOwner(parsedExport, { signal, confirmLimitedDateRange, requestOwner }) {
  const { followers, hasLimitedDateRange, profileUsername, suggestedUsername } = parsedExport;
  if (hasLimitedDateRange) {
    const followersStartAt = toIsoDateTime(followers.oldestTimestamp);
    const isConfirmed = await runUntilAborted(
      () => confirmLimitedDateRange({ followersStartAt }),
      signal,
    );
    if (!isConfirmed) return null;
  }
  return profileUsername ?? runUntilAborted(() => requestOwner({ suggestedUsername }), signal);
}

/** Runs `cleanUp` and discards its failure, which must not replace the import's result. */
async function attemptCleanUp(cleanUp) {
  try {
    await cleanUp();
  } catch {
    // The next launch fails a leftover 'parsing' row and deletes a leftover file.
  }
}

export function createImportService({ database, files, createId }) {
  // A separate function, so that the archive's bytes are unreachable once it returns.
  async function readExport(pickedFile, signal, onProgress) {
    const scheduler = createScheduler(signal);
    onProgress({ stage: 'unzipping' });
    const bytes = await readPickedFile(files, pickedFile, scheduler);
    return parseExport(bytes, { fileName: pickedFile.name, scheduler, onProgress });
  }

  async function saveUnlessDuplicate(importId, newImport) {
    try {
      await saveImport(database, newImport);
      return { status: 'ready', importId };
    } catch (error) {
      if (!(error instanceof DuplicateImportError)) throw error;
      return { status: 'duplicate', importId: error.existingImportId };
    }
  }

  /** Takes a 'parsing' row to a result. Only a 'ready' result has changed the database. */
  async function runStages({ importId, importKey }, pickedFile, options) {
    const { signal, onProgress = () => {} } = options;

    let parsedExport;
    try {
      parsedExport = await readExport(pickedFile, signal, onProgress);
    } catch (error) {
      return toErrorResult(error, 'ARCHIVE_DAMAGED');
    }

    try {
      const ownerUsername = await resolveOwner(parsedExport, options);
      if (ownerUsername === null) return { status: 'cancelled' };

      onProgress({ stage: 'saving' });
      const outcome = await saveUnlessDuplicate(importId, {
        importKey,
        ownerUsername,
        parsedExport,
        signal,
      });
      return {
        ...outcome,
        ownerUsername,
        profileUsername: parsedExport.profileUsername,
        suggestedUsername: parsedExport.suggestedUsername,
      };
    } catch (error) {
      return toErrorResult(error, 'STORAGE_FAILED');
    }
  }

  async function closeUnsavedImport(importKey, result) {
    // Truncating first erases rolled-back usernames, and frees space after a full disk.
    await attemptCleanUp(() => database.truncateLog());
    await attemptCleanUp(() =>
      result.status === 'failed'
        ? markImportFailed(database, importKey, result.errorCode)
        : deleteParsingImport(database, importKey),
    );
  }

  /**
   * Imports `pickedFile` and then deletes the app's copy of it. Never rejects; resolves to one of:
   *
   * - `{ status: 'ready' | 'duplicate', importId, ownerUsername, profileUsername,
   *   suggestedUsername }`, where a duplicate has the id of the existing import
   * - `{ status: 'cancelled' }`
   * - `{ status: 'failed', errorCode, listName }`, with `limitBytes` for FILE_TOO_LARGE
   *
   * @param {ImportOptions} options
   */
  async function importFile(pickedFile, options) {
    try {
      const importId = createId();
      const importKey = await insertParsingImport(database, {
        id: importId,
        importedAt: new Date().toISOString(),
        sourceFileName: pickedFile.name,
      });
      const result = await runStages({ importId, importKey }, pickedFile, options);
      if (result.status !== 'ready') await closeUnsavedImport(importKey, result);
      return result;
    } catch (error) {
      return toErrorResult(error, 'STORAGE_FAILED');
    } finally {
      await attemptCleanUp(() => files.deletePickedFile(pickedFile));
    }
  }

  /** Marks the imports that an earlier process left 'parsing' as 'failed'. Call it at launch. */
  async function recoverInterruptedImports() {
    const interruptedCount = await markParsingImportsFailed(database);
    // The log can still hold the usernames of the uncommitted transaction.
    if (interruptedCount > 0) await database.truncateLog();
  }

  return { importFile, recoverInterruptedImports };
}
