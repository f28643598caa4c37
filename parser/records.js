import { isValidUsername } from '../utils/usernames';

const LIST_KEY_PREFIX = 'relationships_';
const MIN_VALID_USERNAME_PERCENT = 90;

// 2010-01-01, the year in which Instagram opened, and 2100-01-01.
const MIN_TIMESTAMP = 1_262_304_000;
const MAX_TIMESTAMP = 4_102_444_800;

const LAST_PATH_SEGMENT = /^[^?#]*[^/?#]\/([^/?#]+)\/*(?:[?#]|$)/;

/** Returns `value` trimmed and in lower case, or '' when it is neither a string nor a number. */
export function normalizeUsername(value) {
  if (typeof value === 'string') return value.trim().toLowerCase();
  return typeof value === 'number' ? String(value) : '';
}

/** Returns whole epoch seconds, or null when `value` is not a plausible follow time. */
function normalizeTimestamp(value) {
  const timestamp = typeof value === 'string' ? Number(value) : value;
  const isPlausible =
    typeof timestamp === 'number' && timestamp >= MIN_TIMESTAMP && timestamp < MAX_TIMESTAMP;
  return isPlausible ? Math.floor(timestamp) : null;
}

function getHrefUsername(href) {
  return typeof href === 'string' ? normalizeUsername(LAST_PATH_SEGMENT.exec(href)?.[1]) : '';
}

/**
 * Labels are localized, and a display name can look like a username, so the label is chosen once
 * per file: the last one whose value is a valid username in nearly every record.
 */
function findUsernameLabel(records) {
  const labelledRecords = records.filter((record) => Array.isArray(record?.label_values));
  const statisticsByLabel = new Map();
  for (const record of labelledRecords) {
    record.label_values.forEach((field, index) => {
      if (typeof field?.label !== 'string') return;
      if (!isValidUsername(normalizeUsername(field.value))) return;
      const { validCount = 0, lastIndex = 0 } = statisticsByLabel.get(field.label) ?? {};
      statisticsByLabel.set(field.label, {
        label: field.label,
        validCount: validCount + 1,
        lastIndex: Math.max(lastIndex, index),
      });
    });
  }
  const candidates = [...statisticsByLabel.values()]
    .filter(
      ({ validCount }) => 100 * validCount >= MIN_VALID_USERNAME_PERCENT * labelledRecords.length,
    )
    .sort((left, right) => right.lastIndex - left.lastIndex);
  return candidates[0]?.label ?? null;
}

/** Returns the records of a list file's parsed `json`, or null when its shape is unknown. */
export function getRecords(json) {
  if (Array.isArray(json)) return json;
  if (json === null || typeof json !== 'object') return null;
  if (Array.isArray(json.string_list_data) || Array.isArray(json.label_values)) return [json];

  const listKeys = Object.keys(json).filter(
    (key) => key.startsWith(LIST_KEY_PREFIX) && Array.isArray(json[key]),
  );
  return listKeys.length === 1 ? json[listKeys[0]] : null;
}

/**
 * Returns `readRecord(record)` for the `records` of one file. It gives `{ username, timestamp }`,
 * or null for a record with no username.
 */
export function createRecordReader(records) {
  // Undefined until the first labelled record, so that other files skip the extra pass.
  let usernameLabel;

  function readLabelledUsername(fields) {
    if (usernameLabel === undefined) usernameLabel = findUsernameLabel(records);
    if (usernameLabel === null) return '';
    return normalizeUsername(fields.find((field) => field?.label === usernameLabel)?.value);
  }

  return function readRecord(record) {
    if (!record) return null;
    const item = record.string_list_data?.[0];
    const username =
      !item && Array.isArray(record.label_values)
        ? readLabelledUsername(record.label_values)
        : normalizeUsername(item?.value) ||
          normalizeUsername(record.title) ||
          getHrefUsername(item?.href);
    if (username === '') return null;
    return { username, timestamp: normalizeTimestamp(item?.timestamp ?? record.timestamp) };
  };
}
