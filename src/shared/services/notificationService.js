import * as Notifications from 'expo-notifications';

/**
 * @typedef {object} LocalNotification
 * @property {string} identifier A pending notification with the same identifier is replaced.
 * @property {string} title
 * @property {string} body
 * @property {number} deliverAt Epoch milliseconds.
 * @property {string} url The deep link that a tap opens.
 */

/**
 * @typedef {object} NotificationService
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getPermissionStatus
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} requestPermission
 * @property {(notification: LocalNotification) => Promise<unknown>} scheduleNotification
 * @property {(identifier: string) => Promise<void>} cancelNotification
 */

/** @returns {NotificationService} */
export function createNotificationService() {
  return {
    getPermissionStatus: async () => (await Notifications.getPermissionsAsync()).status,
    requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,
    scheduleNotification: ({ identifier, title, body, deliverAt, url }) =>
      Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true, data: { url } },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: deliverAt },
      }),
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
  };
}
