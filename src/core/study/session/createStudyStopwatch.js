import { MINUTE_MS, SECOND_MS } from '../../../platform/time/timeUnits';

const MAX_ITEM_DURATION_MS = 5 * MINUTE_MS;

/**
 * @typedef {object} StudyStopwatch
 * @property {(isRunning: boolean, now: number) => void} setRunning
 * @property {(now: number) => void} beginItem An item and its feedback count for at most 5 minutes.
 * @property {(now: number) => number} getItemDurationMs The running time since `beginItem`.
 * @property {(now: number) => number} consumeElapsedSeconds Returns the study time since the
 *   previous call. Time in a Pomodoro work phase is excluded, because the timer records it.
 * @property {(seconds: number) => void} restoreSeconds Returns consumed time that was not kept.
 */

/**
 * @param {{ getWorkOverlapMs: (startedAt: number, endedAt: number) => number }} pomodoro
 * @returns {StudyStopwatch} It is initially paused.
 */
export function createStudyStopwatch(pomodoro) {
  let itemDurationMs = 0;
  let unconsumedMs = 0;
  let runningSince = null;

  function accumulateTime(now) {
    if (runningSince === null) {
      return;
    }
    const elapsedMs = Math.min(now - runningSince, MAX_ITEM_DURATION_MS - itemDurationMs);
    if (elapsedMs > 0) {
      itemDurationMs += elapsedMs;
      unconsumedMs += elapsedMs - pomodoro.getWorkOverlapMs(runningSince, runningSince + elapsedMs);
    }
    runningSince = now;
  }

  return {
    setRunning(isRunning, now) {
      accumulateTime(now);
      runningSince = isRunning ? now : null;
    },
    beginItem(now) {
      accumulateTime(now);
      itemDurationMs = 0;
    },
    getItemDurationMs(now) {
      accumulateTime(now);
      return itemDurationMs;
    },
    restoreSeconds(seconds) {
      unconsumedMs += seconds * SECOND_MS;
    },
    consumeElapsedSeconds(now) {
      accumulateTime(now);
      const elapsedSeconds = Math.max(0, Math.round(unconsumedMs / SECOND_MS));
      unconsumedMs -= elapsedSeconds * SECOND_MS;
      return elapsedSeconds;
    },
  };
}
