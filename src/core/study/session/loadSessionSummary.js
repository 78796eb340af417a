import { getLocalDate, shiftLocalDate } from '../../../platform/time/localDate';
import { getBalanceMinutes } from '../../ledger/ledgerRepository';
import {
  getBestStreakDayCount,
  getStreakDayCount,
  listDailyActivity,
} from '../../stats/dailyActivityRepository';
import { loadAvailableQueues } from '../plan/loadAvailableQueues';

/**
 * @typedef {object} SessionSummaryData
 * @property {number} balanceMinutes
 * @property {{ dayCount: number, bestDayCount: number, today: string, studyDates: string[] }} streak
 *   `studyDates` covers the last seven days.
 * @property {import('../plan/loadAvailableQueues').AvailableQueues} offers
 */

/**
 * @param {import('../../../platform/database/openDatabase').Connection} connection
 * @param {import('../plan/queueConditions').PlanOptions} options
 * @returns {Promise<SessionSummaryData>}
 */
export async function loadSessionSummary(connection, options) {
  const today = getLocalDate(options.now);
  const recentDays = await listDailyActivity(connection, shiftLocalDate(today, -6), today);
  return {
    balanceMinutes: await getBalanceMinutes(connection),
    streak: {
      dayCount: await getStreakDayCount(connection, today),
      bestDayCount: await getBestStreakDayCount(connection),
      today,
      studyDates: recentDays.filter((day) => day.attemptCount > 0).map((day) => day.localDate),
    },
    offers: await loadAvailableQueues(connection, options),
  };
}
