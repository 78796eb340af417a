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
