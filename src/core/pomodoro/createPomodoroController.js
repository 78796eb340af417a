import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { createRunRecorder } from './createRunRecorder';
import { describeLiveActivity } from './describeLiveActivity';
import { dismissPhaseNotifications, syncPhaseNotifications } from './phaseNotifications';
import { loadRunPreferencesStore } from './runPreferences';
import {
  advanceRun,
  createRun,
  isCountingDown,
  pauseRun,
  resumeRun,
  skipRunPhase,
} from './runTransitions';
import { POMODORO_URL } from '../../platform/deepLinks';
import { createLiveActivitySync } from '../../platform/services/createLiveActivitySync';
import { MINUTE_MS } from '../../platform/time/timeUnits';

/** Keeps the statistics current, and bounds the time lost when the clock is set back. */
const CHECKPOINT_INTERVAL_MS = MINUTE_MS;

/**
 * @typedef {object} PomodoroController
 * @property {import('zustand').StoreApi<{
 *   currentRun: import('./runTransitions').PomodoroRun | null,
 *   areNotificationsDenied: boolean,
 * }>} store
 * @property {Awaited<ReturnType<typeof loadRunPreferencesStore>>} preferencesStore
 * @property {() => Promise<void>} startRun Replaces any run, then asks for notification permission.
 * @property {() => Promise<void>} pauseRun
 * @property {() => Promise<void>} resumeRun
 * @property {() => Promise<void>} skipRunPhase
 * @property {() => Promise<void>} stopRun Credits and deletes the run, if there is one.
 * @property {() => Promise<void>} resetPomodoro Also restores the default preferences.
 * @property {(replaceData: () => Promise<void>) => Promise<void>} runWhileSuspended Writes nothing
 *   during `replaceData`, and then follows the database.
 * @property {import('./createRunRecorder').RunRecorder['getWorkOverlapMs']} getWorkOverlapMs
 * @property {() => () => void} startCheckpoints
 */

/**
 * @param {import('../createRuntime').Dependencies} dependencies
 * @returns {Promise<PomodoroController>}
 */
export async function createPomodoroController(dependencies) {
  const { createId, database, foregroundStore, keyValueStorage, logError, notifications } =
    dependencies;
  const preferencesStore = await loadRunPreferencesStore(keyValueStorage);
  const { syncLiveActivity, subscribeToDismissal } = await createLiveActivitySync(dependencies, {
    storageKey: 'unlatch.liveActivity',
    url: POMODORO_URL,
  });
  const { getStoredRun, reloadRun, commitRun, getWorkOverlapMs } =
    await createRunRecorder(database);
  const store = createStore(() => ({ currentRun: getCurrentRun(), areNotificationsDenied: false }));
  const enqueue = pLimit(1);

  function getCurrentRun() {
    return getStoredRun() && advanceRun(getStoredRun(), Date.now());
  }

  async function publishRun() {
    const currentRun = getCurrentRun();
    store.setState({ currentRun });
    await syncLiveActivity(describeLiveActivity(currentRun)).catch(logError);
  }

  async function syncNotifications() {
    const permissionStatus = await notifications.getPermissionStatus();
    store.setState({ areNotificationsDenied: permissionStatus === 'denied' });
    const notifiedRun = permissionStatus === 'granted' ? getCurrentRun() : null;
    await syncPhaseNotifications(notifications, notifiedRun);
  }

  function replaceRun(computeNextRun) {
    return enqueue(async () => {
      const now = Date.now();
      await commitRun(computeNextRun(now), now);
      await publishRun();
      await syncNotifications().catch(logError);
    });
  }

  function applyTransition(transition) {
    return replaceRun((now) => getStoredRun() && transition(getStoredRun(), now));
  }

  /** A failed write is only logged: the phase is derived, and the next write credits the time. */
  function saveCheckpoint({ shouldSyncNotifications }) {
    return enqueue(async () => {
      const now = Date.now();
      const run = getStoredRun();
      if (isCountingDown(run)) {
        await commitRun(advanceRun(run, now), now).catch(logError);
      }
      await publishRun();
      const wasClockSetBack = isCountingDown(run) && now < run.updatedAt;
      if (shouldSyncNotifications || wasClockSetBack) {
        await syncNotifications().catch(logError);
      }
    });
  }

  async function startRun() {
    await replaceRun((now) => createRun(createId(), preferencesStore.getState(), now));
    if ((await notifications.getPermissionStatus()) === 'undetermined') {
      await notifications.requestPermission();
      await saveCheckpoint({ shouldSyncNotifications: true });
    }
  }

  async function stopRun() {
    await replaceRun(() => null);
    await dismissPhaseNotifications(notifications).catch(logError);
  }

  async function runWhileSuspended(replaceData) {
    await enqueue(async () => {
      await replaceData();
      await reloadRun();
    });
    await saveCheckpoint({ shouldSyncNotifications: true });
  }

  function startCheckpoints() {
    let timeoutId;
    const unsubscribeFromRun = store.subscribe(({ currentRun }) => {
      clearTimeout(timeoutId);
      if (isCountingDown(currentRun)) {
        const delayMs = Math.min(CHECKPOINT_INTERVAL_MS, currentRun.phaseEndsAt - Date.now());
        // Rescheduling at a phase boundary could cancel the notification that is being delivered.
        timeoutId = setTimeout(() => saveCheckpoint({ shouldSyncNotifications: false }), delayMs);
      }
    });
    // The permission, the language and the clock can all change while the app is in the background.
    const unsubscribeFromForeground = foregroundStore.subscribe(({ isForeground }) => {
      if (getStoredRun()) {
        saveCheckpoint({ shouldSyncNotifications: isForeground });
      }
    });
    const unsubscribeFromDismissal = subscribeToDismissal(() =>
      saveCheckpoint({ shouldSyncNotifications: false }),
    );
    saveCheckpoint({ shouldSyncNotifications: true });

    return () => {
      unsubscribeFromDismissal();
      unsubscribeFromRun();
      unsubscribeFromForeground();
      clearTimeout(timeoutId);
    };
  }

  return {
    store,
    preferencesStore,
    startRun,
    pauseRun: () => applyTransition(pauseRun),
    resumeRun: () => applyTransition(resumeRun),
    skipRunPhase: () => applyTransition(skipRunPhase),
    stopRun,
    async resetPomodoro() {
      await stopRun();
      await preferencesStore.resetState();
    },
    runWhileSuspended,
    getWorkOverlapMs,
    startCheckpoints,
  };
}
