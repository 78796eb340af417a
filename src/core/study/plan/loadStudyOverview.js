import { hasAnyItem, listNewEntries, summarizeDueItems } from './studyQueueRepository';
import { getRemainingNewItemQuota, sumEarnableMinutes } from './studyQueues';

/**
 * @typedef {object} StudyOverview
 * @property {boolean} hasItems Whether any item exists, due or not.
 * @property {number} reviewCount Due items that can be studied now.
 * @property {number} newCount New items left within the daily limit.
 * @property {number} earnableMinutes The most that those items can earn.
 */

/**
 * Counts what consecutive `scheduled` queues would hold.
 *
 * @param {import('../../../platform/database/openDatabase').Connection} connection
 * @param {import('./studyQueues').QueueOptions} options
 * @returns {Promise<StudyOverview>}
 */
export async function loadStudyOverview(connection, options) {
  const due = await summarizeDueItems(connection, options, options.settings.minutesByDifficulty);
  const newItemQuota = await getRemainingNewItemQuota(connection, options);
  const newEntries = await listNewEntries(connection, options, newItemQuota);
  return {
    hasItems: await hasAnyItem(connection),
    reviewCount: due.itemCount,
    newCount: newEntries.length,
    earnableMinutes: due.earnableMinutes + sumEarnableMinutes(newEntries, options),
  };
}
