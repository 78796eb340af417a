import {
  buildCourseCondition,
  buildEarningStart,
  buildItemCondition,
  FAILURE_COOLDOWN_END,
  REVIEW_START,
  selectQueueRows,
} from './queueConditions';

/** @typedef {import('../../../platform/database/openDatabase').Connection} Connection */
/** @typedef {import('./queueConditions').QueueOptions} QueueOptions */

/**
 * Takes one index lookup per course, whereas a queue would read all of a deck that cannot earn.
 *
 * @param {Connection} connection
 * @param {QueueOptions} options With `isEarningOnly`, and either without orals or `isOralOnly`.
 * @returns {Promise<string[]>}
 */
export async function listEarningCourseIds(connection, options) {
  const courses = await selectQueueRows(
    connection,
    `SELECT id FROM courses
     WHERE ${buildCourseCondition(options)} AND EXISTS (
       SELECT 1 FROM items INDEXED BY items_by_earning
       WHERE courseId = courses.id AND ${buildItemCondition(options)}
     )`,
    options,
  );
  return courses.map((course) => course.id);
}

/**
 * @param {Connection} connection
 * @param {QueueOptions} options
 * @param {number} maxCount
 * @returns {Promise<{ id: string, type: string, difficulty: number, earnableAt: number }[]>} The
 *   items that can earn soonest. `earnableAt` is in epoch milliseconds, and at least `options.now`.
 */
export async function listEarningTimes(connection, options, maxCount) {
  const rows = await selectQueueRows(
    connection,
    `SELECT id, type, difficulty,
       MAX($now, ${buildEarningStart(options)}, IIF(dueDate <= $today, ${REVIEW_START}, ${FAILURE_COOLDOWN_END}))
         AS earnableAt
     FROM items INDEXED BY items_by_first_answer WHERE ${buildItemCondition(options)}
     ORDER BY earnableAt NULLS LAST LIMIT $maxCount`,
    { ...options, maxCount },
  );
  return rows.filter(({ earnableAt }) => earnableAt !== null);
}
