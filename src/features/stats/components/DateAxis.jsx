import { StyleSheet, View } from 'react-native';

import { formatLocalDate } from '../../../platform/i18n/formatters';
import { StyledText } from '../../../shared/components/labels/StyledText';

const MAX_WEEKDAY_LABEL_COUNT = 7;

/**
 * Labels every day of a week, or the first, middle and last day of a longer period.
 *
 * @param {{ localDates: string[], today: string }} props
 */
export function DateAxis({ localDates, today }) {
  const isWeek = localDates.length <= MAX_WEEKDAY_LABEL_COUNT;
  const middleIndex = Math.floor(localDates.length / 2);
  const labeledDates = isWeek
    ? localDates
    : [localDates[0], localDates[middleIndex], localDates.at(-1)];

  return (
    <View style={styles.axis}>
      {labeledDates.map((localDate) => (
        <StyledText
          key={localDate}
          variant="tab"
          color={localDate === today ? 'onPrimaryContainer' : 'onSurfaceVariant'}
          isCentered
          style={isWeek && styles.weekday}
        >
          {formatLocalDate(localDate, isWeek ? { weekday: 'short' } : undefined)}
        </StyledText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: 6, paddingBottom: 3 },
  weekday: { flex: 1 },
});
