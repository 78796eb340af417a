import pLimit from 'p-limit';

import { isCourseQueued, queueRegeneration, requeueCourse } from './courseTransitions';
import { createJobRunner } from './createJobRunner';
import { saveImport } from './saveImport';
import { getPageImageName } from './sourceFileNames';
import { subscribeToForeground } from '../../platform/services/subscribeToForeground';
import { deleteCourseRow, findCourse, listCourses } from '../courses/courseRepository';

/**
 * Each command resolves once its change is stored; the job continues in the background.
 *
 * @typedef {object} GenerationQueue
 * @property {import('./createJobRunner').JobRunner['pauseReasonStore']} pauseReasonStore
 * @property {() => () => void} start
 * @property {(courseImport: import('./saveImport').CourseImport, now: number) => Promise<string>} importCourse
 * @property {(courseId: string, password?: string) => Promise<void>} retryCourse
 * @property {(courseId: string, pageNumber: number, uri: string) => Promise<void>} replacePageImage
 *   Also retries the course.
 * @property {(courseId: string) => Promise<void>} excludeFailedParts
 * @property {(courseId: string) => Promise<void>} regenerateCourse
 * @property {(courseId: string) => Promise<void>} deleteCourse
 * @property {<Result>(replaceData: () => Promise<Result>) => Promise<Result>} runWhileSuspended
 *   Stops every job around `replaceData`, which must not call another command.
 */

/**
 * Creates the import queue. Its state is the database, so it resumes after a kill.
 *
 * @param {import('../createRuntime').Dependencies} dependencies
 * @returns {GenerationQueue}
 */
export function createGenerationQueue(dependencies) {
  const { database, sourceFiles, connectivityStore, foregroundStore, logError } = dependencies;
  const jobRunner = createJobRunner(dependencies);
  // One command at a time, or the files of an import being saved would be deleted as unused.
  const runCommand = pLimit(1);
  let isStarted = false;

  function startJobIfStarted(courseId, password) {
    if (isStarted) {
      jobRunner.startJob(courseId, password);
    }
  }

  async function deleteUnusedFiles(courses) {
    for (const courseId of await sourceFiles.listCourseIds()) {
      if (!courses.some((course) => course.id === courseId && course.status !== 'ready')) {
        await sourceFiles.deleteCourseFiles(courseId);
      }
    }
  }

  async function resumeFromDatabase() {
    const courses = await database.runRead(listCourses);
    courses.filter(isCourseQueued).forEach((course) => startJobIfStarted(course.id));
    await deleteUnusedFiles(courses);
  }

  async function importCourse(courseImport, now) {
    const courseId = await saveImport(dependencies, courseImport, now);
    startJobIfStarted(courseId, courseImport.source.password);
    return courseId;
  }

  async function changeCourse(courseId, applyTransition, password) {
    await jobRunner.stopJob(courseId);
    try {
      await database.runTransaction(async (connection) => {
        const course = await findCourse(connection, courseId);
        if (course) {
          await applyTransition(connection, course);
        }
      });
    } finally {
      startJobIfStarted(courseId, password);
    }
  }

  function resumeCourse(courseId, failedPartStatus, password) {
    const requeue = (connection, course) => requeueCourse(connection, course, failedPartStatus);
    return changeCourse(courseId, requeue, password);
  }

  async function replacePageImage(courseId, pageNumber, uri) {
    await sourceFiles.copyFile(courseId, getPageImageName(pageNumber), uri);
    await resumeCourse(courseId, 'pending');
  }

  async function deleteCourse(courseId) {
    await changeCourse(courseId, (connection) => deleteCourseRow(connection, courseId));
    await sourceFiles.deleteCourseFiles(courseId).catch(logError);
  }

  async function runWhileSuspended(replaceData) {
    await jobRunner.stopAllJobs();
    try {
      return await replaceData();
    } finally {
      await resumeFromDatabase().catch(logError);
    }
  }

  function start() {
    isStarted = true;
    runCommand(resumeFromDatabase).catch(logError);
    const unsubscribeFunctions = [
      connectivityStore.subscribe(({ isOnline }) => isOnline && jobRunner.resumeNow()),
      subscribeToForeground(foregroundStore, jobRunner.resumeNow),
    ];
    return function stopQueue() {
      isStarted = false;
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      runCommand(jobRunner.stopAllJobs);
    };
  }

  return {
    pauseReasonStore: jobRunner.pauseReasonStore,
    start,
    importCourse: (courseImport, now) => runCommand(importCourse, courseImport, now),
    retryCourse: (courseId, password) => runCommand(resumeCourse, courseId, 'pending', password),
    replacePageImage: (courseId, pageNumber, uri) =>
      runCommand(replacePageImage, courseId, pageNumber, uri),
    excludeFailedParts: (courseId) => runCommand(resumeCourse, courseId, 'excluded'),
    regenerateCourse: (courseId) => runCommand(changeCourse, courseId, queueRegeneration),
    deleteCourse: (courseId) => runCommand(deleteCourse, courseId),
    runWhileSuspended: (replaceData) => runCommand(runWhileSuspended, replaceData),
  };
}
