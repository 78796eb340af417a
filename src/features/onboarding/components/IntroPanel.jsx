import { StyleSheet, View } from 'react-native';

import { StyledText } from '../../../shared/components/labels/StyledText';
import { useIsShortWindow } from '../../../shared/hooks/useIsShortWindow';
import { GAP, GUTTER, SPACING } from '../../../shared/theme/dimensions';

/**
 * @param {{
 *   Illustration: import('react').ComponentType<{ size: number }>,
 *   overline: string,
 *   title: string,
 *   message: string,
 *   children?: import('react').ReactNode,
 * }} props
 */
export function IntroPanel({ Illustration, overline, title, message, children }) {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.panel, isShortWindow && styles.compactPanel]}>
      <Illustration size={isShortWindow ? 156 : 268} />
      <View style={styles.text}>
        <StyledText variant="overline" color="onSurfaceVariant" isCentered>
          {overline}
        </StyledText>
        <StyledText role="heading" variant="title" isCentered>
          {title}
        </StyledText>
        <StyledText color="onSurfaceVariant" isCentered style={styles.message}>
          {message}
        </StyledText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: SPACING.panel },
  compactPanel: { gap: GUTTER },
  text: { alignSelf: 'stretch', alignItems: 'center', gap: GAP },
  message: { maxWidth: 320 },
});
