import { IS_CHUNK_SELECTED } from './chunkRepository';

/** Regeneration replaces only generated items that were never answered, edited or hidden. */
const IS_REPLACEABLE =
  "origin = 'generated' AND dueDate IS NULL AND NOT isEdited AND NOT isSuspended";

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */
/** @typedef {import('./job/coverage').ComparableItem} ComparableItem */

/**
 * @param {Connection} connection
 * @param {string} chunkId
 * @returns {Promise<(ComparableItem & { isReplaceable: 0 | 1 })[]>} Its items, and those that the
 *   student deleted, which are not to be made up for.
 */
export function listChunkItems(connection, chunkId) {
  return connection.getAllAsync(
    `SELECT type, prompt, answer, sourceQuote, ${IS_REPLACEABLE} AS isReplaceable
     FROM items WHERE chunkId = $chunkId
     UNION ALL
     SELECT type, prompt, answer, sourceQuote, 0 FROM rejected_items
     WHERE chunkId = $chunkId AND NOT EXISTS (SELECT 1 FROM items WHERE id = itemId)`,
    { $chunkId: chunkId },
  );
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @returns {Promise<(ComparableItem & { chunkId: string })[]>} The generated form of each item that
 *   the student deleted or rewrote.
 */
export function listRejectedItems(connection, courseId) {
  return connection.getAllAsync(
    `SELECT rejected_items.* FROM rejected_items
     CROSS JOIN source_chunks ON source_chunks.id = chunkId JOIN sources ON sources.id = sourceId
     WHERE courseId = ?`,
    [courseId],
  );
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @param {string[]} prompts
 * @returns {Promise<string[]>} Those that a generated item of the course already has.
 */
export async function listStoredPrompts(connection, courseId, prompts) {
  const rows = await connection.getAllAsync(
    `SELECT prompt FROM items
     WHERE courseId = ? AND origin = 'generated' AND prompt IN (SELECT value FROM json_each(?))`,
    [courseId, JSON.stringify(prompts)],
  );
  return rows.map((row) => row.prompt);
}

/**
 * @param {Connection} connection
 * @param {string} chunkId
 * @returns {Promise<void>}
 */
export async function deleteReplaceableItems(connection, chunkId) {
  await connection.runAsync(`DELETE FROM items WHERE chunkId = ? AND ${IS_REPLACEABLE}`, [chunkId]);
}

/**
 * @param {Connection} connection
 * @param {string} sourceId
 * @returns {Promise<number>} The number of chunks marked: those that have an item to replace.
 */
export async function markChunksForReplacement(connection, sourceId) {
  const { changes } = await connection.runAsync(
    `UPDATE source_chunks SET pendingUpdate = 'replace'
     WHERE sourceId = ? AND status = 'covered' AND ${IS_CHUNK_SELECTED}
       AND EXISTS (SELECT 1 FROM items WHERE chunkId = source_chunks.id AND ${IS_REPLACEABLE})`,
    [sourceId],
  );
  return changes;
}

/**
 * @param {Connection} connection
 * @param {{ sourceId: string, chapterId?: string | null }} scope
 * @returns {Promise<Pick<import('./chunkRepository').SourceChunk, 'id' | 'isExhausted' | 'pendingUpdate'>[]>}
 *   The covered chunks of the scope, outside deselected chapters.
 */
export function listCoveredChunks(connection, { sourceId, chapterId = null }) {
  return connection.getAllAsync(
    `SELECT id, isExhausted, pendingUpdate FROM source_chunks
     WHERE sourceId = $sourceId AND status = 'covered' AND ${IS_CHUNK_SELECTED}
       AND ($chapterId IS NULL OR chapterId = $chapterId)`,
    { $sourceId: sourceId, $chapterId: chapterId },
  );
}
