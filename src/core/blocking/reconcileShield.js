import { endUnlock, settlePendingUnlock } from './endUnlock';
import { getLocks, getUnlockDeadline } from './locks';
import { findActiveUnlock, updateUnlockLastSeenAt } from './unlockRepository';
import { isWithinUnlock } from './unlockRules';
import { findPomodoroRun } from '../pomodoro/pomodoroRunRepository';

function canContinueUnlock({ configStore, screenTime, settingsStore }, { unlock, run }, now) {
  const { isEnabled, isSelectionInvalid } = configStore.getState();
  return (
    isWithinUnlock(unlock, now) &&
    unlock.unlockUntil <= getUnlockDeadline(getLocks(settingsStore.getState(), run, now), now) &&
    isEnabled &&
    !isSelectionInvalid &&
    screenTime.getAuthorizationStatus() === 'approved' &&
    screenTime.isReblockScheduled() &&
    // A shield that returned early is not removed again: its callbacks would not fire twice.
    !screenTime.isShieldActive()
  );
}

/**
 * Makes iOS agree with the stored configuration and unlock. An unlock that iOS disagrees with, or
 * that would run into a lock, is ended and refunded, so this never removes the shield while
 * blocking is on.
 *
 * @param {import('./createBlockingController').BlockingContext} context
 * @returns {Promise<void>}
 */
export async function reconcileShield(context) {
  const { configStore, database, screenTime } = context;
  await settlePendingUnlock(context);
  const unlock = await database.runRead(findActiveUnlock);
  const run = await database.runRead(findPomodoroRun);
  // iOS can suspend the app at any await. An earlier time would refund minutes that were used.
  const now = Date.now();
  if (unlock && canContinueUnlock(context, { unlock, run }, now)) {
    screenTime.setReblockSelection(configStore.getState().selectionToken);
    await database.runTransaction((connection) => updateUnlockLastSeenAt(connection, now));
  } else {
    await endUnlock(context, now);
  }
}
