import { chunkReadPages } from './chunkReadPages';
import { createStageRunner } from './createStageRunner';
import { EXTRACTION_STAGE } from './extractionStage';
import { classifyFailure } from './failures';
import { GENERATION_STAGE } from './generationStage';
import { RECOGNITION_STAGE } from './recognitionStage';
import { refreshSourceStatus } from '../sourceStatus';

const STAGES = [EXTRACTION_STAGE, RECOGNITION_STAGE, GENERATION_STAGE];

/**
 * @typedef {import('../../createRuntime').Dependencies & {
 *   source: import('../sourceRepository').Source,
 *   password?: string,
 *   signal: AbortSignal,
 *   sendRequest: (methodName: string, request: object) => Promise<object>,
 * }} Job `source` is the row as it was when the job started.
 */

/** Whenever a task settles, chunks what has been read and fills the free slots of every stage. */
async function runUntilIdle(job, stageRunners) {
  const tasks = new Set();
  try {
    while (!job.signal.aborted) {
      const hasNewChunks = await chunkReadPages(job);
      for (const stageRunner of stageRunners) {
        (await stageRunner.startTasks()).forEach((task) => tasks.add(task));
      }
      if (hasNewChunks) {
        continue;
      }
      if (tasks.size === 0) {
        return;
      }
      const [settledTask] = await Promise.race([...tasks].map((task) => task.then(() => [task])));
      tasks.delete(settledTask);
    }
  } finally {
    await Promise.all(tasks);
  }
}

/** Finishing a stage can fail a page, which releases the pages before it to the later stages. */
async function runStages(job) {
  const stageRunners = STAGES.map((stage) => createStageRunner(job, stage));
  const results = [];
  for (const [stageIndex, stageRunner] of stageRunners.entries()) {
    await runUntilIdle(job, stageRunners.slice(stageIndex));
    if (job.signal.aborted) {
      return null;
    }
    results.push(await stageRunner.finishStage());
  }
  const findCode = (name) => results.find((result) => result[name])?.[name];
  return findCode('stopCode') ?? findCode('contentCode') ?? null;
}

/**
 * Does what the database shows to be left of an import or an update, and stores the outcome. The
 * stages overlap, so the first items arrive while later pages are still being read.
 *
 * @param {Job} job If it is aborted, the source's status stays as it was.
 * @returns {Promise<void>} Rejects if the outcome cannot be stored.
 */
export async function runSourceJob(job) {
  const { database, logError, source, signal } = job;
  const errorCode = await runStages(job).catch((error) => classifyFailure(error, logError));
  if (!signal.aborted) {
    await database.runTransaction((connection) =>
      refreshSourceStatus(connection, source.id, errorCode),
    );
  }
}
