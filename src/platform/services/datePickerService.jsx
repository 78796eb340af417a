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

/**
 * @typedef {object} DatePickerService Times are minutes since midnight.
 * @property {import('react').ComponentType<DateInputProps>} DateInput
 * @property {import('react').ComponentType<{
 *   label: string,
 *   value: number,
 *   onChange: (dayMinute: number) => void,
 * }>} [TimeInput] Absent where the system has only a dialog.
 * @property {(dayMinute: number) => Promise<number | undefined>} [openTimeDialog] Present there.
 */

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
      style={styles.picker}
    />
  );
}

/** Android has no inline calendar, only a dialog. */
function DialogDateInput(props) {
  return props.renderDialogButton(() => DateTimePickerAndroid.open(createPickerProps(props)));
}

function createTimePickerProps(dayMinute, onChange) {
  return {
    mode: 'time',
    // On a fixed date, because the day of a clock change lacks some times.
    value: new Date(2027, 0, 15, 0, dayMinute),
    onValueChange: (_, date) => onChange(date.getHours() * 60 + date.getMinutes()),
  };
}

function InlineTimeInput({ label, value, onChange }) {
  return (
    <DateTimePicker
      {...createTimePickerProps(value, onChange)}
      accessibilityLabel={label}
      display="spinner"
      style={styles.picker}
    />
  );
}

function openTimeDialog(dayMinute) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...createTimePickerProps(dayMinute, resolve),
      onDismiss: () => resolve(undefined),
    });
  });
}

/** @returns {DatePickerService} */
export function createDatePickerService() {
  return Platform.OS === 'android'
    ? { DateInput: DialogDateInput, openTimeDialog }
    : { DateInput: InlineDateInput, TimeInput: InlineTimeInput };
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
