import { getStreakDayCount, listDailyActivity } from './dailyActivityRepository';
import { getLocalDate, shiftLocalDate } from '../../platform/time/localDate';
import { countCourses } from '../courses/courseRepository';
import { getBalanceMinutes } from '../ledger/ledgerRepository';
import { loadStudyOverview } from '../study/plan/loadStudyOverview';

/**
 * @typedef {import('../study/plan/loadStudyOverview').StudyOverview & {
 *   courseCount: number,
 *   processingCount: number,
 *   failedCount: number,
 *   balanceMinutes: number,
 *   streakDayCount: number,
 *   today: string,
 *   studyDates: string[],
 * }} HomeSummary `studyDates` covers the last seven days.
 */

/**
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {Parameters<typeof loadStudyOverview>[1]} options
 * @returns {Promise<HomeSummary>}
 */
export async function loadHomeSummary(connection, options) {
  const today = getLocalDate(options.now);
  const recentDays = await listDailyActivity(connection, shiftLocalDate(today, -6), today);
  return {
    ...(await loadStudyOverview(connection, options)),
    ...(await countCourses(connection)),
    balanceMinutes: await getBalanceMinutes(connection),
    streakDayCount: await getStreakDayCount(connection, today),
    today,
    studyDates: recentDays.filter((day) => day.attemptCount > 0).map((day) => day.localDate),
  };
}
