import {
  formatFootnote,
  formatImportName,
  formatShortImportName,
  getHomeImport,
  getOwnerUsernames,
  getPreviousImport,
  getSnapshotDate,
} from '../../utils/imports';

// Mar 9 in the time zone of setupLocale.js.
const IMPORTED_AT = '2026-03-10T02:00:00.000Z';

const createImport = (exportedOn, ownerUsername = 'zoe') => ({
  id: `${ownerUsername}-${exportedOn}`,
  ownerUsername,
  exportedOn,
  importedAt: IMPORTED_AT,
});

const ZOE_MARCH = createImport('2026-03-01');
const ADA_FEBRUARY = createImport('2026-02-01', 'ada');
const ZOE_JANUARY = createImport('2026-01-01');
const IMPORTS = [ZOE_MARCH, ADA_FEBRUARY, ZOE_JANUARY];

test('getOwnerUsernames lists each owner once, alphabetically', () => {
  expect(getOwnerUsernames(IMPORTS)).toEqual(['ada', 'zoe']);
});

describe('getHomeImport', () => {
  test("returns the selected owner's latest import", () => {
    expect(getHomeImport(IMPORTS, 'ada')).toBe(ADA_FEBRUARY);
  });

  test.each([null, 'removed.owner'])('returns the latest of all for the owner %p', (owner) => {
    expect(getHomeImport(IMPORTS, owner)).toBe(ZOE_MARCH);
  });

  test('returns undefined without imports', () => {
    expect(getHomeImport([], 'ada')).toBeUndefined();
  });
});

describe('getPreviousImport', () => {
  test("skips another owner's import", () => {
    expect(getPreviousImport(IMPORTS, ZOE_MARCH)).toBe(ZOE_JANUARY);
  });

  test("returns undefined for an owner's oldest import", () => {
    expect(getPreviousImport(IMPORTS, ADA_FEBRUARY)).toBeUndefined();
  });
});

test.each([
  ['2026-03-01', '2026-03-01'],
  [null, IMPORTED_AT],
])('getSnapshotDate for the export date %p is %p', (exportedOn, expected) => {
  expect(getSnapshotDate(createImport(exportedOn))).toBe(expected);
});

test.each([
  ['2026-03-01', 'Mar 1, 2026'],
  [null, 'Mar 9, 2026'],
])('formatImportName for the export date %p is %p', (exportedOn, expected) => {
  expect(formatImportName(createImport(exportedOn))).toBe(expected);
});

test.each([
  ['2025-12-01', 'Dec 1'],
  ['2025-03-01', 'Mar 1, 2025'],
])('formatShortImportName of %s, seen from March 2026, is %p', (exportedOn, expected) => {
  expect(formatShortImportName(createImport(exportedOn), ZOE_MARCH)).toBe(expected);
});

describe('formatFootnote', () => {
  test.each(['2026-03-09', null])('shows one date for the export date %p', (exportedOn) => {
    expect(formatFootnote(createImport(exportedOn))).toBe(
      'Imported Mar 9, 2026 · Reflects your file, not live activity',
    );
  });

  test('shows both dates when they differ', () => {
    expect(formatFootnote(ZOE_MARCH)).toBe(
      'Exported Mar 1, 2026 · Imported Mar 9, 2026\nReflects your file, not live activity',
    );
  });
});
