import { applyAnswerTotals } from './answerTotals';
import { updateReviewState } from './reviewStateRepository';
import { deleteUnspentCredit } from '../ledger/ledgerRepository';

/**
 * @typedef {object} UndoRecord
 * @property {string} attemptId Also the id of its ledger credit.
 * @property {import('./reviewStateRepository').AnsweredItem} item As it was before the answer.
 * @property {import('./answerTotals').AnswerTotals} totals
 */

/**
 * Reverses all that `submitAnswer` stored for a self-grade.
 *
 * @param {Pick<import('../createRuntime').Runtime, 'database'>} runtime
 * @param {UndoRecord} undoRecord
 * @returns {Promise<boolean>} False, with nothing changed, if the answer was checked, its minutes
 *   have been spent or it is no longer the item's latest.
 */
export function undoAnswer({ database }, { attemptId, item, totals }) {
  return database.runTransaction(async (connection) => {
    const attempt = await connection.getFirstAsync(
      `SELECT rowid AS rowId, id, answerMode, minutesEarned FROM attempts
       WHERE itemId = ? ORDER BY rowid DESC`,
      [item.id],
    );
    if (attempt?.id !== attemptId || attempt.answerMode !== 'flip') {
      return false;
    }
    if (attempt.minutesEarned > 0 && !(await deleteUnspentCredit(connection, attemptId))) {
      return false;
    }

    const decrements = Object.entries(totals.increments).map(([name, value]) => [name, -value]);
    await applyAnswerTotals(connection, { ...totals, increments: Object.fromEntries(decrements) });
    await updateReviewState(connection, item.id, item);
    await connection.runAsync('DELETE FROM attempts WHERE rowid = ?', [attempt.rowId]);
    await connection.runAsync('DELETE FROM sessions WHERE id = ? AND itemsAnswered = 0', [
      totals.session.id,
    ]);
    await connection.runAsync(
      `DELETE FROM daily_activity
       WHERE localDate = ? AND attemptCount = 0 AND studySeconds = 0 AND minutesSpent = 0`,
      [totals.localDate],
    );
    return true;
  });
}
