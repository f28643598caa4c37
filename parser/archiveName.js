const EXPORT_NAME = /instagram-([a-z0-9._]{1,30})-(\d{4}-\d{2}-\d{2})-[\w-]{8}/i;

function isCalendarDate(isoDate) {
  const date = new Date(isoDate);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(isoDate);
}

/**
 * Reads `instagram-<username>-YYYY-MM-DD-<8 characters>` from anywhere in `fileName`, else from
 * `listsDirectory`. A part that is unknown is null.
 */
export function parseExportName(fileName, listsDirectory) {
  const match = EXPORT_NAME.exec(fileName) ?? EXPORT_NAME.exec(listsDirectory);
  if (match === null) return { username: null, date: null };
  const [, username, date] = match;
  return { username: username.toLowerCase(), date: isCalendarDate(date) ? date : null };
}
