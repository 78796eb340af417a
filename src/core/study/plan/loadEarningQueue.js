import { sumEarnableMinutes } from './earnableMinutes';
import { listEarningCourseIds, listEarningTimes } from './earningRepository';
import { listExtraNewEntries } from './listNewEntries';
import { loadExams } from './loadExams';
import { listPlannedEntries } from './plannedEntries';
import { listDueEntries, listPracticeEntries } from './studyQueueRepository';
import { isStrictModeOn } from '../../blocking/strictMode';
import { EARNING_COOLDOWN_MS } from '../../ledger/earning';
import { filterCheckableEntries } from '../questions/checkableItems';

/** Covers the longest unlock at one minute an answer, with as many wrong answers. */
const MAX_ENTRY_COUNT = 60;
const MAX_REFILL_COUNT = 3;

/** @typedef {import('../../../platform/database/openDatabase').Connection} Connection */
/** @typedef {import('./queueConditions').PlanOptions} PlanOptions */

/**
 * @typedef {object} EarningQueue
 * @property {import('./studyQueueRepository').QueueEntry[]} entries
 * @property {number} earnableMinutes The most that `entries` can earn.
 * @property {number | null} requiredAnswerCount Consecutive right answers that earn
 *   `missingMinutes`; null if `entries` cannot.
 * @property {boolean} isExact False if those answers include an oral, which pays by its score.
 * @property {number | null} earnableAt With no `requiredAnswerCount`: see `findEarningTime`.
 */

/** In strict mode, reads the list again without the cards that have too few distractors. */
async function listCheckableItems(connection, options, listItems) {
  let items = await listItems(options);
  if (!isStrictModeOn(options.settings, options.now)) {
    return items;
  }
  const excludedIds = [];
  for (let refillCount = 0; ; refillCount += 1) {
    const checkableItems = await filterCheckableEntries(connection, items);
    if (checkableItems.length === items.length || refillCount === MAX_REFILL_COUNT) {
      return checkableItems;
    }
    excludedIds.push(...items.filter((item) => !checkableItems.includes(item)).map(({ id }) => id));
    items = await listItems({ ...options, excludedIdsJson: JSON.stringify(excludedIds) });
  }
}

async function listEarningGroup(connection, options, exams) {
  const dueEntries = await listDueEntries(connection, options, MAX_ENTRY_COUNT);
  if (dueEntries.length === MAX_ENTRY_COUNT) {
    return dueEntries;
  }
  const { newEntries, finalPassEntries } = await listPlannedEntries(connection, options, exams);
  const entries = [
    ...dueEntries,
    ...newEntries,
    ...finalPassEntries,
    ...(await listPracticeEntries(connection, options, MAX_ENTRY_COUNT)),
    ...(await listExtraNewEntries(connection, options, MAX_ENTRY_COUNT)),
  ];
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()].slice(0, MAX_ENTRY_COUNT);
}

/**
 * Lists the items that can earn now: due, new, practice, and new past the limit, with orals last.
 *
 * @param {Connection} connection
 * @param {PlanOptions} options
 * @returns {Promise<import('./studyQueueRepository').QueueEntry[]>}
 */
export async function listEarningEntries(connection, options) {
  const exams = await loadExams(connection, options);

  async function listGroup(typeOptions) {
    const earningOptions = { ...options, ...typeOptions, isEarningOnly: true };
    const courseIds = await listEarningCourseIds(connection, earningOptions);
    if (courseIds.length === 0) {
      return [];
    }
    return listCheckableItems(
      connection,
      { ...earningOptions, courseIdsJson: JSON.stringify(courseIds) },
      (groupOptions) => listEarningGroup(connection, groupOptions, exams),
    );
  }

  const entries = await listGroup({ includesOral: false });
  const needsOrals = options.includesOral && entries.length < MAX_ENTRY_COUNT;
  const oralEntries = needsOrals ? await listGroup({ isOralOnly: true }) : [];
  return [...entries, ...oralEntries].slice(0, MAX_ENTRY_COUNT);
}

/** @returns {number} The index at which the running total reaches `targetMinutes`, or -1. */
function findTargetIndex(payments, targetMinutes, { minutesByDifficulty }) {
  let totalMinutes = 0;
  return payments.findIndex(({ difficulty }) => {
    totalMinutes += minutesByDifficulty[difficulty - 1];
    return totalMinutes >= targetMinutes;
  });
}

async function findTimeUnderCurrentRules(connection, options, targetMinutes) {
  const items = await listCheckableItems(connection, options, (timeOptions) =>
    listEarningTimes(connection, timeOptions, MAX_ENTRY_COUNT),
  );
  // An answer pays at least a minute, so `targetMinutes` bounds the days.
  const payments = items
    .flatMap(({ difficulty, earnableAt }) =>
      Array.from({ length: targetMinutes }, (_, dayIndex) => ({
        difficulty,
        earnableAt: earnableAt + dayIndex * EARNING_COOLDOWN_MS,
      })),
    )
    .sort((first, second) => first.earnableAt - second.earnableAt);
  return payments[findTargetIndex(payments, targetMinutes, options.settings)]?.earnableAt ?? null;
}

/**
 * @param {Connection} connection
 * @param {PlanOptions} options
 * @param {number} targetMinutes At least 1.
 * @returns {Promise<number | null>} Epoch milliseconds at which `targetMinutes` are earned, if each
 *   item is answered as soon as it can earn; null if no item ever can.
 */
export async function findEarningTime(connection, options, targetMinutes) {
  const { strictModeEndsAt } = options.settings;
  const earnableAt = await findTimeUnderCurrentRules(connection, options, targetMinutes);
  const endsStrictModeFirst =
    strictModeEndsAt !== null &&
    strictModeEndsAt > options.now &&
    strictModeEndsAt < (earnableAt ?? Infinity);
  return endsStrictModeFirst
    ? findTimeUnderCurrentRules(connection, { ...options, now: strictModeEndsAt }, targetMinutes)
    : earnableAt;
}

/**
 * Loads the queue of a session that starts at the gate, and what it takes to earn an unlock.
 *
 * @param {Connection} connection
 * @param {PlanOptions} options
 * @param {number} missingMinutes At least 1.
 * @returns {Promise<EarningQueue>}
 */
export async function loadEarningQueue(connection, options, missingMinutes) {
  const entries = await listEarningEntries(connection, options);
  const targetIndex = findTargetIndex(entries, missingMinutes, options.settings);
  const isReachable = targetIndex >= 0;
  return {
    entries,
    earnableMinutes: sumEarnableMinutes(entries, options),
    requiredAnswerCount: isReachable ? targetIndex + 1 : null,
    isExact: isReachable && entries[targetIndex].type !== 'oral',
    earnableAt: isReachable ? null : await findEarningTime(connection, options, missingMinutes),
  };
}
