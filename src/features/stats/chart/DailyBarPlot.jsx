import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { StyledText } from '../../../shared/components/labels/StyledText';
import { useAnimatedRatio } from '../../../shared/hooks/useAnimatedRatio';
import { CORNER_RADII, SPACING } from '../../../shared/theme/dimensions';
import { useColorPalette } from '../../../shared/theme/useColorPalette';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

const DEFAULT_PLOT_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;
/** The share of a column's width that its track fills. */
const TRACK_PERCENTAGE = 66;

/**
 * @typedef {object} ChartSeries
 * @property {import('../../../shared/theme/colorPalettes').ColorRole} color
 * @property {(day: object) => number} getValue
 */

/**
 * Draws one bar per series and day, on a track as high as `scaleMax` or else the highest value.
 *
 * @param {{
 *   days: { localDate: string }[],
 *   series: ChartSeries[],
 *   plotHeight?: number,
 *   scaleMax?: number,
 *   formatValue: (value: number) => string,
 * }} props
 */
export function DailyBarPlot({
  days,
  series,
  plotHeight = DEFAULT_PLOT_HEIGHT,
  scaleMax,
  formatValue,
}) {
  const palette = useColorPalette();
  const styles = useStyleSheet(defineStyles);
  const growthRatio = useAnimatedRatio(1);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: growthRatio.get() }] }));
  const topValue = scaleMax ?? Math.max(...series.flatMap(({ getValue }) => days.map(getValue)));

  function getBarStyle(value, color) {
    const height = Math.max(MIN_BAR_HEIGHT, (value / topValue) * plotHeight);
    return value > 0 && { height, backgroundColor: palette[color] };
  }

  return (
    <>
      <StyledText variant="tab" color="onSurfaceVariant" style={styles.scale}>
        {formatValue(topValue)}
      </StyledText>
      <Animated.View style={[styles.columns, { height: plotHeight }, growthStyle]}>
        {days.map((day) => (
          <View
            key={day.localDate}
            style={[styles.track, { width: `${TRACK_PERCENTAGE / days.length}%` }]}
          >
            {series.map(({ color, getValue }) => (
              <View key={color} style={[styles.bar, getBarStyle(getValue(day), color)]} />
            ))}
          </View>
        ))}
      </Animated.View>
    </>
  );
}

const defineStyles = (palette) => ({
  scale: { alignSelf: 'flex-end', marginBottom: SPACING.hairline, marginEnd: SPACING.tiny },
  columns: { flexDirection: 'row', justifyContent: 'space-around', transformOrigin: 'bottom' },
  track: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    overflow: 'hidden',
    borderRadius: CORNER_RADII.chart,
    backgroundColor: palette.surfaceContainer,
  },
  bar: {
    flex: 1,
    borderTopLeftRadius: CORNER_RADII.chart,
    borderTopRightRadius: CORNER_RADII.chart,
  },
});
