import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { AppButton } from '../../../shared/components/buttons/AppButton';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useRemainingSeconds } from '../../../shared/hooks/useRemainingSeconds';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * @param {Partial<Parameters<typeof AppButton>[0]> & {
 *   unlock: import('../../../core/blocking/unlockRules').UnlockInterval,
 * }} props
 */
export function LockNowButton({ unlock, ...buttonProps }) {
  const { t } = useTranslation();
  const { blocking, haptics } = useRuntime();
  // The seconds are rounded up, so one is subtracted to never promise more than the refund.
  const refundMinutes = Math.floor((useRemainingSeconds(unlock.unlockUntil) - 1) / 60);

  const [lockApps] = useAsyncAction(async () => {
    haptics.playSelection();
    await blocking.endUnlock();
    AccessibilityInfo.announceForAccessibility(t('blocking.status.blocked.title'));
  });

  return (
    <AppButton
      icon="lock-closed"
      label={
        refundMinutes > 0
          ? t('blocking.unlocked.lockNowAndKeep', { count: refundMinutes })
          : t('blocking.unlocked.lockNow')
      }
      onPress={lockApps}
      {...buttonProps}
    />
  );
}
