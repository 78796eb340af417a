import { buildProbeMonitor, buildReblockMonitors, isReblockMonitorName } from './monitors';
import { SECOND_MS } from '../../time/timeUnits';

/** The monitor extension looks this selection up when a callback fires. */
const REBLOCK_SELECTION_ID = 'blockedSelection';
/** Callbacks earlier than this before the deadline are spurious, and are ignored. */
const EARLY_CALLBACK_TOLERANCE_MS = 45 * SECOND_MS;

/**
 * @typedef {object} MonitorScheduler
 * @property {() => Promise<boolean>} probeAuthorization Resolves to whether iOS accepts a monitor.
 *   A refusal is the only sign of revoked access until the app restarts.
 * @property {(selectionToken: string) => void} setReblockSelection Sets what the monitors shield.
 * @property {(unlock: import('./monitors').MonitoredUnlock) => Promise<void>} scheduleReblock
 *   Rejects if iOS accepted no monitor.
 * @property {() => boolean} isReblockScheduled
 * @property {() => void} cancelReblock
 */

/**
 * @param {typeof import('react-native-device-activity')} library
 * @returns {MonitorScheduler}
 */
export function createMonitorScheduler(library) {
  const listReblockNames = () => library.getActivities().filter(isReblockMonitorName);

  async function canStartMonitor() {
    const { activityName, schedule } = buildProbeMonitor(Date.now());
    const [result] = await Promise.allSettled([
      library.startMonitoring(activityName, schedule, []),
    ]);
    library.stopMonitoring([activityName]);
    return result.status === 'fulfilled';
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

  function cancelReblock() {
    for (const activityName of listReblockNames()) {
      // Stopping a monitor fires `intervalDidEnd`, so its actions are removed first.
      library.cleanUpAfterActivity(activityName);
      library.stopMonitoring([activityName]);
    }
  }

  return {
    // The error carries only a localized message, so a second refusal rules out a transient one.
    probeAuthorization: async () => (await canStartMonitor()) || canStartMonitor(),
    setReblockSelection: (familyActivitySelection) =>
      library.setFamilyActivitySelectionId({ id: REBLOCK_SELECTION_ID, familyActivitySelection }),
    scheduleReblock,
    isReblockScheduled: () => listReblockNames().length > 0,
    cancelReblock,
  };
}
