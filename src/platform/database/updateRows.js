function listAssignments(columns) {
  return Object.keys(columns).map((columnName) => `${columnName} = ?`);
}

/**
 * Sets `changes` on the rows whose columns equal `key`. Values are bound; `tableName` and the keys
 * of both objects become SQL, so they must never come from user input.
 *
 * @param {import('./openDatabase').Connection} connection
 * @param {string} tableName
 * @param {Record<string, string | number>} key
 * @param {Record<string, string | number | boolean | null>} changes
 * @returns {Promise<void>}
 */
export async function updateRows(connection, tableName, key, changes) {
  await connection.runAsync(
    `UPDATE ${tableName} SET ${listAssignments(changes).join(', ')}
     WHERE ${listAssignments(key).join(' AND ')}`,
    [...Object.values(changes), ...Object.values(key)],
  );
}
