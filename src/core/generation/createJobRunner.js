import { createStore } from 'zustand/vanilla';

import { classifyFailure } from './job/failures';
import { runSourceJob } from './job/runSourceJob';
import { findSource } from './sourceRepository';
import { isSourceQueued } from './sourceTransitions';

/**
 * @typedef {object} JobRunner
 * @property {import('zustand').StoreApi<Record<string, string | undefined>>} pauseReasonStore Why a
 *   queued source is waiting, by ID: the code of a failure that could not be stored.
 * @property {(sourceId: string, password?: string) => void} startJob
 * @property {(sourceId: string) => Promise<void>} stopJob Resolves after the job's last write.
 * @property {() => Promise<void>} stopAllJobs
 * @property {() => void} resumeNow Resumes the paused jobs.
 */

/**
 * Runs at most one job per source.
 *
 * @param {import('../createRuntime').Dependencies} dependencies
 * @returns {JobRunner}
 */
export function createJobRunner(dependencies) {
  const { database, logError, requestScheduler } = dependencies;
  const pauseReasonStore = createStore(() => ({}));
  const runningJobs = new Map();
  // In memory only, until the source is ready or fails.
  const passwords = new Map();

  async function runJob(sourceId, signal) {
    const source = await database.runRead((connection) => findSource(connection, sourceId));
    if (!source || !isSourceQueued(source)) {
      passwords.delete(sourceId);
      return undefined;
    }
    const outcome = await runSourceJob({
      ...dependencies,
      source,
      signal,
      password: passwords.get(sourceId),
      sendRequest: (methodName, request) =>
        requestScheduler.sendRequest(methodName, request, { signal, ownerId: sourceId }),
    });
    if (outcome === 'ready' || outcome === 'failed') {
      passwords.delete(sourceId);
    }
    return undefined;
  }

  function setPauseReason(sourceId, pauseReason) {
    pauseReasonStore.setState({ [sourceId]: pauseReason });
  }

  function startJob(sourceId, password) {
    if (runningJobs.has(sourceId)) {
      return;
    }
    if (password) {
      passwords.set(sourceId, password);
    }
    const abortController = new AbortController();
    const completion = runJob(sourceId, abortController.signal)
      .catch((error) => classifyFailure(error, logError))
      .then((pauseReason) => {
        runningJobs.delete(sourceId);
        setPauseReason(sourceId, pauseReason);
      });
    runningJobs.set(sourceId, { abortController, completion });
  }

  function resumePausedJobs() {
    for (const [sourceId, pauseReason] of Object.entries(pauseReasonStore.getState())) {
      if (pauseReason) {
        startJob(sourceId);
      }
    }
  }

  async function stopJob(sourceId) {
    const runningJob = runningJobs.get(sourceId);
    runningJob?.abortController.abort();
    await runningJob?.completion;
    setPauseReason(sourceId, undefined);
  }

  async function stopAllJobs() {
    pauseReasonStore.setState({}, true);
    await Promise.all([...runningJobs.keys()].map(stopJob));
  }

  return {
    pauseReasonStore,
    startJob,
    stopJob,
    stopAllJobs,
    resumeNow: resumePausedJobs,
  };
}
