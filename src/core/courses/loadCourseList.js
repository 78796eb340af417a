import { listCourses } from './courseRepository';
import { countItemsByCourse } from './itemCountRepository';
import { loadUnfinishedSources } from './loadUnfinishedSources';
import { countDaysBetween, getLocalDate } from '../../platform/time/localDate';
import { countDueItemsByCourse } from '../study/plan/studyQueueRepository';

/**
 * @typedef {object} CourseListEntry
 * @property {import('./courseRepository').Course} course
 * @property {import('./itemCountRepository').ItemCounts} counts
 * @property {number} dueCount The reviews in today's plan.
 * @property {number | null} daysUntilExam Null without an exam today or later.
 * @property {import('./loadUnfinishedSources').SourceProgress[]} unfinishedSources
 */

/**
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {{ now: number, includesOral: boolean, maxCount?: number }} options
 * @returns {Promise<CourseListEntry[]>} Newest first.
 */
export async function loadCourseList(connection, { now, includesOral, maxCount }) {
  const today = getLocalDate(now);
  const courses = await listCourses(connection, maxCount);
  const courseIds = courses.map(({ id }) => id);
  const countsByCourseId = await countItemsByCourse(connection, courseIds);
  const dueCountsByCourseId = await countDueItemsByCourse(connection, { now, includesOral });
  const unfinishedSources = await loadUnfinishedSources(connection, courseIds);

  return courses.map((course) => ({
    course,
    counts: countsByCourseId.get(course.id),
    dueCount: dueCountsByCourseId.get(course.id) ?? 0,
    daysUntilExam:
      course.examDate !== null && course.examDate >= today
        ? countDaysBetween(today, course.examDate)
        : null,
    unfinishedSources: unfinishedSources.filter(({ source }) => source.courseId === course.id),
  }));
}
