import { SECONDS_PER_DAY } from '../../constants/time';
import {
  buildListFiles,
  buildZip,
  getExportFileName,
  LISTS_DIRECTORY,
} from '../../dev/exports/buildExport';
import { getTimestampsByUsername } from '../../parser/accountList';
import { parseExport } from '../../parser/parseExport';
import { createScheduler } from '../../utils/scheduler';
import { toTimestamp } from '../../utils/timestamps';

export const EXPORT_DATE = '2026-12-08';
export const EXPORT_FILE_NAME = getExportFileName('maya.frames', EXPORT_DATE);
export const FOLLOWERS_PATH = `${LISTS_DIRECTORY}followers_1.json`;
export const FOLLOWING_PATH = `${LISTS_DIRECTORY}following.json`;
export const PENDING_PATH = `${LISTS_DIRECTORY}pending_follow_requests.json`;

export const getTimestampAtAge = (ageDays) => toTimestamp(EXPORT_DATE) - ageDays * SECONDS_PER_DAY;

export const createAccount = (username, ageDays = 2000) => ({
  username,
  timestamp: getTimestampAtAge(ageDays),
});

export const LISTS = {
  followers: [createAccount('ada', 10), createAccount('ben', 20), createAccount('cleo', 2000)],
  following: [createAccount('ada', 30), createAccount('dev', 40)],
  pending: [createAccount('esme', 50)],
};

export const buildFiles = (options) => buildListFiles({ ...LISTS, ...options });

export const getUsernames = (list) => [...getTimestampsByUsername(list).keys()].sort();

export function parseBytes(bytes, { fileName = EXPORT_FILE_NAME } = {}) {
  return parseExport(bytes, { fileName, scheduler: createScheduler(), onProgress: () => {} });
}

export async function parseFiles(contentsByPath, { fileName, ...zipOptions } = {}) {
  return parseBytes(await buildZip(contentsByPath, zipOptions), { fileName });
}

/** Parses the default export with `contentsByPath` added or replaced. */
export const parseWithFiles = (contentsByPath, options) =>
  parseFiles({ ...buildFiles(), ...contentsByPath }, options);
