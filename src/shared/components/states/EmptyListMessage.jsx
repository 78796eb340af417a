import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { GAP, SPACING } from '../../theme/dimensions';
import { IconSquare } from '../labels/IconSquare';
import { StyledText } from '../labels/StyledText';

/**
 * Fills a screen that is empty, denied or failed: an icon, what happened, and in `children` the
 * next step.
 *
 * @param {{
 *   Illustration?: import('react').ComponentType<{ size: number }>,
 *   icon?: import('../labels/Icon').IconName,
 *   tone?: import('../../theme/colorPalettes').Tone,
 *   title: string,
 *   message: string,
 *   children?: import('react').ReactNode,
 * }} props `Illustration` replaces `icon`.
 */
export function EmptyListMessage({ Illustration, icon, tone, title, message, children }) {
  const illustrationSize = useIsShortWindow() ? 140 : 200;
  return (
    <View style={styles.container}>
      {Illustration ? (
        <Illustration size={illustrationSize} />
      ) : (
        <IconSquare icon={icon} tone={tone} size={96} isRound />
      )}
      <StyledText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </StyledText>
      <StyledText color="onSurfaceVariant" isCentered style={styles.message}>
        {message}
      </StyledText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingVertical: SPACING.section,
  },
  title: { marginTop: GAP },
  message: { maxWidth: 320, marginBottom: GAP },
});
