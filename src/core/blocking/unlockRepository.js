import { insertRows } from '../../platform/database/insertRows';

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * @typedef {object} Unlock
 * @property {number} startedAt Epoch milliseconds.
 * @property {number} unlockUntil Epoch milliseconds.
 * @property {number} lastSeenAt The latest time at which the app found the unlock running.
 * @property {string} localDate The day that the debit counts toward.
 */

/**
 * @param {Connection} connection
 * @returns {Promise<Unlock | null>} The unlock that has no `expiry` ledger entry yet.
 */
export function findActiveUnlock(connection) {
  return connection.getFirstAsync(
    'SELECT startedAt, unlockUntil, lastSeenAt, localDate FROM active_unlock',
  );
}

/**
 * Rejects, through a CHECK constraint, if an unlock is already active.
 *
 * @param {Connection} connection
 * @param {Unlock} unlock
 * @returns {Promise<void>}
 */
export function insertActiveUnlock(connection, unlock) {
  return insertRows(connection, 'active_unlock', [unlock]);
}

/**
 * @param {Connection} connection
 * @param {number} lastSeenAt Epoch milliseconds.
 * @returns {Promise<void>}
 */
export async function updateUnlockLastSeenAt(connection, lastSeenAt) {
  await connection.runAsync('UPDATE active_unlock SET lastSeenAt = ?', [lastSeenAt]);
}

/**
 * @param {Connection} connection
 * @returns {Promise<void>}
 */
export async function deleteActiveUnlock(connection) {
  await connection.runAsync('DELETE FROM active_unlock');
}
