import { getLocalDate } from '../../../platform/time/localDate';
import { getBalanceMinutes } from '../../ledger/ledgerRepository';
import { getStreakDayCount } from '../../stats/dailyActivityRepository';
import { loadAvailableQueues } from '../plan/loadAvailableQueues';

/**
 * @typedef {object} SessionSummaryData
 * @property {number} balanceMinutes
 * @property {number} streakDayCount
 * @property {import('../plan/loadAvailableQueues').AvailableQueues} offers
 */

/**
 * @param {import('../../../platform/database/openDatabase').Connection} connection
 * @param {import('../plan/queueConditions').PlanOptions} options
 * @returns {Promise<SessionSummaryData>}
 */
export async function loadSessionSummary(connection, options) {
  return {
    balanceMinutes: await getBalanceMinutes(connection),
    streakDayCount: await getStreakDayCount(connection, getLocalDate(options.now)),
    offers: await loadAvailableQueues(connection, options),
  };
}
