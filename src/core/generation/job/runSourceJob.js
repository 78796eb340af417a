import { countChunks, listChunkIndexes, listChunkIndexesToUpdate } from '../chunkRepository';
import { deleteReadPages, listReadPages } from '../pageRepository';
import { saveChunks } from '../saveChunks';
import { SOURCE_LIMITS } from '../sourceLimits';
import { updateSource } from '../sourceRepository';
import { saveFailure } from '../sourceTransitions';
import { classifyFailure, GenerationError } from './failures';
import { generateChunkItems } from './generateChunkItems';
import { processParts } from './processParts';
import { readPages } from './readPages';
import { splitPagesIntoChunks } from '../text/pagedChunks';

/**
 * @typedef {import('../../createRuntime').Dependencies & {
 *   source: import('../sourceRepository').Source,
 *   password?: string,
 *   signal: AbortSignal,
 *   sendRequest: (methodName: string, request: object) => Promise<object>,
 * }} Job `source` is the row as it was when the job started.
 */

async function chunkReadPages(job, connection) {
  const chunks = splitPagesIntoChunks(await listReadPages(connection, job.source.id));
  if (chunks[0].text.length < SOURCE_LIMITS.minTextLength) {
    throw new GenerationError('no_text');
  }
  await saveChunks(job, connection, job.source, chunks);
  await deleteReadPages(connection, job.source.id);
}

async function generateRemainingItems(job) {
  const { database, source } = job;
  const chunkIndexes = await database.runRead((connection) =>
    source.isUpdating
      ? listChunkIndexesToUpdate(connection, source.id)
      : listChunkIndexes(connection, source.id, 'pending'),
  );
  const failure = await processParts(job, chunkIndexes, generateChunkItems);
  if (failure) {
    throw new GenerationError(failure.code, { chunkIndexes: failure.partNumbers });
  }
}

async function completeSource(job) {
  const { database, source } = job;
  const { includedCount } = await database.runRead((connection) =>
    countChunks(connection, source.id),
  );
  if (includedCount === 0) {
    await readPages(job);
    await database.runTransaction((connection) => chunkReadPages(job, connection));
  }
  await generateRemainingItems(job);
  await database.runTransaction((connection) =>
    updateSource(connection, source.id, { status: 'ready', isUpdating: false }),
  );
}

/**
 * Does what the database shows to be left of an import or a regeneration, and stores the outcome.
 *
 * @param {Job} job
 * @returns {Promise<'ready' | 'failed' | 'offline' | 'cancelled'>} The last two leave the source's
 *   status as it was. Rejects if the failure cannot be stored.
 */
export async function runSourceJob(job) {
  const { database, sourceFiles, logError, source, signal } = job;
  try {
    await completeSource(job);
  } catch (error) {
    const code = signal.aborted ? 'cancelled' : classifyFailure(error, logError);
    if (code === 'offline' || code === 'cancelled') {
      return code;
    }
    await database.runTransaction((connection) =>
      saveFailure(connection, source, { code, ...error.failedParts }),
    );
    return 'failed';
  }
  // The next launch deletes any file that is left.
  await sourceFiles.deleteSourceFiles(source.id).catch(logError);
  return 'ready';
}
