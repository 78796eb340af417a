import i18next from 'i18next';

import { formatPeriodSchedule, formatPeriodTimes } from './formatLocks';
import { UNLOCK_GATE_URL } from '../../platform/deepLinks';
import { formatClockTime } from '../../platform/i18n/formatters';
import { SHIELD_APP_NAME_PLACEHOLDER } from '../../platform/services/screenTime/shieldConfiguration';
import { MINUTE_MS } from '../../platform/time/timeUnits';

const SHIELD_NOTIFICATION_ID = 'blocking.shield';
export const UNLOCK_END_NOTIFICATION_ID = 'blocking.unlockEnd';
const MAX_SHIELD_LOCK_LINE_COUNT = 3;

/** No JavaScript runs when a lock starts, so each line stays true all day. */
function listShieldLockLines({ isFocusLockEnabled, lockPeriods }) {
  const periodLines = lockPeriods
    .filter((period) => period.isEnabled)
    .map((period) =>
      i18next.t('blocking.shield.period', {
        schedule:
          period.weekdays.length === 7 ? formatPeriodTimes(period) : formatPeriodSchedule(period),
      }),
    );
  const focusLines = isFocusLockEnabled ? [i18next.t('blocking.focusLock.title')] : [];
  return [...periodLines, ...focusLines].slice(0, MAX_SHIELD_LOCK_LINE_COUNT);
}

/**
 * @param {import('../settings/settingsStore').Settings} settings
 * @param {{ balanceMinutes: number, canNotify: boolean }} state Without notifications the shield's
 *   button cannot lead to the app, so the subtitle says to open it.
 * @returns {import('../../platform/services/screenTime/shieldConfiguration').ShieldContent}
 */
export function buildShieldContent(settings, { balanceMinutes, canNotify }) {
  return {
    title: i18next.t('blocking.shield.title', { appName: SHIELD_APP_NAME_PLACEHOLDER }),
    subtitle: [
      i18next.t('blocking.shield.balance', { count: balanceMinutes }),
      ...listShieldLockLines(settings),
      i18next.t(
        canNotify ? 'blocking.shield.nextStep' : 'blocking.shield.nextStepWithoutNotifications',
      ),
    ].join('\n'),
    primaryButtonLabel: i18next.t('blocking.shield.studyToUnlock'),
    secondaryButtonLabel: i18next.t('blocking.notNow'),
    notification: {
      identifier: SHIELD_NOTIFICATION_ID,
      title: i18next.t('blocking.shield.studyToUnlock'),
      body: i18next.t('blocking.shield.notificationBody'),
      url: UNLOCK_GATE_URL,
    },
  };
}

/**
 * @param {import('./unlockRules').UnlockInterval} unlock
 * @returns {import('../../platform/services/notificationService').LocalNotification}
 */
export function buildUnlockEndNotification(unlock) {
  return {
    identifier: UNLOCK_END_NOTIFICATION_ID,
    title: i18next.t('blocking.unlockEnded.title'),
    body: i18next.t('blocking.unlockEnded.body'),
    deliverAt: unlock.unlockUntil,
    url: UNLOCK_GATE_URL,
  };
}

/**
 * A suspended app cannot end its Live Activity, so the text stays true after the countdown.
 *
 * @param {import('./unlockRules').UnlockInterval} unlock
 * @returns {import('../../platform/services/liveActivityService').LiveActivityContent}
 */
export function buildUnlockActivityContent({ startedAt, unlockUntil }) {
  return {
    title: i18next.t('blocking.activity.title', { time: formatClockTime(unlockUntil) }),
    subtitle: i18next.t('blocking.activity.subtitle', {
      count: (unlockUntil - startedAt) / MINUTE_MS,
    }),
    countdownEndsAt: unlockUntil,
  };
}

/**
 * Removes "Study to unlock" and "Time's up" from the notification center.
 *
 * @param {import('../../platform/services/notificationService').NotificationService} notifications
 * @returns {Promise<void>}
 */
export async function dismissBlockingNotifications(notifications) {
  await notifications.dismissNotification(SHIELD_NOTIFICATION_ID);
  await notifications.dismissNotification(UNLOCK_END_NOTIFICATION_ID);
}
