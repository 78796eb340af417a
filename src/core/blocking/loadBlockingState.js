import { findActiveUnlock } from './unlockRepository';
import { isWithinUnlock } from './unlockRules';

const EMPTY_SELECTION_COUNTS = { applicationCount: 0, categoryCount: 0, webDomainCount: 0 };

/**
 * @typedef {object} BlockingState
 * @property {'unsupported' | 'notDetermined' | 'denied' | 'noSelection' | 'off' | 'blocked' | 'unlocked'} status
 * @property {import('../../platform/services/screenTimeService').SelectionCounts} selectionCounts
 * @property {string | null} selectionToken
 * @property {import('./unlockRepository').Unlock | null} unlock Null unless `unlocked`.
 * @property {import('../../platform/services/notificationService').NotificationPermission} notificationPermission
 */

function deriveBlockingStatus(config, { authorizationStatus, isShieldActive }, hasUnlock) {
  if (authorizationStatus === 'notDetermined' && config.hasRequestedAuthorization) {
    return 'denied';
  }
  if (authorizationStatus !== 'approved') {
    return authorizationStatus;
  }
  if (!config.isEnabled) {
    return config.selectionToken ? 'off' : 'noSelection';
  }
  if (hasUnlock) {
    return 'unlocked';
  }
  // Until the app restarts, a shield that does not hold is the only sign of revoked access.
  return isShieldActive ? 'blocked' : 'denied';
}

function readDeviceStatus(screenTime) {
  const authorizationStatus = screenTime.getAuthorizationStatus();
  return {
    authorizationStatus,
    isShieldActive: authorizationStatus === 'approved' && screenTime.isShieldActive(),
  };
}

/**
 * @param {import('./createBlockingController').BlockingContext} context
 * @param {{ now: number, isReconciled: boolean }} options Before the first reconciliation iOS may
 *   not report its authorization yet, so a stored selection is presumed to be in force.
 * @returns {Promise<BlockingState>}
 */
export async function loadBlockingState(context, { now, isReconciled }) {
  const { configStore, database, notifications, screenTime } = context;
  const config = configStore.getState();
  const { selectionToken } = config;
  const unlock = await database.runRead(findActiveUnlock);
  const deviceStatus =
    selectionToken && !isReconciled
      ? { authorizationStatus: 'approved', isShieldActive: true }
      : readDeviceStatus(screenTime);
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
    notificationPermission: await notifications.getPermissionStatus(),
  };
}
