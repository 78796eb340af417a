import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { StyledText } from './StyledText';
import { TONE_ROLES } from '../../theme/colorPalettes';
import { CORNER_RADII, GAP, SPACING } from '../../theme/dimensions';
import { useColorPalette } from '../../theme/useColorPalette';

/**
 * @param {import('react-native').ViewProps & {
 *   label: string,
 *   tone?: import('../../theme/colorPalettes').Tone,
 *   icon?: import('./Icon').IconName,
 *   language?: string | null,
 *   numberOfLines?: number,
 * }} props
 */
export function TonePill({
  label,
  tone = 'primary',
  icon,
  language,
  numberOfLines,
  style,
  ...viewProps
}) {
  const palette = useColorPalette();
  const { foreground, background } = TONE_ROLES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: palette[background] }, style]} {...viewProps}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <StyledText
        variant="pill"
        color={foreground}
        language={language}
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: GAP,
    paddingVertical: SPACING.tiny,
    borderRadius: CORNER_RADII.button,
  },
  label: { flexShrink: 1 },
});
