import { getLocalDate, getLocalDateStart } from '../../../platform/time/localDate';
import { HOUR_MS, MINUTE_MS } from '../../../platform/time/timeUnits';
import { isStrictModeOn } from '../../blocking/strictMode';
import { EARNING_COOLDOWN_MS } from '../../ledger/earning';

/**
 * @typedef {object} PlanOptions
 * @property {number} now Epoch milliseconds.
 * @property {import('../../settings/settingsStore').Settings} settings
 * @property {boolean} includesOral
 * @property {string} [courseId] If omitted, every course that is not paused.
 * @property {string} [sourceId] Narrows `courseId`.
 * @property {string} [chapterId] Narrows `courseId`.
 */

/**
 * @typedef {PlanOptions & {
 *   isOralOnly?: boolean,
 *   isEarningOnly?: boolean,
 *   courseIdsJson?: string,
 *   excludedIdsJson?: string,
 * }} QueueOptions The last two are JSON arrays: the only courses in scope that can have a matching
 *   item, and ids of items to leave out.
 */

/** An item stays out of every queue for this long after a wrong answer. */
const FAILURE_COOLDOWN_MS = 10 * MINUTE_MS;
/** A review waits this long after the item's last answer, even if its due date has begun. */
const MIN_REVIEW_DELAY_MS = 4 * HOUR_MS;
const RECENT_ANSWER_MS = 7 * 24 * HOUR_MS;
const SCOPE_COLUMNS = ['courseId', 'sourceId', 'chapterId'];

/** Matches the condition of the partial indexes on `items`. */
export const IS_ACTIVE = 'isSuspended = 0 AND isSetAside = 0';
export const FAILURE_COOLDOWN_END = `IFNULL(lastFailedAt + ${FAILURE_COOLDOWN_MS}, 0)`;
export const REVIEW_START = `MAX(${FAILURE_COOLDOWN_END}, IFNULL(lastReviewedAt + ${MIN_REVIEW_DELAY_MS}, 0))`;
const EARNING_COOLDOWN_END = `IFNULL(lastEarnedAt + ${EARNING_COOLDOWN_MS}, 0)`;
export const IS_DUE = `dueDate <= $today AND ${REVIEW_START} <= $now`;
export const IS_PRACTICE = `dueDate > $today AND ${FAILURE_COOLDOWN_END} <= $now`;
/** A practice item with no answer today or in the seven days before. */
export const IS_STALE = `${IS_PRACTICE} AND IFNULL(lastReviewedAt, 0) < $todayStart - ${RECENT_ANSWER_MS}`;
export const WAS_LAST_CORRECT =
  'dueDate IS NOT NULL AND IFNULL(lastFailedAt, -1) < IFNULL(lastReviewedAt, 0)';

/**
 * @param {QueueOptions} options
 * @returns {string} An SQL condition on `courses`.
 */
export function buildCourseCondition({ courseId, courseIdsJson }) {
  if (courseIdsJson) {
    return 'courses.id IN (SELECT value FROM json_each($courseIdsJson))';
  }
  return courseId ? 'courses.id = $courseId' : 'NOT courses.isPaused';
}

/**
 * @param {QueueOptions} options
 * @returns {string} An SQL expression on `items`: the time from which the item can earn, or NULL if
 *   it cannot while strict mode is on.
 */
export function buildEarningStart({ settings, now }) {
  if (!isStrictModeOn(settings, now)) {
    return EARNING_COOLDOWN_END;
  }
  return `IIF(isCheckable,
    MAX(${EARNING_COOLDOWN_END}, IIF(authoredAt >= $todayStart, $tomorrowStart, 0)), NULL)`;
}

/**
 * The SQL form of `getEarnableMinutes`. SQLite tests each term that an index covers before it reads
 * the row.
 *
 * @param {QueueOptions} options
 * @returns {string} An SQL condition on `items` that is 1 or 0, never NULL.
 */
export function buildCanEarnCondition({ settings, now }) {
  const isPastCooldown = `${EARNING_COOLDOWN_END} <= $now`;
  return isStrictModeOn(settings, now)
    ? `(${isPastCooldown} AND isCheckable = 1 AND IFNULL(authoredAt, 0) < $todayStart)`
    : `(${isPastCooldown})`;
}

/**
 * Names only the columns that `options` needs, so that the indexes cover the common queries.
 *
 * @param {QueueOptions} options
 * @returns {string} An SQL condition on `items`.
 */
export function buildItemCondition(options) {
  return [
    IS_ACTIVE,
    ...SCOPE_COLUMNS.map((column) => options[column] && `${column} = $${column}`),
    !options.courseId && 'courseId NOT IN (SELECT id FROM courses WHERE isPaused)',
    !options.includesOral && `type IN ('quiz', 'flashcard')`,
    options.isOralOnly && `type = 'oral'`,
    options.isEarningOnly && buildCanEarnCondition(options),
    options.excludedIdsJson && 'items.id NOT IN (SELECT value FROM json_each($excludedIdsJson))',
  ]
    .filter(Boolean)
    .join(' AND ');
}

/**
 * Runs a query that is built from the conditions of this module.
 *
 * @param {import('../../../platform/database/openDatabase').Connection} connection
 * @param {string} sql May name `$today`, `$todayStart`, `$tomorrowStart` and any key of `values`.
 * @param {QueueOptions & Record<string, unknown>} values
 * @returns {Promise<object[]>}
 */
export function selectQueueRows(connection, sql, values) {
  const today = getLocalDate(values.now);
  const allValues = {
    ...values,
    today,
    todayStart: getLocalDateStart(today),
    tomorrowStart: new Date(values.now).setHours(24, 0, 0, 0),
  };
  const parameters = (sql.match(/\$\w+/g) ?? []).map((name) => [name, allValues[name.slice(1)]]);
  return connection.getAllAsync(sql, Object.fromEntries(parameters));
}
