import {
  MAX_VERIFIED_ENTRY_COUNT,
  sumEarnableMinutes,
  sumUncheckableMinutes,
} from './earnableMinutes';
import { loadExams } from './loadExams';
import { loadIdleStatus } from './loadIdleStatus';
import { listPlannedEntries } from './plannedEntries';
import { listDueEntries, summarizeDueItems } from './studyQueueRepository';

export const MAX_SESSION_ITEM_COUNT = 20;

/**
 * What is left of today's work.
 *
 * @typedef {object} DailyPlan
 * @property {'due' | 'oralsWaiting' | import('./loadIdleStatus').IdleStatus} status
 * @property {number} itemCount The sum of the next three.
 * @property {number} reviewCount
 * @property {number} newCount
 * @property {number} finalPassCount Practice before an exam.
 * @property {number} earnableMinutes The most that those items can earn.
 * @property {number} waitingOralCount Oral items that `includesOral: false` left out.
 * @property {number | null} nextDueAt Epoch milliseconds; set with the status `dueLater`.
 * @property {import('./studyQueueRepository').QueueEntry[]} entries The next session, in order.
 * @property {import('./loadExams').Exam | null} nextExam Of `courseId`, or else of any course.
 */

async function countPlannedOrals(connection, options, exams) {
  const oralOptions = { ...options, includesOral: true };
  const { oralCount } = await summarizeDueItems(connection, oralOptions);
  const { newEntries, finalPassEntries } = await listPlannedEntries(connection, oralOptions, exams);
  const oralEntries = [...newEntries, ...finalPassEntries].filter(({ type }) => type === 'oral');
  return oralCount + oralEntries.length;
}

function loadStatus(connection, options, { itemCount, waitingOralCount }) {
  if (itemCount + waitingOralCount === 0) {
    return loadIdleStatus(connection, options);
  }
  return { status: itemCount > 0 ? 'due' : 'oralsWaiting', nextDueAt: null };
}

/**
 * Decides today's work: due reviews, then new items, then the final pass before an exam. Every
 * screen takes its figures from here, and consecutive sessions serve exactly these items.
 *
 * @param {import('../../../platform/database/openDatabase').Connection} connection
 * @param {import('./queueConditions').PlanOptions} options
 * @returns {Promise<DailyPlan>}
 */
export async function loadDailyPlan(connection, options) {
  const exams = await loadExams(connection, options);
  const due = await summarizeDueItems(connection, options);
  const dueEntries = await listDueEntries(
    connection,
    options,
    Math.min(due.itemCount, MAX_VERIFIED_ENTRY_COUNT),
  );
  const { newEntries, finalPassEntries } = await listPlannedEntries(connection, options, exams);
  const plannedEntries = [...newEntries, ...finalPassEntries];
  const entries = [...dueEntries, ...plannedEntries];
  const counts = {
    itemCount: due.itemCount + plannedEntries.length,
    reviewCount: due.itemCount,
    newCount: newEntries.length,
    finalPassCount: finalPassEntries.length,
    waitingOralCount: options.includesOral
      ? 0
      : await countPlannedOrals(connection, options, exams),
  };
  return {
    ...counts,
    ...(await loadStatus(connection, options, counts)),
    earnableMinutes:
      due.earnableMinutes +
      sumEarnableMinutes(plannedEntries, options) -
      (await sumUncheckableMinutes(connection, entries, options)),
    entries: entries.slice(0, MAX_SESSION_ITEM_COUNT),
    nextExam: exams[0] ?? null,
  };
}

/**
 * Lists the plan's next session. If due reviews fill it, the rest of the plan is not computed.
 *
 * @param {import('../../../platform/database/openDatabase').Connection} connection
 * @param {import('./queueConditions').PlanOptions} options
 * @returns {Promise<DailyPlan['entries']>}
 */
export async function listSessionEntries(connection, options) {
  const dueEntries = await listDueEntries(connection, options, MAX_SESSION_ITEM_COUNT);
  return dueEntries.length === MAX_SESSION_ITEM_COUNT
    ? dueEntries
    : (await loadDailyPlan(connection, options)).entries;
}
