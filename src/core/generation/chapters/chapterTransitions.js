import { applySelection } from './applySelection';
import {
  assignContentToChapters,
  deleteChapterRow,
  insertChapters,
  listChapters,
  updateChapter,
} from '../chapterRepository';
import { deleteSourceRow } from '../sourceRepository';

/** @typedef {import('../../../platform/database/openDatabase').Connection} Connection */
/** @typedef {import('../sourceRepository').Source} Source */

/**
 * Stores all chapters of a source in the given order. Those without an `id` are new.
 *
 * @param {Connection} connection
 * @param {Source} source
 * @param {import('./applySelection').ChapterDraft[]} chapters
 * @param {() => string} createId
 * @returns {Promise<void>}
 */
export async function saveChapters(connection, source, chapters, createId) {
  const rows = chapters.map((chapter, chapterIndex) => ({ ...chapter, chapterIndex }));
  for (const row of rows.filter(({ id }) => id)) {
    await updateChapter(connection, row);
  }
  await insertChapters(
    connection,
    rows.filter(({ id }) => !id).map((row) => ({ ...row, id: createId(), sourceId: source.id })),
  );
}

/**
 * Sets aside the items of deselected chapters, with their history, and brings back the others.
 *
 * @param {Connection} connection
 * @param {Source} source
 * @param {import('./applySelection').ChapterSelection} selection
 * @param {() => string} createId
 * @returns {Promise<void>}
 */
export async function selectChapters(connection, source, selection, createId) {
  const chapters = applySelection(await listChapters(connection, source.id), selection);
  await saveChapters(connection, source, chapters, createId);
  await assignContentToChapters(connection, source.id);
}

/**
 * Deletes a chapter with its items and their history, and the source with its last chapter.
 *
 * @param {Connection} connection
 * @param {Source} source
 * @param {string} chapterId
 * @returns {Promise<void>}
 */
export async function removeChapter(connection, source, chapterId) {
  const chapters = await listChapters(connection, source.id);
  const chapter = chapters.find(({ id }) => id === chapterId);
  if (chapter && chapters.length === 1) {
    await deleteSourceRow(connection, source);
  } else if (chapter) {
    await deleteChapterRow(connection, chapter);
  }
}
