import { loadStreak } from './loadStreak';
import { countCourses, findCourse } from '../courses/courseRepository';
import { getBalanceMinutes } from '../ledger/ledgerRepository';
import { loadDailyPlan } from '../study/plan/loadDailyPlan';
import { hasAnyItem } from '../study/plan/studyQueueRepository';

/**
 * @typedef {object} HomeSummary
 * @property {import('../study/plan/loadDailyPlan').DailyPlan} plan
 * @property {import('../courses/courseRepository').Course | null} examCourse Of `plan.nextExam`.
 * @property {boolean} hasItems Whether any item exists, due or not.
 * @property {number} courseCount
 * @property {number} failedCount Courses with a failed import.
 * @property {number} balanceMinutes
 * @property {import('./loadStreak').Streak} streak
 */

/**
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {import('../study/plan/queueConditions').PlanOptions} options
 * @returns {Promise<HomeSummary>}
 */
export async function loadHomeSummary(connection, options) {
  const plan = await loadDailyPlan(connection, options);
  return {
    plan,
    examCourse: plan.nextExam && (await findCourse(connection, plan.nextExam.courseId)),
    hasItems: await hasAnyItem(connection),
    ...(await countCourses(connection)),
    balanceMinutes: await getBalanceMinutes(connection),
    streak: await loadStreak(connection, options.now),
  };
}
