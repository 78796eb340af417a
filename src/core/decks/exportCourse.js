import { createProgressReporter } from './createProgressReporter';
import { ANKI_FILE_HEADERS, formatAnkiRow } from './formatAnkiRow';
import { listMediaNames } from '../content/media/mediaNames';

const ITEMS_PER_QUERY = 100;
/** A file name takes 255 bytes, and a character up to four. */
const MAX_BASE_NAME_LENGTH = 60;

function createFileName(title) {
  const words = title.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['Unlatch'];
  return `${[...words.join('-')].slice(0, MAX_BASE_NAME_LENGTH).join('')}.txt`;
}

/** What the file cannot hold. Each name is a key of `decks.export`. */
const OMISSION_TESTS = Object.entries({
  hasProgress: (item) => item.dueDate !== null || item.isSuspended,
  hasMedia: (item) =>
    item.contentFormat === 'html' && listMediaNames(item.prompt + item.answer).length > 0,
  hasChoices: (item) => item.type === 'quiz',
  hasExplanations: (item) => item.hasExplanation,
});

/**
 * @typedef {object} CourseExport
 * @property {string} uri
 * @property {number} cardCount
 * @property {number} mediaOnlyCount Items that are left out whole.
 * @property {string[]} omissions
 */

/** A reversed card is made from its original again after an import, so it is not exported. */
function listItemsAfter(connection, courseId, { sortOrder, rowid }) {
  return connection.getAllAsync(
    `SELECT rowid, sortOrder, type, prompt, answer, contentFormat, dueDate, isSuspended,
       explanation <> '' OR sourceQuote IS NOT NULL AS hasExplanation
     FROM items WHERE courseId = ? AND (sortOrder, rowid) > (?, ?) AND reverseOfId IS NULL
     ORDER BY sortOrder, rowid LIMIT ${ITEMS_PER_QUERY}`,
    [courseId, sortOrder, rowid],
  );
}

async function* readItemBatches(database, courseId, reportProgress) {
  const { itemCount } = await database.runRead((connection) =>
    connection.getFirstAsync('SELECT COUNT(*) AS itemCount FROM items WHERE courseId = ?', [
      courseId,
    ]),
  );
  let items = [{ sortOrder: Number.MIN_SAFE_INTEGER, rowid: 0 }];
  for (let readCount = 0; items.length > 0; readCount += items.length) {
    await reportProgress(readCount / (itemCount || 1));
    const lastItem = items.at(-1);
    items = await database.runRead((connection) => listItemsAfter(connection, courseId, lastItem));
    yield items;
  }
}

/**
 * Writes the course's items to a cached file, as Anki plain text.
 *
 * @param {Pick<import('../createRuntime').Runtime, 'database' | 'documents'>} runtime
 * @param {{ id: string, title: string }} course
 * @param {(ratio: number) => void} [onProgress] Throws to cancel.
 * @returns {Promise<CourseExport>}
 */
export async function exportCourse({ database, documents }, course, onProgress) {
  const counts = { cardCount: 0, mediaOnlyCount: 0 };
  const omissions = new Set();

  async function* generateText() {
    yield ANKI_FILE_HEADERS;
    for await (const items of readItemBatches(
      database,
      course.id,
      createProgressReporter(onProgress),
    )) {
      const rows = items.map(formatAnkiRow).filter(Boolean);
      counts.cardCount += rows.length;
      counts.mediaOnlyCount += items.length - rows.length;
      for (const [name, isOmitted] of OMISSION_TESTS) {
        if (items.some(isOmitted)) {
          omissions.add(name);
        }
      }
      yield rows.join('');
    }
  }

  const uri = await documents.writeDocument(createFileName(course.title), generateText());
  return { uri, ...counts, omissions: [...omissions] };
}
