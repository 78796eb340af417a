import i18next from 'i18next';

import { UNLOCK_GATE_URL } from '../../platform/deepLinks';
import { SHIELD_APP_NAME_PLACEHOLDER } from '../../platform/services/screenTime/shieldConfiguration';

const SHIELD_NOTIFICATION_ID = 'blocking.shield';
export const UNLOCK_END_NOTIFICATION_ID = 'blocking.unlockEnd';

/**
 * @param {boolean} canNotify Without notifications the shield's button cannot lead to the gate, so
 *   the subtitle says to open the app.
 * @returns {import('../../platform/services/screenTime/shieldConfiguration').ShieldContent}
 */
export function buildShieldContent(canNotify) {
  return {
    title: i18next.t('blocking.shield.title', { appName: SHIELD_APP_NAME_PLACEHOLDER }),
    subtitle: canNotify
      ? i18next.t('blocking.shield.subtitle')
      : i18next.t('blocking.shield.subtitleWithoutNotifications'),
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
 * Removes "Study to unlock" and "Time's up" from the notification center.
 *
 * @param {import('../../platform/services/notificationService').NotificationService} notifications
 * @returns {Promise<void>}
 */
export async function dismissBlockingNotifications(notifications) {
  await notifications.dismissNotification(SHIELD_NOTIFICATION_ID);
  await notifications.dismissNotification(UNLOCK_END_NOTIFICATION_ID);
}
