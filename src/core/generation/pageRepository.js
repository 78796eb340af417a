import { insertRows } from '../../platform/database/insertRows';
import { updateRows } from '../../platform/database/updateRows';

/** A condition on `source_pages`. */
export const IS_PAGE_SELECTED = `NOT EXISTS (
  SELECT 1 FROM chapters
  WHERE sourceId = source_pages.sourceId AND NOT isSelected
    AND pageNumber BETWEEN firstPage AND lastPage
)`;

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * An `unextracted` page is still only in the source's file. A `pending` one has a stored image that
 * waits for OCR, and an `empty` one gave no text. A chunked or repeated page has no row.
 *
 * @typedef {'unextracted' | 'pending' | 'read' | 'empty' | 'failed' | 'excluded'} PageStatus
 */

/**
 * @typedef {object} SourcePage
 * @property {string} sourceId
 * @property {number} pageNumber
 * @property {PageStatus} status
 * @property {string | null} errorCode Of its last failure.
 * @property {0 | 1} isFigure Whether its image shows only its pictures.
 * @property {string} extractedText Of a page with an image, the text that the image does not show.
 * @property {string | null} heading
 * @property {string} text Of a failed page, the part that could be read.
 */

/**
 * @param {Connection} connection
 * @param {(Pick<SourcePage, 'sourceId' | 'pageNumber' | 'status'> & Partial<SourcePage>)[]} pages
 * @returns {Promise<void>}
 */
export function insertPages(connection, pages) {
  return insertRows(connection, 'source_pages', pages);
}

/**
 * Inserts pages 1 to `pageCount`, without text.
 *
 * @param {Connection} connection
 * @param {{ sourceId: string, pageCount: number, status: PageStatus }} options
 * @returns {Promise<void>}
 */
export function insertUnreadPages(connection, { sourceId, pageCount, status }) {
  return insertPages(
    connection,
    Array.from({ length: pageCount }, (_, index) => ({ sourceId, pageNumber: index + 1, status })),
  );
}

/**
 * @param {Connection} connection
 * @param {{ sourceId: string, pageNumber?: number, status?: PageStatus }} key
 * @param {Partial<SourcePage>} changes
 * @returns {Promise<void>}
 */
export function updatePages(connection, key, changes) {
  return updateRows(connection, 'source_pages', key, changes);
}

/**
 * @param {Connection} connection
 * @param {{ sourceId: string, status: PageStatus, maxCount?: number }} options
 * @returns {Promise<SourcePage[]>} The first such pages outside deselected chapters.
 */
export function listSelectedPages(connection, { sourceId, status, maxCount = -1 }) {
  return connection.getAllAsync(
    `SELECT * FROM source_pages WHERE sourceId = ? AND status = ? AND ${IS_PAGE_SELECTED}
     ORDER BY pageNumber LIMIT ?`,
    [sourceId, status, maxCount],
  );
}

/**
 * Finds the first run of read pages in the selected chapters from `minChapterIndex` on. A failed,
 * excluded or chunked page ends the run, so that no chunk joins the half sentences on its two sides.
 *
 * @param {Connection} connection
 * @param {string} sourceId
 * @param {number} minChapterIndex
 * @returns {Promise<{
 *   chapterId: string, chapterIndex: number, firstPage: number, lastReadPage: number,
 *   firstUnreadPage: number | null,
 * } | null>}
 */
export function findChapterWithReadPages(connection, sourceId, minChapterIndex) {
  const fromPages = 'FROM source_pages WHERE sourceId = $sourceId';
  // The condition on `lastPage` skips the chunked chapters without a subquery for each.
  return connection.getFirstAsync(
    `WITH read_chapters AS MATERIALIZED (
       SELECT *, (
         SELECT MIN(pageNumber) ${fromPages}
           AND status = 'read' AND pageNumber BETWEEN firstPage AND lastPage
       ) AS firstReadPage
       FROM chapters
       WHERE sourceId = $sourceId AND chapterIndex >= $minChapterIndex AND isSelected
         AND lastPage >= (SELECT MIN(pageNumber) ${fromPages} AND status = 'read')
         AND firstReadPage IS NOT NULL
       ORDER BY chapterIndex LIMIT 1
     ), runs AS (
       SELECT *, MIN((
         SELECT COALESCE(MIN(pageNumber), lastPage) ${fromPages}
           AND status IN ('failed', 'excluded') AND pageNumber BETWEEN firstReadPage AND lastPage
       ), (
         SELECT COALESCE(MIN(firstPage) - 1, read_chapters.lastPage) FROM source_chunks
         WHERE chapterId = read_chapters.id AND firstPage > firstReadPage
       )) AS endPage
       FROM read_chapters
     )
     SELECT id AS chapterId, chapterIndex, firstPage, (
       SELECT MAX(pageNumber) ${fromPages}
         AND status = 'read' AND pageNumber BETWEEN firstPage AND endPage
     ) AS lastReadPage, (
       SELECT MIN(pageNumber) ${fromPages}
         AND status IN ('unextracted', 'pending') AND pageNumber BETWEEN firstPage AND endPage
     ) AS firstUnreadPage
     FROM runs`,
    { $sourceId: sourceId, $minChapterIndex: minChapterIndex },
  );
}

/**
 * @param {Connection} connection
 * @param {{ sourceId: string, firstPage: number, lastPage: number, maxLength: number }} options
 * @returns {Promise<SourcePage[]>} The read pages of the range, up to the one whose text reaches a
 *   total of `maxLength`.
 */
export function listReadPages(connection, { sourceId, firstPage, lastPage, maxLength }) {
  return connection.getAllAsync(
    `SELECT * FROM (
       SELECT *, SUM(length(text)) OVER (ORDER BY pageNumber) - length(text) AS textOffset
       FROM source_pages WHERE sourceId = ? AND status = 'read' AND pageNumber BETWEEN ? AND ?
     )
     WHERE textOffset < ? ORDER BY pageNumber`,
    [sourceId, firstPage, lastPage, maxLength],
  );
}

/**
 * @param {Connection} connection
 * @param {string} sourceId
 * @param {{ pageNumber: number }[]} pages
 * @returns {Promise<void>}
 */
export async function deletePages(connection, sourceId, pages) {
  await connection.runAsync(
    'DELETE FROM source_pages WHERE sourceId = ? AND pageNumber IN (SELECT value FROM json_each(?))',
    [sourceId, JSON.stringify(pages.map((page) => page.pageNumber))],
  );
}
