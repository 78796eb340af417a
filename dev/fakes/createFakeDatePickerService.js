import { createElement } from 'react';
import { TextInput } from 'react-native';

function DateInput({ label, value, onChange }) {
  return createElement(TextInput, { 'aria-label': label, value, onChangeText: onChange });
}

/**
 * A test picks a date by changing the text of the input to a local date.
 *
 * @returns {import('../../src/platform/services/datePickerService').DatePickerService}
 */
export function createFakeDatePickerService() {
  return { DateInput };
}
