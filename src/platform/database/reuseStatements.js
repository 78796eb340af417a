const MAX_STATEMENT_COUNT = 64;
/** A statement keeps its last parameters, so the multi-row inserts of an import are not kept. */
const MAX_SQL_LENGTH = 2000;

/** A write that returns rows stays in progress until it is reset, which would fail COMMIT. */
const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE)\b(?!.*RETURNING)/s;
const READ_PATTERN = /^\s*SELECT\b/;

async function readFirstRow(result) {
  const row = await result.getFirstAsync();
  // A statement with unread rows holds a read transaction, which would fail VACUUM.
  await result.resetAsync();
  return row;
}

/**
 * expo-sqlite's shorthand methods prepare and finalize their statement at every call. This keeps
 * the most recent statements prepared, which saves their compilation and up to two native calls.
 *
 * @param {import('expo-sqlite').SQLiteDatabase} nativeConnection
 * @returns {import('./openDatabase').Connection}
 */
export function reuseStatements(nativeConnection) {
  /** Least recently used first. A statement is not listed while it runs. */
  const idleStatements = [];

  async function acquireStatement(sql) {
    const index = idleStatements.findIndex((entry) => entry.sql === sql);
    return index === -1
      ? nativeConnection.prepareAsync(sql)
      : idleStatements.splice(index, 1)[0].statement;
  }

  async function executeStatement(sql, parameters, readResult) {
    const statement = await acquireStatement(sql);
    const result = await statement
      .executeAsync(parameters)
      .then(readResult)
      .catch(async (error) => {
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

  function createMethod(methodName, reusablePattern, readResult) {
    return (sql, parameters = []) =>
      sql.length <= MAX_SQL_LENGTH && reusablePattern.test(sql)
        ? executeStatement(sql, parameters, readResult)
        : nativeConnection[methodName](sql, parameters);
  }

  return {
    execAsync: (sql) => nativeConnection.execAsync(sql),
    runAsync: createMethod('runAsync', WRITE_PATTERN, (result) => result),
    getAllAsync: createMethod('getAllAsync', READ_PATTERN, (result) => result.getAllAsync()),
    getFirstAsync: createMethod('getFirstAsync', READ_PATTERN, readFirstRow),
  };
}
