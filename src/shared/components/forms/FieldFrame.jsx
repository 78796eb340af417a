import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme/dimensions';
import { StyledText } from '../labels/StyledText';

/**
 * Puts a label and a hint above a form control, and its error below.
 *
 * @param {{
 *   label?: string,
 *   hint?: string,
 *   errorMessage?: string,
 *   children: import('react').ReactNode,
 *   style?: import('react-native').ViewStyle,
 * }} props
 */
export function FieldFrame({ label, hint, errorMessage, children, style }) {
  useAnnouncement(errorMessage);
  return (
    <View style={[styles.frame, style]}>
      {label ? (
        <View style={styles.labelRow}>
          <StyledText variant="labelSmall">{label}</StyledText>
          {hint ? (
            <StyledText variant="caption" color="onSurfaceVariant">
              {hint}
            </StyledText>
          ) : null}
        </View>
      ) : null}
      {children}
      {errorMessage ? (
        <StyledText role="alert" variant="caption" color="error">
          {errorMessage}
        </StyledText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.compact },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
});
