import i18next from 'i18next';
import pLimit from 'p-limit';

import { loadDailyPlan } from './loadDailyPlan';
import { getLocalDate, getLocalTime, listLocalDates } from '../../../platform/time/localDate';
import { listDailyActivity } from '../../stats/dailyActivityRepository';

export const STUDY_URL = 'unlatch://study';

/** A student who stops opening the app is reminded for this many days. iOS keeps 64 pending. */
const REMINDER_DAY_COUNT = 7;

async function hasStudiedOn(connection, localDate) {
  const [activity] = await listDailyActivity(connection, localDate, localDate);
  return activity?.attemptCount > 0;
}

/** The plan at `deliverAt` follows from today's rows, because any answer reschedules it. */
async function loadReminderTitle(connection, runtime, deliverAt) {
  if (await hasStudiedOn(connection, getLocalDate(deliverAt))) {
    return null;
  }
  const { itemCount, earnableMinutes } = await loadDailyPlan(connection, {
    now: deliverAt,
    settings: runtime.settingsStore.getState(),
    includesOral: runtime.microphone.store.getState().permissionStatus !== 'denied',
  });
  if (itemCount === 0) {
    return null;
  }
  return earnableMinutes > 0
    ? i18next.t('plan.reminder.title', { itemCount, count: earnableMinutes })
    : i18next.t('plan.due.title', { count: itemCount });
}

async function syncReminder(runtime, localDate, identifier) {
  const { database, notifications, settingsStore } = runtime;
  const { reminderMinute } = settingsStore.getState();
  const deliverAt = reminderMinute === null ? null : getLocalTime(localDate, reminderMinute);
  const title =
    deliverAt !== null &&
    deliverAt > Date.now() &&
    (await database.runRead((connection) => loadReminderTitle(connection, runtime, deliverAt)));
  if (!title) {
    await notifications.cancelNotification(identifier);
    return;
  }
  const body = i18next.t('plan.reminder.body');
  await notifications.scheduleNotification({
    identifier,
    title,
    body,
    deliverAt,
    url: STUDY_URL,
    channelId: 'reminder',
  });
}

async function syncReminders(runtime) {
  const localDates = listLocalDates(getLocalDate(Date.now()), REMINDER_DAY_COUNT);
  for (const [dayIndex, localDate] of localDates.entries()) {
    await syncReminder(runtime, localDate, `reminder.${dayIndex}`);
  }
}

/**
 * Keeps the pending daily reminders equal to the plan. They are rewritten when the app enters or
 * leaves the foreground, when the reminder's time changes, and after the first answer of a day.
 *
 * @param {import('../../createRuntime').Runtime} runtime
 * @returns {() => void} Stops it.
 */
export function startReminderSync(runtime) {
  const { database, foregroundStore, settingsStore, logError } = runtime;
  const enqueue = pLimit(1);
  const isEnabled = () => settingsStore.getState().reminderMinute !== null;
  const enqueueSync = () => enqueue(() => syncReminders(runtime)).catch(logError);
  let lastStudyDate = null;

  function syncIfEnabled() {
    if (isEnabled()) {
      enqueueSync();
    }
  }

  async function syncAfterFirstAnswer() {
    const today = getLocalDate(Date.now());
    const isUnchecked = isEnabled() && lastStudyDate !== today;
    if (isUnchecked && (await database.runRead((connection) => hasStudiedOn(connection, today)))) {
      lastStudyDate = today;
      enqueueSync();
    }
  }

  syncIfEnabled();
  const stopFunctions = [
    foregroundStore.subscribe(syncIfEnabled),
    database.subscribeToCommits(() => syncAfterFirstAnswer().catch(logError)),
    settingsStore.subscribe((settings, previousSettings) => {
      if (settings.reminderMinute !== previousSettings.reminderMinute) {
        enqueueSync();
      }
    }),
  ];
  return () => stopFunctions.forEach((stopListening) => stopListening());
}
