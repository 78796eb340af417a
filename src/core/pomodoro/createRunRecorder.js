import { creditWorkTime } from './creditWorkTime';
import { findPomodoroRun, replacePomodoroRun } from './pomodoroRunRepository';
import { listWorkIntervals } from './runTransitions';
import { clipIntervals, sumIntervalMs } from '../../platform/time/timeIntervals';
import { HOUR_MS } from '../../platform/time/timeUnits';

const INTERVAL_RETENTION_MS = 24 * HOUR_MS;

/** @typedef {import('./runTransitions').PomodoroRun} PomodoroRun */

/**
 * @typedef {object} RunRecorder
 * @property {() => PomodoroRun | null} getStoredRun
 * @property {() => Promise<void>} reloadRun Reads the stored run again, and credits nothing.
 * @property {(nextRun: PomodoroRun | null, now: number) => Promise<void>} commitRun Credits the
 *   stored run's work time up to `now` and replaces it, in one transaction. Calls must not overlap.
 * @property {(startedAt: number, endedAt: number) => number} getWorkOverlapMs The work time
 *   within an interval of the last 24 hours that began after the app's launch.
 */

/**
 * @param {import('../../platform/database/openDatabase').Database} database
 * @returns {Promise<RunRecorder>}
 */
export async function createRunRecorder(database) {
  let storedRun = await database.runRead(findPomodoroRun);
  let creditedIntervals = [];

  function listRecentWorkIntervals(bounds) {
    const uncreditedIntervals = listWorkIntervals(storedRun, bounds.endedAt);
    return clipIntervals([...creditedIntervals, ...uncreditedIntervals], bounds);
  }

  return {
    getStoredRun: () => storedRun,
    async reloadRun() {
      storedRun = await database.runRead(findPomodoroRun);
    },
    async commitRun(nextRun, now) {
      await database.runTransaction(async (connection) => {
        if (storedRun) {
          await creditWorkTime(connection, storedRun, now);
        }
        await replacePomodoroRun(connection, nextRun);
      });
      creditedIntervals = listRecentWorkIntervals({
        startedAt: now - INTERVAL_RETENTION_MS,
        endedAt: now,
      });
      storedRun = nextRun;
    },
    getWorkOverlapMs: (startedAt, endedAt) =>
      sumIntervalMs(listRecentWorkIntervals({ startedAt, endedAt })),
  };
}
