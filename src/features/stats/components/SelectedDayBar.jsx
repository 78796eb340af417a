import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChartLegend } from './ChartLegend';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { Icon } from '../../../shared/components/labels/Icon';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { CORNER_RADII, MIN_TOUCH_TARGET } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

function AdjacentDayButton({ icon, label, disabled, onPress }) {
  const styles = useStyleSheet(defineStyles);
  return (
    <PressableScale aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={disabled ? 'primaryMuted' : 'onPrimaryContainer'} />
    </PressableScale>
  );
}

/**
 * The values of the selected day, between full-size buttons that correct an imprecise tap.
 *
 * @param {import('./DaySelectionLayer').DaySelection} props
 */
export function SelectedDayBar({ dayDescriptions, selectedIndex, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const { dayName, entries, accessibleLabel } = dayDescriptions[selectedIndex];
  useAnnouncement(accessibleLabel);

  return (
    <View style={styles.bar}>
      <AdjacentDayButton
        icon="chevron-back"
        label={t('stats.chart.previousDay')}
        disabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <PressableScale
        aria-label={t('stats.chart.clearSelection')}
        onPress={() => onSelect(null)}
        style={styles.values}
      >
        <StyledText variant="labelSmall" color="onPrimaryContainer" isCentered>
          {dayName}
        </StyledText>
        <ChartLegend entries={entries} isCentered />
      </PressableScale>
      <AdjacentDayButton
        icon="chevron-forward"
        label={t('stats.chart.nextDay')}
        disabled={selectedIndex === dayDescriptions.length - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </View>
  );
}

const defineStyles = (palette) => ({
  bar: {
    flexDirection: 'row',
    marginHorizontal: -10,
    marginBottom: 4,
    borderRadius: CORNER_RADII.input,
    backgroundColor: palette.primaryContainer,
  },
  button: {
    width: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  values: { flex: 1, justifyContent: 'center', paddingVertical: 2 },
});
