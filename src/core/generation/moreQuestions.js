import { listChunkItems, listCoveredChunks } from './chunkItemRepository';
import { getChunk, updateChunks } from './chunkRepository';
import { listUncitedRanges } from './text/uncitedRanges';

/** @typedef {{ sourceId: string, chapterId?: string }} QuestionScope */

/**
 * Queues each covered chunk that has text which no item cites, and marks the others as exhausted.
 *
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {import('./sourceRepository').Source} source
 * @param {string} [chapterId]
 * @returns {Promise<number>} The number of chunks queued.
 */
export async function queueMoreQuestions(connection, source, chapterId) {
  const chunks = await listCoveredChunks(connection, { sourceId: source.id, chapterId });
  let queuedCount = 0;
  for (const { id, pendingUpdate } of chunks.filter((chunk) => !chunk.isExhausted)) {
    const { text } = await getChunk(connection, id);
    if (listUncitedRanges(text, await listChunkItems(connection, id)).length > 0) {
      await updateChunks(connection, { id }, { pendingUpdate: pendingUpdate ?? 'add' });
      queuedCount++;
    } else {
      await updateChunks(connection, { id }, { isExhausted: true });
    }
  }
  return queuedCount;
}

/**
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {QuestionScope} scope
 * @returns {Promise<boolean>} Whether the last request for more questions added none to any chunk.
 */
export async function isScopeExhausted(connection, scope) {
  const chunks = await listCoveredChunks(connection, scope);
  return chunks.length > 0 && chunks.every((chunk) => chunk.isExhausted);
}
