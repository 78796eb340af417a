import * as v from 'valibot';

import { ACTIVITY_NAME_SCHEMA, MONITOR_ACTIONS_SCHEMA } from './argumentSchemas';
import { AUTHORIZATION_STATUS } from './createFakeAuthorization';
import { resolveSchedule } from './resolveSchedule';

const MAX_MONITOR_COUNT = 20;

/**
 * Fakes DeviceActivityCenter and the monitor extension. Callbacks depend only on `store` and the
 * clock, so they fire whether or not a runtime is started.
 *
 * @param {import('../createFakeDeviceActivityLibrary').FakeDeviceActivityStore} store
 * @param {ReturnType<import('./createFakeShield').createFakeShield>} shield
 * @returns {object} The library's monitoring functions, then the controls that act as iOS.
 */
export function createFakeMonitoring(store, shield) {
  function fireCallback({ activityName, callbackName }) {
    const actions = store.getState().monitorActions[`${activityName}_${callbackName}`] ?? [];
    for (const { familyActivitySelectionId, neverTriggerBefore } of actions) {
      const activitySelectionToken = shield.getFamilyActivitySelectionId(familyActivitySelectionId);
      if (activitySelectionToken && Date.now() >= neverTriggerBefore) {
        shield.blockSelection({ activitySelectionToken });
      }
    }
  }

  function removePendingCallbacks(isRemoved) {
    const { pendingCallbacks } = store.getState();
    const removedCallbacks = pendingCallbacks.filter(isRemoved);
    if (removedCallbacks.length > 0) {
      store.setState({
        pendingCallbacks: pendingCallbacks.filter((callback) => !isRemoved(callback)),
      });
    }
    return removedCallbacks;
  }

  return {
    getActivities: () => store.getState().activityNames,
    configureActions(options) {
      const { activityName, callbackName, actions } = v.parse(MONITOR_ACTIONS_SCHEMA, options);
      store.setState(({ monitorActions }) => ({
        monitorActions: { ...monitorActions, [`${activityName}_${callbackName}`]: actions },
      }));
    },
    cleanUpAfterActivity(activityName) {
      const keptEntries = Object.entries(store.getState().monitorActions).filter(
        ([key]) => !key.startsWith(activityName),
      );
      store.setState({ monitorActions: Object.fromEntries(keptEntries) });
    },
    async startMonitoring(activityName, schedule, events) {
      v.parse(ACTIVITY_NAME_SCHEMA, activityName);
      v.parse(v.strictTuple([]), events);
      const { authorizationStatus, activityNames } = store.getState();
      const otherNames = activityNames.filter((name) => name !== activityName);
      if (authorizationStatus !== AUTHORIZATION_STATUS.approved) {
        throw new Error('DeviceActivityCenter.MonitoringError.unauthorized');
      }
      if (otherNames.length >= MAX_MONITOR_COUNT) {
        throw new Error('DeviceActivityCenter.MonitoringError.excessiveActivities');
      }
      const callbacks = resolveSchedule(schedule, Date.now());
      removePendingCallbacks((callback) => callback.activityName === activityName);
      store.setState(({ pendingCallbacks }) => ({
        activityNames: [...otherNames, activityName],
        pendingCallbacks: [
          ...pendingCallbacks,
          ...callbacks.map((callback) => ({ ...callback, activityName })),
        ],
      }));
    },
    stopMonitoring(names) {
      const { activityNames } = store.getState();
      const stoppedNames = v.parse(v.array(v.string()), names).length > 0 ? names : activityNames;
      store.setState({
        activityNames: activityNames.filter((name) => !stoppedNames.includes(name)),
      });
      removePendingCallbacks((callback) => stoppedNames.includes(callback.activityName))
        .filter((callback) => callback.callbackName === 'intervalDidEnd')
        .forEach(fireCallback);
    },

    fireDueCallbacks() {
      removePendingCallbacks((callback) => callback.firesAt <= Date.now()).forEach(fireCallback);
    },
    dropCallbacks(callbackCount = Infinity) {
      store.setState({ pendingCallbacks: store.getState().pendingCallbacks.slice(callbackCount) });
    },
  };
}
