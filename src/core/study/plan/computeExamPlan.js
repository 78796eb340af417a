import { NEW_ITEMS_PER_DAY_RANGE } from '../../settings/settingsLimits';

/** @typedef {{ daysUntilExam: number, newCount: number }} ExamWorkload */

/**
 * @typedef {object} ExamSchedule
 * @property {ExamWorkload} exam `daysUntilExam` is at least 1.
 * @property {ExamWorkload[]} precedingExams The courses that the study queue serves first, in order.
 * @property {number} newItemsSeenToday
 */

function countReachableItems({ exam, precedingExams, newItemsSeenToday }, dailyLimit) {
  // A course keeps its priority on the day of its exam, but that day is too late for `exam` itself.
  function countSlots({ daysUntilExam }) {
    const futureDayCount = Math.min(daysUntilExam, exam.daysUntilExam - 1);
    return Math.max(0, dailyLimit - newItemsSeenToday) + futureDayCount * dailyLimit;
  }

  const usedSlotCount = precedingExams.reduce(
    (slotCount, precedingExam) =>
      Math.min(slotCount + precedingExam.newCount, countSlots(precedingExam)),
    0,
  );
  return Math.min(exam.newCount, countSlots(exam) - usedSlotCount);
}

function findRequiredDailyLimit(schedule) {
  const { min, max } = NEW_ITEMS_PER_DAY_RANGE;
  for (let dailyLimit = min; dailyLimit <= max; dailyLimit += 1) {
    if (countReachableItems(schedule, dailyLimit) === schedule.exam.newCount) {
      return dailyLimit;
    }
  }
  return null;
}

/**
 * Projects the new items seen before an exam, if the daily limit is used up every day.
 *
 * @param {ExamSchedule} schedule
 * @param {number} dailyLimit New items per day, shared by all courses.
 * @returns {{ missedCount: number, missedCountAtMaxLimit: number, requiredDailyLimit: number | null }}
 *   `requiredDailyLimit` is the lowest limit that misses no item; null if the highest misses some.
 */
export function computeExamPlan(schedule, dailyLimit) {
  const { newCount } = schedule.exam;
  return {
    missedCount: newCount - countReachableItems(schedule, dailyLimit),
    missedCountAtMaxLimit: newCount - countReachableItems(schedule, NEW_ITEMS_PER_DAY_RANGE.max),
    requiredDailyLimit: findRequiredDailyLimit(schedule),
  };
}
