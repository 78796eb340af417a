import { StyleSheet, View } from 'react-native';

import { formatLocalDate } from '../../../platform/i18n/formatters';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { SPACING } from '../../../shared/theme/dimensions';

const MAX_WEEKDAY_LABEL_COUNT = 7;
/** Longer names, such as the Arabic ones, would touch each other. */
const MAX_WEEKDAY_NAME_LENGTH = 4;

function selectWeekdayFormat(localDates) {
  const names = localDates.map((localDate) => formatLocalDate(localDate, { weekday: 'short' }));
  return {
    weekday: names.every((name) => name.length <= MAX_WEEKDAY_NAME_LENGTH) ? 'short' : 'narrow',
  };
}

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
  const dateFormat = isWeek ? selectWeekdayFormat(localDates) : undefined;

  return (
    <View style={styles.axis}>
      {labeledDates.map((localDate) => (
        <StyledText
          key={localDate}
          variant="tab"
          color={localDate === today ? 'onSurface' : 'onSurfaceVariant'}
          isCentered
          style={isWeek && styles.weekday}
        >
          {formatLocalDate(localDate, dateFormat)}
        </StyledText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: SPACING.compact,
    paddingBottom: SPACING.tiny,
  },
  weekday: { flex: 1 },
});
