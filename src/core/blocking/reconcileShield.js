import { endUnlock } from './endUnlock';
import { findActiveUnlock, updateUnlockLastSeenAt } from './unlockRepository';
import { isWithinUnlock } from './unlockRules';

function canContinueUnlock({ configStore, screenTime }, unlock, now) {
  const { isEnabled, isSelectionInvalid } = configStore.getState();
  return (
    isWithinUnlock(unlock, now) &&
    isEnabled &&
    !isSelectionInvalid &&
    screenTime.getAuthorizationStatus() === 'approved' &&
    screenTime.isReblockScheduled() &&
    // A shield that returned early is not removed again: its callbacks would not fire twice.
    !screenTime.isShieldActive()
  );
}

/**
 * Makes iOS agree with the stored configuration and unlock. An unlock that iOS disagrees with is
 * ended and refunded, so this never removes the shield while blocking is on.
 *
 * @param {import('./createBlockingController').BlockingContext} context
 * @returns {Promise<void>}
 */
export async function reconcileShield(context) {
  const { configStore, database, screenTime } = context;
  const unlock = await database.runRead(findActiveUnlock);
  // iOS can suspend the app at any await. An earlier time would refund minutes that were used.
  const now = Date.now();
  if (unlock && canContinueUnlock(context, unlock, now)) {
    screenTime.setReblockSelection(configStore.getState().selectionToken);
    await database.runTransaction((connection) => updateUnlockLastSeenAt(connection, now));
  } else {
    await endUnlock(context, now);
  }
}
