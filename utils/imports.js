import { MS_PER_DAY } from '../constants/time';
import { formatLocalDate, formatLocalTime, formatUtcDate, formatUtcDay } from './format';

const MAX_YEARLESS_AGE_MS = 330 * MS_PER_DAY;

// Every `imports` parameter is in the order of getReadyImports: latest first.

export function getOwnerImports(imports, ownerUsername) {
  return imports.filter((importRecord) => importRecord.ownerUsername === ownerUsername);
}

export function getOwnerUsernames(imports) {
  return [...new Set(imports.map((importRecord) => importRecord.ownerUsername))].sort();
}

/** Returns the latest import of `selectedOwner`, else the latest of all, else undefined. */
export function getHomeImport(imports, selectedOwner) {
  return getOwnerImports(imports, selectedOwner)[0] ?? imports[0];
}

/** Returns the same owner's import directly before `importRecord`, or undefined. */
export function getPreviousImport(imports, importRecord) {
  const ownerImports = getOwnerImports(imports, importRecord.ownerUsername);
  return ownerImports[ownerImports.findIndex(({ id }) => id === importRecord.id) + 1];
}

/** Returns the date that the file describes; ages in it are measured up to this date. */
export function getSnapshotDate(importRecord) {
  return importRecord.exportedOn ?? importRecord.importedAt;
}

/** Formats the date that an import is known by: its export date, else its import date. */
export function formatImportName({ exportedOn, importedAt }) {
  return exportedOn ? formatUtcDate(exportedOn) : formatLocalDate(importedAt);
}

/** Formats the name of `earlierImport`, without the year when `laterImport` makes it obvious. */
export function formatShortImportName(earlierImport, laterImport) {
  const ageMs =
    Date.parse(getSnapshotDate(laterImport)) - Date.parse(getSnapshotDate(earlierImport));
  return earlierImport.exportedOn && ageMs <= MAX_YEARLESS_AGE_MS
    ? formatUtcDay(earlierImport.exportedOn)
    : formatImportName(earlierImport);
}

export function formatImportTime({ importedAt }) {
  return `Imported ${formatLocalDate(importedAt)}, ${formatLocalTime(importedAt)}`;
}

export function formatFootnote(importRecord) {
  const importDate = formatLocalDate(importRecord.importedAt);
  const exportDate = formatImportName(importRecord);
  const disclaimer = 'Reflects your file, not live activity';
  return exportDate === importDate
    ? `Imported ${importDate} · ${disclaimer}`
    : `Exported ${exportDate} · Imported ${importDate}\n${disclaimer}`;
}

/** Returns the AccountSource of one of an import's own sets. */
export function getImportSource(setName, importRecord) {
  return { setName, ownerUsername: importRecord.ownerUsername, importKey: importRecord.key };
}
