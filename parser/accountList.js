import { createRecordReader, getRecords } from './records';

const RECORDS_PER_SLICE_CHECK = 1000;

/**
 * @typedef {object} AccountList
 * @property {Map<string, number | null>} timestamps Epoch seconds by username.
 * @property {{ username: string, timestamp: number } | null} oldest Ties break by username.
 * @property {number | null} newestTimestamp
 */

/** @returns {AccountList} */
export function createAccountList() {
  return { timestamps: new Map(), oldest: null, newestTimestamp: null };
}

/** A repeated username keeps its first date. Updating the extremes here saves a second pass. */
function addAccount(list, account) {
  const { username, timestamp } = account;
  if (list.timestamps.get(username)) return;
  list.timestamps.set(username, timestamp);
  if (timestamp === null) return;

  const { oldest, newestTimestamp } = list;
  if (
    oldest === null ||
    timestamp < oldest.timestamp ||
    (timestamp === oldest.timestamp && username < oldest.username)
  ) {
    list.oldest = account;
  }
  if (newestTimestamp === null || timestamp > newestTimestamp) list.newestTimestamp = timestamp;
}

/**
 * Adds the accounts in one list file's parsed `json` to `list`. Resolves to false when the file is
 * unrecognized: its shape is unknown, or it has records and none has a username.
 */
export async function addListFile(list, json, scheduler) {
  const records = getRecords(json);
  if (records === null) return false;

  const readRecord = createRecordReader(records);
  let hasAccount = false;
  for (let index = 0; index < records.length; index += 1) {
    if (index % RECORDS_PER_SLICE_CHECK === 0) await scheduler.yieldIfExpired();
    const account = readRecord(records[index]);
    if (account !== null) {
      addAccount(list, account);
      hasAccount = true;
    }
  }
  return hasAccount || records.length === 0;
}
