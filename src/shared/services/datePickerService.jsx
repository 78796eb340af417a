import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { getLocalDate, getLocalDateStart } from '../domain/localDate';
import { formatLocalDate } from '../i18n/formatters';
import { useColorPalette } from '../theme/useColorPalette';

/**
 * @typedef {object} DateInputProps Dates are local dates.
 * @property {string} label
 * @property {string} value
 * @property {string} minDate
 * @property {(localDate: string) => void} onChange
 */

/** @typedef {{ DateInput: import('react').ComponentType<DateInputProps> }} DatePickerService */

const FULL_DATE_FORMAT = { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' };

function createPickerProps({ value, minDate, onChange }) {
  return {
    mode: 'date',
    value: new Date(getLocalDateStart(value)),
    minimumDate: new Date(getLocalDateStart(minDate)),
    onValueChange: (_, date) => onChange(getLocalDate(date.getTime())),
  };
}

function InlineDateInput(props) {
  const palette = useColorPalette();
  return (
    <DateTimePicker
      {...createPickerProps(props)}
      accessibilityLabel={props.label}
      display="inline"
      accentColor={palette.primary}
      style={styles.calendar}
    />
  );
}

/** Android has no inline calendar, only a dialog. */
function DialogDateInput(props) {
  return (
    <ListGroup>
      <ListRow
        icon="calendar"
        title={formatLocalDate(props.value, FULL_DATE_FORMAT)}
        subtitle={props.label}
        onPress={() => DateTimePickerAndroid.open(createPickerProps(props))}
      />
    </ListGroup>
  );
}

/** @returns {DatePickerService} */
export function createDatePickerService() {
  return { DateInput: Platform.OS === 'android' ? DialogDateInput : InlineDateInput };
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
