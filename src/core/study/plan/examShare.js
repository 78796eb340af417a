/** The days before an exam on which its stale items return as practice. */
const FINAL_PASS_DAY_COUNT = 3;
/** The part of a preparation that has no new items, so that missed days can still be made up. */
const RESERVE_RATIO = 1 / 4;

/**
 * @typedef {object} ExamWorkload
 * @property {number} daysUntilExam 0 on the day of the exam.
 * @property {number} elapsedDayCount Days since the date was set.
 * @property {number} newCount Items that were never answered.
 * @property {number} introducedCount Items first answered on or after the day the date was set.
 * @property {number} introducedTodayCount
 * @property {number} staleCount Items that are not due and have no answer in the past week.
 * @property {number} practicedTodayCount
 * @property {number} overdueCount
 */

function countLearningDays({ daysUntilExam, elapsedDayCount }) {
  const dayCount = elapsedDayCount + daysUntilExam;
  const reserveDayCount = Math.min(FINAL_PASS_DAY_COUNT, Math.floor(dayCount * RESERVE_RATIO));
  return Math.max(1, dayCount - reserveDayCount);
}

/**
 * Today's finished items count in the total, so that the share stays fixed through the day.
 *
 * @param {ExamWorkload} workload
 * @returns {number} Today's whole share of new items.
 */
export function computeDailyNewCount(workload) {
  const dayCount = Math.max(1, countLearningDays(workload) - workload.elapsedDayCount);
  return Math.ceil((workload.newCount + workload.introducedTodayCount) / dayCount);
}

/**
 * @param {ExamWorkload} workload
 * @returns {number} The new items that are left of today's share.
 */
export function computeNewItemShare(workload) {
  return Math.max(0, computeDailyNewCount(workload) - workload.introducedTodayCount);
}

/**
 * @param {ExamWorkload} workload
 * @returns {number} The stale items that are left of today's part of the final pass.
 */
export function computeFinalPassShare({ daysUntilExam, staleCount, practicedTodayCount }) {
  if (daysUntilExam > FINAL_PASS_DAY_COUNT) {
    return 0;
  }
  const dailyCount = Math.ceil((staleCount + practicedTodayCount) / Math.max(1, daysUntilExam));
  return Math.max(0, dailyCount - practicedTodayCount);
}

/**
 * @param {ExamWorkload} workload
 * @returns {boolean} Whether today's plan holds work that was left on an earlier day.
 */
export function isBehindSchedule(workload) {
  const { newCount, introducedCount, elapsedDayCount, overdueCount } = workload;
  const elapsedRatio = elapsedDayCount / countLearningDays(workload);
  const expectedCount = Math.floor((newCount + introducedCount) * elapsedRatio);
  return overdueCount > 0 || (introducedCount < expectedCount && computeNewItemShare(workload) > 0);
}
