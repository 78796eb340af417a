import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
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
import { IMMERSIVE_PALETTES } from '../../../shared/theme/immersivePalettes';
import { ColorPaletteContext } from '../../../shared/theme/useColorPalette';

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
 * The frame of each state of the gate: a close button, centered content and a footer, on a color
 * that fills the screen.
 *
 * @param {{
 *   paletteName?: keyof typeof IMMERSIVE_PALETTES,
 *   footer?: import('react').ReactNode,
 *   children: import('react').ReactNode,
 * }} props
 */
export function GateLayout({ paletteName = 'brand', footer, children }) {
  const isFocused = useIsFocused();
  return (
    <ColorPaletteContext value={IMMERSIVE_PALETTES[paletteName]}>
      {isFocused && <StatusBar style="light" />}
      <ScreenLayout header={<GateHeader />} footer={footer}>
        <SlideInView distance={0} style={styles.content}>
          {children}
        </SlideInView>
      </ScreenLayout>
    </ColorPaletteContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GUTTER },
  headerButton: { flexShrink: 1, marginStart: 'auto' },
});
