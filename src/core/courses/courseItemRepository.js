import { MASTERED_INTERVAL_DAYS } from './mastery';

const SUMMARY_COLUMNS =
  'id, type, origin, difficulty, contentFormat, prompt, dueDate, intervalDays, isSuspended';
const IS_STUDIED = 'isSuspended = 0 AND isSetAside = 0';
const IS_HIDDEN = 'isSuspended = 1 AND isSetAside = 0';

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * @typedef {import('./mastery').StageCounts & {
 *   quizCount: number,
 *   flashcardCount: number,
 *   oralCount: number,
 * }} ItemCounts
 */

/**
 * @typedef {Pick<import('./itemRepository').Item, 'id' | 'type' | 'origin' | 'difficulty'
 *   | 'contentFormat' | 'prompt' | 'dueDate' | 'intervalDays'> & { isSuspended: 0 | 1 }} ItemSummary
 */

/**
 * @param {Connection} connection
 * @param {string[]} courseIds
 * @returns {Promise<Map<string, ItemCounts>>} By course id, without items that are hidden or
 *   set aside.
 */
export async function countItemsByCourse(connection, courseIds) {
  const rows = await connection.getAllAsync(
    `SELECT COUNT(courseId) AS itemCount,
       COUNT(courseId) - COUNT(dueDate) AS newCount,
       COUNT(*) FILTER (WHERE intervalDays >= ?) AS masteredCount,
       COUNT(*) FILTER (WHERE items.type = 'quiz') AS quizCount,
       COUNT(*) FILTER (WHERE items.type = 'flashcard') AS flashcardCount,
       COUNT(*) FILTER (WHERE items.type = 'oral') AS oralCount,
       courses.id AS courseId
     FROM courses LEFT JOIN items ON items.courseId = courses.id AND ${IS_STUDIED}
     WHERE courses.id IN (SELECT value FROM json_each(?))
     GROUP BY courses.id`,
    [MASTERED_INTERVAL_DAYS, JSON.stringify(courseIds)],
  );
  return new Map(rows.map(({ courseId, ...counts }) => [courseId, counts]));
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @returns {Promise<number>}
 */
export async function countHiddenItems(connection, courseId) {
  const { hiddenCount } = await connection.getFirstAsync(
    `SELECT COUNT(*) AS hiddenCount FROM items WHERE courseId = ? AND ${IS_HIDDEN}`,
    [courseId],
  );
  return hiddenCount;
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @param {{ isHidden: boolean, maxCount: number }} options
 * @returns {Promise<ItemSummary[]>} In course order, without items that are set aside.
 */
export function listItemSummaries(connection, courseId, { isHidden, maxCount }) {
  return connection.getAllAsync(
    `SELECT ${SUMMARY_COLUMNS} FROM items WHERE courseId = ? AND ${isHidden ? IS_HIDDEN : IS_STUDIED}
     ORDER BY sortOrder, rowid LIMIT ?`,
    [courseId, maxCount],
  );
}

/**
 * @param {Connection} connection
 * @param {string[]} itemIds
 * @returns {Promise<ItemSummary[]>} In course order.
 */
export function findItemSummaries(connection, itemIds) {
  return connection.getAllAsync(
    `SELECT ${SUMMARY_COLUMNS} FROM items WHERE id IN (SELECT value FROM json_each(?))
     ORDER BY sortOrder, rowid`,
    [JSON.stringify(itemIds)],
  );
}
