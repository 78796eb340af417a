import { createStore } from 'zustand/vanilla';

import { isCourseQueued } from './courseTransitions';
import { classifyFailure } from './job/failures';
import { runCourseJob } from './job/runCourseJob';
import { createRequestScheduler } from './requests/createRequestScheduler';
import { MINUTE_MS, SECOND_MS } from '../../platform/time/timeUnits';
import { findCourse } from '../courses/courseRepository';

const MIN_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = MINUTE_MS;
/** A resumed job keeps its pause reason up to this long, so that a failed attempt does not flicker. */
const RESUME_GRACE_MS = 5 * SECOND_MS;

/**
 * @typedef {object} JobRunner
 * @property {import('zustand').StoreApi<Record<string, string | undefined>>} pauseReasonStore Why a
 *   queued course is waiting, by ID: `offline`, or the code of a failure that could not be stored.
 * @property {(courseId: string, password?: string) => void} startJob
 * @property {(courseId: string) => Promise<void>} stopJob Resolves after the job's last write.
 * @property {() => Promise<void>} stopAllJobs
 * @property {() => void} resumeNow Resumes the paused jobs, and resets the backoff.
 */

/**
 * Runs at most one job per course, and restarts those that could not reach the server.
 *
 * @param {import('../createRuntime').Dependencies} dependencies
 * @returns {JobRunner}
 */
export function createJobRunner(dependencies) {
  const { database, connectivityStore, logError } = dependencies;
  const scheduleRequest = createRequestScheduler(dependencies);
  const pauseReasonStore = createStore(() => ({}));
  const runningJobs = new Map();
  // In memory only, until the course is ready or fails.
  const passwords = new Map();
  let backoffMs = MIN_BACKOFF_MS;
  let backoffTimeoutId;

  async function runJob(courseId, signal) {
    const course = await database.runRead((connection) => findCourse(connection, courseId));
    if (!course || !isCourseQueued(course)) {
      passwords.delete(courseId);
      return undefined;
    }
    const outcome = await runCourseJob({
      ...dependencies,
      course,
      signal,
      password: passwords.get(courseId),
      async sendRequest(methodName, request) {
        const response = await scheduleRequest(methodName, request, signal);
        setPauseReason(courseId, undefined);
        return response;
      },
    });
    if (outcome === 'ready' || outcome === 'failed') {
      passwords.delete(courseId);
      backoffMs = MIN_BACKOFF_MS;
    }
    return outcome === 'offline' ? outcome : undefined;
  }

  function setPauseReason(courseId, pauseReason) {
    pauseReasonStore.setState({ [courseId]: pauseReason });
  }

  function startJob(courseId, password) {
    if (runningJobs.has(courseId)) {
      return;
    }
    if (password) {
      passwords.set(courseId, password);
    }
    const abortController = new AbortController();
    const graceTimeoutId = setTimeout(() => setPauseReason(courseId, undefined), RESUME_GRACE_MS);
    const completion = runJob(courseId, abortController.signal)
      .catch((error) => classifyFailure(error, logError))
      .then((pauseReason) => {
        clearTimeout(graceTimeoutId);
        runningJobs.delete(courseId);
        setPauseReason(courseId, pauseReason);
        if (pauseReason === 'offline' && connectivityStore.getState().isOnline) {
          scheduleResume();
        }
      });
    runningJobs.set(courseId, { abortController, completion });
  }

  function resumePausedJobs(nextBackoffMs) {
    backoffMs = nextBackoffMs;
    for (const [courseId, pauseReason] of Object.entries(pauseReasonStore.getState())) {
      if (pauseReason) {
        startJob(courseId);
      }
    }
  }

  function scheduleResume() {
    clearTimeout(backoffTimeoutId);
    const nextBackoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS);
    backoffTimeoutId = setTimeout(() => resumePausedJobs(nextBackoffMs), backoffMs);
  }

  async function stopJob(courseId) {
    const runningJob = runningJobs.get(courseId);
    runningJob?.abortController.abort();
    await runningJob?.completion;
    setPauseReason(courseId, undefined);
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
