import { useAsyncAction } from './useAsyncAction';
import { useRuntime } from './useRuntime';

/**
 * @returns {() => Promise<void>} Shows the system dialog, or the system settings once that dialog
 *   has been refused.
 */
export function useEnableNotifications() {
  const { blocking, linking, notifications } = useRuntime();
  const [enableNotifications] = useAsyncAction(async () => {
    if (blocking.store.getState().notificationPermission === 'undetermined') {
      await notifications.requestPermission();
      await blocking.reconcileShield();
    } else {
      await linking.openSystemSettings();
    }
  });
  return enableNotifications;
}
