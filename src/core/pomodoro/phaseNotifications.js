import i18next from 'i18next';

import { RUN_PREFERENCE_RANGES } from './runPreferences';
import { listPhaseBoundaries } from './runTransitions';
import { POMODORO_URL } from '../../platform/deepLinks';
import { SECOND_MS } from '../../platform/time/timeUnits';

const MAX_BOUNDARY_COUNT = 2 * RUN_PREFERENCE_RANGES.cycleCount.max;
const NOTIFICATION_IDENTIFIERS = Array.from(
  { length: MAX_BOUNDARY_COUNT },
  (_, boundaryIndex) => `pomodoro-${boundaryIndex}`,
);

/** On iOS, expo-notifications truncates the date to seconds and rejects one that is then past. */
const MIN_LEAD_TIME_MS = 2 * SECOND_MS;

function createNotification(identifier, boundary) {
  const { phase, cycleNumber, cycleCount, workMinutes, breakMinutes, updatedAt } = boundary;
  const values = { cycleNumber, cycleCount, workMinutes, breakMinutes };
  return {
    identifier,
    title: i18next.t(`pomodoro.notification.${phase}.title`),
    body: i18next.t(`pomodoro.notification.${phase}.body`, values),
    deliverAt: updatedAt,
    url: POMODORO_URL,
  };
}

/**
 * Leaves exactly one pending notification for each phase boundary that lies ahead of `run`.
 *
 * @param {import('../../platform/services/notificationService').NotificationService} notifications
 * @param {import('./runTransitions').PomodoroRun | null} run Advanced to the present.
 * @returns {Promise<void>}
 */
export async function syncPhaseNotifications(notifications, run) {
  const boundaries = listPhaseBoundaries(run).filter(
    (boundary) => boundary.updatedAt - run.updatedAt > MIN_LEAD_TIME_MS,
  );
  await Promise.all(
    NOTIFICATION_IDENTIFIERS.map((identifier, boundaryIndex) => {
      const boundary = boundaries[boundaryIndex];
      return boundary
        ? notifications.scheduleNotification(createNotification(identifier, boundary))
        : notifications.cancelNotification(identifier);
    }),
  );
}

/**
 * Removes the delivered phase notifications from the notification center.
 *
 * @param {import('../../platform/services/notificationService').NotificationService} notifications
 * @returns {Promise<void>}
 */
export async function dismissPhaseNotifications(notifications) {
  await Promise.all(
    NOTIFICATION_IDENTIFIERS.map((identifier) => notifications.dismissNotification(identifier)),
  );
}
