import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { loadBlockingConfigStore } from './blockingConfigStore';
import { buildShieldContent } from './blockingMessages';
import {
  requestScreenTimeAccess,
  resetBlocking,
  saveBlockingEnabled,
  saveSelection,
} from './blockingSetup';
import { createReconciliationTimer } from './createReconciliationTimer';
import { endUnlock } from './endUnlock';
import { loadBlockingState } from './loadBlockingState';
import { reconcileShield } from './reconcileShield';
import { startUnlock } from './startUnlock';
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
 * @property {() => () => void} start Reconciles now, on foreground, when the authorization changes,
 *   when an unlock runs out and after a failed reconciliation.
 * @property {() => Promise<void>} reconcile
 * @property {() => Promise<void>} requestAuthorization
 * @property {(selectionToken: string | null) => Promise<void>} saveSelection
 * @property {(isEnabled: boolean) => Promise<void>} setEnabled
 * @property {(minutes: number) => Promise<void>} startUnlock Does nothing unless `blocked`.
 * @property {() => Promise<void>} endUnlock
 * @property {() => Promise<void>} reset
 */

/**
 * @param {import('../createRuntime').Dependencies} dependencies
 * @returns {Promise<BlockingController>}
 */
export async function createBlockingController(dependencies) {
  const { foregroundStore, keyValueStorage, logError, screenTime } = dependencies;
  const context = { ...dependencies, configStore: await loadBlockingConfigStore(keyValueStorage) };
  const initialState = await loadBlockingState(context, { now: Date.now(), isReconciled: false });
  const store = createStore(() => initialState);
  const isSupported = initialState.status !== 'unsupported';
  const enqueue = pLimit(1);
  const reconciliationTimer = createReconciliationTimer(reconcileInBackground);

  async function reconcileAndPublish() {
    try {
      if (context.configStore.getState().selectionToken) {
        await screenTime.waitForAuthorizationStatus();
      }
      await reconcileShield(context);
    } finally {
      store.setState(await loadBlockingState(context, { now: Date.now(), isReconciled: true }));
    }
    const canNotify = store.getState().notificationPermission === 'granted';
    screenTime.setShieldContent(buildShieldContent(canNotify));
  }

  async function reconcileAndScheduleNext() {
    try {
      await reconcileAndPublish();
      reconciliationTimer.scheduleAfterSuccess(store.getState().unlock);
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
        await performOperation?.();
      } finally {
        await reconcileAndScheduleNext();
      }
    });
  }

  function reconcileInBackground() {
    runOperation().catch(logError);
  }

  async function startUnlockIfBlocked(minutes) {
    await reconcileAndPublish();
    if (store.getState().status === 'blocked') {
      const unlock = await startUnlock(context, minutes, Date.now());
      // The minutes are spent, so screens must show it even if the next reconciliation fails.
      store.setState({ status: 'unlocked', unlock });
    }
  }

  function start() {
    if (!isSupported) {
      return () => {};
    }
    const stopFunctions = [
      reconciliationTimer.start(),
      subscribeToForeground(foregroundStore, reconcileInBackground),
      screenTime.subscribeToAuthorization(reconcileInBackground),
    ];
    reconcileInBackground();
    return () => stopFunctions.forEach((stop) => stop());
  }

  return {
    store,
    start,
    reconcile: () => runOperation(),
    requestAuthorization: () => runOperation(() => requestScreenTimeAccess(context)),
    saveSelection: (selectionToken) => runOperation(() => saveSelection(context, selectionToken)),
    setEnabled: (isEnabled) => runOperation(() => saveBlockingEnabled(context, isEnabled)),
    startUnlock: (minutes) => runOperation(() => startUnlockIfBlocked(minutes)),
    endUnlock: () => runOperation(() => endUnlock(context, Date.now())),
    reset: () => runOperation(() => resetBlocking(context, Date.now())),
  };
}
