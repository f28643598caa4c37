const STATEMENT_METHODS = ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'];

/**
 * Makes `connection` await `beforeStatement(sql)` ahead of each statement, including BEGIN, COMMIT
 * and ROLLBACK. A rejection fails the statement without running it.
 */
export function interceptConnection(connection, beforeStatement) {
  for (const methodName of STATEMENT_METHODS) {
    const runStatement = connection[methodName];
    connection[methodName] = async (sql, parameters) => {
      await beforeStatement(sql);
      return runStatement(sql, parameters);
    };
  }
  return connection;
}
