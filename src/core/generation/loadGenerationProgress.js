import { countChunks, listChunkIndexes, listChunkIndexesToUpdate } from './chunkRepository';
import { countPages, listPageNumbers } from './pageRepository';

/**
 * @typedef {object} GenerationProgress
 * @property {'page' | 'photo' | 'section'} unit What the counts and numbers refer to.
 * @property {number} completedCount
 * @property {number} totalCount Without excluded parts; 0 until a PDF has been opened.
 * @property {number[]} failedNumbers Counted from 1.
 * @property {boolean} canExclude Whether some parts failed and others gave content.
 */

/**
 * @param {{ type: string }} source
 * @returns {'page' | 'photo'} What the interface calls the source's pages.
 */
export function getPageUnit(source) {
  return source.type === 'photo' ? 'photo' : 'page';
}

async function loadPageProgress(connection, source) {
  const { readCount, emptyCount, excludedCount } = await countPages(connection, source.id);
  const failedNumbers = await listPageNumbers(connection, source.id, 'failed');
  return {
    unit: getPageUnit(source),
    completedCount: readCount + emptyCount,
    totalCount: (source.pageCount ?? 0) - excludedCount,
    failedNumbers,
    canExclude: failedNumbers.length > 0 && readCount > 0,
  };
}

/**
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {import('./sourceRepository').Source} source
 * @returns {Promise<GenerationProgress | null>} Null if nothing is running and nothing failed.
 */
export async function loadGenerationProgress(connection, source) {
  if (source.status === 'ready' && !source.isUpdating && !source.errorCode) {
    return null;
  }
  const { includedCount, coveredCount } = await countChunks(connection, source.id);
  if (includedCount === 0) {
    return loadPageProgress(connection, source);
  }
  const staleIndexes = await listChunkIndexesToUpdate(connection, source.id);
  const failedIndexes = await listChunkIndexes(connection, source.id, 'failed');
  return {
    unit: 'section',
    completedCount: coveredCount - staleIndexes.length,
    totalCount: includedCount,
    failedNumbers: failedIndexes.map((chunkIndex) => chunkIndex + 1),
    canExclude: failedIndexes.length > 0 && coveredCount > 0,
  };
}
