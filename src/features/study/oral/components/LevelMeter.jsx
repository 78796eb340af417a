import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useIsShortWindow } from '../../../../shared/hooks/useIsShortWindow';
import { SPACING } from '../../../../shared/theme/dimensions';
import { useColorPalette } from '../../../../shared/theme/useColorPalette';

const BAR_WIDTH = 6;

/** The relative height of a bar at full level, by its distance from the center. */
const BAR_SCALES = [1, 0.72, 0.9, 0.55, 0.8, 0.95, 0.5, 0.68, 0.4, 0.26, 0.12];
const BAR_OFFSETS = Array.from(
  { length: 2 * BAR_SCALES.length - 1 },
  (_, index) => index - BAR_SCALES.length + 1,
);

function LevelBar({ levelRatios, distance, maxHeight, backgroundColor }) {
  const heightRange = (maxHeight - BAR_WIDTH) * BAR_SCALES[distance];
  const heightStyle = useAnimatedStyle(() => ({
    height: BAR_WIDTH + heightRange * levelRatios.get()[distance],
  }));
  return <Animated.View style={[styles.bar, { backgroundColor }, heightStyle]} />;
}

/**
 * Mirrored bars that show the newest level in the center and older ones further out.
 *
 * @param {{
 *   levelRatios: import('react-native-reanimated').SharedValue<number[]>,
 *   color: import('../../../../shared/theme/colorPalettes').ColorRole,
 * }} props
 */
export function LevelMeter({ levelRatios, color }) {
  const palette = useColorPalette();
  const height = useIsShortWindow() ? 36 : 80;
  return (
    <View aria-hidden style={[styles.meter, { height }]}>
      {BAR_OFFSETS.map((offset) => (
        <LevelBar
          key={offset}
          levelRatios={levelRatios}
          distance={Math.abs(offset)}
          maxHeight={height}
          backgroundColor={palette[color]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
