import { insertRows } from '../../platform/database/insertRows';
import { updateRows } from '../../platform/database/updateRows';

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * @typedef {object} Chapter
 * @property {string} id
 * @property {string} sourceId
 * @property {number} chapterIndex
 * @property {string | null} title Null for a plain page range.
 * @property {number | null} firstPage Null for a subdeck.
 * @property {number | null} lastPage
 * @property {boolean} isSelected
 */

/**
 * @param {Connection} connection
 * @param {(Pick<Chapter, 'id' | 'sourceId' | 'chapterIndex'> & Partial<Chapter>)[]} chapters
 * @returns {Promise<void>}
 */
export function insertChapters(connection, chapters) {
  const rows = chapters.map((chapter) => ({
    id: chapter.id,
    sourceId: chapter.sourceId,
    chapterIndex: chapter.chapterIndex,
    title: chapter.title ?? null,
    firstPage: chapter.firstPage ?? null,
    lastPage: chapter.lastPage ?? null,
    isSelected: chapter.isSelected ?? true,
  }));
  return insertRows(connection, 'chapters', rows);
}

/**
 * @param {Connection} connection
 * @param {string} sourceId
 * @returns {Promise<Chapter[]>} In source order.
 */
export async function listChapters(connection, sourceId) {
  const rows = await connection.getAllAsync(
    'SELECT * FROM chapters WHERE sourceId = ? ORDER BY chapterIndex',
    [sourceId],
  );
  return rows.map((row) => ({ ...row, isSelected: Boolean(row.isSelected) }));
}

/**
 * @param {Connection} connection
 * @param {Chapter} chapter
 * @returns {Promise<void>}
 */
export function updateChapter(connection, { id, chapterIndex, firstPage, lastPage, isSelected }) {
  const changes = { chapterIndex, firstPage, lastPage, isSelected };
  return updateRows(connection, 'chapters', { id }, changes);
}

/**
 * Moves each chunk and its items to a chapter that shares a page with it, a selected one if there
 * is one, and sets aside exactly the items of deselected chapters.
 *
 * @param {Connection} connection
 * @param {string} sourceId
 * @returns {Promise<void>}
 */
export async function assignContentToChapters(connection, sourceId) {
  await connection.runAsync(
    `UPDATE source_chunks AS chunk SET chapterId = (
       SELECT id FROM chapters
       WHERE sourceId = chunk.sourceId AND firstPage <= chunk.lastPage AND lastPage >= chunk.firstPage
       ORDER BY isSelected DESC, chapterIndex LIMIT 1
     )
     WHERE sourceId = ? AND chapterId IS NOT NULL AND firstPage IS NOT NULL`,
    [sourceId],
  );
  await connection.runAsync(
    `UPDATE items SET chapterId = chunk.chapterId FROM source_chunks AS chunk
     WHERE items.sourceId = ? AND chunk.id = items.chunkId AND chunk.chapterId <> items.chapterId`,
    [sourceId],
  );
  await connection.runAsync(
    `UPDATE items SET isSetAside = NOT chapters.isSelected FROM chapters
     WHERE items.sourceId = ? AND chapters.id = items.chapterId AND isSetAside = chapters.isSelected`,
    [sourceId],
  );
}

/**
 * Deletes a chapter with its pages and, through foreign keys, its chunks, items and attempts.
 *
 * @param {Connection} connection
 * @param {Chapter} chapter
 * @returns {Promise<void>}
 */
export async function deleteChapterRow(connection, { id, sourceId, firstPage, lastPage }) {
  await connection.runAsync(
    'DELETE FROM source_pages WHERE sourceId = ? AND pageNumber BETWEEN ? AND ?',
    [sourceId, firstPage, lastPage],
  );
  await connection.runAsync('DELETE FROM chapters WHERE id = ?', [id]);
}
