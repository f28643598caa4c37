import { ImportError } from './ImportError';

const LIST_FILE = /^(followers|following)(?:_(\d+))?\.json$/;
const HTML_FILE = /^(start_here|(followers|following)(_\d+)?)\.html$/;
const PENDING_BASENAME = 'pending_follow_requests.json';
const PROFILE_BASENAME = 'personal_information.json';

// Threads, another network, uses the same basenames.
const THREADS_DIRECTORY = /(^|\/)threads\//;
const INSTAGRAM_LISTS_DIRECTORY = /(^|\/)connections\/followers_and_following\/$/;

// The directories between an export's root and its lists or profile, in every known layout.
const SECTION_DIRECTORIES =
  /(^|\/)((connections|followers_and_following|personal_information|account_information)\/)+$/;

const getExportRoot = (directory) => directory.replace(SECTION_DIRECTORIES, '$1');

const getListName = (entry) => LIST_FILE.exec(entry.basename)?.[1];
const getPartNumber = (entry) => Number(LIST_FILE.exec(entry.basename)[2] ?? 1);

/** Returns the entries that are Instagram's followers or following files. */
function findListEntries(entries) {
  const listEntries = entries.filter(getListName);
  const outsideThreads = listEntries.filter(({ directory }) => !THREADS_DIRECTORY.test(directory));
  if (outsideThreads.length > 0) return outsideThreads;
  // A directory that encloses a whole export can itself be named threads.
  return listEntries.filter(({ directory }) => INSTAGRAM_LISTS_DIRECTORY.test(directory));
}

function findListsDirectory(entries, listEntries) {
  const getDirectories = (listName) =>
    new Set(
      listEntries
        .filter((entry) => getListName(entry) === listName)
        .map((entry) => entry.directory),
    );
  const followingDirectories = getDirectories('following');
  const directories = [...getDirectories('followers')].filter((directory) =>
    followingDirectories.has(directory),
  );

  if (directories.length === 1) return directories[0];
  if (directories.length > 1) {
    throw new ImportError('MULTIPLE_EXPORTS', `${directories.length} directories have both lists`);
  }
  if (listEntries.length === 0 && entries.some(({ basename }) => HTML_FILE.test(basename))) {
    throw new ImportError('HTML_EXPORT', 'the archive has HTML files and no JSON list');
  }
  throw new ImportError('LISTS_NOT_FOUND', 'no directory has both followers and following');
}

/** A ZIP can repeat a name. Identical copies are one file; different ones are different exports. */
function removeRepeatedEntries(entries) {
  const entriesByBasename = new Map();
  for (const entry of entries) {
    const earlierEntry = entriesByBasename.get(entry.basename);
    if (earlierEntry && earlierEntry.crc32 !== entry.crc32) {
      throw new ImportError('MULTIPLE_EXPORTS', `${entry.basename} has two different versions`);
    }
    entriesByBasename.set(entry.basename, entry);
  }
  return [...entriesByBasename.values()];
}

function findListParts(directoryEntries, listName) {
  const parts = removeRepeatedEntries(
    directoryEntries.filter((entry) => getListName(entry) === listName),
  ).sort((left, right) => getPartNumber(left) - getPartNumber(right));

  let previousNumber = 0;
  for (const partNumber of parts.map(getPartNumber)) {
    if (partNumber > previousNumber + 1) {
      const message = `${listName} part ${previousNumber + 1} is missing`;
      throw new ImportError('LIST_INCOMPLETE', message, { listName });
    }
    previousNumber = partNumber;
  }
  return parts;
}

function findFile(entries, basename) {
  return removeRepeatedEntries(entries.filter((entry) => entry.basename === basename))[0] ?? null;
}

/** A profile outside the lists' export root can name another account, so it is not used. */
function findProfile(entries, listsDirectory) {
  const exportRoot = getExportRoot(listsDirectory);
  const profile = entries.find(
    ({ directory, basename }) =>
      basename === PROFILE_BASENAME && getExportRoot(directory) === exportRoot,
  );
  return profile ?? null;
}

/**
 * Selects the entries that an import reads. `followers` and `following` are arrays in part order;
 * `pending` and `profile` are null when absent.
 *
 * @param {import('./archive').ArchiveEntry[]} entries
 */
export function findExportFiles(entries) {
  const directory = findListsDirectory(entries, findListEntries(entries));
  const directoryEntries = entries.filter((entry) => entry.directory === directory);
  return {
    directory,
    followers: findListParts(directoryEntries, 'followers'),
    following: findListParts(directoryEntries, 'following'),
    pending: findFile(directoryEntries, PENDING_BASENAME),
    profile: findProfile(entries, directory),
  };
}
