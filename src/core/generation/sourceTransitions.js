import {
  listChunkItems,
  listExtendableChunkIds,
  markChunksForReplacement,
} from './chunkItemRepository';
import { getChunk, updateChunks } from './chunkRepository';
import { updatePages } from './pageRepository';
import { listUncitedRanges } from './text/uncitedRanges';

// Each transition changes pages and chunks. `refreshSourceStatus` then derives the source's status.

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */
/** @typedef {import('./sourceRepository').Source} Source */
/** @typedef {{ pageNumbers?: number[], chunkIds?: string[] }} SourceParts */

/**
 * @param {Source} source
 * @returns {boolean} Whether the source is being imported or updated.
 */
export function isSourceQueued(source) {
  return source.status === 'processing' || source.isUpdating;
}

/**
 * @param {Connection} connection
 * @param {Source} source
 * @returns {Promise<void>}
 */
export async function retryFailedParts(connection, { id: sourceId }) {
  await updatePages(connection, { sourceId, status: 'failed' }, { status: 'pending' });
  await updateChunks(connection, { sourceId, status: 'failed' }, { status: 'pending' });
}

/**
 * Ignores a part that has not failed.
 *
 * @param {Connection} connection
 * @param {Source} source
 * @param {SourceParts} parts
 * @returns {Promise<void>}
 */
export async function excludeParts(connection, source, { pageNumbers = [], chunkIds = [] }) {
  const key = { sourceId: source.id, status: 'failed' };
  for (const pageNumber of pageNumbers) {
    await updatePages(connection, { ...key, pageNumber }, { status: 'excluded' });
  }
  for (const id of chunkIds) {
    const changes = { status: 'excluded', exclusionReason: 'student' };
    await updateChunks(connection, { ...key, id }, changes);
  }
}

/**
 * Queues excluded parts, whether the student, a rule or the model excluded them.
 *
 * @param {Connection} connection
 * @param {Source} source
 * @param {SourceParts} parts
 * @returns {Promise<void>}
 */
export async function includeParts(connection, source, { pageNumbers = [], chunkIds = [] }) {
  const key = { sourceId: source.id, status: 'excluded' };
  for (const pageNumber of pageNumbers) {
    await updatePages(connection, { ...key, pageNumber }, { status: 'pending' });
  }
  for (const id of chunkIds) {
    const changes = { status: 'pending', exclusionReason: null, isIncludedByStudent: 1 };
    await updateChunks(connection, { ...key, id }, changes);
  }
}

/**
 * Accepts the text that was read from a failed page.
 *
 * @param {Connection} connection
 * @param {Source} source
 * @param {number} pageNumber Of a failed page that has text.
 * @returns {Promise<void>}
 */
export function keepPartialPage(connection, { id: sourceId }, pageNumber) {
  return updatePages(connection, { sourceId, pageNumber, status: 'failed' }, { status: 'read' });
}

/**
 * Queues a page whose image was replaced.
 *
 * @param {Connection} connection
 * @param {Source} source
 * @param {number} pageNumber
 * @returns {Promise<void>}
 */
export function resetPage(connection, { id: sourceId }, pageNumber) {
  const changes = { status: 'pending', errorCode: null, text: '' };
  return updatePages(connection, { sourceId, pageNumber }, changes);
}

/**
 * Queues the extraction of every page whose image was lost together with the source's file.
 *
 * @param {Connection} connection
 * @param {Source} source
 * @returns {Promise<void>}
 */
export async function resetPageImages(connection, { id: sourceId }) {
  for (const status of ['pending', 'failed']) {
    await updatePages(connection, { sourceId, status }, { status: 'unextracted', errorCode: null });
  }
}

/**
 * @param {Connection} connection
 * @param {Source} source
 * @returns {Promise<number>} The number of chunks queued.
 */
export function queueRegeneration(connection, source) {
  return markChunksForReplacement(connection, source.id);
}

/**
 * Queues each covered chunk that has text which no item cites.
 *
 * @param {Connection} connection
 * @param {Source} source
 * @param {string} [chapterId]
 * @returns {Promise<number>} The number of chunks queued.
 */
export async function queueMoreQuestions(connection, source, chapterId) {
  let queuedCount = 0;
  for (const id of await listExtendableChunkIds(connection, { sourceId: source.id, chapterId })) {
    const { text, pendingUpdate } = await getChunk(connection, id);
    if (listUncitedRanges(text, await listChunkItems(connection, id)).length > 0) {
      await updateChunks(connection, { id }, { pendingUpdate: pendingUpdate ?? 'add' });
      queuedCount++;
    }
  }
  return queuedCount;
}

/**
 * @param {Connection} connection
 * @param {Source} source
 * @returns {Promise<void>}
 */
export function cancelUpdates(connection, source) {
  return updateChunks(connection, { sourceId: source.id }, { pendingUpdate: null });
}
