import initSqlJs from 'sql.js';

/**
 * Opens an in-memory SQLite database behind the expo-sqlite methods that the app calls.
 * `fileBytes`, from `exportFile()`, reopens an earlier database.
 */
export async function openSqlJsConnection(fileBytes) {
  const { Database } = await initSqlJs();
  const sqlite = new Database(fileBytes);

  function selectRows(sql, parameters) {
    const statement = sqlite.prepare(sql);
    try {
      statement.bind(parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  // Prepared once, because expo-sqlite gets this value without a second statement per write.
  let rowIdStatement = null;
  function getLastInsertRowId() {
    rowIdStatement ??= sqlite.prepare('SELECT last_insert_rowid()');
    const [rowId] = rowIdStatement.get([]);
    rowIdStatement.reset();
    return rowId;
  }

  const connection = {
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async runAsync(sql, parameters) {
      selectRows(sql, parameters);
      return { changes: sqlite.getRowsModified(), lastInsertRowId: getLastInsertRowId() };
    },
    async getAllAsync(sql, parameters) {
      return selectRows(sql, parameters);
    },
    async getFirstAsync(sql, parameters) {
      return selectRows(sql, parameters)[0] ?? null;
    },
    async withTransactionAsync(task) {
      try {
        await connection.execAsync('BEGIN');
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        await connection.execAsync('ROLLBACK');
        throw error;
      }
    },
    async closeAsync() {
      sqlite.close();
    },

    /** Not part of expo-sqlite. sql.js reopens the database here, which resets the pragmas. */
    exportFile() {
      rowIdStatement = null;
      return sqlite.export();
    },
  };
  return connection;
}
