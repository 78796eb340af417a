import * as Notifications from 'expo-notifications';
import i18next from 'i18next';
import { Platform } from 'react-native';

/** Android lets the student silence each channel separately. */
const CHANNEL_NAME_KEYS = { timer: 'common.tabs.Pomodoro', reminder: 'plan.reminder.label' };

/** @typedef {'granted' | 'denied' | 'undetermined'} NotificationPermission */

/**
 * @typedef {object} LocalNotification
 * @property {string} identifier A pending notification with the same identifier is replaced.
 * @property {string} title
 * @property {string} body
 * @property {number} deliverAt Epoch milliseconds. iOS rounds it down to a whole second, and rejects
 *   the call unless that second is in the future.
 * @property {string} url The deep link that a tap opens.
 * @property {keyof typeof CHANNEL_NAME_KEYS} [channelId]
 */

/**
 * @typedef {object} NotificationService
 * @property {() => Promise<NotificationPermission>} getPermissionStatus `undetermined` means that a
 *   request would show the system dialog.
 * @property {() => Promise<NotificationPermission>} requestPermission
 * @property {(notification: LocalNotification) => Promise<unknown>} scheduleNotification
 * @property {(identifier: string) => Promise<void>} cancelNotification Removes a pending one.
 * @property {(identifier: string) => Promise<void>} dismissNotification Removes a delivered one.
 * @property {(listener: (url: string) => void) => () => void} subscribeToTaps Also reports the tap
 *   that launched the app.
 */

async function getPermissionStatus() {
  // Android 13 reports the status `denied` before the first request, so `status` is not used.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission() {
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return granted ? 'granted' : 'denied';
}

async function scheduleNotification({
  identifier,
  title,
  body,
  deliverAt,
  url,
  channelId = 'timer',
}) {
  if (Platform.OS === 'android') {
    // Setting an existing channel again renames it, so its name follows the phone's language.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: i18next.t(CHANNEL_NAME_KEYS[channelId]),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, sound: true, data: { url } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: deliverAt,
      channelId,
    },
  });
}

function subscribeToTaps(listener) {
  function consumeResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data.url);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    consumeResponse(launchResponse);
  }
  return () => subscription.remove();
}

/** @returns {NotificationService} */
export function createNotificationService() {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: false,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermissionStatus,
    requestPermission,
    scheduleNotification,
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    dismissNotification: Notifications.dismissNotificationAsync,
    subscribeToTaps,
  };
}
