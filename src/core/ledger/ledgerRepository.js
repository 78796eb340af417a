export const BALANCE_SQL =
  'IFNULL((SELECT balanceAfter FROM ledger_entries WHERE sequence = (SELECT MAX(sequence) FROM ledger_entries)), 0)';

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
  const row = await connection.getFirstAsync(`SELECT ${BALANCE_SQL} AS balanceMinutes`);
  return row.balanceMinutes;
}

/**
 * Rejects, through a CHECK constraint, if the entry would make the balance negative.
 *
 * @param {Connection} connection
 * @param {LedgerEntry} entry
 * @returns {Promise<void>}
 */
export async function appendLedgerEntry(connection, { id, delta, reason, createdAt }) {
  await connection.runAsync(
    `INSERT INTO ledger_entries (id, delta, reason, balanceAfter, createdAt)
     VALUES (?, ?, ?, ${BALANCE_SQL} + ?, ?)`,
    [id, delta, reason, delta, createdAt],
  );
}

/**
 * Removes a credit from the ledger, unless a later debit needed its minutes.
 *
 * @param {Connection} connection
 * @param {string} entryId A recent entry: the search starts at the newest.
 * @returns {Promise<boolean>} Whether it was removed.
 */
export async function deleteUnspentCredit(connection, entryId) {
  const { sequence, delta, minBalance } = await connection.getFirstAsync(
    `SELECT sequence, delta,
       (SELECT MIN(balanceAfter) FROM ledger_entries WHERE sequence >= credit.sequence) AS minBalance
     FROM ledger_entries AS credit WHERE id = ? ORDER BY sequence DESC LIMIT 1`,
    [entryId],
  );
  if (minBalance < delta) {
    return false;
  }
  await connection.runAsync('DELETE FROM ledger_entries WHERE sequence = ?', [sequence]);
  await connection.runAsync(
    'UPDATE ledger_entries SET balanceAfter = balanceAfter - ? WHERE sequence > ?',
    [delta, sequence],
  );
  return true;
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
