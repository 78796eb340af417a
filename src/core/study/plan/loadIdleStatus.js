import {
  buildCourseCondition,
  buildItemCondition,
  REVIEW_START,
  selectQueueRows,
} from './queueConditions';

/**
 * Why a plan has no item.
 * - `dueLater`: reviews of today are within their delay.
 * - `preparing`: an import is running.
 * - `notStarted`: the daily limit is used up, and a course in scope has only new items.
 * - `paused`: only paused courses have items.
 *
 * @typedef {'dueLater' | 'preparing' | 'notStarted' | 'caughtUp' | 'paused' | 'empty'} IdleStatus
 */

/**
 * @param {import('../../../platform/database/openDatabase').Connection} connection
 * @param {import('./queueConditions').PlanOptions} options
 * @returns {Promise<{ status: IdleStatus, nextDueAt: number | null }>} `nextDueAt` is set with
 *   `dueLater`, in epoch milliseconds.
 */
export async function loadIdleStatus(connection, options) {
  const isInScope = buildItemCondition({ ...options, includesOral: true });
  const hasNewItem = `EXISTS (SELECT 1 FROM items INDEXED BY items_new
    WHERE courseId = courses.id AND dueDate IS NULL AND ${isInScope})`;
  const hasAnsweredItem = `EXISTS (SELECT 1 FROM items INDEXED BY items_by_first_answer
    WHERE courseId = courses.id AND dueDate IS NOT NULL AND ${isInScope})`;
  const isImporting = `id IN (SELECT courseId FROM sources WHERE status = 'processing')`;
  const hasCourse = (condition) =>
    `EXISTS (SELECT 1 FROM courses WHERE ${buildCourseCondition(options)} AND ${condition})`;

  const [idleStatus] = await selectQueueRows(
    connection,
    `SELECT nextDueAt, CASE
       WHEN nextDueAt IS NOT NULL THEN 'dueLater'
       WHEN ${hasCourse(`${hasNewItem} AND NOT ${hasAnsweredItem}`)} THEN 'notStarted'
       WHEN ${hasCourse(isImporting)} THEN 'preparing'
       WHEN ${hasCourse(hasAnsweredItem)} THEN 'caughtUp'
       WHEN $courseId IS NULL AND EXISTS (SELECT 1 FROM courses WHERE isPaused) THEN 'paused'
       ELSE 'empty'
     END AS status
     FROM (
       SELECT MIN(${REVIEW_START}) AS nextDueAt FROM items INDEXED BY items_due
       WHERE dueDate <= $today AND ${isInScope}
     )`,
    { ...options, courseId: options.courseId ?? null },
  );
  return idleStatus;
}
