import { computeDailyNewCount } from './examShare';
import { loadExamWorkload } from './loadExams';
import { updateCourse } from '../../courses/courseRepository';

/** @typedef {import('../../courses/courseRepository').Course} Course */

/** Saving the same date again keeps the schedule that it started. */
function getExamSetTime(course, examDate, now) {
  return examDate === course.examDate ? (course.examSetAt ?? course.createdAt) : now;
}

/**
 * @param {import('../../../platform/database/openDatabase').Connection} connection
 * @param {Course} course
 * @param {{ examDate: string, now: number }} choice
 * @returns {Promise<{ newCount: number, dailyCount: number }>} The new items that are left, and
 *   today's whole share once `examDate` is saved.
 */
export async function previewExamShare(connection, course, { examDate, now }) {
  const examSetAt = getExamSetTime(course, examDate, now);
  const workload = await loadExamWorkload(
    connection,
    { courseId: course.id, examDate, examSetAt },
    now,
  );
  return { newCount: workload.newCount, dailyCount: computeDailyNewCount(workload) };
}

/**
 * @param {Pick<import('../../createRuntime').Runtime, 'database'>} runtime
 * @param {Course} course
 * @param {{ examDate: string | null, now: number }} choice Null removes the exam.
 * @returns {Promise<void>}
 */
export function saveExamDate({ database }, course, { examDate, now }) {
  const examSetAt = examDate === null ? null : getExamSetTime(course, examDate, now);
  return database.runTransaction((connection) =>
    updateCourse(connection, course.id, { examDate, examSetAt }),
  );
}
