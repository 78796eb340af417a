import { getLocalDate } from '../domain/localDate';

/**
 * @typedef {object} StudyOverview
 * @property {boolean} hasItems Whether any item exists, due or not.
 * @property {number} reviewCount Due items that can be studied now.
 * @property {number} newCount New items left within the daily limit.
 * @property {number} earnableMinutes The most that those items can earn.
 */

/**
 * @param {import('../database/openDatabase').Connection} connection
 * @param {{
 *   now: number,
 *   settings: import('../stores/settingsStore').Settings,
 *   includesOral: boolean,
 * }} options
 * @returns {Promise<StudyOverview>}
 */
export async function loadStudyOverview(connection, { now, settings }) {
  const counts = await connection.getFirstAsync(
    `SELECT COUNT(*) AS itemCount, COUNT(*) FILTER (WHERE dueDate <= ?) AS reviewCount,
       COUNT(*) - COUNT(dueDate) AS unseenCount FROM items`,
    [getLocalDate(now)],
  );
  const newCount = Math.min(counts.unseenCount, settings.newItemsPerDay);
  return {
    hasItems: counts.itemCount > 0,
    reviewCount: counts.reviewCount,
    newCount,
    earnableMinutes: (counts.reviewCount + newCount) * settings.minutesByDifficulty[0],
  };
}
