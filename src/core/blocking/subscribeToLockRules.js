import { shallow } from 'zustand/vanilla/shallow';

import { findPomodoroRun } from '../pomodoro/pomodoroRunRepository';

/**
 * Calls `listener` when the periods, the focus rule or the phase of a run under that rule change.
 *
 * @param {import('./createBlockingController').BlockingContext} context
 * @param {() => void} listener
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToLockRules({ database, logError, settingsStore }, listener) {
  let phaseFields = null;

  async function detectPhaseChange() {
    const run = await database.runRead(findPomodoroRun);
    const previousFields = phaseFields;
    phaseFields = [run?.phase, run?.isPaused, run?.phaseEndsAt];
    if (!shallow(phaseFields, previousFields)) {
      listener();
    }
  }

  const unsubscribeFromSettings = settingsStore.subscribe((settings, previousSettings) => {
    if (
      settings.lockPeriods !== previousSettings.lockPeriods ||
      settings.isFocusLockEnabled !== previousSettings.isFocusLockEnabled
    ) {
      listener();
    }
  });
  const unsubscribeFromCommits = database.subscribeToCommits(() => {
    if (settingsStore.getState().isFocusLockEnabled) {
      detectPhaseChange().catch(logError);
    } else {
      phaseFields = null;
    }
  });
  return () => {
    unsubscribeFromSettings();
    unsubscribeFromCommits();
  };
}
