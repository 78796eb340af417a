/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * A card of an earlier import, with the state of its item.
 *
 * @typedef {object} StoredCard
 * @property {string} cardKey
 * @property {string} sourceId
 * @property {string} itemId
 * @property {number} modifiedAt Epoch milliseconds.
 * @property {0 | 1} isDeleted
 * @property {0 | 1 | null} isEdited
 * @property {0 | 1} isAnswered Whether it was answered in the app.
 * @property {number | null} lastReviewedAt Epoch milliseconds.
 */

/**
 * @param {Connection} connection
 * @param {string[]} cardKeys
 * @returns {Promise<StoredCard[]>} Of every source.
 */
export function listStoredCards(connection, cardKeys) {
  return connection.getAllAsync(
    `SELECT cardKey, deck_cards.sourceId, itemId, modifiedAt, items.id IS NULL AS isDeleted,
       isEdited, lastReviewedAt,
       EXISTS (
         SELECT 1 FROM attempts WHERE attempts.itemId = items.id AND kind IS NOT 'imported'
       ) AS isAnswered
     FROM deck_cards LEFT JOIN items ON items.id = deck_cards.itemId
     WHERE cardKey IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(cardKeys)],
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
