import { StyleSheet, View } from 'react-native';

import { GAP } from '../../theme/dimensions';
import { IconSquare } from '../labels/IconSquare';
import { StyledText } from '../labels/StyledText';

/**
 * Fills a screen that is empty, denied or failed: an icon, what happened, and in `children` the
 * next step.
 *
 * @param {{
 *   icon: import('../labels/Icon').IconName,
 *   tone?: import('../../theme/colorPalettes').Tone,
 *   title: string,
 *   message: string,
 *   children?: import('react').ReactNode,
 * }} props
 */
export function EmptyListMessage({ icon, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      <IconSquare icon={icon} tone={tone} size={96} isRound />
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
    gap: 8,
    paddingVertical: 24,
  },
  title: { marginTop: GAP },
  message: { maxWidth: 320, marginBottom: GAP },
});
