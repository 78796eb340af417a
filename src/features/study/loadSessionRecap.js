import { getStreakDayCount } from '../../shared/database/dailyActivityRepository';
import { getBalanceMinutes } from '../../shared/database/ledgerRepository';
import { getLocalDate } from '../../shared/domain/localDate';
import { loadStudyOffers } from './loadStudyOffers';

/**
 * @typedef {object} SessionRecapData
 * @property {number} balanceMinutes
 * @property {number} streakDayCount
 * @property {import('./loadStudyOffers').StudyOffers} offers
 */

/**
 * @param {import('../../shared/database/openDatabase').Connection} connection
 * @param {import('../../shared/study/studyQueues').QueueOptions} options
 * @returns {Promise<SessionRecapData>}
 */
export async function loadSessionRecap(connection, options) {
  return {
    balanceMinutes: await getBalanceMinutes(connection),
    streakDayCount: await getStreakDayCount(connection, getLocalDate(options.now)),
    offers: await loadStudyOffers(connection, options),
  };
}
