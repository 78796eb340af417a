import { listCourseProgress } from '../../shared/database/courseProgressRepository';
import { listCourses } from '../../shared/database/courseRepository';
import { getLocalDate } from '../../shared/domain/localDate';
import { loadGenerationProgress } from './loadGenerationProgress';

/**
 * @typedef {object} CourseListEntry
 * @property {import('../../shared/database/courseRepository').Course} course
 * @property {import('../../shared/database/courseProgressRepository').CourseProgress} itemCounts
 * @property {import('./loadGenerationProgress').GenerationProgress | null} progress
 */

/**
 * @param {import('../../shared/database/openDatabase').Connection} connection
 * @param {{ now: number, includesOral: boolean }} options
 * @returns {Promise<CourseListEntry[]>} Newest first.
 */
export async function loadCourseList(connection, { now, includesOral }) {
  const countRows = await listCourseProgress(connection, {
    today: getLocalDate(now),
    includesOral,
  });
  const countsByCourseId = new Map(countRows.map((row) => [row.courseId, row]));
  const entries = [];
  for (const course of await listCourses(connection)) {
    const progress = await loadGenerationProgress(connection, course);
    entries.push({ course, itemCounts: countsByCourseId.get(course.id), progress });
  }
  return entries;
}
