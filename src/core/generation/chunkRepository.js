import { getItemSortOrder } from './sourceRepository';
import { insertRows } from '../../platform/database/insertRows';
import { updateRows } from '../../platform/database/updateRows';

/** A condition on `source_chunks`. */
export const IS_CHUNK_SELECTED = `NOT EXISTS (
  SELECT 1 FROM chapters WHERE id = source_chunks.chapterId AND NOT isSelected
)`;

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */
/** @typedef {'student' | 'model' | 'too_short' | import('./text/classifyHeading').NonContentKind} ExclusionReason */

/**
 * @typedef {object} SourceChunk
 * @property {string} id
 * @property {string} sourceId
 * @property {string | null} chapterId
 * @property {number} chunkIndex
 * @property {'pending' | 'covered' | 'failed' | 'excluded'} status
 * @property {'replace' | 'add' | null} pendingUpdate To the items of a covered chunk.
 * @property {string | null} errorCode Of its last failure.
 * @property {ExclusionReason | null} exclusionReason
 * @property {0 | 1} isIncludedByStudent The model may then not leave it out.
 * @property {0 | 1} isExhausted Whether a request for more items gave none.
 * @property {string | null} heading
 * @property {number | null} firstPage
 * @property {number | null} lastPage
 * @property {{ pageNumber: number, offset: number }[]} pageStarts Empty for pasted text.
 * @property {string} text
 */

/** @typedef {Pick<SourceChunk, 'text' | 'pageStarts'> & Partial<SourceChunk>} NewChunk */

/** Frees `count` indexes after the chunks that start on or before `firstPage`, and returns the first. */
async function reserveChunkIndexes(connection, source, firstPage, count) {
  const { startIndex } = await connection.getFirstAsync(
    `SELECT COALESCE(MAX(chunkIndex) + 1, 0) AS startIndex FROM source_chunks
     WHERE sourceId = ? AND firstPage <= ?`,
    [source.id, firstPage],
  );
  await connection.runAsync(
    'UPDATE source_chunks SET chunkIndex = chunkIndex + ? WHERE sourceId = ? AND chunkIndex >= ?',
    [count, source.id, startIndex],
  );
  await connection.runAsync(
    'UPDATE items SET sortOrder = sortOrder + ? WHERE courseId = ? AND sourceId = ? AND sortOrder >= ?',
    [count, source.courseId, source.id, getItemSortOrder(source, startIndex)],
  );
  return startIndex;
}

/**
 * Inserts consecutive chunks in page order, which can be before chunks that are already stored.
 *
 * @param {Connection} connection
 * @param {import('./sourceRepository').Source} source
 * @param {(NewChunk & { id: string })[]} chunks At least one.
 * @returns {Promise<void>}
 */
export async function insertChunks(connection, source, chunks) {
  const rows = chunks.map((chunk) => ({
    id: chunk.id,
    sourceId: source.id,
    chapterId: chunk.chapterId ?? null,
    status: chunk.exclusionReason ? 'excluded' : 'pending',
    exclusionReason: chunk.exclusionReason ?? null,
    heading: chunk.heading ?? null,
    firstPage: chunk.pageStarts[0]?.pageNumber ?? null,
    lastPage: chunk.pageStarts.at(-1)?.pageNumber ?? null,
    pageStarts: JSON.stringify(chunk.pageStarts),
    text: chunk.text,
  }));
  const startIndex = await reserveChunkIndexes(connection, source, rows[0].firstPage, rows.length);
  await insertRows(
    connection,
    'source_chunks',
    rows.map((row, index) => ({ ...row, chunkIndex: startIndex + index })),
  );
}

/**
 * @param {Connection} connection
 * @param {string} chunkId Of an existing chunk.
 * @returns {Promise<SourceChunk & { chapterTitle: string | null }>}
 */
export async function getChunk(connection, chunkId) {
  const row = await connection.getFirstAsync(
    `SELECT source_chunks.*, chapters.title AS chapterTitle
     FROM source_chunks LEFT JOIN chapters ON chapters.id = chapterId
     WHERE source_chunks.id = ?`,
    [chunkId],
  );
  return { ...row, pageStarts: JSON.parse(row.pageStarts) };
}

/**
 * @param {Connection} connection
 * @param {{ sourceId: string, maxCount: number, isDescending: boolean }} options
 * @returns {Promise<Pick<SourceChunk, 'id' | 'status' | 'errorCode'>[]>} The first or last chunks
 *   of selected chapters that wait for items.
 */
export function listQueuedChunks(connection, { sourceId, maxCount, isDescending }) {
  const selectChunks = `SELECT id, status, errorCode, chunkIndex FROM source_chunks
    WHERE sourceId = $sourceId AND ${IS_CHUNK_SELECTED}`;
  return connection.getAllAsync(
    `${selectChunks} AND status = 'pending' UNION ALL ${selectChunks} AND pendingUpdate IS NOT NULL
     ORDER BY chunkIndex ${isDescending ? 'DESC' : 'ASC'} LIMIT $maxCount`,
    { $sourceId: sourceId, $maxCount: maxCount },
  );
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @param {number} maxCount
 * @returns {Promise<string[]>} The texts of the course's first chunks that are not excluded.
 */
export async function listCourseChunkTexts(connection, courseId, maxCount) {
  const rows = await connection.getAllAsync(
    `SELECT text FROM source_chunks JOIN sources ON sources.id = sourceId
     WHERE courseId = ? AND source_chunks.status <> 'excluded'
     ORDER BY sourceIndex, chunkIndex LIMIT ?`,
    [courseId, maxCount],
  );
  return rows.map((row) => row.text);
}

/**
 * @param {Connection} connection
 * @param {Partial<Pick<SourceChunk, 'id' | 'sourceId' | 'status'>>} key
 * @param {Partial<SourceChunk>} changes
 * @returns {Promise<void>}
 */
export function updateChunks(connection, key, changes) {
  return updateRows(connection, 'source_chunks', key, changes);
}
