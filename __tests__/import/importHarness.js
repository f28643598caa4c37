import { randomUUID } from 'node:crypto';

import { createDatabase } from '../../database/createDatabase';
import { getReadyImports } from '../../database/imports';
import { buildExport } from '../../dev/exports/buildExport';
import { memoryFiles } from '../../dev/exports/memoryFiles';
import { interceptConnection } from '../../dev/node/interceptConnection';
import { openSqlJsConnection } from '../../dev/node/sqlJsConnection';
import { UNATTENDED_ANSWERS } from '../../dev/node/unattendedImport';
import { createImportService } from '../../services/importService';
import { createAccount, LISTS } from '../parser/fixtures';

export const buildDefaultExport = (options) => buildExport({ ...LISTS, ...options });

/** Both lists start a year before the export, so the date range question is asked. */
export const buildLimitedExport = () =>
  buildExport({ followers: [createAccount('ada', 360)], following: [createAccount('dev', 365)] });

/** The import service on an in-memory SQLite database. `fileBytes` reopens an earlier one. */
export async function createImportHarness({ files, fileBytes } = {}) {
  let statementListener = () => {};
  const connection = interceptConnection(await openSqlJsConnection(fileBytes), (sql) =>
    statementListener(sql),
  );
  const database = await createDatabase(connection);
  const importService = createImportService({
    database,
    files: { ...memoryFiles, ...files },
    createId: randomUUID,
  });

  return {
    connection,
    database,
    importService,
    importFile: (pickedFile, options) =>
      importService.importFile(pickedFile, { ...UNATTENDED_ANSWERS, ...options }),

    /** `listener(sql)` runs before each later statement, and fails it by throwing. */
    setStatementListener(listener) {
      statementListener = listener;
    },

    getLatestImport: async () => (await getReadyImports(database))[0],
    getImportRows: () =>
      database.getAll('SELECT status, error_code FROM imports ORDER BY import_key'),

    /** Everything that an unsuccessful import must leave unchanged. */
    getUserData: async () => ({
      imports: await getReadyImports(database),
      entries: await database.getAll('SELECT * FROM entries'),
      settings: await database.getAll('SELECT * FROM settings'),
    }),
  };
}
