// SQLite converts between rows and JSON itself, so a batch crosses the native bridge as one string
// instead of thousands of values.
import { InvalidBackupError } from './InvalidBackupError';

const MAX_BATCH_ROW_COUNT = 500;
/** A batch ends with the row that passes this length, so that long rows make short batches. */
const TARGET_BATCH_LENGTH = 200_000;

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */
/** @typedef {import('./backupTables').BackupTable} BackupTable */
/** @typedef {import('./backupFormat').RowBatch} RowBatch */

function selectRowBatch(connection, { tableName, columnNames, keyNames }, lastKey, maxRowCount) {
  const keyList = keyNames.join(', ');
  const filter = lastKey ? `WHERE (${keyList}) > (${keyNames.map(() => '?').join(', ')})` : '';
  return connection.getFirstAsync(
    `WITH candidates AS MATERIALIZED (
       SELECT json_array(${keyList}) AS keyJson, json_array(${columnNames.join(', ')}) AS rowJson
       FROM ${tableName} ${filter} ORDER BY ${keyList} LIMIT ?
     )
     SELECT '[' || group_concat(rowJson) || ']' AS rowsJson, COUNT(*) AS rowCount,
       ('[' || group_concat(keyJson) || ']') -> '$[#-1]' AS lastKeyJson
     FROM (SELECT *, SUM(length(rowJson)) OVER (ROWS UNBOUNDED PRECEDING) AS endOffset FROM candidates)
     WHERE endOffset - length(rowJson) < ${TARGET_BATCH_LENGTH}`,
    [...(lastKey ?? []), maxRowCount],
  );
}

/**
 * Reads a whole table in storage order.
 *
 * @param {Connection} connection
 * @param {BackupTable} table
 * @returns {AsyncGenerator<RowBatch & { rowCount: number }>}
 */
export async function* selectRowBatches(connection, table) {
  const { tableName, columnNames } = table;
  let batch = await selectRowBatch(connection, table, null, MAX_BATCH_ROW_COUNT);
  while (batch.rowCount > 0) {
    yield { tableName, columnNames, rowsJson: batch.rowsJson, rowCount: batch.rowCount };
    const maxRowCount = Math.min(2 * batch.rowCount, MAX_BATCH_ROW_COUNT);
    batch = await selectRowBatch(connection, table, JSON.parse(batch.lastKeyJson), maxRowCount);
  }
}

/**
 * @param {Connection} connection
 * @param {BackupTable[]} tables The only names that may become SQL.
 * @param {RowBatch} batch
 * @returns {Promise<void>}
 * @throws {InvalidBackupError} If the batch names another table or column.
 */
export async function insertRowBatch(connection, tables, { tableName, columnNames, rowsJson }) {
  const table = tables.find((candidate) => candidate.tableName === tableName);
  if (!columnNames.every((name) => table?.columnNames.includes(name))) {
    throw new InvalidBackupError('altered');
  }
  // Materializing each row as JSONB parses it once, not once per column.
  await connection.runAsync(
    `WITH batch AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(?))
     INSERT INTO ${tableName} (${columnNames.join(', ')})
     SELECT ${columnNames.map((_, index) => `fields ->> '$[${index}]'`).join(', ')} FROM batch`,
    [rowsJson],
  );
}
