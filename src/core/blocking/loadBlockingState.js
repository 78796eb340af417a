import { getLocks } from './locks';
import { findActiveUnlock } from './unlockRepository';
import { isWithinUnlock } from './unlockRules';
import { findPomodoroRun } from '../pomodoro/pomodoroRunRepository';

const EMPTY_SELECTION_COUNTS = { applicationCount: 0, categoryCount: 0, webDomainCount: 0 };

/**
 * @typedef {'unsupported' | 'notDetermined' | 'denied' | 'noSelection' | 'selectionInvalid' | 'off'
 *   | 'blocked' | 'unlocked'} BlockingStatus
 */

/**
 * @typedef {object} BlockingState
 * @property {BlockingStatus} status
 * @property {import('../../platform/services/screenTime/createSelectionOperations').SelectionCounts} selectionCounts
 * @property {string | null} selectionToken Null also while the stored selection is invalid.
 * @property {import('./unlockRepository').Unlock | null} unlock Null unless `unlocked`.
 * @property {import('./locks').ActiveLock | null} activeLock While it is set, no unlock can start.
 * @property {import('./locks').NextLock | null} nextLock
 * @property {import('../../platform/services/notificationService').NotificationPermission} notificationPermission
 */

function deriveBlockingStatus(config, { authorizationStatus, isShieldActive }, hasUnlock) {
  if (authorizationStatus === 'notDetermined' && config.hasRequestedAuthorization) {
    return 'denied';
  }
  if (authorizationStatus !== 'approved') {
    return authorizationStatus;
  }
  if (config.isSelectionInvalid) {
    return 'selectionInvalid';
  }
  if (!config.isEnabled) {
    return config.selectionToken ? 'off' : 'noSelection';
  }
  if (hasUnlock) {
    return 'unlocked';
  }
  return isShieldActive ? 'blocked' : 'denied';
}

function readDeviceStatus(screenTime, isAuthorized) {
  const reportedStatus = screenTime.getAuthorizationStatus();
  const isStale = reportedStatus === 'approved' && isAuthorized === false;
  return {
    authorizationStatus: isStale ? 'denied' : reportedStatus,
    isShieldActive: reportedStatus === 'approved' && screenTime.isShieldActive(),
  };
}

/**
 * @param {import('./createBlockingController').BlockingContext} context
 * @param {{ now: number, isAuthorized: boolean | null }} options `isAuthorized` is the result of the
 *   last probe. Before the first, iOS may not report its authorization yet, so a valid selection is
 *   presumed to be in force.
 * @returns {Promise<BlockingState>}
 */
export async function loadBlockingState(context, { now, isAuthorized }) {
  const { configStore, database, notifications, screenTime, settingsStore } = context;
  const config = configStore.getState();
  const selectionToken = config.isSelectionInvalid ? null : config.selectionToken;
  const unlock = await database.runRead(findActiveUnlock);
  const run = await database.runRead(findPomodoroRun);
  const deviceStatus =
    selectionToken && isAuthorized === null
      ? { authorizationStatus: 'approved', isShieldActive: true }
      : readDeviceStatus(screenTime, isAuthorized);
  const status = deriveBlockingStatus(
    config,
    deviceStatus,
    unlock !== null && isWithinUnlock(unlock, now),
  );
  return {
    status,
    selectionCounts: selectionToken
      ? screenTime.getSelectionCounts(selectionToken)
      : EMPTY_SELECTION_COUNTS,
    selectionToken,
    unlock: status === 'unlocked' ? unlock : null,
    ...getLocks(settingsStore.getState(), run, now),
    notificationPermission: await notifications.getPermissionStatus(),
  };
}
