import { shiftLocalDate } from '../../platform/time/localDate';

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * @typedef {object} ActivityCounters
 * @property {number} attemptCount
 * @property {number} correctCount
 * @property {number} newItemCount
 * @property {number} studySeconds
 * @property {number} minutesEarned
 * @property {number} minutesSpent
 */

/** @type {ActivityCounters} */
export const EMPTY_ACTIVITY_COUNTERS = {
  attemptCount: 0,
  correctCount: 0,
  newItemCount: 0,
  studySeconds: 0,
  minutesEarned: 0,
  minutesSpent: 0,
};
const COUNTER_NAMES = Object.keys(EMPTY_ACTIVITY_COUNTERS);
/** UTC+14 and UTC-12 are 26 hours apart. */
const MAX_TIME_ZONE_DIFFERENCE_DAYS = 2;

/**
 * @param {Connection} connection
 * @param {string} localDate
 * @param {Partial<ActivityCounters>} increments
 * @returns {Promise<void>}
 */
export async function incrementDailyActivity(connection, localDate, increments) {
  await connection.runAsync(
    `INSERT INTO daily_activity (localDate, ${COUNTER_NAMES.join(', ')}) VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (localDate) DO UPDATE
     SET ${COUNTER_NAMES.map((name) => `${name} = ${name} + excluded.${name}`).join(', ')}`,
    [localDate, ...COUNTER_NAMES.map((name) => increments[name] ?? 0)],
  );
}

/**
 * Lists the rows from `firstDate` to `lastDate` inclusive. A day without activity has no row.
 *
 * @param {Connection} connection
 * @param {string} firstDate
 * @param {string} lastDate
 * @returns {Promise<(ActivityCounters & { localDate: string })[]>}
 */
export function listDailyActivity(connection, firstDate, lastDate) {
  return connection.getAllAsync(
    'SELECT * FROM daily_activity WHERE localDate BETWEEN ? AND ? ORDER BY localDate',
    [firstDate, lastDate],
  );
}

/**
 * Counts the consecutive days with an attempt that end yesterday or later. After travel to the
 * west, the last of them can be after `today`. It reads only the rows of that streak.
 *
 * @param {Connection} connection
 * @param {string} today Local date.
 * @returns {Promise<number>}
 */
export async function getStreakDayCount(connection, today) {
  const { dayCount } = await connection.getFirstAsync(
    `WITH RECURSIVE streak (localDate, dayCount) AS (
       SELECT localDate, 1 FROM daily_activity WHERE localDate BETWEEN ? AND ? AND attemptCount > 0
       UNION ALL
       SELECT previous.localDate, dayCount + 1
       FROM streak JOIN daily_activity AS previous ON previous.localDate = date(streak.localDate, '-1 day')
       WHERE previous.attemptCount > 0
     )
     SELECT IFNULL(MAX(dayCount), 0) AS dayCount FROM streak`,
    [shiftLocalDate(today, -1), shiftLocalDate(today, MAX_TIME_ZONE_DIFFERENCE_DAYS)],
  );
  return dayCount;
}

/**
 * @param {Connection} connection
 * @returns {Promise<number>} The length of the longest streak ever, the current one included.
 */
export async function getBestStreakDayCount(connection) {
  // Within a streak the day number and the row number rise together, so their difference is its id.
  const longestStreak = await connection.getFirstAsync(
    `SELECT COUNT(*) AS dayCount
     FROM (
       SELECT julianday(localDate) - ROW_NUMBER() OVER (ORDER BY localDate) AS streakId
       FROM daily_activity WHERE attemptCount > 0
     )
     GROUP BY streakId ORDER BY dayCount DESC LIMIT 1`,
  );
  return longestStreak?.dayCount ?? 0;
}
