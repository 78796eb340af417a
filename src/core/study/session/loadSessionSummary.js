import { getBalanceMinutes } from '../../ledger/ledgerRepository';
import { loadStreak } from '../../stats/loadStreak';
import { loadAvailableQueues } from '../plan/loadAvailableQueues';

/**
 * @typedef {object} SessionSummaryData
 * @property {number} balanceMinutes
 * @property {import('../../stats/loadStreak').Streak} streak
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
    streak: await loadStreak(connection, options.now),
    offers: await loadAvailableQueues(connection, options),
  };
}
