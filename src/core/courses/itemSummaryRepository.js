import { ITEM_STAGE } from './itemCountRepository';

const SUMMARY_COLUMNS =
  'id, type, origin, difficulty, contentFormat, prompt, dueDate, intervalDays, isSuspended';

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * @typedef {Pick<import('./itemRepository').Item, 'id' | 'type' | 'origin' | 'difficulty'
 *   | 'contentFormat' | 'prompt' | 'dueDate' | 'intervalDays'> & { isSuspended: 0 | 1 }} ItemSummary
 */

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @param {{ isHidden: boolean, maxCount: number }} options
 * @returns {Promise<ItemSummary[]>} In course order, without items that are set aside.
 */
export function listItemSummaries(connection, courseId, { isHidden, maxCount }) {
  const indexName = isHidden ? 'items_by_stage' : 'items_by_course';
  const condition = isHidden ? `${ITEM_STAGE} = 'hidden'` : 'NOT isSuspended AND NOT isSetAside';
  return connection.getAllAsync(
    `SELECT ${SUMMARY_COLUMNS} FROM items INDEXED BY ${indexName}
     WHERE courseId = ? AND ${condition}
     ORDER BY sortOrder, rowid LIMIT ?`,
    [courseId, maxCount],
  );
}

/**
 * @param {Connection} connection
 * @param {string[]} itemIds
 * @returns {Promise<ItemSummary[]>} In course order.
 */
export function findItemSummaries(connection, itemIds) {
  return connection.getAllAsync(
    `SELECT ${SUMMARY_COLUMNS} FROM items WHERE id IN (SELECT value FROM json_each(?))
     ORDER BY sortOrder, rowid`,
    [JSON.stringify(itemIds)],
  );
}
