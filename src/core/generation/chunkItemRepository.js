/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/** Regeneration replaces only generated items that were never answered or edited. */
const IS_REPLACEABLE = "origin = 'generated' AND dueDate IS NULL AND NOT isEdited";

/**
 * @param {Connection} connection
 * @param {string} chunkId
 * @returns {Promise<(Pick<import('../courses/itemRepository').NewItem,
 *   'type' | 'prompt' | 'answer' | 'sourceQuote'> & { isReplaceable: 0 | 1 })[]>}
 */
export function listChunkItems(connection, chunkId) {
  return connection.getAllAsync(
    `SELECT type, prompt, answer, sourceQuote, ${IS_REPLACEABLE} AS isReplaceable
     FROM items WHERE chunkId = ?`,
    [chunkId],
  );
}

/**
 * @param {Connection} connection
 * @param {string} chunkId
 * @returns {Promise<void>}
 */
export async function deleteReplaceableItems(connection, chunkId) {
  await connection.runAsync(`DELETE FROM items WHERE chunkId = ? AND ${IS_REPLACEABLE}`, [chunkId]);
}
