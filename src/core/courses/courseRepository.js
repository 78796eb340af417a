import { COURSE_COLOR_COUNT, getCourseColorIndex } from './courseIdentity';
import { insertRows } from '../../platform/database/insertRows';
import { updateRows } from '../../platform/database/updateRows';

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * @typedef {object} Course
 * @property {string} id
 * @property {string} title
 * @property {string | null} language
 * @property {string | null} languageOverride
 * @property {'processing' | 'ready' | 'failed'} status Derived from its sources.
 * @property {number} sourceCount
 * @property {number | null} colorIndex
 * @property {0 | 1} isPaused
 * @property {string | null} examDate Local date.
 * @property {number} createdAt Epoch milliseconds.
 */

const SELECT_COURSES = `
  SELECT courses.*, (
    SELECT CASE
      WHEN MAX(status = 'processing') THEN 'processing'
      WHEN MAX(status = 'failed') THEN 'failed'
      ELSE 'ready'
    END
    FROM sources WHERE courseId = courses.id
  ) AS status, (SELECT COUNT(*) FROM sources WHERE courseId = courses.id) AS sourceCount
  FROM courses`;

async function findLeastUsedColorIndex(connection) {
  const courseCounts = Array(COURSE_COLOR_COUNT).fill(0);
  for (const course of await connection.getAllAsync('SELECT id, colorIndex FROM courses')) {
    courseCounts[getCourseColorIndex(course)] += 1;
  }
  return courseCounts.indexOf(Math.min(...courseCounts));
}

/**
 * @param {Connection} connection
 * @param {Pick<Course, 'id' | 'title' | 'createdAt'> & Partial<Course>} course `colorIndex` defaults
 *   to the least used one.
 * @returns {Promise<void>}
 */
export async function insertCourse(connection, course) {
  const colorIndex = await findLeastUsedColorIndex(connection);
  await insertRows(connection, 'courses', [{ colorIndex, ...course }]);
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @returns {Promise<Course | null>}
 */
export function findCourse(connection, courseId) {
  return connection.getFirstAsync(`${SELECT_COURSES} WHERE id = ?`, [courseId]);
}

/**
 * @param {Connection} connection
 * @param {number} [maxCount] Defaults to no limit.
 * @returns {Promise<Course[]>} Newest first.
 */
export function listCourses(connection, maxCount = -1) {
  return connection.getAllAsync(`${SELECT_COURSES} ORDER BY createdAt DESC LIMIT ?`, [maxCount]);
}

/**
 * @param {Connection} connection
 * @returns {Promise<{ courseCount: number, processingCount: number, failedCount: number }>}
 */
export function countCourses(connection) {
  return connection.getFirstAsync(
    `SELECT COUNT(*) AS courseCount,
       COUNT(*) FILTER (WHERE status = 'processing') AS processingCount,
       COUNT(*) FILTER (WHERE status = 'failed') AS failedCount
     FROM (${SELECT_COURSES})`,
  );
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @param {Partial<Course>} changes Its keys become SQL, so they must never come from user input.
 * @returns {Promise<void>}
 */
export function updateCourse(connection, courseId, changes) {
  return updateRows(connection, 'courses', { id: courseId }, changes);
}

/**
 * Deletes a course and, through foreign keys, its sources, pages, chunks, items and attempts.
 *
 * @param {Connection} connection
 * @param {string} courseId
 * @returns {Promise<void>}
 */
export async function deleteCourseRow(connection, courseId) {
  await connection.runAsync('DELETE FROM courses WHERE id = ?', [courseId]);
}

/**
 * @param {Connection} connection
 * @param {string} fingerprint
 * @returns {Promise<Pick<Course, 'id' | 'title'> | null>} A course with a source of that content. A
 *   source that lost its file does not count, because adding the file again resumes it.
 */
export function findCourseByFingerprint(connection, fingerprint) {
  return connection.getFirstAsync(
    `SELECT courses.id, courses.title FROM sources JOIN courses ON courses.id = courseId
     WHERE fingerprint = ? AND errorCode IS NOT 'source_missing'`,
    [fingerprint],
  );
}

/**
 * @param {Connection} connection
 * @param {{ id: string, courseId: string }} source
 * @returns {Promise<boolean>} Whether its course has another source, or an item from elsewhere.
 */
export async function hasOtherContent(connection, source) {
  const row = await connection.getFirstAsync(
    `SELECT 1 FROM sources WHERE courseId = $courseId AND id <> $sourceId
     UNION ALL SELECT 1 FROM items WHERE courseId = $courseId AND sourceId IS NOT $sourceId
     LIMIT 1`,
    { $courseId: source.courseId, $sourceId: source.id },
  );
  return row !== null;
}
