import { StyleSheet, View } from 'react-native';

import { TONE_ROLES } from '../../theme/colorPalettes';
import { CARD_PADDING, CORNER_RADII, GAP, SPACING } from '../../theme/dimensions';
import { useColorPalette } from '../../theme/useColorPalette';
import { Icon } from '../labels/Icon';
import { StyledText } from '../labels/StyledText';

/**
 * A tinted notice. `children` follow the message: more text, or buttons.
 *
 * @param {import('react-native').ViewProps & {
 *   tone?: import('../../theme/colorPalettes').Tone,
 *   icon: import('../labels/Icon').IconName,
 *   title: string,
 *   message?: string,
 * }} props
 */
export function Callout({ tone = 'primary', icon, title, message, children, style, ...viewProps }) {
  const palette = useColorPalette();
  const { foreground, background } = TONE_ROLES[tone];
  return (
    <View style={[styles.callout, { backgroundColor: palette[background] }, style]} {...viewProps}>
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <StyledText variant="labelSmall" color={foreground}>
          {title}
        </StyledText>
        {message ? <StyledText>{message}</StyledText> : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: SPACING.small,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: GAP,
    borderRadius: CORNER_RADII.button,
  },
  content: { flex: 1, gap: SPACING.hairline },
});
