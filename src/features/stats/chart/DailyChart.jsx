import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartHeader } from './ChartHeader';
import { DailyBarPlot } from './DailyBarPlot';
import { DateAxis } from './DateAxis';
import { DaySelectionLayer } from './DaySelectionLayer';
import { formatDayName } from '../../../platform/i18n/formatDayName';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { SPACING } from '../../../shared/theme/dimensions';

/**
 * What a chart's header says of a period or of one day.
 *
 * @typedef {object} ChartSummary
 * @property {string} figure
 * @property {import('./ChartLegend').LegendEntry[]} entries
 * @property {boolean} [isFigureInEntries] So that a screen reader reads the figure once.
 */

function formatDayLabel(dayName, { figure, entries, isFigureInEntries }) {
  const labels = entries.map((entry) => entry.label);
  return (isFigureInEntries ? [dayName, ...labels] : [dayName, figure, ...labels]).join(', ');
}

/** Holds the selection, so that a drag formats no text and redraws no bar. */
function SelectableChart({ dayDescriptions, children, ...headerProps }) {
  const { haptics } = useRuntime();
  const [selectedIndex, setSelectedIndex] = useState(null);

  function selectDay(dayIndex) {
    if (dayIndex !== selectedIndex) {
      haptics.playSelection();
      setSelectedIndex(dayIndex);
    }
  }

  const selection = { dayDescriptions, selectedIndex, onSelect: selectDay };
  return (
    <>
      <ChartHeader {...headerProps} selection={selection} />
      <DaySelectionLayer {...selection}>{children}</DaySelectionLayer>
    </>
  );
}

/**
 * A bar chart with one column per day. Its header shows the period, or the selected day.
 *
 * @template {{ localDate: string }} Day
 * @param {Parameters<typeof DailyBarPlot>[0] & {
 *   title: string,
 *   days: Day[],
 *   today: string,
 *   describeDays: (t: import('i18next').TFunction, days: Day[]) => ChartSummary,
 *   icon?: import('react').ReactNode,
 *   renderFigure?: (figure: string) => import('react').ReactNode,
 * }} props `describeDays` receives every day, or only the selected one.
 */
export function DailyChart({ title, days, today, describeDays, icon, renderFigure, ...plotProps }) {
  const { t } = useTranslation();
  const dayDescriptions = days.map((day) => {
    const dayName = formatDayName(day.localDate, today);
    const summary = describeDays(t, [day]);
    return { ...summary, title: dayName, accessibleLabel: formatDayLabel(dayName, summary) };
  });

  return (
    <View role="group" aria-label={title} style={styles.chart}>
      <SelectableChart
        periodDescription={{ title, ...describeDays(t, days) }}
        dayDescriptions={dayDescriptions}
        icon={icon}
        renderFigure={renderFigure}
      >
        <DailyBarPlot days={days} {...plotProps} />
        <DateAxis localDates={days.map((day) => day.localDate)} today={today} />
      </SelectableChart>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.tiny, marginBottom: -SPACING.tiny },
});
