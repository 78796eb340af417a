import pLimit from 'p-limit';

import { createJobRunner } from './createJobRunner';
import { saveImport } from './saveImport';
import { getPageImageName } from './sourceFileNames';
import { findSource, listCourseSources, listSources } from './sourceRepository';
import { isSourceQueued, queueRegeneration, requeueSource } from './sourceTransitions';
import { subscribeToForeground } from '../../platform/services/subscribeToForeground';
import { deleteCourseRow } from '../courses/courseRepository';

/**
 * Each command resolves once its change is stored; the job continues in the background.
 *
 * @typedef {object} GenerationQueue
 * @property {import('./createJobRunner').JobRunner['pauseReasonStore']} pauseReasonStore
 * @property {() => () => void} startQueue
 * @property {(courseImport: import('./saveImport').CourseImport, now: number) => Promise<string>} importCourse
 * @property {(sourceId: string, password?: string) => Promise<void>} retrySource
 * @property {(sourceId: string, pageNumber: number, uri: string) => Promise<void>} replacePageImage
 *   Also retries the source.
 * @property {(sourceId: string) => Promise<void>} excludeFailedParts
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

  function startJobIfStarted(sourceId, password) {
    if (isStarted) {
      jobRunner.startJob(sourceId, password);
    }
  }

  async function deleteUnusedFiles(sources) {
    for (const sourceId of await sourceFiles.listSourceIds()) {
      if (!sources.some((source) => source.id === sourceId && source.status !== 'ready')) {
        await sourceFiles.deleteSourceFiles(sourceId);
      }
    }
  }

  async function resumeFromDatabase() {
    const sources = await database.runRead(listSources);
    sources.filter(isSourceQueued).forEach((source) => startJobIfStarted(source.id));
    await deleteUnusedFiles(sources);
  }

  async function importCourse(courseImport, now) {
    const source = await saveImport(dependencies, courseImport, now);
    startJobIfStarted(source.id, courseImport.source.password);
    return source.courseId;
  }

  async function changeSource(sourceId, applyTransition, password) {
    await jobRunner.stopJob(sourceId);
    try {
      await database.runTransaction(async (connection) => {
        const source = await findSource(connection, sourceId);
        if (source) {
          await applyTransition(connection, source);
        }
      });
    } finally {
      startJobIfStarted(sourceId, password);
    }
  }

  function resumeSource(sourceId, failedPartStatus, password) {
    const requeue = (connection, source) => requeueSource(connection, source, failedPartStatus);
    return changeSource(sourceId, requeue, password);
  }

  async function replacePageImage(sourceId, pageNumber, uri) {
    await sourceFiles.copyFile(sourceId, getPageImageName(pageNumber), uri);
    await resumeSource(sourceId, 'pending');
  }

  function loadCourseSources(courseId) {
    return database.runRead((connection) => listCourseSources(connection, courseId));
  }

  async function regenerateCourse(courseId) {
    for (const source of await loadCourseSources(courseId)) {
      await changeSource(source.id, queueRegeneration);
    }
  }

  async function deleteCourse(courseId) {
    const sources = await loadCourseSources(courseId);
    await Promise.all(sources.map((source) => jobRunner.stopJob(source.id)));
    try {
      await database.runTransaction((connection) => deleteCourseRow(connection, courseId));
    } finally {
      await resumeFromDatabase().catch(logError);
    }
  }

  async function runWhileSuspended(replaceData) {
    await jobRunner.stopAllJobs();
    try {
      return await replaceData();
    } finally {
      await resumeFromDatabase().catch(logError);
    }
  }

  function startQueue() {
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
    startQueue,
    importCourse: (courseImport, now) => runCommand(importCourse, courseImport, now),
    retrySource: (sourceId, password) => runCommand(resumeSource, sourceId, 'pending', password),
    replacePageImage: (sourceId, pageNumber, uri) =>
      runCommand(replacePageImage, sourceId, pageNumber, uri),
    excludeFailedParts: (sourceId) => runCommand(resumeSource, sourceId, 'excluded'),
    regenerateCourse: (courseId) => runCommand(regenerateCourse, courseId),
    deleteCourse: (courseId) => runCommand(deleteCourse, courseId),
    runWhileSuspended: (replaceData) => runCommand(runWhileSuspended, replaceData),
  };
}
