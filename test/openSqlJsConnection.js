import initSqlJs from 'sql.js';

/**
 * Opens an in-memory SQLite database behind the methods of expo-sqlite that the app calls.
 *
 * @param {Uint8Array} [fileBytes] A database file. Defaults to an empty database.
 * @returns {Promise<import('../src/platform/database/openDatabase').Connection>}
 */
export async function openSqlJsConnection(fileBytes) {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);

  async function getAllAsync(sql, parameters = []) {
    const statement = database.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    getAllAsync,
    serializeAsync: async () => database.export(),
    closeAsync: async () => database.close(),
    getFirstAsync: async (sql, parameters) => (await getAllAsync(sql, parameters))[0] ?? null,
    async runAsync(sql, parameters = []) {
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },
    async execAsync(sql) {
      database.exec(sql);
    },
  };
}
