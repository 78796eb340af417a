import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '../../../shared/components/AppButton';
import { Callout } from '../../../shared/components/Callout';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * Explains the way from the shield to the gate, or how to restore it when notifications are off.
 *
 * @param {{
 *   notificationPermission: import('../../../shared/services/notificationService').NotificationPermission,
 * }} props
 */
export function ShieldHint({ notificationPermission }) {
  const { t } = useTranslation();
  const { blocking, linking, notifications } = useRuntime();
  const canRequest = notificationPermission === 'undetermined';

  const [enableNotifications] = useAsyncAction(async () => {
    await (canRequest ? notifications.requestPermission() : linking.openSystemSettings());
    await blocking.reconcile();
  });

  if (notificationPermission === 'granted') {
    return (
      <Callout
        icon="information-circle"
        title={t('blocking.hint.title')}
        message={t('blocking.hint.message')}
      />
    );
  }
  return (
    <Callout
      tone="warning"
      icon="notifications-off"
      title={t('blocking.notificationsOff.title')}
      message={t('blocking.notificationsOff.message')}
    >
      <AppButton
        label={canRequest ? t('blocking.allowNotifications') : t('common.openSettings')}
        isCompact
        onPress={enableNotifications}
        style={styles.button}
      />
    </Callout>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: 8 },
});
