import { createDeviceStore } from './createDeviceStore';

/**
 * @param {import('./createDeviceStore').DeviceStorage} [deviceStorage]
 * @returns {import('../../src/shared/services/notificationService').NotificationService & {
 *   store: import('zustand').StoreApi<{ permissionStatus: string, pending: object[] }>,
 * }}
 */
export function createFakeNotificationService(deviceStorage) {
  const store = createDeviceStore(deviceStorage, 'notifications', {
    permissionStatus: 'undetermined',
    pending: [],
  });
  const listPendingExcept = (identifier) =>
    store.getState().pending.filter((notification) => notification.identifier !== identifier);

  return {
    store,
    getPermissionStatus: async () => store.getState().permissionStatus,
    async requestPermission() {
      if (store.getState().permissionStatus === 'undetermined') {
        store.setState({ permissionStatus: 'granted' });
      }
      return store.getState().permissionStatus;
    },
    async scheduleNotification(notification) {
      store.setState({ pending: [...listPendingExcept(notification.identifier), notification] });
    },
    async cancelNotification(identifier) {
      store.setState({ pending: listPendingExcept(identifier) });
    },
  };
}
