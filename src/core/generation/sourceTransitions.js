import { markChunksForReplacement } from './chunkItemRepository';
import { updateChunks } from './chunkRepository';
import { updatePages } from './pageRepository';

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
 * Accepts the text that was read from failed pages.
 *
 * @param {Connection} connection
 * @param {Source} source
 * @param {number[]} pageNumbers Of failed pages that have text.
 * @returns {Promise<void>}
 */
export async function keepPartialPages(connection, { id: sourceId }, pageNumbers) {
  for (const pageNumber of pageNumbers) {
    await updatePages(connection, { sourceId, pageNumber, status: 'failed' }, { status: 'read' });
  }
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
 * @param {Connection} connection
 * @param {Source} source
 * @returns {Promise<number>} The number of chunks queued.
 */
export function queueRegeneration(connection, source) {
  return markChunksForReplacement(connection, source.id);
}

/**
 * @param {Connection} connection
 * @param {Source} source
 * @returns {Promise<void>}
 */
export function cancelUpdates(connection, source) {
  return updateChunks(connection, { sourceId: source.id }, { pendingUpdate: null });
}
