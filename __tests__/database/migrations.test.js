import { createDatabase } from '../../database/createDatabase';
import { getReadyImports } from '../../database/imports';
import { DatabaseVersionError, MIGRATIONS, applyMigrations } from '../../database/migrations';
import { openSqlJsConnection } from '../../dev/node/sqlJsConnection';
import { openTestDatabase } from './testDatabase';

const CREATE_FIRST_TABLE = 'CREATE TABLE first (id)';
const CREATE_SECOND_TABLE = 'CREATE TABLE second (id)';

async function getSchema(connection) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version');
  const tables = await connection.getAllAsync('SELECT name FROM sqlite_master ORDER BY name');
  return { version, tableNames: tables.map(({ name }) => name) };
}

test('applies only the outstanding migrations', async () => {
  const connection = await openSqlJsConnection();
  await applyMigrations(connection, [CREATE_FIRST_TABLE]);

  await applyMigrations(connection, [CREATE_FIRST_TABLE, CREATE_SECOND_TABLE]);

  expect(await getSchema(connection)).toEqual({ version: 2, tableNames: ['first', 'second'] });
});

test('rolls back a failing migration and keeps the ones before it', async () => {
  const connection = await openSqlJsConnection();
  const migrations = [CREATE_FIRST_TABLE, `${CREATE_SECOND_TABLE}; DROP TABLE missing`];

  await expect(applyMigrations(connection, migrations)).rejects.toThrow('no such table');

  expect(await getSchema(connection)).toEqual({ version: 1, tableNames: ['first'] });
});

test('keeps the data of a reopened database', async () => {
  const { connection, storeImport } = await openTestDatabase();
  const storedImport = await storeImport({ followers: { a: 1 } });

  const reopenedDatabase = await createDatabase(await openSqlJsConnection(connection.exportFile()));

  expect(await getReadyImports(reopenedDatabase)).toEqual([storedImport]);
});

test('refuses a newer user_version and leaves the file unchanged', async () => {
  const { connection, storeImport } = await openTestDatabase();
  await storeImport({ followers: { a: 1 } });
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const fileBytes = connection.exportFile();
  const newerConnection = await openSqlJsConnection(fileBytes.slice());

  await expect(createDatabase(newerConnection)).rejects.toThrow(DatabaseVersionError);

  expect(Buffer.compare(newerConnection.exportFile(), fileBytes)).toBe(0);
});
