import { listDueEntries, listNewEntries, listPracticeEntries } from './studyQueueRepository';
import { getLocalDate } from '../../../platform/time/localDate';
import { getEarnableMinutes } from '../../ledger/earning';
import { listDailyActivity } from '../../stats/dailyActivityRepository';

const MAX_SESSION_ITEM_COUNT = 20;

/** @typedef {import('../../../platform/database/openDatabase').Connection} Connection */
/** @typedef {import('./studyQueueRepository').QueueEntry} QueueEntry */

/**
 * @typedef {import('./studyQueueRepository').QueueFilter & {
 *   settings: import('../../settings/settingsStore').Settings,
 * }} QueueOptions
 */

/**
 * `scheduled` is due items, then new items within the daily limit. `practice` is answered items
 * that are not due. `extraNew` is new items regardless of the daily limit.
 *
 * @typedef {'scheduled' | 'practice' | 'extraNew'} QueueKind
 */

/** @typedef {{ kind: QueueKind, entries: QueueEntry[], earnableMinutes: number }} StudyQueue */

/**
 * @param {Connection} connection
 * @param {QueueOptions} options
 * @returns {Promise<number>} How many more new items the daily limit allows today.
 */
export async function getRemainingNewItemQuota(connection, { now, settings }) {
  const today = getLocalDate(now);
  const [activity] = await listDailyActivity(connection, today, today);
  return Math.max(0, settings.newItemsPerDay - (activity?.newItemCount ?? 0));
}

/**
 * @param {QueueEntry[]} entries
 * @param {QueueOptions} options
 * @returns {number}
 */
export function sumEarnableMinutes(entries, { now, settings }) {
  return entries.reduce((total, entry) => total + getEarnableMinutes(entry, settings, now), 0);
}

async function listScheduledEntries(connection, options, maxCount) {
  const dueEntries = await listDueEntries(connection, options, maxCount);
  const newItemQuota = await getRemainingNewItemQuota(connection, options);
  const maxNewCount = Math.min(newItemQuota, maxCount - dueEntries.length);
  return [...dueEntries, ...(await listNewEntries(connection, options, maxNewCount))];
}

const ENTRY_LOADERS = {
  scheduled: listScheduledEntries,
  practice: listPracticeEntries,
  extraNew: listNewEntries,
};

/**
 * Selects the items of one study session, in order.
 *
 * @param {Connection} connection
 * @param {QueueKind} kind
 * @param {QueueOptions} options
 * @returns {Promise<StudyQueue>}
 */
export async function loadStudyQueue(connection, kind, options) {
  const entries = await ENTRY_LOADERS[kind](connection, options, MAX_SESSION_ITEM_COUNT);
  return { kind, entries, earnableMinutes: sumEarnableMinutes(entries, options) };
}
