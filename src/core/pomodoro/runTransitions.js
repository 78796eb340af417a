import { clipIntervals, sumIntervalMs } from '../../platform/time/timeIntervals';
import { MINUTE_MS } from '../../platform/time/timeUnits';

/**
 * The state of a run at the instant `updatedAt`. Timestamps are epoch milliseconds.
 *
 * @typedef {import('./runPreferences').RunPreferences & {
 *   id: string,
 *   startedAt: number,
 *   phase: 'work' | 'break' | 'done',
 *   cycleNumber: number,
 *   phaseEndsAt: number,
 *   isPaused: boolean,
 *   workedMs: number,
 *   updatedAt: number,
 * }} PomodoroRun `cycleNumber` counts from 1. In a paused run, `phaseEndsAt` assumes that it
 *   resumes at `updatedAt`.
 */

/**
 * @param {string} id
 * @param {import('./runPreferences').RunPreferences} preferences
 * @param {number} now
 * @returns {PomodoroRun}
 */
export function createRun(id, { workMinutes, breakMinutes, cycleCount }, now) {
  return {
    id,
    workMinutes,
    breakMinutes,
    cycleCount,
    startedAt: now,
    phase: 'work',
    cycleNumber: 1,
    phaseEndsAt: now + workMinutes * MINUTE_MS,
    isPaused: false,
    workedMs: 0,
    updatedAt: now,
  };
}

/**
 * @param {PomodoroRun | null} run
 * @returns {boolean} Whether `run` exists and is neither paused nor done.
 */
export function isCountingDown(run) {
  return run !== null && run.phase !== 'done' && !run.isPaused;
}

/**
 * @param {Pick<PomodoroRun, 'phase' | 'workMinutes' | 'breakMinutes'>} run
 * @returns {number} The full length of the current phase.
 */
export function getPhaseDurationMs({ phase, workMinutes, breakMinutes }) {
  return { work: workMinutes, break: breakMinutes, done: 0 }[phase] * MINUTE_MS;
}

/**
 * @param {PomodoroRun} run
 * @returns {number} The time left in the current phase at `run.updatedAt`.
 */
export function getPhaseRemainingMs(run) {
  return run.phaseEndsAt - run.updatedAt;
}

function getFollowingPhase({ phase, cycleNumber, cycleCount }) {
  if (phase === 'work') {
    return { phase: 'break' };
  }
  return cycleNumber < cycleCount
    ? { phase: 'work', cycleNumber: cycleNumber + 1 }
    : { phase: 'done' };
}

function enterFollowingPhase(run, timestamp) {
  const nextRun = { ...run, ...getFollowingPhase(run), isPaused: false, updatedAt: timestamp };
  return { ...nextRun, phaseEndsAt: timestamp + getPhaseDurationMs(nextRun) };
}

/**
 * Lists the phase changes that lie ahead if `run` is left alone. The last one is to `done`.
 *
 * @param {PomodoroRun | null} run
 * @returns {Omit<PomodoroRun, 'workedMs'>[]} The run as it enters each phase, at `updatedAt`.
 */
export function listPhaseBoundaries(run) {
  if (!isCountingDown(run)) {
    return [];
  }
  const boundary = enterFollowingPhase(run, run.phaseEndsAt);
  return [boundary, ...listPhaseBoundaries(boundary)];
}

/**
 * @param {PomodoroRun | null} run
 * @param {number} now
 * @returns {import('../../platform/time/timeIntervals').TimeInterval[]} The work time from `run.updatedAt`
 *   to `now`.
 */
export function listWorkIntervals(run, now) {
  if (!isCountingDown(run)) {
    return [];
  }
  const scheduledIntervals = [run, ...listPhaseBoundaries(run)]
    .filter(({ phase }) => phase === 'work')
    .map(({ updatedAt, phaseEndsAt }) => ({ startedAt: updatedAt, endedAt: phaseEndsAt }));
  return clipIntervals(scheduledIntervals, { startedAt: run.updatedAt, endedAt: now });
}

/**
 * Derives the state of `run` at `now`. No time elapses while it is paused, nor if the clock was
 * set back to before `run.updatedAt`.
 *
 * @param {PomodoroRun} run
 * @param {number} now
 * @returns {PomodoroRun}
 */
export function advanceRun(run, now) {
  if (!isCountingDown(run) || now < run.updatedAt) {
    return { ...run, phaseEndsAt: now + getPhaseRemainingMs(run), updatedAt: now };
  }
  const lastBoundary = listPhaseBoundaries(run).findLast(({ updatedAt }) => updatedAt <= now);
  const { phase, cycleNumber, phaseEndsAt } = lastBoundary ?? run;
  return {
    ...run,
    phase,
    cycleNumber,
    phaseEndsAt: phase === 'done' ? now : phaseEndsAt,
    workedMs: run.workedMs + sumIntervalMs(listWorkIntervals(run, now)),
    updatedAt: now,
  };
}

/**
 * @param {PomodoroRun} run
 * @param {number} now
 * @returns {PomodoroRun}
 */
export function pauseRun(run, now) {
  const currentRun = advanceRun(run, now);
  return { ...currentRun, isPaused: currentRun.phase !== 'done' };
}

/**
 * @param {PomodoroRun} run
 * @param {number} now
 * @returns {PomodoroRun}
 */
export function resumeRun(run, now) {
  return { ...advanceRun(run, now), isPaused: false };
}

/**
 * Starts the following phase at `now`, even if `run` is paused.
 *
 * @param {PomodoroRun} run
 * @param {number} now
 * @returns {PomodoroRun}
 */
export function skipRunPhase(run, now) {
  return enterFollowingPhase(advanceRun(run, now), now);
}
