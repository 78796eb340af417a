import { MINUTE_MS } from '../time/timeUnits';
import { createSelectionOperations } from './screenTime/createSelectionOperations';
import { createSelectionPicker } from './screenTime/createSelectionPicker';
import { buildReblockMonitors } from './screenTime/reblockMonitors';
import { buildShieldActions, buildShieldConfiguration } from './screenTime/shieldConfiguration';

/** The monitor extension looks this selection up when a callback fires. */
const REBLOCK_SELECTION_ID = 'blockedSelection';
/** Callbacks earlier than this before the deadline are spurious, and are ignored. */
const EARLY_CALLBACK_TOLERANCE_MS = MINUTE_MS;

/** @typedef {'unsupported' | 'notDetermined' | 'denied' | 'approved'} AuthorizationStatus */

/**
 * @typedef {object} ScreenTimeMethods
 * @property {() => AuthorizationStatus} getAuthorizationStatus After access is revoked in Settings,
 *   it can read `approved` until the app restarts.
 * @property {() => Promise<unknown>} waitForAuthorizationStatus Waits up to 2.5 s for a status other
 *   than `notDetermined`, which iOS reports for a moment at launch.
 * @property {() => Promise<boolean>} requestAuthorization Resolves to whether access was granted.
 * @property {(listener: () => void) => () => void} subscribeToAuthorization
 * @property {(content: import('./screenTime/shieldConfiguration').ShieldContent) => void} setShieldContent
 * @property {() => boolean} isShieldActive
 * @property {(selectionToken: string) => void} applyShield Shields exactly this selection. Throws if
 *   it is empty, or if access is approved and no shield results.
 * @property {() => void} removeShield Throws if a shield remains.
 * @property {(selectionToken: string) => void} setReblockSelection Sets what the monitors shield.
 * @property {(unlock: import('../../core/blocking/unlockRules').UnlockInterval) => Promise<void>} scheduleReblock
 *   Rejects if iOS accepted no monitor.
 * @property {() => boolean} isReblockScheduled
 * @property {() => void} cancelReblock
 * @property {() => boolean} hasRestrictions Whether a shield or a monitor exists. A revocation
 *   removes both, so while this is true a status other than `approved` is transient.
 * @property {() => void} clearStoredData Clears what the library keeps in the app group.
 */

function isEmptySelection({ applicationCount, categoryCount, webdomainCount }) {
  return applicationCount + categoryCount + webdomainCount === 0;
}

/**
 * @param {typeof import('react-native-device-activity')} library
 * @returns {ScreenTimeMethods
 *   & import('./screenTime/createSelectionOperations').SelectionOperations
 *   & import('./screenTime/createSelectionPicker').SelectionPicker}
 */
export function createScreenTimeService(library) {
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

  function applyShield(activitySelectionToken) {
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
    // `blockSelection` swallows native errors.
    if (getAuthorizationStatus() === 'approved' && !library.isShieldActive()) {
      throw new Error('isShieldActive must be true after blockSelection, received false');
    }
  }

  function removeShield() {
    library.resetBlocks();
    if (library.isShieldActive()) {
      throw new Error('isShieldActive must be false after resetBlocks, received true');
    }
  }

  async function startMonitor({ activityName, callbackNames, schedule }, action) {
    try {
      for (const callbackName of callbackNames) {
        library.configureActions({ activityName, callbackName, actions: [action] });
      }
      await library.startMonitoring(activityName, schedule, []);
    } catch (error) {
      library.cleanUpAfterActivity(activityName);
      throw error;
    }
  }

  async function scheduleReblock(unlock) {
    const action = {
      type: 'blockSelection',
      familyActivitySelectionId: REBLOCK_SELECTION_ID,
      neverTriggerBefore: new Date(unlock.unlockUntil - EARLY_CALLBACK_TOLERANCE_MS),
    };
    const monitors = buildReblockMonitors(unlock);
    const results = await Promise.allSettled(
      monitors.map((monitor) => startMonitor(monitor, action)),
    );
    const activityNames = library.getActivities();
    if (!monitors.some((monitor) => activityNames.includes(monitor.activityName))) {
      throw new Error('startMonitoring registered no monitor', { cause: results[0].reason });
    }
  }

  function isReblockScheduled() {
    return library.getActivities().length > 0;
  }

  function cancelReblock() {
    for (const activityName of library.getActivities()) {
      // Stopping a monitor fires `intervalDidEnd`, so its actions are removed first.
      library.cleanUpAfterActivity(activityName);
      library.stopMonitoring([activityName]);
    }
  }

  return {
    ...createSelectionOperations(library),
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
    setReblockSelection: (familyActivitySelection) =>
      library.setFamilyActivitySelectionId({ id: REBLOCK_SELECTION_ID, familyActivitySelection }),
    scheduleReblock,
    isReblockScheduled,
    cancelReblock,
    hasRestrictions: () => library.isShieldActive() || isReblockScheduled(),
    clearStoredData: () => library.userDefaultsClear(),
  };
}
