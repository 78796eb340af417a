import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedRatio } from '../../hooks/useAnimatedRatio';
import { CORNER_RADII } from '../../theme/dimensions';
import { useColorPalette } from '../../theme/useColorPalette';
import { useStyleSheet } from '../../theme/useStyleSheet';

/**
 * @param {{
 *   ratio: number,
 *   label: string,
 *   color?: import('../../theme/colorPalettes').ColorRole,
 *   fillColor?: string,
 *   height?: number,
 *   style?: import('react-native').ViewStyle,
 * }} props `ratio` is from 0 to 1; `label` is for screen readers. `fillColor` is a course's color,
 *   and replaces `color`.
 */
export function LinearProgress({ ratio, label, color = 'primary', fillColor, height = 6, style }) {
  const palette = useColorPalette();
  const styles = useStyleSheet(defineStyles);
  const animatedRatio = useAnimatedRatio(ratio);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedRatio.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(ratio * 100)}
      style={[styles.track, { height }, style]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: fillColor ?? palette[color] }, widthStyle]}
      />
    </View>
  );
}

const defineStyles = (palette) => ({
  track: { overflow: 'hidden', borderRadius: CORNER_RADII.pill, backgroundColor: palette.outline },
  fill: { height: '100%', borderRadius: CORNER_RADII.pill },
});
