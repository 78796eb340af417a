import { countChunks, listChunkIndexes, listChunkIndexesToRegenerate } from './chunkRepository';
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
 * @param {{ sourceType: string }} course
 * @returns {'page' | 'photo'} What the interface calls the course's pages.
 */
export function getPageUnit(course) {
  return course.sourceType === 'photo' ? 'photo' : 'page';
}

async function loadPageProgress(connection, course) {
  const { readCount, emptyCount, excludedCount } = await countPages(connection, course.id);
  const failedNumbers = await listPageNumbers(connection, course.id, 'failed');
  return {
    unit: getPageUnit(course),
    completedCount: readCount + emptyCount,
    totalCount: (course.pageCount ?? 0) - excludedCount,
    failedNumbers,
    canExclude: failedNumbers.length > 0 && readCount > 0,
  };
}

/**
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {import('../courses/courseRepository').Course} course
 * @returns {Promise<GenerationProgress | null>} Null if nothing is running and nothing failed.
 */
export async function loadGenerationProgress(connection, course) {
  if (course.status === 'ready' && !course.isRegenerating && !course.error) {
    return null;
  }
  const { includedCount, coveredCount } = await countChunks(connection, course.id);
  if (includedCount === 0) {
    return loadPageProgress(connection, course);
  }
  const staleIndexes = await listChunkIndexesToRegenerate(connection, course.id);
  const failedIndexes = await listChunkIndexes(connection, course.id, 'failed');
  return {
    unit: 'section',
    completedCount: coveredCount - staleIndexes.length,
    totalCount: includedCount,
    failedNumbers: failedIndexes.map((chunkIndex) => chunkIndex + 1),
    canExclude: failedIndexes.length > 0 && coveredCount > 0,
  };
}
