import { SECOND_MS } from '../../platform/time/timeUnits';
import { isStrictModeOn } from '../blocking/strictMode';

const WRONG_ANSWER_HOLD_MS = 10 * SECOND_MS;

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */
/** @typedef {import('../settings/settingsStore').Settings} Settings */

/**
 * In strict mode a wrong answer delays the next one. A self-grade does not: it cannot earn, so a
 * delay would only reward grading dishonestly. The hold is stored with the session, so it outlasts
 * a restart and the deletion of the item.
 *
 * @param {Connection} connection
 * @param {{ sessionId: string, answeredAt: number, answerMode: string | null, isCorrect: 0 | 1 }} attempt
 * @param {Settings} settings
 * @returns {Promise<number | null>} Epoch milliseconds at which the hold ends; null if none starts.
 */
export async function startHoldIfRequired(connection, attempt, settings) {
  const { sessionId, answeredAt, answerMode, isCorrect } = attempt;
  if (isCorrect || answerMode === 'flip' || !isStrictModeOn(settings, answeredAt)) {
    return null;
  }
  const heldUntil = answeredAt + WRONG_ANSWER_HOLD_MS;
  await connection.runAsync('UPDATE sessions SET heldUntil = ? WHERE id = ?', [
    heldUntil,
    sessionId,
  ]);
  return heldUntil;
}

/**
 * @param {Connection} connection
 * @param {Settings} settings
 * @param {number} now Epoch milliseconds. A hold that starts after it is ignored.
 * @returns {Promise<number | null>} Epoch milliseconds at which the hold ends; null if none is running.
 */
export async function getContinueTime(connection, settings, now) {
  if (!isStrictModeOn(settings, now)) {
    return null;
  }
  const { continueAt } = await connection.getFirstAsync(
    'SELECT MAX(heldUntil) AS continueAt FROM sessions WHERE heldUntil > ? AND heldUntil <= ?',
    [now, now + WRONG_ANSWER_HOLD_MS],
  );
  return continueAt;
}
