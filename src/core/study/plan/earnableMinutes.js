import { isStrictModeOn } from '../../blocking/strictMode';
import { getEarnableMinutes } from '../../ledger/earning';
import { filterCheckableEntries } from '../questions/checkableItems';

/** Bounds the work of one plan. Later entries are presumed to have distractors. */
export const MAX_VERIFIED_ENTRY_COUNT = 100;

/** @typedef {import('./queueConditions').QueueOptions} QueueOptions */
/** @typedef {import('./studyQueueRepository').QueueEntry} QueueEntry */

/**
 * @param {QueueEntry[]} entries
 * @param {QueueOptions} options
 * @returns {number} The most that `entries` can earn, if each checkable card has distractors.
 */
export function sumEarnableMinutes(entries, { now, settings }) {
  return entries.reduce((total, entry) => total + getEarnableMinutes(entry, settings, now), 0);
}

/**
 * @param {import('../../../platform/database/openDatabase').Connection} connection
 * @param {QueueEntry[]} entries
 * @param {QueueOptions} options
 * @returns {Promise<number>} The part of `sumEarnableMinutes` that strict mode does not pay, because
 *   those cards have too few distractors.
 */
export async function sumUncheckableMinutes(connection, entries, options) {
  const { now, settings } = options;
  if (!isStrictModeOn(settings, now)) {
    return 0;
  }
  const earningEntries = entries
    .filter((entry) => getEarnableMinutes(entry, settings, now) > 0)
    .slice(0, MAX_VERIFIED_ENTRY_COUNT);
  const checkableEntries = await filterCheckableEntries(connection, earningEntries);
  return (
    sumEarnableMinutes(earningEntries, options) - sumEarnableMinutes(checkableEntries, options)
  );
}
