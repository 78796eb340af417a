import { createMonitorScheduler } from './screenTime/createMonitorScheduler';
import { createSelectionOperations } from './screenTime/createSelectionOperations';
import { createSelectionPicker } from './screenTime/createSelectionPicker';
import { buildShieldActions, buildShieldConfiguration } from './screenTime/shieldConfiguration';

/** The library stores here what triggered the last change to the shield. */
const LAST_BLOCK_UPDATE_KEY = 'lastBlockUpdate';
const UNLOCK_PENDING_KEY = 'isUnlockPending';

/** @typedef {'unsupported' | 'notDetermined' | 'denied' | 'approved'} AuthorizationStatus */

/**
 * @typedef {object} ScreenTimeMethods
 * @property {() => AuthorizationStatus} getAuthorizationStatus After access is revoked in Settings,
 *   it can read `approved` until the app restarts, and `notDetermined` afterwards.
 * @property {() => Promise<unknown>} waitForAuthorizationStatus Waits up to 2.5 s for a status other
 *   than `notDetermined`, which iOS reports for a moment at launch.
 * @property {() => Promise<boolean>} requestAuthorization Resolves to whether access was granted.
 * @property {(listener: () => void) => () => void} subscribeToAuthorization
 * @property {(content: import('./screenTime/shieldConfiguration').ShieldContent) => void} setShieldContent
 * @property {() => boolean} isShieldActive Reads back the app's own write, so it can be true
 *   without access.
 * @property {(selectionToken: string) => void} applyShield Shields exactly this selection. Throws if
 *   it is empty.
 * @property {() => void} removeShield Throws if a shield remains.
 * @property {(isPending: boolean) => void} setUnlockPending Stores a flag that outlasts a kill.
 *   Unlike a database write it is synchronous, so no await separates it from `removeShield`.
 * @property {() => boolean} isUnlockPending
 * @property {() => boolean} consumeShieldTap Returns true once after a tap on the shield's primary
 *   button.
 * @property {() => void} clearStoredData Clears what the library keeps in the app group.
 */

function isEmptySelection({ applicationCount, categoryCount, webdomainCount }) {
  return applicationCount + categoryCount + webdomainCount === 0;
}

/**
 * @param {typeof import('react-native-device-activity')} library
 * @returns {ScreenTimeMethods
 *   & import('./screenTime/createSelectionOperations').SelectionOperations
 *   & import('./screenTime/createMonitorScheduler').MonitorScheduler
 *   & import('./screenTime/createSelectionPicker').SelectionPicker}
 */
export function createScreenTimeService(library) {
  let hasShieldTap = false;

  function getAuthorizationStatus() {
    if (!library.isAvailable()) {
      return 'unsupported';
    }
    const { notDetermined, denied } = library.AuthorizationStatus;
    const statusNames = { [notDetermined]: 'notDetermined', [denied]: 'denied' };
    return statusNames[library.getAuthorizationStatus()] ?? 'approved';
  }

  async function requestAuthorization() {
    // A refusal is a rejection. Unlike other iOS permissions, this one can be requested again.
    const [result] = await Promise.allSettled([library.requestAuthorization('individual')]);
    return result.status === 'fulfilled';
  }

  function subscribeToAuthorization(listener) {
    const subscription = library.onAuthorizationStatusChange(listener);
    return () => subscription.remove();
  }

  /** Must precede a write to the shield, which overwrites the marker that a tap leaves. */
  function collectShieldTap() {
    if (library.userDefaultsGet(LAST_BLOCK_UPDATE_KEY)?.triggeredBy === 'shieldAction') {
      library.userDefaultsRemove(LAST_BLOCK_UPDATE_KEY);
      hasShieldTap = true;
    }
  }

  function applyShield(activitySelectionToken) {
    collectShieldTap();
    // The library reads a null or undecodable token as an empty selection, which clears the shield.
    if (isEmptySelection(library.activitySelectionMetadata({ activitySelectionToken }))) {
      throw new RangeError('selectionToken must contain an app, a category or a website');
    }
    // Blocks accumulate. Removing only the difference keeps the other apps shielded throughout.
    const selectionDifference = library.difference(
      { currentBlocklist: true },
      { activitySelectionToken },
    );
    library.unblockSelection({
      activitySelectionToken: selectionDifference.familyActivitySelection,
    });
    library.blockSelection({ activitySelectionToken });
  }

  function removeShield() {
    library.resetBlocks();
    if (library.isShieldActive()) {
      throw new Error('isShieldActive must be false after resetBlocks, received true');
    }
  }

  function consumeShieldTap() {
    collectShieldTap();
    const wasTapped = hasShieldTap;
    hasShieldTap = false;
    return wasTapped;
  }

  return {
    ...createSelectionOperations(library),
    ...createMonitorScheduler(library),
    ...createSelectionPicker(library),
    getAuthorizationStatus,
    waitForAuthorizationStatus: () => library.pollAuthorizationStatus(),
    requestAuthorization,
    subscribeToAuthorization,
    setShieldContent: (content) =>
      library.updateShield(buildShieldConfiguration(content), buildShieldActions(content)),
    isShieldActive: () => library.isShieldActive(),
    applyShield,
    removeShield,
    setUnlockPending: (isPending) => library.userDefaultsSet(UNLOCK_PENDING_KEY, isPending),
    isUnlockPending: () => Boolean(library.userDefaultsGet(UNLOCK_PENDING_KEY)),
    consumeShieldTap,
    clearStoredData: () => library.userDefaultsClear(),
  };
}
