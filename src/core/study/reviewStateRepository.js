import { BALANCE_SQL } from '../ledger/ledgerRepository';

const REVIEW_STATE_COLUMNS = [
  'ease',
  'intervalDays',
  'repetitions',
  'lapses',
  'dueDate',
  'firstAnsweredAt',
  'lastReviewedAt',
  'lastEarnedAt',
  'lastFailedAt',
];

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * @typedef {import('../courses/itemRepository').Item & {
 *   balanceMinutes: number,
 *   dailyAttemptCount: number,
 * }} AnsweredItem
 */

/**
 * Reads all that an answer depends on in one query, because feedback waits for it.
 *
 * @param {Connection} connection
 * @param {string} itemId
 * @param {string} today Local date.
 * @returns {Promise<AnsweredItem | null>}
 */
export function findAnsweredItem(connection, itemId, today) {
  return connection.getFirstAsync(
    `SELECT *, ${BALANCE_SQL} AS balanceMinutes,
       IFNULL((SELECT attemptCount FROM daily_activity WHERE localDate = ?), 0) AS dailyAttemptCount
     FROM items WHERE id = ?`,
    [today, itemId],
  );
}

/**
 * @param {Connection} connection
 * @param {string} itemId
 * @param {import('../courses/itemRepository').ReviewState} reviewState
 * @returns {Promise<void>}
 */
export async function updateReviewState(connection, itemId, reviewState) {
  await connection.runAsync(
    `UPDATE items SET ${REVIEW_STATE_COLUMNS.map((name) => `${name} = ?`).join(', ')} WHERE id = ?`,
    [...REVIEW_STATE_COLUMNS.map((name) => reviewState[name]), itemId],
  );
}
