import { MASTERED_INTERVAL_DAYS } from './mastery';

/**
 * @typedef {object} CourseProgress
 * @property {string} courseId
 * @property {string} title
 * @property {string | null} language
 * @property {number} itemCount
 * @property {number} newCount Items that were never answered.
 * @property {number} masteredCount
 * @property {number} dueCount Answered items that are due on or before `today`.
 */

/**
 * Counts the items of every course by learning stage, newest course first.
 *
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {{ today: string, includesOral: boolean }} options `includesOral` affects `dueCount` only.
 * @returns {Promise<CourseProgress[]>}
 */
export function listCourseProgress(connection, { today, includesOral }) {
  return connection.getAllAsync(
    `SELECT courses.id AS courseId, title, language,
       COUNT(type) AS itemCount,
       COUNT(type) - COUNT(dueDate) AS newCount,
       COUNT(*) FILTER (WHERE intervalDays >= $masteredIntervalDays) AS masteredCount,
       COUNT(*) FILTER (WHERE dueDate <= $today AND ($includesOral OR type <> 'oral')) AS dueCount
     FROM courses LEFT JOIN items ON items.courseId = courses.id
     GROUP BY courses.id
     ORDER BY courses.createdAt DESC`,
    { $masteredIntervalDays: MASTERED_INTERVAL_DAYS, $today: today, $includesOral: includesOral },
  );
}

/**
 * Counts the reviews due on each date from `today` to `lastDate`. Overdue items count toward
 * `today`, and a date without reviews has no row.
 *
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {{ today: string, lastDate: string, includesOral: boolean }} options `includesOral` affects
 *   `today` only.
 * @returns {Promise<{ localDate: string, reviewCount: number }[]>}
 */
export function countReviewsByDueDate(connection, { today, lastDate, includesOral }) {
  // The inner query groups in index order, which avoids sorting every due item.
  return connection.getAllAsync(
    `SELECT MAX(dueDate, $today) AS localDate, SUM(itemCount) AS reviewCount
     FROM (
       SELECT dueDate, COUNT(*) AS itemCount FROM items
       WHERE dueDate <= $lastDate AND ($includesOral OR type <> 'oral' OR dueDate > $today)
       GROUP BY dueDate
     )
     GROUP BY localDate`,
    { $today: today, $lastDate: lastDate, $includesOral: includesOral },
  );
}
