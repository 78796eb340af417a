import {
  EMPTY_ACTIVITY_COUNTERS,
  getBestStreakDayCount,
  getStreakDayCount,
  listDailyActivity,
} from './dailyActivityRepository';
import { listRecentSessions } from './sessionRepository';
import { getLocalDate, listLocalDates, shiftLocalDate } from '../../platform/time/localDate';
import { listCourseProgress } from '../courses/courseProgressRepository';
import { countDueItemsByCourse, countFutureReviews } from '../study/plan/studyQueueRepository';

export const PERIOD_DAY_COUNTS = [7, 30];
const HISTORY_DAY_COUNT = Math.max(...PERIOD_DAY_COUNTS);
const FORECAST_DAY_COUNT = 7;
const RECENT_SESSION_COUNT = 5;

/**
 * @typedef {import('./dailyActivityRepository').ActivityCounters & {
 *   localDate: string,
 * }} ActivityDay
 */

/**
 * @typedef {object} StatsSummary
 * @property {string} today
 * @property {number} streakDayCount
 * @property {number} bestStreakDayCount
 * @property {ActivityDay[]} activityDays Each of the last 30 days, ending today.
 * @property {{ localDate: string, reviewCount: number }[]} forecastDays Each of 7 days from today.
 * @property {import('../courses/courseProgressRepository').CourseProgress[]} courses
 *   Those that have items.
 * @property {Awaited<ReturnType<typeof listRecentSessions>>} recentSessions
 */

function fillMissingDates(localDates, rows, emptyCounters) {
  const rowsByDate = new Map(rows.map((row) => [row.localDate, row]));
  return localDates.map(
    (localDate) => rowsByDate.get(localDate) ?? { localDate, ...emptyCounters },
  );
}

async function loadActivityDays(connection, today) {
  const firstDate = shiftLocalDate(today, 1 - HISTORY_DAY_COUNT);
  const rows = await listDailyActivity(connection, firstDate, today);
  return fillMissingDates(
    listLocalDates(firstDate, HISTORY_DAY_COUNT),
    rows,
    EMPTY_ACTIVITY_COUNTERS,
  );
}

async function loadForecastDays(connection, { now, includesOral }) {
  const [today, ...futureDates] = listLocalDates(getLocalDate(now), FORECAST_DAY_COUNT);
  const dueCounts = await countDueItemsByCourse(connection, { now, includesOral });
  const futureDays = await countFutureReviews(connection, now, futureDates.at(-1));
  return [
    {
      localDate: today,
      reviewCount: [...dueCounts.values()].reduce((sum, count) => sum + count, 0),
    },
    ...fillMissingDates(futureDates, futureDays, { reviewCount: 0 }),
  ];
}

/**
 * Reads counters and indexes only, never the attempts.
 *
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {{ now: number, includesOral: boolean }} options
 * @returns {Promise<StatsSummary>}
 */
export async function loadStatsSummary(connection, { now, includesOral }) {
  const today = getLocalDate(now);
  const courses = await listCourseProgress(connection, { today, includesOral });
  return {
    today,
    streakDayCount: await getStreakDayCount(connection, today),
    bestStreakDayCount: await getBestStreakDayCount(connection),
    activityDays: await loadActivityDays(connection, today),
    forecastDays: await loadForecastDays(connection, { now, includesOral }),
    courses: courses.filter((course) => course.itemCount > 0),
    recentSessions: await listRecentSessions(connection, RECENT_SESSION_COUNT),
  };
}
