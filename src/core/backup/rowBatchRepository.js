// SQLite converts between rows and JSON itself, so a batch crosses the native bridge as one string
// instead of thousands of values.
import { BACKUP_TABLES } from './backupTables';

const ROWS_PER_BATCH = 500;

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */
/** @typedef {import('./backupFormat').RowBatch} RowBatch */

/**
 * Reads a whole table in storage order.
 *
 * @param {Connection} connection
 * @param {keyof typeof BACKUP_TABLES} tableName
 * @returns {AsyncGenerator<RowBatch & { rowCount: number }>}
 */
export async function* selectRowBatches(connection, tableName) {
  const { columns, cursorColumn = 'rowid' } = BACKUP_TABLES[tableName];
  const sql = `
    SELECT json_group_array(json_array(${columns.join(', ')})) AS rowsJson,
      COUNT(*) AS rowCount, MAX(cursor) AS lastCursor
    FROM (
      SELECT ${cursorColumn} AS cursor, ${columns.join(', ')} FROM ${tableName}
      WHERE ${cursorColumn} > ? ORDER BY ${cursorColumn} LIMIT ${ROWS_PER_BATCH}
    )`;

  let batch = await connection.getFirstAsync(sql, [0]);
  while (batch.rowCount > 0) {
    yield { tableName, columns, rowsJson: batch.rowsJson, rowCount: batch.rowCount };
    batch = await connection.getFirstAsync(sql, [batch.lastCursor]);
  }
}

/**
 * Inserts a batch. A column that the batch lacks, because it was added after the backup was
 * written, takes its default. The batch's column names only select from `BACKUP_TABLES`.
 *
 * @param {Connection} connection
 * @param {RowBatch} batch
 * @returns {Promise<void>}
 */
export async function insertRowBatch(connection, { tableName, columns, rowsJson }) {
  const knownColumns = BACKUP_TABLES[tableName].columns.filter((name) => columns.includes(name));
  const expressions = knownColumns.map((name) => `fields ->> '$[${columns.indexOf(name)}]'`);
  // Materializing each row as JSONB parses it once, not once per column.
  await connection.runAsync(
    `WITH batch AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(?))
     INSERT INTO ${tableName} (${knownColumns.join(', ')})
     SELECT ${expressions.join(', ')} FROM batch`,
    [rowsJson],
  );
}
