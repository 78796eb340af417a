import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '../../../shared/components/buttons/AppButton';
import { Callout } from '../../../shared/components/states/Callout';
import { useEnableNotifications } from '../../../shared/hooks/useEnableNotifications';
import { SPACING } from '../../../shared/theme/dimensions';

/**
 * Warns that the shield's button cannot lead to the gate without notifications.
 *
 * @param {{ permission: 'denied' | 'undetermined' }} props
 */
export function NotificationsOffNotice({ permission }) {
  const { t } = useTranslation();
  const enableNotifications = useEnableNotifications();
  const canRequest = permission === 'undetermined';
  return (
    <Callout
      tone="warning"
      icon="notifications-off"
      title={t('blocking.notificationsOff.title')}
      message={t('blocking.notificationsOff.message')}
    >
      <AppButton
        label={canRequest ? t('common.continue') : t('common.openSettings')}
        isCompact
        onPress={enableNotifications}
        style={styles.button}
      />
    </Callout>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.small },
});
