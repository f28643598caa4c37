import { createRecordReader, getRecords } from './records';

// A batch is the unit of work between two yields, and of one INSERT.
const RECORDS_PER_BATCH = 2000;

/**
 * Accounts are held as UTF-8 JSON, which stays outside the garbage-collected heap and which SQLite
 * reads directly. A username can repeat; the database keeps one row for it.
 *
 * @typedef {object} AccountList
 * @property {Uint8Array[]} batches JSON objects that map a username to epoch seconds or null.
 * @property {number | null} oldestTimestamp
 * @property {number | null} newestTimestamp
 */

/** @returns {AccountList} */
export function createAccountList() {
  return { batches: [], oldestTimestamp: null, newestTimestamp: null };
}

function addBatch(list, accounts) {
  const members = accounts.map(
    ({ username, timestamp }) => `${JSON.stringify(username)}:${timestamp}`,
  );
  list.batches.push(new TextEncoder().encode(`{${members.join(',')}}`));

  for (const { timestamp } of accounts) {
    if (timestamp === null) continue;
    if (list.oldestTimestamp === null || timestamp < list.oldestTimestamp)
      list.oldestTimestamp = timestamp;
    if (list.newestTimestamp === null || timestamp > list.newestTimestamp)
      list.newestTimestamp = timestamp;
  }
}

/**
 * Adds the accounts in one list file's parsed `json` to `list`. Resolves to false when the file is
 * unrecognized: its shape is unknown, or it has records and none has a username.
 */
export async function addListFile(list, json, scheduler) {
  const records = getRecords(json);
  if (records === null) return false;

  const readRecord = createRecordReader(records);
  let accountCount = 0;
  for (let index = 0; index < records.length; index += RECORDS_PER_BATCH) {
    await scheduler.yieldIfExpired();
    const accounts = records
      .slice(index, index + RECORDS_PER_BATCH)
      .map(readRecord)
      .filter(Boolean);
    addBatch(list, accounts);
    accountCount += accounts.length;
  }
  return accountCount > 0 || records.length === 0;
}

/** Expands `list` to a Map of timestamps by username. Too slow for a long follower list. */
export function getTimestampsByUsername(list) {
  const decoder = new TextDecoder();
  return new Map(
    list.batches.flatMap((batch) => Object.entries(JSON.parse(decoder.decode(batch)))),
  );
}
