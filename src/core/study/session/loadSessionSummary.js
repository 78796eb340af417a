import { getLocalDate } from '../../../platform/time/localDate';
import { getBalanceMinutes } from '../../ledger/ledgerRepository';
import { getStreakDayCount } from '../../stats/dailyActivityRepository';
import { loadStudyOffers } from '../plan/loadStudyOffers';

/**
 * @typedef {object} SessionSummaryData
 * @property {number} balanceMinutes
 * @property {number} streakDayCount
 * @property {import('../plan/loadStudyOffers').StudyOffers} offers
 */

/**
 * @param {import('../../../platform/database/openDatabase').Connection} connection
 * @param {import('../plan/studyQueues').QueueOptions} options
 * @returns {Promise<SessionSummaryData>}
 */
export async function loadSessionSummary(connection, options) {
  return {
    balanceMinutes: await getBalanceMinutes(connection),
    streakDayCount: await getStreakDayCount(connection, getLocalDate(options.now)),
    offers: await loadStudyOffers(connection, options),
  };
}
