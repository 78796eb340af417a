import { sumEarnableMinutes, sumUncheckableMinutes } from './earnableMinutes';
import { listExtraNewEntries } from './listNewEntries';
import { listSessionEntries, loadDailyPlan, MAX_SESSION_ITEM_COUNT } from './loadDailyPlan';
import { findEarningTime, listEarningEntries } from './loadEarningQueue';
import { listPracticeEntries } from './studyQueueRepository';

/**
 * `scheduled` is the next session of the daily plan, and `earning` the gate's queue. `practice` is
 * answered items that are not due. `extraNew` is new items regardless of the daily limit.
 *
 * @typedef {object} StudyQueue
 * @property {'scheduled' | 'earning' | 'practice' | 'extraNew'} kind
 * @property {import('./studyQueueRepository').QueueEntry[]} entries
 * @property {number} earnableMinutes
 */

/**
 * @typedef {object} AvailableQueues
 * @property {import('./loadDailyPlan').DailyPlan | null} plan Set without a `defaultQueue`.
 * @property {StudyQueue | null} defaultQueue The queue that starts without a choice.
 * @property {StudyQueue[]} queues Without a `defaultQueue`, the non-empty queues to choose from.
 * @property {number | null} nextEarningAt Epoch milliseconds; set if no queue can earn until then.
 * @property {boolean} omitsOral Whether `includesOral: false` removed an item from the queues.
 * @property {number} loadedAt Epoch milliseconds.
 */

async function listQueues(connection, options) {
  const createQueue = async (kind, entries) => ({
    kind,
    entries,
    earnableMinutes:
      sumEarnableMinutes(entries, options) -
      (await sumUncheckableMinutes(connection, entries, options)),
  });
  const loadScheduledQueue = async () =>
    createQueue('scheduled', await listSessionEntries(connection, options));
  const defaultQueue = options.isFromGate
    ? await createQueue('earning', await listEarningEntries(connection, options))
    : await loadScheduledQueue();
  if (defaultQueue.entries.length > 0) {
    return { defaultQueue, queues: [] };
  }
  const queues = [
    options.isFromGate ? await loadScheduledQueue() : defaultQueue,
    await createQueue(
      'practice',
      await listPracticeEntries(connection, options, MAX_SESSION_ITEM_COUNT),
    ),
    await createQueue(
      'extraNew',
      await listExtraNewEntries(connection, options, MAX_SESSION_ITEM_COUNT),
    ),
  ];
  return { defaultQueue: null, queues: queues.filter((queue) => queue.entries.length > 0) };
}

async function hasQueuedOralItem(connection, options) {
  const oralOptions = { ...options, includesOral: true };
  const { defaultQueue, queues } = await listQueues(connection, oralOptions);
  const entries = defaultQueue?.entries ?? queues.flatMap((queue) => queue.entries);
  return entries.some((entry) => entry.type === 'oral');
}

/**
 * Finds what the Study screen starts or offers, so that a student always has a next step.
 *
 * @param {import('../../../platform/database/openDatabase').Connection} connection
 * @param {import('./queueConditions').PlanOptions & { isFromGate?: boolean }} options
 * @returns {Promise<AvailableQueues>}
 */
export async function loadAvailableQueues(connection, options) {
  const { defaultQueue, queues } = await listQueues(connection, options);
  const isWaiting = !defaultQueue && queues.every((queue) => queue.earnableMinutes === 0);
  return {
    plan: defaultQueue ? null : await loadDailyPlan(connection, options),
    defaultQueue,
    queues,
    nextEarningAt: isWaiting ? await findEarningTime(connection, options, 1) : null,
    omitsOral: !options.includesOral && (await hasQueuedOralItem(connection, options)),
    loadedAt: options.now,
  };
}
