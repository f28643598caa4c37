import { getReadyImports } from '../../database/imports';
import { insertParsingImport, markImportFailed } from '../../database/importWrites';
import { openTestDatabase } from './testDatabase';

const UNFINISHED_IMPORT = {
  id: 'id',
  importedAt: '2026-01-01T00:00:00.000Z',
  sourceFileName: 'a.zip',
};

// The later import is stored first, so that insertion order cannot produce the expected result.
test.each([
  {
    description: 'by export date, even when the older file was imported second',
    later: { exportedOn: '2026-02-01', importedAt: '2026-03-01T10:00:00.000Z' },
    earlier: { exportedOn: '2026-01-01', importedAt: '2026-03-01T11:00:00.000Z' },
  },
  {
    description: 'by import time within one export date',
    later: { exportedOn: '2026-01-01', importedAt: '2026-03-01T11:00:00.000Z' },
    earlier: { exportedOn: '2026-01-01', importedAt: '2026-03-01T10:00:00.000Z' },
  },
  {
    description: 'by the day of import when the export date is unknown',
    later: { exportedOn: null, importedAt: '2026-02-01T10:00:00.000Z' },
    earlier: { exportedOn: '2026-01-01', importedAt: '2026-03-01T10:00:00.000Z' },
  },
])('orders imports $description', async ({ later, earlier }) => {
  const { database, storeImport } = await openTestDatabase();
  const laterImport = await storeImport({ ...later, followers: { a: 1 } });
  const earlierImport = await storeImport({ ...earlier, followers: { b: 1 } });

  expect(await getReadyImports(database)).toEqual([laterImport, earlierImport]);
});

test('omits an import that is still parsing', async () => {
  const { database } = await openTestDatabase();
  await insertParsingImport(database, UNFINISHED_IMPORT);
  expect(await getReadyImports(database)).toEqual([]);
});

test('omits a failed import', async () => {
  const { database } = await openTestDatabase();
  const importKey = await insertParsingImport(database, UNFINISHED_IMPORT);
  await markImportFailed(database, importKey, 'ARCHIVE_DAMAGED');
  expect(await getReadyImports(database)).toEqual([]);
});
