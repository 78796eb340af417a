import i18next from 'i18next';

import { getPhaseDurationMs, getPhaseRemainingMs, listPhaseBoundaries } from './runTransitions';
import { formatClockTime, formatCountdown } from '../../platform/i18n/formatters';
import { SECOND_MS } from '../../platform/time/timeUnits';

function describePausedRun(run) {
  const remainingMs = getPhaseRemainingMs(run);
  const countdown = formatCountdown(Math.ceil(remainingMs / SECOND_MS));
  return {
    title: i18next.t(`pomodoro.activity.paused.${run.phase}`),
    subtitle: i18next.t('pomodoro.activity.remaining', { countdown }),
    remainingRatio: remainingMs / getPhaseDurationMs(run),
  };
}

function describeFollowingPhase({ phase, updatedAt, phaseEndsAt }) {
  return i18next.t(`pomodoro.activity.following.${phase}`, {
    startTime: formatClockTime(updatedAt),
    endTime: formatClockTime(phaseEndsAt),
  });
}

/**
 * A suspended app cannot update its Live Activity, so the text gives the clock times of this
 * phase and the following one, which stay true after the countdown ends.
 *
 * @param {import('./runTransitions').PomodoroRun | null} run
 * @returns {import('../../platform/services/liveActivityService').LiveActivityContent | null}
 *   Null unless `run` is in its work or break phase.
 */
export function describeLiveActivity(run) {
  if (run === null || run.phase === 'done') {
    return null;
  }
  if (run.isPaused) {
    return describePausedRun(run);
  }
  const time = formatClockTime(run.phaseEndsAt);
  return {
    title: i18next.t(`pomodoro.activity.current.${run.phase}`, { time }),
    subtitle: describeFollowingPhase(listPhaseBoundaries(run)[0]),
    countdownEndsAt: run.phaseEndsAt,
  };
}
