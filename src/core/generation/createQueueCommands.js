import { removeChapter, selectChapters } from './chapters/chapterTransitions';
import { saveCourseLanguage } from './courseLanguage';
import { deleteUnusedFiles } from './deleteUnusedFiles';
import { queueMoreQuestions } from './moreQuestions';
import { copySourceFiles, saveImport, saveSource } from './saveImport';
import { getPageImageName } from './sourceFileNames';
import { deleteSourceRow, findSource, listCourseSources } from './sourceRepository';
import { refreshSourceStatus } from './sourceStatus';
import {
  cancelUpdates,
  excludeParts,
  includeParts,
  keepPartialPages,
  queueRegeneration,
  resetPage,
  retryFailedParts,
} from './sourceTransitions';
import { deleteCourseRow } from '../courses/courseRepository';

/** @typedef {import('./sourceTransitions').SourceParts} SourceParts */

/**
 * Each command resolves once its change is stored; the job continues in the background.
 *
 * @typedef {object} QueueCommands
 * @property {(courseImport: import('./saveImport').CourseImport, now: number) => Promise<string>} importCourse
 *   Resolves to the course's ID.
 * @property {(courseId: string, source: import('./saveImport').ImportSource, now: number) => Promise<string>} addSource
 *   Resolves to the source's ID. A source that lost this file gets it back instead.
 * @property {(sourceId: string, password?: string) => Promise<void>} retrySource
 * @property {(sourceId: string) => Promise<void>} dismissFailure Cancels the rest of an update.
 * @property {(sourceId: string, parts: SourceParts) => Promise<void>} excludeParts
 * @property {(sourceId: string, parts: SourceParts) => Promise<void>} includeParts
 * @property {(sourceId: string, pageNumber: number, uri: string) => Promise<void>} replacePageImage
 * @property {(sourceId: string, pageNumbers: number[]) => Promise<void>} keepPartialPages
 * @property {(sourceId: string, selection: import('./chapters/applySelection').ChapterSelection) => Promise<void>} selectChapters
 * @property {(scope: import('./moreQuestions').QuestionScope) => Promise<number>} requestMoreQuestions
 *   Resolves to the number of chunks queued: 0 if nothing is left to ask about.
 * @property {(courseId: string) => Promise<number>} regenerateCourse Resolves to the number of
 *   chunks queued: 0 if there is nothing to replace.
 * @property {(courseId: string, languageOverride: string | null) => Promise<void>} changeLanguage
 * @property {(sourceId: string, chapterId: string) => Promise<void>} removeChapter
 * @property {(sourceId: string) => Promise<void>} removeSource
 * @property {(courseId: string) => Promise<void>} deleteCourse
 */

/**
 * @param {import('../createRuntime').Dependencies} dependencies
 * @param {import('./createJobRunner').JobRunner} jobRunner
 * @returns {QueueCommands} The caller runs one at a time.
 */
export function createQueueCommands(dependencies, jobRunner) {
  const { database, sourceFiles, createId } = dependencies;

  async function runWithoutJobs(sourceIds, write) {
    await Promise.all(sourceIds.map(jobRunner.stopJob));
    try {
      return await database.runTransaction(write);
    } finally {
      await deleteUnusedFiles(dependencies, sourceIds);
      sourceIds.forEach(jobRunner.startJob);
    }
  }

  function changeSource(sourceId, applyTransition, ...transitionArguments) {
    return runWithoutJobs([sourceId], async (connection) => {
      const source = await findSource(connection, sourceId);
      const result = source && (await applyTransition(connection, source, ...transitionArguments));
      await refreshSourceStatus(connection, sourceId);
      return result;
    });
  }

  function loadCourseSources(courseId) {
    return database.runRead((connection) => listCourseSources(connection, courseId));
  }

  function startImport(source, { password }) {
    jobRunner.setPassword(source.id, password);
    jobRunner.startJob(source.id);
  }

  async function importCourse(courseImport, now) {
    const source = await saveImport(dependencies, courseImport, now);
    startImport(source, courseImport.source);
    return source.courseId;
  }

  async function addSource(courseId, importSource, now) {
    const sourceWithoutFile = (await loadCourseSources(courseId)).find(
      ({ errorCode, fingerprint }) =>
        errorCode === 'source_missing' && fingerprint && fingerprint === importSource.fingerprint,
    );
    if (sourceWithoutFile) {
      await copySourceFiles(dependencies, sourceWithoutFile.id, importSource);
      await retrySource(sourceWithoutFile.id, importSource.password);
      return sourceWithoutFile.id;
    }
    const source = await saveSource(dependencies, importSource, { courseId, now });
    startImport(source, importSource);
    return source.id;
  }

  function retrySource(sourceId, password) {
    jobRunner.setPassword(sourceId, password);
    return changeSource(sourceId, retryFailedParts);
  }

  async function replacePageImage(sourceId, pageNumber, uri) {
    await sourceFiles.copyFile(sourceId, getPageImageName(pageNumber), uri);
    await changeSource(sourceId, resetPage, pageNumber);
  }

  async function regenerateCourse(courseId) {
    let queuedCount = 0;
    for (const source of await loadCourseSources(courseId)) {
      queuedCount += await changeSource(source.id, queueRegeneration);
    }
    return queuedCount;
  }

  async function deleteCourse(courseId) {
    const sourceIds = (await loadCourseSources(courseId)).map((source) => source.id);
    await runWithoutJobs(sourceIds, (connection) => deleteCourseRow(connection, courseId));
  }

  return {
    importCourse,
    addSource,
    retrySource,
    replacePageImage,
    regenerateCourse,
    deleteCourse,
    dismissFailure: (sourceId) => changeSource(sourceId, cancelUpdates),
    excludeParts: (sourceId, parts) => changeSource(sourceId, excludeParts, parts),
    includeParts: (sourceId, parts) => changeSource(sourceId, includeParts, parts),
    keepPartialPages: (sourceId, pageNumbers) =>
      changeSource(sourceId, keepPartialPages, pageNumbers),
    selectChapters: (sourceId, selection) =>
      changeSource(sourceId, selectChapters, selection, createId),
    requestMoreQuestions: ({ sourceId, chapterId }) =>
      changeSource(sourceId, queueMoreQuestions, chapterId),
    removeChapter: (sourceId, chapterId) => changeSource(sourceId, removeChapter, chapterId),
    removeSource: (sourceId) => changeSource(sourceId, deleteSourceRow),
    changeLanguage: (courseId, languageOverride) =>
      database.runTransaction((connection) =>
        saveCourseLanguage(dependencies, connection, courseId, languageOverride),
      ),
  };
}
