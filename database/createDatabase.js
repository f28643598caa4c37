import { createSerialQueue } from '../utils/serialQueue';
import { applyMigrations } from './migrations';

// Holds the follower lists of a large comparison; SQLite's default of 2 MB holds 60,000 entries.
const PAGE_CACHE_KIB = 16_384;

/**
 * Configures and migrates an expo-sqlite `connection`, and returns the handle that every function
 * in database/ takes.
 *
 * All access is serialized: a statement issued during an open transaction would join it and be
 * rolled back with it, and a checkpoint fails while another statement is active. A `task`
 * therefore uses only the connection that it receives; calling the handle from it deadlocks.
 */
export async function createDatabase(connection) {
  // temp_store keeps sorted and vacuumed usernames out of temporary files.
  await connection.execAsync(
    `PRAGMA journal_mode = WAL;
     PRAGMA foreign_keys = ON;
     PRAGMA secure_delete = ON;
     PRAGMA temp_store = MEMORY;
     PRAGMA cache_size = -${PAGE_CACHE_KIB};`,
  );
  await applyMigrations(connection);

  const enqueue = createSerialQueue();

  async function runTransaction(task) {
    let result;
    await connection.withTransactionAsync(async () => {
      result = await task(connection);
    });
    return result;
  }

  return {
    getAll: (sql, parameters = {}) => enqueue(() => connection.getAllAsync(sql, parameters)),
    getFirst: (sql, parameters = {}) => enqueue(() => connection.getFirstAsync(sql, parameters)),

    /** Runs one statement and resolves to `{ changes, lastInsertRowId }`. */
    run: (sql, parameters = {}) => enqueue(() => connection.runAsync(sql, parameters)),

    /** Runs `task(connection)` in one transaction and resolves to its result. */
    transact: (task) => enqueue(() => runTransaction(task)),

    /** Rewrites the database file from its live rows. */
    vacuum: () => enqueue(() => connection.execAsync('VACUUM')),

    /** Empties the write-ahead log, which otherwise retains deleted and rolled-back rows. */
    truncateLog: () => enqueue(() => connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)')),
  };
}
