/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * A card of an earlier import, with the state of its item.
 *
 * @typedef {object} StoredCard
 * @property {string} cardKey
 * @property {string} sourceId
 * @property {string} itemId
 * @property {number} modifiedAt Epoch milliseconds.
 * @property {number} mediaCount
 * @property {0 | 1} isDeleted
 * @property {0 | 1 | null} isEdited
 * @property {string | null} chapterId
 * @property {0 | 1} isAnswered Whether it was answered in the app.
 * @property {number | null} lastReviewedAt Epoch milliseconds.
 */

const STORED_CARD_COLUMNS = `cardKey, deck_cards.sourceId, itemId, modifiedAt, mediaCount,
  items.id IS NULL AS isDeleted, isEdited, chapterId, lastReviewedAt,
  EXISTS (
    SELECT 1 FROM attempts WHERE attempts.itemId = items.id AND kind IS NOT 'imported'
  ) AS isAnswered`;

/**
 * @param {Connection} connection
 * @param {string[]} cardKeys
 * @returns {Promise<StoredCard[]>} Of every source.
 */
export function listStoredCards(connection, cardKeys) {
  return connection.getAllAsync(
    `SELECT ${STORED_CARD_COLUMNS}
     FROM deck_cards LEFT JOIN items ON items.id = deck_cards.itemId
     WHERE cardKey IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(cardKeys)],
  );
}

/**
 * @param {Connection} connection
 * @param {string[]} keyPrefixes
 * @returns {Promise<StoredCard[]>} Of every source.
 */
export function listStoredCardsByPrefix(connection, keyPrefixes) {
  return connection.getAllAsync(
    `SELECT ${STORED_CARD_COLUMNS}
     FROM json_each(?) CROSS JOIN deck_cards ON cardKey BETWEEN value AND value || '~'
     LEFT JOIN items ON items.id = deck_cards.itemId`,
    [JSON.stringify(keyPrefixes)],
  );
}

/**
 * @param {Connection} connection
 * @param {string} [courseId] Defaults to every course.
 * @returns {Promise<{ id: string, courseId: string, courseTitle: string, cardCount: number }[]>}
 *   Newest first.
 */
export function listDeckSources(connection, courseId = null) {
  return connection.getAllAsync(
    `SELECT sources.id, courseId, courses.title AS courseTitle,
       (SELECT COUNT(*) FROM deck_cards WHERE sourceId = sources.id) AS cardCount
     FROM sources JOIN courses ON courses.id = courseId
     WHERE type = 'deck' AND courseId = COALESCE(?, courseId) ORDER BY sources.rowid DESC`,
    [courseId],
  );
}

/**
 * @param {Connection} connection
 * @param {string} sourceId
 * @returns {Promise<number | null>} Null if the source has no item.
 */
export async function getNextSortOrder(connection, sourceId) {
  const { sortOrder } = await connection.getFirstAsync(
    'SELECT MAX(sortOrder) + 1 AS sortOrder FROM items WHERE sourceId = ?',
    [sourceId],
  );
  return sortOrder;
}

/**
 * @param {Connection} connection
 * @param {string[]} itemIds Their reversed cards are assigned too.
 * @param {string} chapterId
 * @returns {Promise<void>}
 */
export async function assignItemsToChapter(connection, itemIds, chapterId) {
  for (const columnName of ['id', 'reverseOfId']) {
    await connection.runAsync(
      `UPDATE items SET chapterId = ? WHERE ${columnName} IN (SELECT value FROM json_each(?))`,
      [chapterId, JSON.stringify(itemIds)],
    );
  }
}
