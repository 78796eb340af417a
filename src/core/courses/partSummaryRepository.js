import { IS_CHUNK_SELECTED } from '../generation/chunkRepository';
import { IS_PAGE_SELECTED } from '../generation/pageRepository';

/** The start of a page's or a chunk's text, as a result column. */
const EXCERPT_COLUMN = 'substr(text, 1, 240) AS excerpt';

/**
 * @typedef {object} SectionSummary
 * @property {string} chunkId
 * @property {number} sectionNumber Counted from 1 within the source.
 * @property {string | null} heading
 * @property {number | null} firstPage
 * @property {number | null} lastPage
 * @property {string} excerpt
 * @property {string | null} errorCode
 * @property {string | null} exclusionReason
 */

/**
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {string} sourceId
 * @param {'failed' | 'excluded'} status
 * @returns {Promise<SectionSummary[]>} In reading order, without those of deselected chapters.
 */
export function listSectionSummaries(connection, sourceId, status) {
  return connection.getAllAsync(
    `SELECT id AS chunkId, heading, firstPage, lastPage, errorCode, exclusionReason, ${EXCERPT_COLUMN},
       (SELECT COUNT(*) FROM source_chunks AS earlier
        WHERE earlier.sourceId = $sourceId AND earlier.chunkIndex <= source_chunks.chunkIndex
       ) AS sectionNumber
     FROM source_chunks
     WHERE sourceId = $sourceId AND status = $status AND ${IS_CHUNK_SELECTED}
     ORDER BY chunkIndex`,
    { $sourceId: sourceId, $status: status },
  );
}

/**
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {string} sourceId
 * @param {'failed' | 'excluded' | 'empty'} status
 * @returns {Promise<{ pageNumber: number, errorCode: string | null, excerpt: string }[]>} In reading
 *   order, without those of deselected chapters.
 */
export function listPageSummaries(connection, sourceId, status) {
  return connection.getAllAsync(
    `SELECT pageNumber, errorCode, ${EXCERPT_COLUMN} FROM source_pages
     WHERE sourceId = ? AND status = ? AND ${IS_PAGE_SELECTED}
     ORDER BY pageNumber`,
    [sourceId, status],
  );
}
