/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * @typedef {object} LedgerEntry
 * @property {string} id
 * @property {number} delta Minutes: positive when earned or refunded, negative when spent.
 * @property {'answer' | 'unlock' | 'expiry'} reason
 * @property {number} createdAt Epoch milliseconds.
 */

/**
 * @param {Connection} connection
 * @returns {Promise<number>}
 */
export async function getBalanceMinutes(connection) {
  const lastEntry = await connection.getFirstAsync(
    'SELECT balanceAfter FROM ledger_entries WHERE sequence = (SELECT MAX(sequence) FROM ledger_entries)',
  );
  return lastEntry?.balanceAfter ?? 0;
}

/**
 * Rejects, through a CHECK constraint, if the entry would make the balance negative.
 *
 * @param {Connection} connection
 * @param {LedgerEntry} entry
 * @returns {Promise<number>} The balance after the entry, in minutes.
 */
export async function appendLedgerEntry(connection, { id, delta, reason, createdAt }) {
  const balanceAfter = (await getBalanceMinutes(connection)) + delta;
  await connection.runAsync(
    'INSERT INTO ledger_entries (id, delta, reason, balanceAfter, createdAt) VALUES (?, ?, ?, ?, ?)',
    [id, delta, reason, balanceAfter, createdAt],
  );
  return balanceAfter;
}

/**
 * Lists the entries that changed the balance, newest first.
 *
 * @param {Connection} connection
 * @param {number} maxEntryCount
 * @returns {Promise<(LedgerEntry & { balanceAfter: number })[]>}
 */
export function listRecentLedgerEntries(connection, maxEntryCount) {
  return connection.getAllAsync(
    `SELECT id, delta, reason, balanceAfter, createdAt FROM ledger_entries
     WHERE delta <> 0 ORDER BY sequence DESC LIMIT ?`,
    [maxEntryCount],
  );
}
