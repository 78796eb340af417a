import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { getLocalDate, getLocalDateStart } from '../time/localDate';

/**
 * @typedef {object} DateInputProps Dates are local dates.
 * @property {string} label
 * @property {string} value
 * @property {string} minDate
 * @property {(localDate: string) => void} onChange
 * @property {string} accentColor
 * @property {(openDialog: () => void) => import('react').ReactNode} renderDialogButton
 */

/** @typedef {{ DateInput: import('react').ComponentType<DateInputProps> }} DatePickerService */

function createPickerProps({ value, minDate, onChange }) {
  return {
    mode: 'date',
    value: new Date(getLocalDateStart(value)),
    minimumDate: new Date(getLocalDateStart(minDate)),
    onValueChange: (_, date) => onChange(getLocalDate(date.getTime())),
  };
}

function InlineDateInput(props) {
  return (
    <DateTimePicker
      {...createPickerProps(props)}
      accessibilityLabel={props.label}
      display="inline"
      accentColor={props.accentColor}
      style={styles.calendar}
    />
  );
}

/** Android has no inline calendar, only a dialog. */
function DialogDateInput(props) {
  return props.renderDialogButton(() => DateTimePickerAndroid.open(createPickerProps(props)));
}

/** @returns {DatePickerService} */
export function createDatePickerService() {
  return { DateInput: Platform.OS === 'android' ? DialogDateInput : InlineDateInput };
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
