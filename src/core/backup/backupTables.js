/** These describe files and notifications that only their own phone has. */
const OMITTED_TABLE_NAMES = ['pending_media_cleanup', 'pending_restore', 'pomodoro_runs'];

/**
 * @typedef {object} BackupTable
 * @property {string} tableName
 * @property {string[]} columnNames
 * @property {string[]} keyNames The columns that give its storage order.
 */

/**
 * Reads the tables to back up from the schema, so that a migration needs no change here.
 *
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @returns {Promise<BackupTable[]>}
 */
export async function listBackupTables(connection) {
  const tables = await connection.getAllAsync(
    `SELECT tables.name AS tableName,
       (SELECT json_group_array(name ORDER BY cid) FROM pragma_table_info(tables.name)) AS columnNames,
       IIF(tables.wr,
         (SELECT json_group_array(name ORDER BY pk) FROM pragma_table_info(tables.name) WHERE pk),
         '["rowid"]') AS keyNames
     FROM pragma_table_list AS tables
     WHERE tables.schema = 'main' AND tables.type = 'table' AND tables.name NOT LIKE 'sqlite%'
     ORDER BY tables.name`,
  );
  return tables
    .filter(({ tableName }) => !OMITTED_TABLE_NAMES.includes(tableName))
    .map(({ tableName, columnNames, keyNames }) => ({
      tableName,
      columnNames: JSON.parse(columnNames),
      keyNames: JSON.parse(keyNames),
    }));
}
