import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationService } from './notificationService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = {
  identifier: 'blocking.unlockEnd',
  title: 'Time’s up',
  body: 'Your unlock has ended.',
  deliverAt: Date.UTC(2027, 2, 10, 12),
  url: 'unlatch://unlock',
};

const service = createNotificationService();

const createTapResponse = (content) => ({ notification: { request: { content } } });

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await service.getPermissionStatus()).toBe(expectedStatus);
});

test('schedules a notification under its identifier for deliverAt', async () => {
  await service.scheduleNotification(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: NOTIFICATION.identifier,
    trigger: { type: 'date', date: NOTIFICATION.deliverAt },
  });
});

test('on Android, schedules on the channel that it created', async () => {
  const platformProperty = jest.replaceProperty(Platform, 'OS', 'android');

  await service.scheduleNotification(NOTIFICATION);
  platformProperty.restore();

  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger.channelId).toBe(channelId);
});

test('a tap reports the URL that the notification was scheduled with', async () => {
  const listener = jest.fn();
  service.subscribeToTaps(listener);
  await service.scheduleNotification(NOTIFICATION);
  const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(createTapResponse(content));

  expect(listener).toHaveBeenCalledWith(NOTIFICATION.url);
});

test('reports the tap that launched the app to the first subscription only', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(
    createTapResponse({ data: { url: NOTIFICATION.url } }),
  );

  service.subscribeToTaps(listener);
  service.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[NOTIFICATION.url]]);
});
