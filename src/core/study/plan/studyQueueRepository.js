import { getLocalDate } from '../../../platform/time/localDate';
import { MINUTE_MS } from '../../../platform/time/timeUnits';
import { EARNING_COOLDOWN_MS } from '../../ledger/earning';

/** @typedef {import('../../../platform/database/openDatabase').Connection} Connection */

/**
 * @typedef {object} QueueFilter
 * @property {number} now Epoch milliseconds.
 * @property {boolean} includesOral
 * @property {string | null} [courseId] Every course if omitted.
 */

/**
 * @typedef {Pick<import('../../courses/itemRepository').Item, 'id' | 'type' | 'difficulty' | 'lastEarnedAt'>}
 *   QueueEntry
 */

/** An item stays out of every queue for this long after a wrong answer. */
const FAILURE_COOLDOWN_MS = 10 * MINUTE_MS;

const ENTRY_COLUMNS = 'id, type, difficulty, lastEarnedAt';
const MATCHES_TYPE = `($includesOral OR type <> 'oral')`;
const MATCHES_FILTER = `($courseId IS NULL OR courseId = $courseId) AND ${MATCHES_TYPE}`;
const FAILURE_COOLDOWN_END = `IFNULL(lastFailedAt + ${FAILURE_COOLDOWN_MS}, 0)`;
const EARNING_COOLDOWN_END = `IFNULL(lastEarnedAt + ${EARNING_COOLDOWN_MS}, 0)`;
const IS_AVAILABLE = `${MATCHES_FILTER} AND ${FAILURE_COOLDOWN_END} <= $now`;
const CAN_EARN = `(${EARNING_COOLDOWN_END} <= $now)`;
const DUE_ITEMS = `items INDEXED BY items_due WHERE dueDate <= $today AND ${IS_AVAILABLE}`;

function bindFilter({ now, includesOral, courseId = null }) {
  return { $now: now, $today: getLocalDate(now), $includesOral: includesOral, $courseId: courseId };
}

/**
 * Lists due items: those that can earn first, and within each group the most overdue first.
 *
 * @param {Connection} connection
 * @param {QueueFilter} filter
 * @param {number} maxCount
 * @returns {Promise<QueueEntry[]>}
 */
export async function listDueEntries(connection, filter, maxCount) {
  // Two index-ordered reads stop at their limit, whereas one sort would read every due item.
  const listGroup = (canEarn, limit) =>
    connection.getAllAsync(
      `SELECT ${ENTRY_COLUMNS} FROM ${DUE_ITEMS} AND ${CAN_EARN} = $canEarn
       ORDER BY dueDate, courseId, sortOrder LIMIT $limit`,
      { ...bindFilter(filter), $canEarn: canEarn, $limit: limit },
    );
  const earningEntries = await listGroup(true, maxCount);
  return [...earningEntries, ...(await listGroup(false, maxCount - earningEntries.length))];
}

/**
 * @param {Connection} connection
 * @param {QueueFilter} filter
 * @param {number[]} minutesByDifficulty
 * @returns {Promise<{ itemCount: number, earnableMinutes: number }>}
 */
export function summarizeDueItems(connection, filter, minutesByDifficulty) {
  const [$easy, $medium, $hard] = minutesByDifficulty;
  return connection.getFirstAsync(
    `SELECT COUNT(*) AS itemCount,
       TOTAL(CASE difficulty WHEN 1 THEN $easy WHEN 2 THEN $medium ELSE $hard END)
         FILTER (WHERE ${CAN_EARN}) AS earnableMinutes
     FROM ${DUE_ITEMS}`,
    { ...bindFilter(filter), $easy, $medium, $hard },
  );
}

/**
 * Lists items that were never answered, in chunk order. Courses with an upcoming exam come first,
 * by exam date, and then the others in import order.
 *
 * @param {Connection} connection
 * @param {QueueFilter} filter
 * @param {number} maxCount
 * @returns {Promise<QueueEntry[]>}
 */
export async function listNewEntries(connection, filter, maxCount) {
  const { $today, $courseId, $includesOral } = bindFilter(filter);
  const courses = await connection.getAllAsync(
    `SELECT id FROM courses
     WHERE ($courseId IS NULL OR id = $courseId) AND EXISTS (
       SELECT 1 FROM items INDEXED BY items_new WHERE courseId = courses.id AND dueDate IS NULL
     )
     ORDER BY IIF(examDate >= $today, examDate, NULL) NULLS LAST, createdAt, rowid`,
    { $today, $courseId },
  );

  const entries = [];
  for (const course of courses) {
    if (entries.length >= maxCount) {
      break;
    }
    const courseEntries = await connection.getAllAsync(
      `SELECT ${ENTRY_COLUMNS} FROM items INDEXED BY items_new
       WHERE courseId = $courseId AND dueDate IS NULL AND ${MATCHES_TYPE}
       ORDER BY sortOrder, rowid LIMIT $limit`,
      { $courseId: course.id, $includesOral, $limit: maxCount - entries.length },
    );
    entries.push(...courseEntries);
  }
  return entries;
}

/**
 * Lists answered items that are not due. The order by `lastEarnedAt` puts those that can earn first.
 *
 * @param {Connection} connection
 * @param {QueueFilter} filter
 * @param {number} maxCount
 * @returns {Promise<QueueEntry[]>}
 */
export function listPracticeEntries(connection, filter, maxCount) {
  return connection.getAllAsync(
    `SELECT ${ENTRY_COLUMNS} FROM items INDEXED BY items_answered
     WHERE dueDate > $today AND ${IS_AVAILABLE}
     ORDER BY lastEarnedAt, dueDate, courseId, sortOrder LIMIT $limit`,
    { ...bindFilter(filter), $limit: maxCount },
  );
}

/**
 * @param {Connection} connection
 * @param {QueueFilter} filter
 * @returns {Promise<number | null>} The earliest time at which an answered item is past both of its
 *   cooldowns; null if no item was answered.
 */
export async function findNextEarningTime(connection, filter) {
  const { $courseId, $includesOral } = bindFilter(filter);
  const { nextEarningAt } = await connection.getFirstAsync(
    `SELECT MIN(MAX(${EARNING_COOLDOWN_END}, ${FAILURE_COOLDOWN_END})) AS nextEarningAt
     FROM items INDEXED BY items_answered WHERE dueDate IS NOT NULL AND ${MATCHES_FILTER}`,
    { $courseId, $includesOral },
  );
  return nextEarningAt;
}

/**
 * @param {Connection} connection
 * @returns {Promise<boolean>}
 */
export async function hasAnyItem(connection) {
  const { lastRowId } = await connection.getFirstAsync('SELECT MAX(rowid) AS lastRowId FROM items');
  return lastRowId !== null;
}
