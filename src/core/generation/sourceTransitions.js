import {
  markChunksForRegeneration,
  updateChunkStatus,
  updateFailedChunks,
} from './chunkRepository';
import { updateFailedPages, updatePage } from './pageRepository';
import { updateSource } from './sourceRepository';

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */
/** @typedef {import('./sourceRepository').Source} Source */

/**
 * @param {Source} source
 * @returns {boolean} Whether the source is being imported or updated.
 */
export function isSourceQueued(source) {
  return source.status === 'processing' || source.isUpdating;
}

/**
 * Fails an import. A source whose update fails stays ready, with every chunk covered.
 *
 * @param {Connection} connection
 * @param {Source} source
 * @param {{ code: string, pageNumbers?: number[], chunkIndexes?: number[] }} failure
 * @returns {Promise<void>}
 */
export async function saveFailure(
  connection,
  source,
  { code, pageNumbers = [], chunkIndexes = [] },
) {
  if (source.isUpdating) {
    await updateSource(connection, source.id, { isUpdating: false, errorCode: code });
    return;
  }
  await updateSource(connection, source.id, { status: 'failed', errorCode: code });
  for (const pageNumber of pageNumbers) {
    await updatePage(connection, { sourceId: source.id, pageNumber, status: 'failed' });
  }
  for (const chunkIndex of chunkIndexes) {
    await updateChunkStatus(connection, { sourceId: source.id, chunkIndex, status: 'failed' });
  }
}

/**
 * Queues the rest of a failed import or update.
 *
 * @param {Connection} connection
 * @param {Source} source
 * @param {'pending' | 'excluded'} failedPartStatus The new status of its failed pages and chunks.
 * @returns {Promise<void>}
 */
export async function requeueSource(connection, source, failedPartStatus) {
  if (source.status === 'failed') {
    await updateFailedPages(connection, source.id, failedPartStatus);
    await updateFailedChunks(connection, source.id, failedPartStatus);
    await updateSource(connection, source.id, { status: 'processing', errorCode: null });
  } else if (source.status === 'ready' && source.errorCode) {
    await updateSource(connection, source.id, { isUpdating: true, errorCode: null });
  }
}

/**
 * @param {Source} source
 * @returns {boolean} False for a deck, and while an import or an update is unfinished.
 */
export function canRegenerateSource(source) {
  return source.status === 'ready' && source.type !== 'deck' && !source.isUpdating;
}

/**
 * Has no effect on a source that cannot be regenerated.
 *
 * @param {Connection} connection
 * @param {Source} source
 * @returns {Promise<void>}
 */
export async function queueRegeneration(connection, source) {
  if (canRegenerateSource(source)) {
    await markChunksForRegeneration(connection, source.id);
    await updateSource(connection, source.id, { isUpdating: true, errorCode: null });
  }
}
