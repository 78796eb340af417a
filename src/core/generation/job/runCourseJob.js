import { updateCourse } from '../../courses/courseRepository';
import { countChunks, listChunkIndexes, listChunkIndexesToRegenerate } from '../chunkRepository';
import { saveFailure } from '../courseTransitions';
import { deleteReadPages, listReadPages } from '../pageRepository';
import { saveChunks } from '../saveChunks';
import { SOURCE_LIMITS } from '../sourceLimits';
import { coverChunk } from './coverChunk';
import { classifyFailure, GenerationError } from './failures';
import { processParts } from './processParts';
import { readPages } from './readPages';
import { splitPagesIntoChunks } from '../text/pagedChunks';

/**
 * @typedef {import('../../createRuntime').Dependencies & {
 *   course: import('../../courses/courseRepository').Course,
 *   password?: string,
 *   signal: AbortSignal,
 *   sendRequest: (methodName: string, request: object) => Promise<object>,
 * }} Job `course` is the row as it was when the job started.
 */

async function chunkReadPages(job, connection) {
  const chunks = splitPagesIntoChunks(await listReadPages(connection, job.course.id));
  if (chunks[0].text.length < SOURCE_LIMITS.minTextLength) {
    throw new GenerationError('no_text');
  }
  await saveChunks(job, connection, job.course.id, chunks);
  await deleteReadPages(connection, job.course.id);
}

async function coverRemainingChunks(job) {
  const { database, course } = job;
  const chunkIndexes = await database.runRead((connection) =>
    course.isRegenerating
      ? listChunkIndexesToRegenerate(connection, course.id)
      : listChunkIndexes(connection, course.id, 'pending'),
  );
  const failure = await processParts(job, chunkIndexes, coverChunk);
  if (failure) {
    throw new GenerationError(failure.code, { chunkIndexes: failure.parts });
  }
}

async function completeCourse(job) {
  const { database, course } = job;
  const { includedCount } = await database.runRead((connection) =>
    countChunks(connection, course.id),
  );
  if (includedCount === 0) {
    await readPages(job);
    await database.runTransaction((connection) => chunkReadPages(job, connection));
  }
  await coverRemainingChunks(job);
  await database.runTransaction((connection) =>
    updateCourse(connection, course.id, { status: 'ready', isRegenerating: false }),
  );
}

/**
 * Does what the database shows to be left of an import or a regeneration, and stores the outcome.
 *
 * @param {Job} job
 * @returns {Promise<'ready' | 'failed' | 'offline' | 'cancelled'>} The last two leave the course's
 *   status as it was. Rejects if the failure cannot be stored.
 */
export async function runCourseJob(job) {
  const { database, sourceFiles, logError, course, signal } = job;
  try {
    await completeCourse(job);
  } catch (error) {
    const code = signal.aborted ? 'cancelled' : classifyFailure(error, logError);
    if (code === 'offline' || code === 'cancelled') {
      return code;
    }
    await database.runTransaction((connection) =>
      saveFailure(connection, course, { code, ...error.failedParts }),
    );
    return 'failed';
  }
  // The next launch deletes any file that is left.
  await sourceFiles.deleteCourseFiles(course.id).catch(logError);
  return 'ready';
}
