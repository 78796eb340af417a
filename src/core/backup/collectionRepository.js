import { getBalanceMinutes } from '../ledger/ledgerRepository';

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * @typedef {object} CollectionSummary
 * @property {number} courseCount
 * @property {number} itemCount
 * @property {number} attemptCount
 * @property {number} balanceMinutes
 */

/**
 * @param {Connection} connection
 * @param {string} tableName Becomes SQL, so it must never come from user input.
 * @returns {Promise<number>}
 */
export async function countTableRows(connection, tableName) {
  const { rowCount } = await connection.getFirstAsync(
    `SELECT COUNT(*) AS rowCount FROM ${tableName}`,
  );
  return rowCount;
}

/**
 * @param {Connection} connection
 * @returns {Promise<CollectionSummary>}
 */
export async function loadCollectionSummary(connection) {
  return {
    courseCount: await countTableRows(connection, 'courses'),
    itemCount: await countTableRows(connection, 'items'),
    attemptCount: await countTableRows(connection, 'attempts'),
    balanceMinutes: await getBalanceMinutes(connection),
  };
}

/**
 * @param {Connection} connection
 * @returns {Promise<string[]>} Every table that the migrations created.
 */
export async function listTableNames(connection) {
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  return tables.map((table) => table.name);
}

/**
 * Empties every table. Call it in `runBulkTransaction`.
 *
 * @param {Connection} connection
 * @returns {Promise<void>}
 */
export async function deleteAllRows(connection) {
  for (const tableName of await listTableNames(connection)) {
    await connection.execAsync(`DELETE FROM ${tableName}`);
  }
}

/**
 * @param {Connection} connection
 * @returns {Promise<boolean>}
 */
export async function hasForeignKeyViolation(connection) {
  return (await connection.getFirstAsync('PRAGMA foreign_key_check')) !== null;
}
