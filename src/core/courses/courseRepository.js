import { insertRows } from '../../platform/database/insertRows';

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * @typedef {object} Course
 * @property {string} id
 * @property {string} title
 * @property {string | null} language
 * @property {string | null} languageOverride
 * @property {'pdf' | 'photo' | 'text' | 'deck'} sourceType
 * @property {number | null} pageCount
 * @property {'processing' | 'ready' | 'failed'} status
 * @property {boolean} isRegenerating
 * @property {string | null} error
 * @property {string | null} examDate Local date.
 * @property {number} createdAt Epoch milliseconds.
 */

function parseCourseRow(row) {
  return { ...row, isRegenerating: Boolean(row.isRegenerating) };
}

/**
 * @param {Connection} connection
 * @param {Pick<Course, 'id' | 'title' | 'sourceType' | 'status' | 'createdAt'> & Partial<Course>} course
 * @returns {Promise<void>}
 */
export function insertCourse(connection, course) {
  return insertRows(connection, 'courses', [course]);
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @returns {Promise<Course | null>}
 */
export async function findCourse(connection, courseId) {
  const row = await connection.getFirstAsync('SELECT * FROM courses WHERE id = ?', [courseId]);
  return row && parseCourseRow(row);
}

/**
 * @param {Connection} connection
 * @returns {Promise<Course[]>} Newest first.
 */
export async function listCourses(connection) {
  const rows = await connection.getAllAsync('SELECT * FROM courses ORDER BY createdAt DESC');
  return rows.map(parseCourseRow);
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
     FROM courses`,
  );
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @param {Partial<Course>} changes Its keys become SQL, so they must never come from user input.
 * @returns {Promise<void>}
 */
export async function updateCourse(connection, courseId, changes) {
  const assignments = Object.keys(changes).map((columnName) => `${columnName} = ?`);
  await connection.runAsync(`UPDATE courses SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(changes),
    courseId,
  ]);
}

/**
 * Deletes a course and, through foreign keys, its pages, chunks, items and attempts.
 *
 * @param {Connection} connection
 * @param {string} courseId
 * @returns {Promise<void>}
 */
export async function deleteCourseRow(connection, courseId) {
  await connection.runAsync('DELETE FROM courses WHERE id = ?', [courseId]);
}

/**
 * Fails every course that still needs its source files, which a backup does not hold.
 *
 * @param {Connection} connection
 * @returns {Promise<void>}
 */
export async function failCoursesWithUnreadPages(connection) {
  await connection.runAsync(
    `UPDATE courses SET status = 'failed', error = 'source_missing'
     WHERE status <> 'ready' AND sourceType IN ('pdf', 'photo')
       AND NOT EXISTS (SELECT 1 FROM source_chunks WHERE courseId = courses.id)`,
  );
}
