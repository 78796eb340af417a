import { createDeviceStore } from './createDeviceStore';
import { createUrlEmitter } from './createUrlEmitter';
import { SECOND_MS } from '../../src/platform/time/timeUnits';

const omitNotification = (notifications, identifier) =>
  notifications.filter((notification) => notification.identifier !== identifier);

/**
 * In `store`, set `grantsPermission` to false to refuse the system dialog.
 *
 * @param {import('./createDeviceStore').DeviceStorage} [deviceStorage]
 * @returns {import('../../src/platform/services/notificationService').NotificationService & {
 *   store: import('zustand').StoreApi<{
 *     permissionStatus: string,
 *     grantsPermission: boolean,
 *     pending: object[],
 *     delivered: object[],
 *   }>,
 *   deliverNotification: (notification: object) => void,
 *   deliverDueNotifications: () => void,
 *   tapNotification: (identifier: string) => void,
 * }}
 */
export function createFakeNotificationService(deviceStorage) {
  const store = createDeviceStore(deviceStorage, 'notifications', {
    permissionStatus: 'undetermined',
    grantsPermission: true,
    pending: [],
    delivered: [],
  });
  const tapEmitter = createUrlEmitter();

  function removeFromList(listName, identifier) {
    store.setState((state) => ({ [listName]: omitNotification(state[listName], identifier) }));
  }

  function addToList(listName, notification) {
    store.setState((state) => ({
      [listName]: [...omitNotification(state[listName], notification.identifier), notification],
    }));
  }

  function deliverNotification(notification) {
    removeFromList('pending', notification.identifier);
    if (store.getState().permissionStatus === 'granted') {
      addToList('delivered', notification);
    }
  }

  return {
    getPermissionStatus: async () => store.getState().permissionStatus,
    async requestPermission() {
      const { permissionStatus, grantsPermission } = store.getState();
      if (permissionStatus === 'undetermined') {
        store.setState({ permissionStatus: grantsPermission ? 'granted' : 'denied' });
      }
      return store.getState().permissionStatus;
    },
    async scheduleNotification(notification) {
      const { deliverAt } = notification;
      if (deliverAt - (deliverAt % SECOND_MS) <= Date.now()) {
        throw new RangeError(`deliverAt must be in a future second, received ${deliverAt}`);
      }
      addToList('pending', notification);
    },
    cancelNotification: async (identifier) => removeFromList('pending', identifier),
    dismissNotification: async (identifier) => removeFromList('delivered', identifier),
    subscribeToTaps: tapEmitter.subscribe,

    store,
    deliverNotification,
    deliverDueNotifications() {
      const { pending } = store.getState();
      pending.filter(({ deliverAt }) => deliverAt <= Date.now()).forEach(deliverNotification);
    },
    tapNotification(identifier) {
      const { delivered } = store.getState();
      const { url } = delivered.find((notification) => notification.identifier === identifier);
      removeFromList('delivered', identifier);
      tapEmitter.emitUrl(url);
    },
  };
}
