import { insertRows } from '../../platform/database/insertRows';

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * A `pending` page has a stored image that waits for OCR; an `empty` one gave no text.
 *
 * @typedef {'pending' | 'read' | 'empty' | 'failed' | 'excluded'} PageStatus
 * @typedef {{ sourceId: string, pageNumber: number, status: PageStatus, text: string }} SourcePage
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
export async function updatePage(connection, { sourceId, pageNumber, status, text = '' }) {
  await connection.runAsync(
    'UPDATE source_pages SET status = ?, text = ? WHERE sourceId = ? AND pageNumber = ?',
    [status, text, sourceId, pageNumber],
  );
}

/**
 * @param {Connection} connection
 * @param {string} sourceId
 * @param {'pending' | 'excluded'} status
 * @returns {Promise<void>}
 */
export async function updateFailedPages(connection, sourceId, status) {
  await connection.runAsync(
    "UPDATE source_pages SET status = ? WHERE sourceId = ? AND status = 'failed'",
    [status, sourceId],
  );
}

/**
 * @param {Connection} connection
 * @param {string} sourceId
 * @returns {Promise<{ storedCount: number, readCount: number, emptyCount: number, excludedCount: number }>}
 */
export function countPages(connection, sourceId) {
  return connection.getFirstAsync(
    `SELECT COUNT(*) AS storedCount,
       COUNT(*) FILTER (WHERE status = 'read') AS readCount,
       COUNT(*) FILTER (WHERE status = 'empty') AS emptyCount,
       COUNT(*) FILTER (WHERE status = 'excluded') AS excludedCount
     FROM source_pages WHERE sourceId = ?`,
    [sourceId],
  );
}

/**
 * @param {Connection} connection
 * @param {string} sourceId
 * @param {PageStatus} status
 * @returns {Promise<number[]>} Ascending.
 */
export async function listPageNumbers(connection, sourceId, status) {
  const rows = await connection.getAllAsync(
    'SELECT pageNumber FROM source_pages WHERE sourceId = ? AND status = ? ORDER BY pageNumber',
    [sourceId, status],
  );
  return rows.map((row) => row.pageNumber);
}

/**
 * @param {Connection} connection
 * @param {string} sourceId
 * @returns {Promise<SourcePage[]>} In page order.
 */
export function listReadPages(connection, sourceId) {
  return connection.getAllAsync(
    "SELECT * FROM source_pages WHERE sourceId = ? AND status = 'read' ORDER BY pageNumber",
    [sourceId],
  );
}

/**
 * @param {Connection} connection
 * @param {string} sourceId
 * @returns {Promise<void>}
 */
export async function deleteReadPages(connection, sourceId) {
  await connection.runAsync("DELETE FROM source_pages WHERE sourceId = ? AND status = 'read'", [
    sourceId,
  ]);
}
