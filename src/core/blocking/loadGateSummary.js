import { countCourses, findCourse } from '../courses/courseRepository';
import { getBalanceMinutes } from '../ledger/ledgerRepository';
import { sumEarnableMinutes } from '../study/plan/earnableMinutes';
import { loadEarningQueue } from '../study/plan/loadEarningQueue';
import { hasAnyItem } from '../study/plan/studyQueueRepository';

/**
 * What it takes to earn the shortest unlock. `upNext` is the first course of the earning queue,
 * with its share of that queue.
 *
 * @typedef {Omit<import('../study/plan/loadEarningQueue').EarningQueue, 'entries'> & {
 *   unlockMinutes: number,
 *   upNext: { course: object, itemCount: number, earnableMinutes: number } | null,
 * }} EarningGoal
 */

/**
 * @typedef {object} GateSummary
 * @property {number} balanceMinutes
 * @property {boolean} hasItems
 * @property {boolean} isGenerating Whether an import may still add items.
 * @property {EarningGoal | null} earningGoal Null if the balance covers the shortest unlock.
 * @property {number} loadedAt Epoch milliseconds.
 */

async function loadUpNext(connection, options, entries) {
  const [{ courseId }] = entries;
  const courseEntries = entries.filter((entry) => entry.courseId === courseId);
  return {
    course: await findCourse(connection, courseId),
    itemCount: courseEntries.length,
    earnableMinutes: sumEarnableMinutes(courseEntries, options),
  };
}

async function loadEarningGoal(connection, options, balanceMinutes) {
  const { unlockMinutes } = options;
  const { entries, ...queue } = await loadEarningQueue(
    connection,
    options,
    unlockMinutes - balanceMinutes,
  );
  const upNext = entries.length > 0 ? await loadUpNext(connection, options, entries) : null;
  return { ...queue, unlockMinutes, upNext };
}

/**
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {import('../study/plan/queueConditions').PlanOptions & { unlockMinutes: number }} options
 *   `unlockMinutes` is the cost of the shortest unlock.
 * @returns {Promise<GateSummary>}
 */
export async function loadGateSummary(connection, options) {
  const balanceMinutes = await getBalanceMinutes(connection);
  const { processingCount } = await countCourses(connection);
  const isCovered = balanceMinutes >= options.unlockMinutes;
  return {
    balanceMinutes,
    hasItems: await hasAnyItem(connection),
    isGenerating: processingCount > 0,
    earningGoal: isCovered ? null : await loadEarningGoal(connection, options, balanceMinutes),
    loadedAt: options.now,
  };
}
