import { createElement } from 'react';
import { TextInput } from 'react-native';

function DateInput({ label, value, onChange }) {
  return createElement(TextInput, { 'aria-label': label, value, onChangeText: onChange });
}

function TimeInput({ label, value, onChange }) {
  return createElement(TextInput, {
    'aria-label': label,
    value: String(value),
    onChangeText: (text) => onChange(Number(text)),
  });
}

/**
 * A test picks a date by changing the text of the input to a local date, and a time by changing it
 * to the minutes since midnight.
 *
 * @returns {import('../../src/platform/services/datePickerService').DatePickerService}
 */
export function createFakeDatePickerService() {
  return { DateInput, TimeInput };
}
