import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { requestScreenTimeAccess, verifyAuthorization } from './authorization';
import { loadBlockingConfigStore } from './blockingConfigStore';
import { buildUnlockActivityContent, UNLOCK_END_NOTIFICATION_ID } from './blockingMessages';
import { resetBlocking, saveBlockingEnabled, saveSelection } from './blockingSetup';
import { createReconciliationTimer } from './createReconciliationTimer';
import { createShieldContentSync } from './createShieldContentSync';
import { createShieldTapDetector } from './createShieldTapDetector';
import { endUnlock } from './endUnlock';
import { loadBlockingState } from './loadBlockingState';
import { reconcileShield } from './reconcileShield';
import { startUnlock } from './startUnlock';
import { subscribeToLockRules } from './subscribeToLockRules';
import { getMaxUnlockMinutes } from './unlockRules';
import { UNLOCK_GATE_URL } from '../../platform/deepLinks';
import { createLiveActivitySync } from '../../platform/services/createLiveActivitySync';
import { subscribeToForeground } from '../../platform/services/subscribeToForeground';

/** @typedef {import('./loadBlockingState').BlockingState} BlockingState */

/**
 * @typedef {import('../createRuntime').Dependencies & {
 *   configStore: Awaited<ReturnType<typeof loadBlockingConfigStore>>,
 * }} BlockingContext
 */

/**
 * Operations run one at a time, and do nothing on a phone without Screen Time.
 *
 * @typedef {object} BlockingController
 * @property {import('zustand').StoreApi<BlockingState>} store
 * @property {() => () => void} startReconciliation Reconciles now, on foreground, when the
 *   authorization or a lock changes, during an unlock and after a failed reconciliation.
 * @property {() => Promise<void>} reconcileShield
 * @property {() => Promise<void>} requestAuthorization
 * @property {(selectionToken: string | null) => Promise<void>} saveSelection
 * @property {(isEnabled: boolean) => Promise<void>} setEnabled
 * @property {(minutes: number) => Promise<void>} startUnlock Shortens the unlock so that it ends
 *   before the next lock. Does nothing unless `blocked` and at least a minute is available.
 * @property {() => Promise<void>} endUnlock
 * @property {() => Promise<void>} resetBlocking
 * @property {(listener: () => void) => () => void} subscribeToShieldTaps
 * @property {(replaceData: () => Promise<void>) => Promise<void>} runWhileSuspended Runs no other
 *   operation during `replaceData`, on any phone, and then follows the stored data.
 */

/**
 * @param {import('../createRuntime').Dependencies} dependencies
 * @returns {Promise<BlockingController>}
 */
export async function createBlockingController(dependencies) {
  const { foregroundStore, keyValueStorage, logError, notifications, screenTime } = dependencies;
  const context = { ...dependencies, configStore: await loadBlockingConfigStore(keyValueStorage) };
  const initialState = await loadBlockingState(context, { now: Date.now(), isAuthorized: null });
  const store = createStore(() => initialState);
  const isSupported = initialState.status !== 'unsupported';
  const enqueue = pLimit(1);
  const reconciliationTimer = createReconciliationTimer(reconcileInBackground);
  const { syncShieldContent, subscribeToBalance } = createShieldContentSync(context, store);
  const { detectTap, subscribeToTaps } = createShieldTapDetector(context);
  const { syncLiveActivity, subscribeToDismissal } = await createLiveActivitySync(context, {
    storageKey: 'unlatch.unlockActivity',
    url: UNLOCK_GATE_URL,
  });
  let isAuthorized = null;

  async function reconcileAndPublish() {
    try {
      isAuthorized = await verifyAuthorization(context);
      await reconcileShield(context);
    } finally {
      store.setState(await loadBlockingState(context, { now: Date.now(), isAuthorized }));
    }
    const { unlock } = store.getState();
    await syncLiveActivity(unlock && buildUnlockActivityContent(unlock)).catch(logError);
    await syncShieldContent();
  }

  async function reconcileAndScheduleNext() {
    try {
      await reconcileAndPublish();
      reconciliationTimer.scheduleAfterSuccess(store.getState());
    } catch (error) {
      reconciliationTimer.scheduleAfterFailure();
      throw error;
    }
  }

  async function runOperation(performOperation) {
    if (!isSupported) {
      return;
    }
    await enqueue(async () => {
      try {
        detectTap();
        await performOperation?.();
      } finally {
        await reconcileAndScheduleNext();
      }
    });
  }

  function reconcileInBackground() {
    runOperation().catch(logError);
  }

  async function startUnlockIfAllowed(requestedMinutes) {
    await reconcileAndPublish();
    const now = Date.now();
    const minutes = Math.min(requestedMinutes, getMaxUnlockMinutes(store.getState(), now));
    if (store.getState().status === 'blocked' && minutes > 0) {
      const unlock = await startUnlock(context, minutes, now);
      // The minutes are spent, so screens must show it even if the next reconciliation fails.
      store.setState({ status: 'unlocked', unlock });
    }
  }

  async function lockApps() {
    await verifyAuthorization(context);
    await endUnlock(context, Date.now());
  }

  async function reconcileReplacedData() {
    await runOperation();
    if (store.getState().unlock === null) {
      await notifications.cancelNotification(UNLOCK_END_NOTIFICATION_ID);
    }
  }

  function startReconciliation() {
    if (!isSupported) {
      return () => {};
    }
    const stopFunctions = [
      reconciliationTimer.startTimer(),
      subscribeToForeground(foregroundStore, reconcileInBackground),
      screenTime.subscribeToAuthorization(reconcileInBackground),
      subscribeToLockRules(context, reconcileInBackground),
      subscribeToDismissal(reconcileInBackground),
      subscribeToBalance(),
    ];
    reconcileInBackground();
    return () => stopFunctions.forEach((stop) => stop());
  }

  return {
    store,
    startReconciliation,
    reconcileShield: () => runOperation(),
    requestAuthorization: () => runOperation(() => requestScreenTimeAccess(context)),
    saveSelection: (selectionToken) => runOperation(() => saveSelection(context, selectionToken)),
    setEnabled: (isEnabled) => runOperation(() => saveBlockingEnabled(context, isEnabled)),
    startUnlock: (minutes) => runOperation(() => startUnlockIfAllowed(minutes)),
    endUnlock: () => runOperation(lockApps),
    resetBlocking: () => runOperation(() => resetBlocking(context, Date.now())),
    subscribeToShieldTaps: subscribeToTaps,
    runWhileSuspended: (replaceData) =>
      enqueue(replaceData).finally(() => reconcileReplacedData().catch(logError)),
  };
}
