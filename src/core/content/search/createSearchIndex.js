import pLimit from 'p-limit';

import { getSearchText } from './getSearchText';
import { createTimeSlicer } from '../../../platform/time/createTimeSlicer';
import { foldSearchText } from '../foldSearchText';

const PAGE_ROW_COUNT = 500;
const MAX_WORD_COUNT = 20;
const COLUMN_LIST = 'rowid, sortOrder, id, contentFormat, prompt, answer, choices, explanation';

/**
 * @typedef {object} SearchIndex
 * @property {(searchText: string, options: { maxCount: number, signal?: AbortSignal }) => Promise<string[]>} findItemIds
 *   The first items, in course order, whose visible text contains every word of `searchText`. It
 *   stops early if `signal` aborts.
 * @property {(signal: AbortSignal) => Promise<void>} loadAllPages Prepares for a search.
 */

/** Two ranges, because SQLite cannot seek to a row value that ends in the rowid. */
function listRowsAfter(connection, courseId, { sortOrder, rowid }) {
  return connection.getAllAsync(
    `SELECT ${COLUMN_LIST} FROM items WHERE courseId = ?1 AND sortOrder = ?2 AND rowid > ?3 AND NOT isSetAside
     UNION ALL
     SELECT ${COLUMN_LIST} FROM items WHERE courseId = ?1 AND sortOrder > ?2 AND NOT isSetAside
     ORDER BY sortOrder, rowid LIMIT ${PAGE_ROW_COUNT}`,
    [courseId, sortOrder, rowid],
  );
}

/**
 * Holds the folded text of a course's items, read page by page as far as a search needs. Matching
 * is not done in SQL, which folds the case of ASCII only and would also match markup.
 *
 * @param {import('../../../platform/database/openDatabase').Database} database
 * @param {string} courseId
 * @returns {SearchIndex} It does not see later changes to a page that it has read.
 */
export function createSearchIndex(database, courseId) {
  const enqueue = pLimit(1);
  const pages = [];
  let lastRow = { sortOrder: Number.MIN_SAFE_INTEGER, rowid: 0 };

  async function loadPage(pageIndex, yieldIfDue) {
    if (pages[pageIndex]) {
      return pages[pageIndex];
    }
    const rows = await database.runRead((connection) =>
      listRowsAfter(connection, courseId, lastRow),
    );
    const entries = [];
    for (const row of rows) {
      entries.push({
        id: row.id,
        text: getSearchText({ ...row, choices: JSON.parse(row.choices) }),
      });
      await yieldIfDue();
    }
    lastRow = rows.at(-1);
    pages.push(entries);
    return entries;
  }

  async function findMatches(isMatch, { maxCount, signal }) {
    const yieldIfDue = createTimeSlicer();
    const itemIds = [];
    let hasNextPage = true;
    for (
      let pageIndex = 0;
      hasNextPage && itemIds.length < maxCount && !signal?.aborted;
      pageIndex++
    ) {
      const entries = pages[pageIndex] ?? (await enqueue(loadPage, pageIndex, yieldIfDue));
      itemIds.push(...entries.filter(isMatch).map((entry) => entry.id));
      hasNextPage = entries.length === PAGE_ROW_COUNT;
      await yieldIfDue();
    }
    return itemIds.slice(0, maxCount);
  }

  return {
    findItemIds(searchText, options) {
      const words = foldSearchText(searchText).split(/ +/, MAX_WORD_COUNT);
      return findMatches(({ text }) => words.every((word) => text.includes(word)), options);
    },
    async loadAllPages(signal) {
      await findMatches(() => false, { maxCount: 1, signal });
    },
  };
}
