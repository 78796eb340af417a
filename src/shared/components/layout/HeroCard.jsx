import { View } from 'react-native';

import { CORNER_RADII, GUTTER, SPACING } from '../../theme/dimensions';
import { useColorPalette } from '../../theme/useColorPalette';
import { useStyleSheet } from '../../theme/useStyleSheet';

/**
 * A saturated card for a screen's main figure. Text on it uses `onBrand` and `onBrandVariant`.
 *
 * @param {import('react-native').ViewProps & { color?: string }} props `color` is a six-digit hex
 *   color, by default the brand's.
 */
export function HeroCard({ color, style, children, ...viewProps }) {
  const palette = useColorPalette();
  const styles = useStyleSheet(defineStyles);
  const backgroundColor = color ?? palette.brand;
  const boxShadow = `0 8px 16px ${backgroundColor}40`;
  return (
    <View style={[styles.card, { backgroundColor, boxShadow }, style]} {...viewProps}>
      <View style={styles.decoration}>
        <View style={[styles.circle, styles.largeCircle]} />
        <View style={[styles.circle, styles.smallCircle]} />
      </View>
      {children}
    </View>
  );
}

const defineStyles = (palette) => ({
  card: {
    paddingHorizontal: SPACING.large,
    paddingVertical: GUTTER,
    borderRadius: CORNER_RADII.card,
  },
  decoration: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderRadius: CORNER_RADII.card,
  },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: CORNER_RADII.pill,
    backgroundColor: palette.onBrand,
    opacity: 0.07,
  },
  largeCircle: { width: 200, top: -80, end: -50 },
  smallCircle: { width: 140, bottom: -108, end: 70 },
});
