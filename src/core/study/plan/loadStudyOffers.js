import { findNextEarningTime } from './studyQueueRepository';
import { loadStudyQueue } from './studyQueues';

/** @typedef {import('./studyQueues').StudyQueue} StudyQueue */

/**
 * @typedef {object} StudyOffers
 * @property {StudyQueue[]} queues The non-empty queues, in the order in which they are offered.
 * @property {StudyQueue | null} defaultQueue The scheduled queue if it can earn. It needs no choice.
 * @property {number | null} nextEarningAt Set if no queue can earn and an item was answered before.
 * @property {boolean} omitsOral Whether `includesOral: false` removed an item from the queues.
 * @property {number} loadedAt Epoch milliseconds.
 */

function canEarn(queue) {
  return queue.earnableMinutes > 0;
}

async function listQueues(connection, options) {
  const scheduledQueue = await loadStudyQueue(connection, 'scheduled', options);
  if (canEarn(scheduledQueue)) {
    return [scheduledQueue];
  }
  return [
    scheduledQueue,
    await loadStudyQueue(connection, 'practice', options),
    await loadStudyQueue(connection, 'extraNew', options),
  ].filter((queue) => queue.entries.length > 0);
}

async function hasQueuedOralItem(connection, options) {
  const queues = await listQueues(connection, { ...options, includesOral: true });
  return queues.some((queue) => queue.entries.some((entry) => entry.type === 'oral'));
}

/**
 * Finds what can be studied, so that a student who needs minutes always has a next step.
 *
 * @param {import('../../../platform/database/openDatabase').Connection} connection
 * @param {import('./studyQueues').QueueOptions} options
 * @returns {Promise<StudyOffers>}
 */
export async function loadStudyOffers(connection, options) {
  const queues = await listQueues(connection, options);
  return {
    queues,
    defaultQueue: queues.find((queue) => queue.kind === 'scheduled' && canEarn(queue)) ?? null,
    nextEarningAt: queues.some(canEarn) ? null : await findNextEarningTime(connection, options),
    omitsOral: !options.includesOral && (await hasQueuedOralItem(connection, options)),
    loadedAt: options.now,
  };
}
