import { MAX_ENTRY_BYTES, MAX_TOTAL_ENTRY_BYTES } from '../constants/importLimits';
import { addListFile, createAccountList } from './accountList';
import { listArchiveEntries, readEntryText } from './archive';
import { parseExportName } from './archiveName';
import { detectLimitedDateRange, getNewestTimestamp, getPlausibleExportDate } from './dates';
import { findExportFiles } from './fileSelection';
import { checkSizeLimit, ImportError } from './ImportError';
import { findProfileUsername } from './profile';

/**
 * @typedef {import('./accountList').AccountList} AccountList
 *
 * @typedef {object} ParsedExport
 * @property {AccountList} followers
 * @property {AccountList} following
 * @property {AccountList | null} pending Null when the file is present but unrecognized.
 * @property {string | null} profileUsername The owner, from the profile file.
 * @property {string | null} suggestedUsername The username in the export's name.
 * @property {string | null} exportedOn An ISO date.
 * @property {number | null} newestTimestamp
 * @property {boolean} hasLimitedDateRange
 */

/** Returns null for invalid JSON. The SyntaxError is discarded because it quotes the input. */
function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function checkDeclaredSizes(entries) {
  for (const entry of entries) checkSizeLimit(entry.basename, entry.size, MAX_ENTRY_BYTES);
  const totalBytes = entries.reduce((sum, entry) => sum + entry.size, 0);
  checkSizeLimit('the uncompressed export', totalBytes, MAX_TOTAL_ENTRY_BYTES);
}

/** Reads the entries that `findExportFiles` selected, one at a time. */
async function readExportFiles(files, { scheduler, onProgress }) {
  const entries = [...files.followers, ...files.following, files.pending, files.profile].filter(
    Boolean,
  );
  checkDeclaredSizes(entries);

  let completedCount = 0;
  const reportProgress = () =>
    onProgress({ stage: 'parsing', completedCount, totalCount: entries.length });

  async function readJson(entry) {
    const text = await readEntryText(entry, scheduler);
    await scheduler.yieldIfExpired();
    const json = parseJson(text);
    completedCount += 1;
    reportProgress();
    return json;
  }

  /** Resolves to null when any of `parts` is unrecognized. */
  async function readList(parts) {
    const list = createAccountList();
    for (const part of parts) {
      if (!(await addListFile(list, await readJson(part), scheduler))) return null;
    }
    return list;
  }

  async function readRequiredList(listName) {
    const list = await readList(files[listName]);
    if (list === null) {
      throw new ImportError('FORMAT_UNRECOGNIZED', `a ${listName} file is unrecognized`, {
        listName,
      });
    }
    return list;
  }

  reportProgress();
  return {
    followers: await readRequiredList('followers'),
    following: await readRequiredList('following'),
    pending: await readList(files.pending ? [files.pending] : []),
    profileJson: files.profile && (await readJson(files.profile)),
  };
}

/**
 * Parses the export ZIP in `bytes`. Rejects with an ImportError, or with the AbortError of
 * `scheduler`. `onProgress` receives the stages 'finding' and 'parsing'.
 *
 * @returns {Promise<ParsedExport>}
 */
export async function parseExport(bytes, { fileName, scheduler, onProgress }) {
  const entries = await listArchiveEntries(bytes);

  onProgress({ stage: 'finding' });
  await scheduler.yieldIfExpired();
  const files = findExportFiles(entries);

  const { profileJson, ...lists } = await readExportFiles(files, { scheduler, onProgress });

  const exportName = parseExportName(fileName, files.directory);
  const newestTimestamp = getNewestTimestamp(Object.values(lists));
  const exportedOn =
    exportName.date ?? getPlausibleExportDate(files.following[0].modifiedAt, newestTimestamp);
  return {
    ...lists,
    profileUsername: findProfileUsername(profileJson, exportName.username),
    suggestedUsername: exportName.username,
    exportedOn,
    newestTimestamp,
    hasLimitedDateRange: detectLimitedDateRange({ ...lists, exportedOn, newestTimestamp }),
  };
}
