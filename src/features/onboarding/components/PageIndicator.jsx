import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, interpolateColor, useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedRatio } from '../../../shared/hooks/useAnimatedRatio';
import { CORNER_RADII, GAP, SPACING } from '../../../shared/theme/dimensions';
import { useColorPalette } from '../../../shared/theme/useColorPalette';

const DOT_SIZE = 8;
const ACTIVE_DOT_WIDTH = 24;

function PageDot({ isActive }) {
  const { primary, primaryMuted } = useColorPalette();
  const activeRatio = useAnimatedRatio(isActive ? 1 : 0);
  const animatedStyle = useAnimatedStyle(() => ({
    width: interpolate(activeRatio.get(), [0, 1], [DOT_SIZE, ACTIVE_DOT_WIDTH]),
    backgroundColor: interpolateColor(activeRatio.get(), [0, 1], [primaryMuted, primary]),
  }));
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

/**
 * Decorative: each page states its own number.
 *
 * @param {{ pageIndex: number, pageCount: number }} props
 */
export function PageIndicator({ pageIndex, pageCount }) {
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: pageCount }, (_, dotIndex) => (
        <PageDot key={dotIndex} isActive={dotIndex === pageIndex} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.small, marginBottom: GAP },
  dot: { height: DOT_SIZE, borderRadius: CORNER_RADII.pill },
});
