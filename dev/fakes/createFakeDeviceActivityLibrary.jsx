import { createDeviceStore } from './createDeviceStore';
import {
  AUTHORIZATION_STATUS,
  createFakeAuthorization,
} from './deviceActivity/createFakeAuthorization';
import { createFakeMonitoring } from './deviceActivity/createFakeMonitoring';
import { createFakeShield } from './deviceActivity/createFakeShield';
import { listSelectedApps } from './deviceActivity/fakeSelections';

/** What the library keeps in the app group's UserDefaults. */
const EMPTY_USER_DEFAULTS = {
  blocklist: [],
  isUnlockPending: null,
  lastBlockUpdate: null,
  monitorActions: {},
  selectionTokens: {},
  shieldActions: null,
  shieldConfiguration: null,
};

const INITIAL_STATE = {
  ...EMPTY_USER_DEFAULTS,
  activityNames: [],
  authorizationStatus: AUTHORIZATION_STATUS.notDetermined,
  grantsAuthorization: true,
  isAvailable: true,
  pendingCallbacks: [],
  reportedStatus: null,
  shieldedEntries: [],
};

/** @typedef {import('zustand').StoreApi<typeof INITIAL_STATE>} FakeDeviceActivityStore */

/**
 * Fakes react-native-device-activity and the parts of iOS behind it. In `store`, set
 * `grantsAuthorization` to false to refuse Apple's dialog, and `isAvailable` to false for Android.
 *
 * @param {{
 *   deviceStorage?: import('./createDeviceStore').DeviceStorage,
 *   notifications: ReturnType<import('./createFakeNotificationService').createFakeNotificationService>,
 * }} options
 * @returns {object} The functions that the adapter calls, and controls that act as iOS.
 */
export function createFakeDeviceActivityLibrary({ deviceStorage, notifications }) {
  const store = createDeviceStore(deviceStorage, 'deviceActivity', INITIAL_STATE);
  const shield = createFakeShield(store);
  const monitoring = createFakeMonitoring(store, shield);

  function getCurrentState() {
    monitoring.fireDueCallbacks();
    return store.getState();
  }

  return {
    ...createFakeAuthorization(store),
    ...shield,
    ...monitoring,
    isAvailable: () => store.getState().isAvailable,
    isShieldActive: () => getCurrentState().blocklist.length > 0,
    userDefaultsGet: (key) => getCurrentState()[key] ?? undefined,
    userDefaultsSet: (key, value) => store.setState({ [key]: value }),
    userDefaultsRemove: (key) => store.setState({ [key]: EMPTY_USER_DEFAULTS[key] }),
    userDefaultsClear: () => store.setState(EMPTY_USER_DEFAULTS),
    DeviceActivitySelectionSheetViewPersisted(props) {
      // Loaded on demand, so that tests which render nothing do not import the components.
      const { FakeSelectionSheet } = require('./deviceActivity/FakeSelectionSheet');
      return <FakeSelectionSheet shield={shield} {...props} />;
    },

    store,
    listShieldedApps: () => listSelectedApps(getCurrentState().shieldedEntries),
    pressShieldButton(buttonName) {
      for (const { type, payload } of store.getState().shieldActions[buttonName].actions) {
        if (type === 'sendNotification') {
          const { userInfo, ...content } = payload;
          notifications.deliverNotification({ ...content, url: userInfo.url });
        } else {
          store.setState({ lastBlockUpdate: { triggeredBy: 'shieldAction' } });
        }
      }
    },
  };
}
