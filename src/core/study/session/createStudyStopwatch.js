import { MINUTE_MS, SECOND_MS } from '../../../platform/time/timeUnits';

const MAX_ITEM_DURATION_MS = 5 * MINUTE_MS;

/**
 * @typedef {object} StudyStopwatch
 * @property {(isRunning: boolean, now: number) => void} setRunning
 * @property {(now: number) => number} takeLapSeconds Returns the time since the previous lap, at
 *   most 5 minutes, and starts the next lap.
 */

/**
 * Measures study time between answers. Time in a Pomodoro work phase is excluded, because the
 * timer records it. The stopwatch is initially paused.
 *
 * @param {{ getWorkOverlapMs: (startedAt: number, endedAt: number) => number }} pomodoro
 * @returns {StudyStopwatch}
 */
export function createStudyStopwatch(pomodoro) {
  let lapMs = 0;
  let runningSince = null;

  function setRunning(isRunning, now) {
    if (runningSince !== null && now > runningSince) {
      lapMs += now - runningSince - pomodoro.getWorkOverlapMs(runningSince, now);
    }
    runningSince = isRunning ? now : null;
  }

  function takeLapSeconds(now) {
    setRunning(runningSince !== null, now);
    const lapSeconds = Math.round(Math.min(lapMs, MAX_ITEM_DURATION_MS) / SECOND_MS);
    lapMs = 0;
    return lapSeconds;
  }

  return { setRunning, takeLapSeconds };
}
