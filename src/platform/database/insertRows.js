/** Keeps a statement far below SQLite's limit of 32,766 bound parameters. */
const ROWS_PER_STATEMENT = 250;

/**
 * Inserts `rows` with multi-row statements. Values are bound; `tableName` and the keys of the
 * first row become SQL, so they must never come from user input.
 *
 * @param {import('./openDatabase').Connection} connection
 * @param {string} tableName
 * @param {Record<string, string | number | null>[]} rows Objects with identical keys.
 * @returns {Promise<void>}
 */
export async function insertRows(connection, tableName, rows) {
  const columnNames = Object.keys(rows[0] ?? {});
  const rowPlaceholders = `(${columnNames.map(() => '?').join(', ')})`;

  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
    await connection.runAsync(
      `INSERT INTO ${tableName} (${columnNames.join(', ')})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')}`,
      batch.flatMap((row) => columnNames.map((columnName) => row[columnName])),
    );
  }
}
