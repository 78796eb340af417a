import { useWindowDimensions, View } from 'react-native';

import { formatWeekday } from '../../../platform/i18n/formatters';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { CORNER_RADII, MIN_TOUCH_TARGET, SPACING } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

const MAX_LABEL_SCALE = 1.4;
/** In a narrower window, seven buttons in one row would be under `MIN_TOUCH_TARGET` wide. */
const MIN_SINGLE_ROW_WINDOW_WIDTH = 370;

/**
 * @param {{ label: string, weekdays: number[], onChange: (weekdays: number[]) => void }} props
 *   Weekdays count from 0 for Sunday.
 */
export function WeekdayPicker({ label, weekdays, onChange }) {
  const { getLocalePreferences, haptics } = useRuntime();
  const styles = useStyleSheet(defineStyles);
  const hasTwoRows = useWindowDimensions().width < MIN_SINGLE_ROW_WINDOW_WIDTH;
  const { firstWeekday } = getLocalePreferences();
  const orderedWeekdays = Array.from({ length: 7 }, (_, dayIndex) => (firstWeekday + dayIndex) % 7);

  function toggleWeekday(weekday) {
    haptics.playSelection();
    onChange(
      weekdays.includes(weekday)
        ? weekdays.filter((value) => value !== weekday)
        : [...weekdays, weekday].sort(),
    );
  }

  return (
    <SurfaceCard>
      <StyledText variant="labelSmall">{label}</StyledText>
      <View role="group" aria-label={label} style={styles.row}>
        {orderedWeekdays.map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <PressableScale
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatWeekday(weekday, 'long')}
              onPress={() => toggleWeekday(weekday)}
              style={[styles.touchTarget, hasTwoRows && styles.wideTouchTarget]}
            >
              <View
                style={[
                  styles.day,
                  hasTwoRows ? styles.pill : styles.circle,
                  isSelected && styles.selectedDay,
                ]}
              >
                <StyledText
                  variant={hasTwoRows ? 'labelSmall' : 'label'}
                  numberOfLines={1}
                  color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}
                >
                  {formatWeekday(weekday, hasTwoRows ? 'short' : 'narrow')}
                </StyledText>
              </View>
            </PressableScale>
          );
        })}
      </View>
    </SurfaceCard>
  );
}

const defineStyles = (palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -SPACING.small,
  },
  touchTarget: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    padding: SPACING.hairline,
  },
  wideTouchTarget: { flexGrow: 0, flexBasis: '25%' },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.pill,
    backgroundColor: palette.surfaceContainer,
  },
  circle: { aspectRatio: 1 },
  pill: { minHeight: MIN_TOUCH_TARGET },
  selectedDay: { backgroundColor: palette.primary },
});
