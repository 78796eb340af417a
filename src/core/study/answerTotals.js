import { incrementDailyActivity } from '../stats/dailyActivityRepository';
import { upsertSession } from '../stats/sessionRepository';

/**
 * @typedef {object} AnswerTotals
 * @property {import('../stats/sessionRepository').Session} session
 * @property {string} localDate
 * @property {Partial<import('../stats/dailyActivityRepository').ActivityCounters>} increments
 */

/**
 * Adds `increments` to both the session and the day.
 *
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {AnswerTotals} totals
 * @returns {Promise<void>}
 */
export async function applyAnswerTotals(connection, { session, localDate, increments }) {
  await upsertSession(connection, session, {
    ...increments,
    itemsAnswered: increments.attemptCount,
  });
  await incrementDailyActivity(connection, localDate, increments);
}
