import { findCourse } from './courseRepository';
import { countItemsByCourse } from './itemCountRepository';
import { loadCourseMaterial } from './loadCourseMaterial';
import { countCoverage } from './loadOmittedParts';
import { loadUnfinishedSources } from './loadUnfinishedSources';
import { getLocalDate } from '../../platform/time/localDate';
import { loadDailyPlan } from '../study/plan/loadDailyPlan';

/**
 * @typedef {object} CourseDetail
 * @property {import('./courseRepository').Course} course
 * @property {import('./itemCountRepository').ItemCounts} counts
 * @property {import('./loadCourseMaterial').MaterialEntry[]} material
 * @property {import('./loadOmittedParts').Coverage} coverage
 * @property {import('./loadUnfinishedSources').SourceProgress[]} unfinishedSources
 * @property {import('../study/plan/loadDailyPlan').DailyPlan} plan
 * @property {string} today Local date.
 */

/**
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {import('../study/plan/queueConditions').PlanOptions & { courseId: string }} options
 * @returns {Promise<CourseDetail | null>} Null if the course was deleted.
 */
export async function loadCourseDetail(connection, options) {
  const { courseId, now } = options;
  const course = await findCourse(connection, courseId);
  if (!course) {
    return null;
  }
  return {
    course,
    counts: (await countItemsByCourse(connection, [courseId])).get(courseId),
    material: await loadCourseMaterial(connection, courseId),
    coverage: await countCoverage(connection, courseId),
    unfinishedSources: await loadUnfinishedSources(connection, [courseId]),
    plan: await loadDailyPlan(connection, options),
    today: getLocalDate(now),
  };
}
