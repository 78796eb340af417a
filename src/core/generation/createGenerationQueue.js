import pLimit from 'p-limit';

import { createJobRunner } from './createJobRunner';
import { createQueueCommands } from './createQueueCommands';
import { deleteUnusedFiles } from './deleteUnusedFiles';
import { inspectSource } from './inspectSource';

/**
 * `runWhileSuspended` stops every job around its function, which must not call a command.
 *
 * @typedef {import('./createQueueCommands').QueueCommands & {
 *   unsavedFailureStore: import('./createJobRunner').JobRunner['unsavedFailureStore'],
 *   startQueue: () => () => void,
 *   waitUntilIdle: (sourceId: string) => Promise<void>,
 *   inspectSource: (source: import('./saveImport').ImportSource, options?: { signal: AbortSignal })
 *     => Promise<import('./inspectSource').Inspection>,
 *   runWhileSuspended: <Result>(replaceData: () => Promise<Result>) => Promise<Result>,
 * }} GenerationQueue
 */

/**
 * Creates the import queue. Its state is the database, so it resumes after a kill.
 *
 * @param {import('../createRuntime').Dependencies} dependencies
 * @returns {GenerationQueue}
 */
export function createGenerationQueue(dependencies) {
  const jobRunner = createJobRunner(dependencies);
  // One command at a time, or the files of an import being saved would be deleted as unused.
  const runCommand = pLimit(1);

  async function resumeFromDatabase() {
    await jobRunner.startQueuedJobs().catch(dependencies.logError);
    await deleteUnusedFiles(dependencies);
  }

  async function runWhileSuspended(replaceData) {
    await jobRunner.stopAllJobs();
    try {
      return await replaceData();
    } finally {
      await resumeFromDatabase();
    }
  }

  function startQueue() {
    jobRunner.setEnabled(true);
    runCommand(resumeFromDatabase);
    return function stopQueue() {
      jobRunner.setEnabled(false);
      runCommand(jobRunner.stopAllJobs);
    };
  }

  async function waitUntilIdle(sourceId) {
    let job;
    // Checked between commands, because a command stops a job and then starts the next.
    while ((job = await runCommand(jobRunner.findJob, sourceId))) {
      await job.completion;
    }
  }

  const commands = { ...createQueueCommands(dependencies, jobRunner), runWhileSuspended };
  const serializedCommands = Object.entries(commands).map(([name, command]) => [
    name,
    (...commandArguments) => runCommand(command, ...commandArguments),
  ]);

  return {
    ...Object.fromEntries(serializedCommands),
    unsavedFailureStore: jobRunner.unsavedFailureStore,
    startQueue,
    waitUntilIdle,
    inspectSource: (source, options) => inspectSource(dependencies, source, options),
  };
}
