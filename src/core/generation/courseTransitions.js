import {
  markChunksForRegeneration,
  updateChunkStatus,
  updateFailedChunks,
} from './chunkRepository';
import { updateFailedPages, updatePage } from './pageRepository';
import { updateCourse } from '../courses/courseRepository';

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */
/** @typedef {import('../courses/courseRepository').Course} Course */

/**
 * @param {Course} course
 * @returns {boolean} Whether the course is being imported or regenerated.
 */
export function isCourseQueued(course) {
  return course.status === 'processing' || course.isRegenerating;
}

/**
 * Fails an import. A course whose regeneration fails stays ready, with every chunk covered.
 *
 * @param {Connection} connection
 * @param {Course} course
 * @param {{ code: string, pageNumbers?: number[], chunkIndexes?: number[] }} failure
 * @returns {Promise<void>}
 */
export async function saveFailure(
  connection,
  course,
  { code, pageNumbers = [], chunkIndexes = [] },
) {
  if (course.isRegenerating) {
    await updateCourse(connection, course.id, { isRegenerating: false, error: code });
    return;
  }
  await updateCourse(connection, course.id, { status: 'failed', error: code });
  for (const pageNumber of pageNumbers) {
    await updatePage(connection, { courseId: course.id, pageNumber, status: 'failed' });
  }
  for (const chunkIndex of chunkIndexes) {
    await updateChunkStatus(connection, { courseId: course.id, chunkIndex, status: 'failed' });
  }
}

/**
 * Queues the rest of a failed import or regeneration.
 *
 * @param {Connection} connection
 * @param {Course} course
 * @param {'pending' | 'excluded'} failedPartStatus The new status of its failed pages and chunks.
 * @returns {Promise<void>}
 */
export async function requeueCourse(connection, course, failedPartStatus) {
  if (course.status === 'failed') {
    await updateFailedPages(connection, course.id, failedPartStatus);
    await updateFailedChunks(connection, course.id, failedPartStatus);
    await updateCourse(connection, course.id, { status: 'processing', error: null });
  } else if (course.status === 'ready' && course.error) {
    await updateCourse(connection, course.id, { isRegenerating: true, error: null });
  }
}

/**
 * @param {Course} course
 * @returns {boolean} False for a deck, and while an import or a regeneration is unfinished.
 */
export function canRegenerateCourse(course) {
  return course.status === 'ready' && course.sourceType !== 'deck' && !course.isRegenerating;
}

/**
 * Has no effect on a course that cannot be regenerated.
 *
 * @param {Connection} connection
 * @param {Course} course
 * @returns {Promise<void>}
 */
export async function queueRegeneration(connection, course) {
  if (canRegenerateCourse(course)) {
    await markChunksForRegeneration(connection, course.id);
    await updateCourse(connection, course.id, { isRegenerating: true, error: null });
  }
}
