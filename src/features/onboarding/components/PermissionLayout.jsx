import { StyleSheet, View } from 'react-native';

import { IconSquare } from '../../../shared/components/labels/IconSquare';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { ScreenHeader } from '../../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../../shared/components/layout/ScreenLayout';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useIsShortWindow } from '../../../shared/hooks/useIsShortWindow';
import { SPACING } from '../../../shared/theme/dimensions';

/**
 * A permission step: why it is requested, or what came of the request.
 *
 * @param {{
 *   icon: import('../../../shared/components/labels/Icon').IconName,
 *   tone?: import('../../../shared/theme/colorPalettes').Tone,
 *   title: string,
 *   message: string,
 *   precedesDialog?: boolean,
 *   footer: import('react').ReactNode,
 *   children?: import('react').ReactNode,
 * }} props With `precedesDialog` there is no Back button: App Review rejects a way to leave such a
 *   screen without seeing the system's dialog.
 */
export function PermissionLayout({
  icon,
  tone,
  title,
  message,
  precedesDialog = false,
  footer,
  children,
}) {
  const isShortWindow = useIsShortWindow();
  useAnnouncement(title);
  return (
    <ScreenLayout
      header={<ScreenHeader navigationButton={precedesDialog ? undefined : 'back'} />}
      footer={footer}
    >
      <View style={styles.content}>
        {!(isShortWindow && children) && (
          <View style={styles.icon}>
            <IconSquare icon={icon} tone={tone} size={104} isRound />
          </View>
        )}
        <View style={styles.text}>
          <StyledText role="heading" variant={isShortWindow ? 'heading' : 'title'} isCentered>
            {title}
          </StyledText>
          <StyledText color="onSurfaceVariant" isCentered style={styles.message}>
            {message}
          </StyledText>
        </View>
        {children}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.large },
  icon: { alignItems: 'center' },
  text: { alignItems: 'center', gap: SPACING.small },
  message: { maxWidth: 320 },
});
