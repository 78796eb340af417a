import { createStore } from 'zustand/vanilla';

import { classifyFailure } from './job/failures';
import { runSourceJob } from './job/runSourceJob';
import { createRequestScheduler } from './requests/createRequestScheduler';
import { findSource } from './sourceRepository';
import { isSourceQueued } from './sourceTransitions';
import { MINUTE_MS, SECOND_MS } from '../../platform/time/timeUnits';

const MIN_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = MINUTE_MS;
/** A resumed job keeps its pause reason up to this long, so that a failed attempt does not flicker. */
const RESUME_GRACE_MS = 5 * SECOND_MS;

/**
 * @typedef {object} JobRunner
 * @property {import('zustand').StoreApi<Record<string, string | undefined>>} pauseReasonStore Why a
 *   queued source is waiting, by ID: `offline`, or the code of a failure that could not be stored.
 * @property {(sourceId: string, password?: string) => void} startJob
 * @property {(sourceId: string) => Promise<void>} stopJob Resolves after the job's last write.
 * @property {() => Promise<void>} stopAllJobs
 * @property {() => void} resumeNow Resumes the paused jobs, and resets the backoff.
 */

/**
 * Runs at most one job per source, and restarts those that could not reach the server.
 *
 * @param {import('../createRuntime').Dependencies} dependencies
 * @returns {JobRunner}
 */
export function createJobRunner(dependencies) {
  const { database, connectivityStore, logError } = dependencies;
  const scheduleRequest = createRequestScheduler(dependencies);
  const pauseReasonStore = createStore(() => ({}));
  const runningJobs = new Map();
  // In memory only, until the source is ready or fails.
  const passwords = new Map();
  let backoffMs = MIN_BACKOFF_MS;
  let backoffTimeoutId;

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
      async sendRequest(methodName, request) {
        const response = await scheduleRequest(methodName, request, signal);
        setPauseReason(sourceId, undefined);
        return response;
      },
    });
    if (outcome === 'ready' || outcome === 'failed') {
      passwords.delete(sourceId);
      backoffMs = MIN_BACKOFF_MS;
    }
    return outcome === 'offline' ? outcome : undefined;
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
    const graceTimeoutId = setTimeout(() => setPauseReason(sourceId, undefined), RESUME_GRACE_MS);
    const completion = runJob(sourceId, abortController.signal)
      .catch((error) => classifyFailure(error, logError))
      .then((pauseReason) => {
        clearTimeout(graceTimeoutId);
        runningJobs.delete(sourceId);
        setPauseReason(sourceId, pauseReason);
        if (pauseReason === 'offline' && connectivityStore.getState().isOnline) {
          scheduleResume();
        }
      });
    runningJobs.set(sourceId, { abortController, completion });
  }

  function resumePausedJobs(nextBackoffMs) {
    backoffMs = nextBackoffMs;
    for (const [sourceId, pauseReason] of Object.entries(pauseReasonStore.getState())) {
      if (pauseReason) {
        startJob(sourceId);
      }
    }
  }

  function scheduleResume() {
    clearTimeout(backoffTimeoutId);
    const nextBackoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS);
    backoffTimeoutId = setTimeout(() => resumePausedJobs(nextBackoffMs), backoffMs);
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
    clearTimeout(backoffTimeoutId);
  }

  return {
    pauseReasonStore,
    startJob,
    stopJob,
    stopAllJobs,
    resumeNow: () => resumePausedJobs(MIN_BACKOFF_MS),
  };
}
