import { insertRows } from '../../platform/database/insertRows';

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * A `pending` page has a stored image that waits for OCR; an `empty` one gave no text.
 *
 * @typedef {'pending' | 'read' | 'empty' | 'failed' | 'excluded'} PageStatus
 * @typedef {{ courseId: string, pageNumber: number, status: PageStatus, text: string }} SourcePage
 */

/**
 * @param {Connection} connection
 * @param {SourcePage[]} pages
 * @returns {Promise<void>}
 */
export function insertPages(connection, pages) {
  return insertRows(connection, 'source_pages', pages);
}

/**
 * @param {Connection} connection
 * @param {Omit<SourcePage, 'text'> & { text?: string }} page
 * @returns {Promise<void>}
 */
export async function updatePage(connection, { courseId, pageNumber, status, text = '' }) {
  await connection.runAsync(
    'UPDATE source_pages SET status = ?, text = ? WHERE courseId = ? AND pageNumber = ?',
    [status, text, courseId, pageNumber],
  );
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @param {'pending' | 'excluded'} status
 * @returns {Promise<void>}
 */
export async function updateFailedPages(connection, courseId, status) {
  await connection.runAsync(
    "UPDATE source_pages SET status = ? WHERE courseId = ? AND status = 'failed'",
    [status, courseId],
  );
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @returns {Promise<{ storedCount: number, readCount: number, emptyCount: number, excludedCount: number }>}
 */
export function countPages(connection, courseId) {
  return connection.getFirstAsync(
    `SELECT COUNT(*) AS storedCount,
       COUNT(*) FILTER (WHERE status = 'read') AS readCount,
       COUNT(*) FILTER (WHERE status = 'empty') AS emptyCount,
       COUNT(*) FILTER (WHERE status = 'excluded') AS excludedCount
     FROM source_pages WHERE courseId = ?`,
    [courseId],
  );
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @param {PageStatus} status
 * @returns {Promise<number[]>} Ascending.
 */
export async function listPageNumbers(connection, courseId, status) {
  const rows = await connection.getAllAsync(
    'SELECT pageNumber FROM source_pages WHERE courseId = ? AND status = ? ORDER BY pageNumber',
    [courseId, status],
  );
  return rows.map((row) => row.pageNumber);
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @returns {Promise<SourcePage[]>} In page order.
 */
export function listReadPages(connection, courseId) {
  return connection.getAllAsync(
    "SELECT * FROM source_pages WHERE courseId = ? AND status = 'read' ORDER BY pageNumber",
    [courseId],
  );
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @returns {Promise<void>}
 */
export async function deleteReadPages(connection, courseId) {
  await connection.runAsync("DELETE FROM source_pages WHERE courseId = ? AND status = 'read'", [
    courseId,
  ]);
}
