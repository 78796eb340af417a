import { createStore } from 'zustand/vanilla';

import { deleteUnusedFiles } from './deleteUnusedFiles';
import { classifyFailure } from './job/failures';
import { runSourceJob } from './job/runSourceJob';
import { findSource, listSources } from './sourceRepository';
import { isSourceQueued } from './sourceTransitions';

/**
 * @typedef {object} JobRunner
 * @property {import('zustand').StoreApi<Record<string, string | undefined>>} unsavedFailureStore
 *   By source ID, the code of a failure that could not be stored, such as `storage_full`.
 * @property {(isEnabled: boolean) => void} setEnabled No job starts while this is false.
 * @property {(sourceId: string, password?: string) => void} setPassword For the next job.
 * @property {(sourceId: string) => void} startJob
 * @property {() => Promise<void>} startQueuedJobs
 * @property {(sourceId: string) => Promise<void>} stopJob Resolves after the job's last write.
 * @property {() => Promise<void>} stopAllJobs
 * @property {(sourceId: string) => { completion: Promise<void> } | undefined} findJob
 */

/**
 * Runs at most one job per source.
 *
 * @param {import('../createRuntime').Dependencies} dependencies
 * @returns {JobRunner}
 */
export function createJobRunner(dependencies) {
  const { database, requestScheduler, logError } = dependencies;
  const unsavedFailureStore = createStore(() => ({}));
  const runningJobs = new Map();
  // In memory only, until the source is ready or fails.
  const passwords = new Map();
  let isEnabled = false;

  async function runJob(sourceId, signal) {
    const source = await database.runRead((connection) => findSource(connection, sourceId));
    if (source && isSourceQueued(source)) {
      await runSourceJob({
        ...dependencies,
        source,
        signal,
        password: passwords.get(sourceId),
        sendRequest: (methodName, request) =>
          requestScheduler.sendRequest(methodName, request, { signal, ownerId: sourceId }),
      });
      await deleteUnusedFiles(dependencies, [sourceId]);
    }
    if (!signal.aborted) {
      passwords.delete(sourceId);
    }
  }

  function startJob(sourceId) {
    if (!isEnabled || runningJobs.has(sourceId)) {
      return;
    }
    const setUnsavedFailure = (code) => unsavedFailureStore.setState({ [sourceId]: code });
    setUnsavedFailure(undefined);
    const abortController = new AbortController();
    const completion = runJob(sourceId, abortController.signal)
      .catch((error) => setUnsavedFailure(classifyFailure(error, logError)))
      .finally(() => runningJobs.delete(sourceId));
    runningJobs.set(sourceId, { abortController, completion });
  }

  async function stopJob(sourceId) {
    const runningJob = runningJobs.get(sourceId);
    runningJob?.abortController.abort();
    await runningJob?.completion;
  }

  return {
    unsavedFailureStore,
    startJob,
    stopJob,
    findJob: (sourceId) => runningJobs.get(sourceId),
    setEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
    },
    setPassword(sourceId, password) {
      if (password) {
        passwords.set(sourceId, password);
      }
    },
    async startQueuedJobs() {
      const sources = await database.runRead(listSources);
      sources.filter(isSourceQueued).forEach((source) => startJob(source.id));
    },
    async stopAllJobs() {
      await Promise.all([...runningJobs.keys()].map(stopJob));
    },
  };
}
