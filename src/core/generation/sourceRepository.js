import { insertRows } from '../../platform/database/insertRows';
import { updateRows } from '../../platform/database/updateRows';

/** Exceeds the number of chunks or cards of any one source. */
const SORT_ORDERS_PER_SOURCE = 1_000_000;

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * @typedef {object} Source
 * @property {string} id
 * @property {string} courseId
 * @property {number} sourceIndex Its order within the course.
 * @property {'pdf' | 'pptx' | 'docx' | 'markdown' | 'text' | 'photo' | 'deck'} type
 * @property {string | null} title Null for photos and pasted text.
 * @property {string | null} fingerprint Equal for sources of equal content.
 * @property {number | null} pageCount Null for text, and until an uploaded file is opened.
 * @property {boolean} isSlideDeck
 * @property {'processing' | 'ready' | 'failed'} status
 * @property {boolean} isUpdating Whether covered chunks of a ready source are getting new items.
 * @property {string | null} errorCode Of the failed import or, if ready, of the failed update.
 * @property {number} createdAt Epoch milliseconds.
 */

function parseSourceRow(row) {
  return { ...row, isUpdating: Boolean(row.isUpdating), isSlideDeck: Boolean(row.isSlideDeck) };
}

/**
 * Appends a source to its course.
 *
 * @param {Connection} connection
 * @param {Pick<Source, 'id' | 'courseId' | 'type' | 'status' | 'createdAt'> & Partial<Source>} source
 * @returns {Promise<Source>}
 */
export async function insertSource(connection, source) {
  const { sourceIndex } = await connection.getFirstAsync(
    'SELECT COALESCE(MAX(sourceIndex) + 1, 0) AS sourceIndex FROM sources WHERE courseId = ?',
    [source.courseId],
  );
  await insertRows(connection, 'sources', [{ ...source, sourceIndex }]);
  return findSource(connection, source.id);
}

/**
 * @param {Pick<Source, 'sourceIndex'>} source
 * @param {number} indexInSource The index of the item's chunk, or of a deck's card.
 * @returns {number} The item's `sortOrder`, which follows those of every earlier source.
 */
export function getItemSortOrder({ sourceIndex }, indexInSource) {
  return sourceIndex * SORT_ORDERS_PER_SOURCE + indexInSource;
}

/**
 * @param {Connection} connection
 * @param {string} sourceId
 * @returns {Promise<Source | null>}
 */
export async function findSource(connection, sourceId) {
  const row = await connection.getFirstAsync('SELECT * FROM sources WHERE id = ?', [sourceId]);
  return row && parseSourceRow(row);
}

/**
 * @param {Connection} connection
 * @returns {Promise<Source[]>} Those of every course, oldest first.
 */
export async function listSources(connection) {
  const rows = await connection.getAllAsync('SELECT * FROM sources ORDER BY rowid');
  return rows.map(parseSourceRow);
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @returns {Promise<Source[]>} In course order.
 */
export async function listCourseSources(connection, courseId) {
  const rows = await connection.getAllAsync(
    'SELECT * FROM sources WHERE courseId = ? ORDER BY sourceIndex',
    [courseId],
  );
  return rows.map(parseSourceRow);
}

/**
 * @param {Connection} connection
 * @param {string} sourceId
 * @param {Partial<Source>} changes
 * @returns {Promise<void>}
 */
export function updateSource(connection, sourceId, changes) {
  return updateRows(connection, 'sources', { id: sourceId }, changes);
}

/**
 * Deletes a source and, through foreign keys, its chapters, pages, chunks, items and attempts.
 *
 * @param {Connection} connection
 * @param {Pick<Source, 'id'>} source
 * @returns {Promise<void>}
 */
export async function deleteSourceRow(connection, { id }) {
  await connection.runAsync('DELETE FROM sources WHERE id = ?', [id]);
}

/**
 * @param {Connection} connection
 * @returns {Promise<string[]>} The unfinished sources, and those with deselected or excluded pages
 *   that were never read.
 */
export async function listSourceIdsThatNeedFiles(connection) {
  const rows = await connection.getAllAsync(
    `SELECT id FROM sources WHERE status <> 'ready' OR EXISTS (
       SELECT 1 FROM source_pages WHERE sourceId = sources.id AND status NOT IN ('read', 'empty')
     )`,
  );
  return rows.map((row) => row.id);
}
