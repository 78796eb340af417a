import { countItemsByChapter, sumStageRows } from './itemCountRepository';
import { listCourseSources } from '../generation/sourceRepository';

/** Among several sources, one below both of these is listed without its chapters. */
const MIN_LONG_SOURCE_PAGE_COUNT = 80;
const MIN_LONG_SOURCE_ITEM_COUNT = 200;

/**
 * A source or, with `chapter`, one of its chapters.
 *
 * @typedef {object} MaterialEntry
 * @property {string} id
 * @property {import('../generation/sourceRepository').Source} source
 * @property {import('../generation/chapterRepository').Chapter} [chapter]
 * @property {import('./mastery').StageCounts} counts Without items that are hidden or set aside.
 * @property {number} chapterCount Of the source.
 * @property {number} selectedChapterCount Of the source.
 * @property {boolean} hasChapterEntries Whether the source's selected chapters follow its entry.
 */

function listCourseChapters(connection, courseId) {
  return connection.getAllAsync(
    `SELECT * FROM chapters WHERE sourceId IN (SELECT id FROM sources WHERE courseId = ?)
     ORDER BY chapterIndex`,
    [courseId],
  );
}

function createSourceEntries({ source, chapters, countRows, isOnlySource }) {
  const selectedChapters = chapters.filter((chapter) => chapter.isSelected);
  const counts = sumStageRows(countRows);
  const isLong =
    isOnlySource ||
    source.type === 'deck' ||
    source.pageCount >= MIN_LONG_SOURCE_PAGE_COUNT ||
    counts.itemCount >= MIN_LONG_SOURCE_ITEM_COUNT;
  const sourceEntry = {
    id: source.id,
    source,
    counts,
    chapterCount: chapters.length,
    selectedChapterCount: selectedChapters.length,
    hasChapterEntries: isLong && chapters.length > 1,
  };
  if (!sourceEntry.hasChapterEntries) {
    return [sourceEntry];
  }
  const rowsByChapterId = new Map(countRows.map((row) => [row.chapterId, [row]]));
  const chapterEntries = selectedChapters.map((chapter) => ({
    ...sourceEntry,
    id: chapter.id,
    chapter,
    counts: sumStageRows(rowsByChapterId.get(chapter.id) ?? []),
  }));
  return [sourceEntry, ...chapterEntries];
}

/**
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {string} courseId
 * @returns {Promise<MaterialEntry[]>} Each source in course order, a long one with its chapters.
 */
export async function loadCourseMaterial(connection, courseId) {
  const sources = await listCourseSources(connection, courseId);
  const chapters = await listCourseChapters(connection, courseId);
  const countRows = await countItemsByChapter(connection, courseId);
  return sources.flatMap((source) =>
    createSourceEntries({
      source,
      chapters: chapters.filter(({ sourceId }) => sourceId === source.id),
      countRows: countRows.filter(({ sourceId }) => sourceId === source.id),
      isOnlySource: sources.length === 1,
    }),
  );
}
