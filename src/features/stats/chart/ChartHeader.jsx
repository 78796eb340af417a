import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartLegend } from './ChartLegend';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { StepButton } from '../../../shared/components/buttons/StepButton';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { SPACING } from '../../../shared/theme/dimensions';

const renderHeadingFigure = (figure) => <StyledText variant="heading">{figure}</StyledText>;

function DescriptionText({ description: { title, figure, entries }, renderFigure }) {
  return (
    <>
      <StyledText role="heading" variant="overline" color="onSurfaceVariant">
        {title}
      </StyledText>
      {renderFigure(figure)}
      <ChartLegend entries={entries} />
    </>
  );
}

function SelectedDay({ selection: { dayDescriptions, selectedIndex, onSelect }, renderFigure }) {
  const { t } = useTranslation();
  const description = dayDescriptions[selectedIndex];
  useAnnouncement(description.accessibleLabel);

  return (
    <>
      <PressableScale
        aria-label={t('stats.chart.clearSelection')}
        onPress={() => onSelect(null)}
        style={styles.textColumn}
      >
        <DescriptionText description={description} renderFigure={renderFigure} />
      </PressableScale>
      <View style={styles.buttons}>
        <StepButton
          icon="chevron-back"
          label={t('stats.chart.previousDay')}
          disabled={selectedIndex === 0}
          onPress={() => onSelect(selectedIndex - 1)}
        />
        <StepButton
          icon="chevron-forward"
          label={t('stats.chart.nextDay')}
          disabled={selectedIndex === dayDescriptions.length - 1}
          onPress={() => onSelect(selectedIndex + 1)}
        />
      </View>
    </>
  );
}

/**
 * The figures of the period, or those of the selected day with full-size buttons that correct an
 * imprecise tap.
 *
 * @param {{
 *   periodDescription: import('./DailyChart').ChartSummary & { title: string },
 *   selection: import('./DaySelectionLayer').DaySelection,
 *   icon?: import('react').ReactNode,
 *   renderFigure?: (figure: string) => import('react').ReactNode,
 * }} props
 */
export function ChartHeader({
  periodDescription,
  selection,
  icon,
  renderFigure = renderHeadingFigure,
}) {
  return (
    <View style={styles.header}>
      {selection.selectedIndex === null ? (
        <>
          <View style={styles.textColumn}>
            <DescriptionText description={periodDescription} renderFigure={renderFigure} />
          </View>
          {icon}
        </>
      ) : (
        <SelectedDay selection={selection} renderFigure={renderFigure} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.tiny },
  textColumn: { flex: 1 },
  buttons: { flexDirection: 'row', marginEnd: -SPACING.tiny },
});
