import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PermissionLayout } from './components/PermissionLayout';
import { PermissionReasonList } from './components/PermissionReasonList';
import { AppButton } from '../../shared/components/buttons/AppButton';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useRuntime } from '../../shared/hooks/useRuntime';

/** Asks for notification permission and completes onboarding. A refusal shows a notice first. */
export function NotificationPermissionScreen() {
  const { t } = useTranslation();
  const { blocking, notifications, settingsStore } = useRuntime();
  const canBlock = useStore(blocking.store, (state) => state.status !== 'unsupported');
  const [isDenied, setIsDenied] = useState(false);

  const [completeOnboarding] = useAsyncAction(() =>
    settingsStore.saveState({ hasCompletedOnboarding: true }),
  );
  const [requestPermission, isRequesting] = useAsyncAction(async () => {
    const permission = await notifications.requestPermission();
    // The shield's wording depends on this permission.
    await blocking.reconcileShield();
    if (permission === 'granted') {
      await completeOnboarding();
    } else {
      setIsDenied(true);
    }
  });

  if (isDenied) {
    return (
      <PermissionLayout
        icon="notifications-off"
        tone="warning"
        title={t('blocking.notificationsOff.title')}
        message={t('onboarding.notifications.deniedMessage')}
        footer={<AppButton label={t('common.continue')} onPress={completeOnboarding} />}
      />
    );
  }

  const footer = (
    <AppButton label={t('common.continue')} isLoading={isRequesting} onPress={requestPermission} />
  );
  return (
    <PermissionLayout
      precedesDialog
      icon="notifications"
      title={t('onboarding.notifications.title')}
      message={t('onboarding.notifications.message')}
      footer={footer}
    >
      <PermissionReasonList reasonNames={canBlock ? ['shield', 'unlockEnd', 'timer'] : ['timer']} />
    </PermissionLayout>
  );
}
