import {
  hasReversibleCard,
  removeReversedCards,
  restoreReversedCards,
  syncReversedCards,
} from './reversedCardRepository';

const OPTION_NAMES = ['answerMode', 'hasBothDirections', 'frontLanguage', 'backLanguage'];

/** @typedef {Pick<import('../../createRuntime').Runtime, 'database'>} Runtime */

/**
 * @typedef {object} StudyOptions
 * @property {'flip' | 'choose' | 'type'} answerMode How the course's flashcards are asked.
 * @property {boolean} hasBothDirections
 * @property {string | null} frontLanguage The BCP 47 tag of the fronts; null for detection.
 * @property {string | null} backLanguage
 */

/**
 * @param {import('../../../platform/database/openDatabase').Connection} connection
 * @param {string} courseId
 * @returns {Promise<StudyOptions & { canReverse: boolean }>}
 */
export async function loadStudyOptions(connection, courseId) {
  const options = await connection.getFirstAsync(
    `SELECT ${OPTION_NAMES.join(', ')} FROM courses WHERE id = ?`,
    [courseId],
  );
  const hasBothDirections = Boolean(options.hasBothDirections);
  return {
    ...options,
    hasBothDirections,
    canReverse: hasBothDirections || (await hasReversibleCard(connection, courseId)),
  };
}

/**
 * @param {Runtime} runtime
 * @param {string} courseId
 * @param {Partial<StudyOptions>} changes
 * @returns {Promise<void>}
 */
export function saveStudyOptions({ database }, courseId, changes) {
  const { hasBothDirections } = changes;
  const names = OPTION_NAMES.filter((name) => name in changes);
  return database.runTransaction(async (connection) => {
    await connection.runAsync(
      `UPDATE courses SET ${names.map((name) => `${name} = ?`).join(', ')} WHERE id = ?`,
      [...names.map((name) => changes[name]), courseId],
    );
    if (hasBothDirections === true) {
      await restoreReversedCards(connection, courseId);
      await syncReversedCards(connection, courseId, Date.now());
    } else if (hasBothDirections === false) {
      await removeReversedCards(connection, courseId);
    }
  });
}
