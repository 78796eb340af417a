import { computeFinalPassShare, computeNewItemShare } from './examShare';
import { listNewEntries } from './listNewEntries';
import { IS_ACTIVE, selectQueueRows } from './queueConditions';
import { listCourseRotation, listFinalPassEntries } from './studyQueueRepository';
import { sumProperty } from '../../../platform/sumProperty';
import { getLocalDate } from '../../../platform/time/localDate';
import { listDailyActivity } from '../../stats/dailyActivityRepository';

/** @typedef {import('../../../platform/database/openDatabase').Connection} Connection */
/** @typedef {import('./queueConditions').QueueOptions} QueueOptions */
/** @typedef {import('./studyQueueRepository').QueueEntry} QueueEntry */

/** Lists every course with an exam, in scope or not: their new items are outside the daily limit. */
function listExamCourses(connection, options) {
  return selectQueueRows(
    connection,
    `SELECT id AS courseId, (
       SELECT COUNT(*) FROM items INDEXED BY items_by_first_answer
       WHERE courseId = courses.id AND firstAnsweredAt >= $todayStart AND ${IS_ACTIVE}
     ) AS introducedTodayCount
     FROM courses WHERE examDate >= $today`,
    options,
  );
}

async function listDailyLimitEntries(connection, options) {
  const exams = await listExamCourses(connection, options);
  const today = getLocalDate(options.now);
  const todayActivity = await listDailyActivity(connection, today, today);
  const usedCount =
    sumProperty(todayActivity, 'newItemCount') - sumProperty(exams, 'introducedTodayCount');
  const courseIds = await listCourseRotation(connection, options);
  return listNewEntries(connection, options, {
    courseIds: courseIds.filter((courseId) => exams.every((exam) => exam.courseId !== courseId)),
    maxCount: options.settings.newItemsPerDay - Math.max(0, usedCount),
  });
}

/**
 * Lists what is left of today's work besides the due reviews.
 *
 * @param {Connection} connection
 * @param {QueueOptions} options
 * @param {import('./loadExams').Exam[]} exams
 * @returns {Promise<{ newEntries: QueueEntry[], finalPassEntries: QueueEntry[] }>} `newEntries` has
 *   each exam's share, and then the other courses' items within the daily limit.
 */
export async function listPlannedEntries(connection, options, exams) {
  const examsInScope = exams.filter((exam) => options.courseId || exam.status !== 'paused');
  const shares = [];
  const finalPasses = [];
  for (const exam of examsInScope) {
    const { courseId } = exam;
    const selection = { courseIds: [courseId], maxCount: computeNewItemShare(exam) };
    shares.push(await listNewEntries(connection, options, selection));
    finalPasses.push(
      await listFinalPassEntries(connection, { ...options, courseId }, computeFinalPassShare(exam)),
    );
  }
  return {
    newEntries: [...shares.flat(), ...(await listDailyLimitEntries(connection, options))],
    finalPassEntries: finalPasses.flat(),
  };
}
