import { fillMissingDates } from './fillMissingDates';
import { listRecentSessions } from './sessionRepository';
import { getLocalDate, listLocalDates } from '../../platform/time/localDate';
import { listCourses } from '../courses/courseRepository';
import { countItemsByCourse } from '../courses/itemCountRepository';
import { countDueItemsByCourse, countFutureReviews } from '../study/plan/studyQueueRepository';

const FORECAST_DAY_COUNT = 7;
const RECENT_SESSION_COUNT = 5;

/**
 * @typedef {object} CourseMastery
 * @property {import('../courses/courseRepository').Course} course
 * @property {import('../courses/mastery').StageCounts} counts
 */

/**
 * @typedef {object} StatsDetails
 * @property {CourseMastery[]} masteryEntries The newest courses, without those that have no item.
 * @property {boolean} hasMoreCourses Whether `maxCourseCount` left out a course.
 * @property {{ localDate: string, reviewCount: number }[]} forecastDays Each of 7 days from today.
 * @property {Awaited<ReturnType<typeof listRecentSessions>>} recentSessions
 */

async function loadMastery(connection, maxCourseCount) {
  const newestCourses = await listCourses(connection, maxCourseCount + 1);
  const courses = newestCourses.slice(0, maxCourseCount);
  const courseIds = courses.map(({ id }) => id);
  const countsByCourseId = await countItemsByCourse(connection, courseIds);
  return {
    masteryEntries: courses
      .map((course) => ({ course, counts: countsByCourseId.get(course.id) }))
      .filter(({ counts }) => counts.itemCount > 0),
    hasMoreCourses: newestCourses.length > maxCourseCount,
  };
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
 * Loads the part of Stats below the first screenful. It reads indexes, never the attempts.
 *
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {{ now: number, includesOral: boolean, maxCourseCount: number }} options
 * @returns {Promise<StatsDetails>}
 */
export async function loadStatsDetails(connection, { now, includesOral, maxCourseCount }) {
  return {
    ...(await loadMastery(connection, maxCourseCount)),
    forecastDays: await loadForecastDays(connection, { now, includesOral }),
    recentSessions: await listRecentSessions(connection, RECENT_SESSION_COUNT),
  };
}
