import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppButton } from '../../../shared/components/buttons/AppButton';
import { ScreenHeader } from '../../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../../shared/components/layout/ScreenLayout';
import { SlideInView } from '../../../shared/components/layout/SlideInView';
import { useEnableNotifications } from '../../../shared/hooks/useEnableNotifications';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { GUTTER } from '../../../shared/theme/dimensions';

function GateHeader() {
  const { t } = useTranslation();
  const { status, notificationPermission } = useStore(useRuntime().blocking.store);
  const enableNotifications = useEnableNotifications();
  const isEnabled = status === 'blocked' || status === 'unlocked';
  return (
    <ScreenHeader navigationButton="close">
      {isEnabled && notificationPermission !== 'granted' && (
        <AppButton
          variant="tonal"
          icon="notifications-off"
          label={t('blocking.notificationsOff.title')}
          isCompact
          onPress={enableNotifications}
          style={styles.headerButton}
        />
      )}
    </ScreenHeader>
  );
}

/**
 * The frame of each state of the gate: a close button, centered content and a footer.
 *
 * @param {{ footer?: import('react').ReactNode, children: import('react').ReactNode }} props
 */
export function GateLayout({ footer, children }) {
  return (
    <ScreenLayout header={<GateHeader />} footer={footer}>
      <SlideInView distance={0} style={styles.content}>
        {children}
      </SlideInView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GUTTER },
  headerButton: { flexShrink: 1, marginStart: 'auto' },
});
