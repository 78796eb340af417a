import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StyledText } from '../../../shared/components/labels/StyledText';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { GAP, MIN_TOUCH_TARGET } from '../../../shared/theme/dimensions';
import { formatDayName } from '../formatDayName';
import { ChartLegend } from './ChartLegend';
import { DailyBarPlot } from './DailyBarPlot';
import { DateAxis } from './DateAxis';
import { DaySelectionLayer } from './DaySelectionLayer';
import { SelectedDayBar } from './SelectedDayBar';

/**
 * A bar chart with one column per day. Its header shows the period, or the selected day.
 *
 * @template {{ localDate: string }} Day
 * @param {{
 *   title: string,
 *   days: Day[],
 *   today: string,
 *   series: import('./DailyBarPlot').ChartSeries[],
 *   plotHeight?: number,
 *   scaleMax?: number,
 *   formatValue: (value: number) => string,
 *   describeDays: (t: import('i18next').TFunction, days: Day[]) => import('./ChartLegend').LegendEntry[],
 * }} props `describeDays` receives every day, or only the selected one.
 */
export function DailyChartCard({ title, days, today, describeDays, ...plotProps }) {
  const { t } = useTranslation();
  const dayDescriptions = days.map((day) => {
    const dayName = formatDayName(day.localDate, today);
    const entries = describeDays(t, [day]);
    const accessibleLabel = [dayName, ...entries.map((entry) => entry.label)].join(', ');
    return { dayName, entries, accessibleLabel };
  });
  const periodHeader = (
    <View style={styles.periodHeader}>
      <StyledText role="heading" variant="label">
        {title}
      </StyledText>
      <ChartLegend entries={describeDays(t, days)} />
    </View>
  );

  return (
    <SurfaceCard role="group" aria-label={title} style={styles.card}>
      <SelectableChart periodHeader={periodHeader} dayDescriptions={dayDescriptions}>
        <DailyBarPlot days={days} {...plotProps} />
        <DateAxis localDates={days.map((day) => day.localDate)} today={today} />
      </SelectableChart>
    </SurfaceCard>
  );
}

/** Holds the selection, so that a drag formats no text and redraws no bar. */
function SelectableChart({ periodHeader, dayDescriptions, children }) {
  const { haptics } = useRuntime();
  const [selectedIndex, setSelectedIndex] = useState(null);

  function selectDay(dayIndex) {
    if (dayIndex !== selectedIndex) {
      haptics.playSelection();
      setSelectedIndex(dayIndex);
    }
  }

  const selectionProps = { dayDescriptions, selectedIndex, onSelect: selectDay };
  return (
    <>
      {selectedIndex === null ? periodHeader : <SelectedDayBar {...selectionProps} />}
      <DaySelectionLayer {...selectionProps}>{children}</DaySelectionLayer>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 6, paddingBottom: 10 },
  periodHeader: {
    minHeight: MIN_TOUCH_TARGET + 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    paddingVertical: 8,
  },
});
