import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { StyledText } from '../../../shared/components/labels/StyledText';
import { useAnimatedRatio } from '../../../shared/hooks/useAnimatedRatio';
import { useColorPalette } from '../../../shared/theme/useColorPalette';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

const DEFAULT_PLOT_HEIGHT = 56;
const MIN_BAR_HEIGHT = 3;
/** The share of a column's width that its bars fill. */
const BAR_GROUP_PERCENTAGE = 72;

/**
 * @typedef {object} ChartSeries
 * @property {import('../../../shared/theme/colorPalettes').ColorRole} color
 * @property {(day: object) => number} getValue
 */

/**
 * Draws one bar per series and day, under a gridline at `scaleMax` or else the highest value.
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
  const { t } = useTranslation();
  const palette = useColorPalette();
  const styles = useStyleSheet(defineStyles);
  const growthRatio = useAnimatedRatio(1);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: growthRatio.get() }] }));
  const maxValue = Math.max(...series.flatMap(({ getValue }) => days.map(getValue)));
  const gridlineValue = scaleMax ?? maxValue;

  function getBarStyle(value, color) {
    return {
      width: `${BAR_GROUP_PERCENTAGE / series.length}%`,
      height: value > 0 ? (value / gridlineValue) * plotHeight : 0,
      backgroundColor: palette[value > 0 ? color : 'outline'],
    };
  }

  return (
    <>
      {maxValue > 0 ? (
        <View style={styles.scale}>
          <StyledText variant="tab" color="onSurfaceVariant">
            {formatValue(gridlineValue)}
          </StyledText>
        </View>
      ) : (
        <StyledText
          variant="caption"
          color="onSurfaceVariant"
          isCentered
          style={[styles.emptyMessage, { top: plotHeight / 4 }]}
        >
          {t('stats.chart.noValues')}
        </StyledText>
      )}
      <Animated.View style={[styles.columns, { height: plotHeight }, growthStyle]}>
        {days.map((day) => (
          <View key={day.localDate} style={styles.column}>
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
  scale: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: palette.outline },
  emptyMessage: { position: 'absolute', width: '100%' },
  columns: { flexDirection: 'row', transformOrigin: 'bottom' },
  column: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  bar: { minHeight: MIN_BAR_HEIGHT, marginHorizontal: '2%', borderRadius: 6 },
});
