import { listCourseProgress } from './courseProgressRepository';
import { listCourses } from './courseRepository';
import { getLocalDate } from '../../platform/time/localDate';
import { loadGenerationProgress } from '../generation/loadGenerationProgress';
import { listCourseSources } from '../generation/sourceRepository';

/**
 * @typedef {object} CourseListEntry
 * @property {import('./courseRepository').Course} course
 * @property {import('../generation/sourceRepository').Source} source
 * @property {import('./courseProgressRepository').CourseProgress} itemCounts
 * @property {import('../generation/loadGenerationProgress').GenerationProgress | null} progress
 */

/**
 * @param {import('../../platform/database/openDatabase').Connection} connection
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
    const [source] = await listCourseSources(connection, course.id);
    const progress = await loadGenerationProgress(connection, source);
    entries.push({ course, source, itemCounts: countsByCourseId.get(course.id), progress });
  }
  return entries;
}
