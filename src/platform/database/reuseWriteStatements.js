const MAX_STATEMENT_COUNT = 32;
/** A statement keeps its last parameters, so the multi-row inserts of an import are not kept. */
const MAX_SQL_LENGTH = 1000;

/** A statement that returns rows stays in progress until it is reset, which would fail COMMIT. */
function isReusable(sql) {
  return (
    sql.length <= MAX_SQL_LENGTH &&
    /^\s*(INSERT|UPDATE|DELETE)\b/.test(sql) &&
    !sql.includes('RETURNING')
  );
}

/**
 * expo-sqlite's `runAsync` prepares, executes and finalizes in three native calls. This keeps the
 * most recent statements prepared, so that a repeated write takes one.
 *
 * @param {import('expo-sqlite').SQLiteDatabase} nativeConnection
 * @returns {import('./openDatabase').Connection}
 */
export function reuseWriteStatements(nativeConnection) {
  /** Least recently used first. A statement is not listed while it runs. */
  const idleStatements = [];

  async function acquireStatement(sql) {
    const index = idleStatements.findIndex((entry) => entry.sql === sql);
    return index === -1
      ? nativeConnection.prepareAsync(sql)
      : idleStatements.splice(index, 1)[0].statement;
  }

  async function runAsync(sql, parameters = []) {
    if (!isReusable(sql)) {
      return nativeConnection.runAsync(sql, parameters);
    }
    const statement = await acquireStatement(sql);
    const result = await statement.executeAsync(parameters).catch(async (error) => {
      // Finalizing reports the same error again.
      await Promise.allSettled([statement.finalizeAsync()]);
      throw error;
    });
    idleStatements.push({ sql, statement });
    if (idleStatements.length > MAX_STATEMENT_COUNT) {
      await idleStatements.shift().statement.finalizeAsync();
    }
    return result;
  }

  return {
    runAsync,
    execAsync: (sql) => nativeConnection.execAsync(sql),
    getAllAsync: (sql, parameters = []) => nativeConnection.getAllAsync(sql, parameters),
    getFirstAsync: (sql, parameters = []) => nativeConnection.getFirstAsync(sql, parameters),
  };
}
