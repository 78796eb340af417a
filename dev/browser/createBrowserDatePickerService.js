import { createElement } from 'react';
import { useColorScheme } from 'react-native';

import { MINUTE_MS } from '../../src/platform/time/timeUnits';
import { CORNER_RADII } from '../../src/shared/theme/dimensions';
import { useColorPalette } from '../../src/shared/theme/useColorPalette';

function BrowserInput({ label, onChange, ...inputProps }) {
  const palette = useColorPalette();
  return createElement('input', {
    ...inputProps,
    'aria-label': label,
    required: true,
    onChange: ({ target }) => target.validity.valid && onChange(target),
    style: {
      padding: 14,
      border: `1px solid ${palette.inputOutline}`,
      borderRadius: CORNER_RADII.input,
      background: palette.surface,
      color: palette.onSurface,
      colorScheme: useColorScheme(),
      font: '15px Manrope-500',
    },
  });
}

function DateInput({ label, value, minDate, onChange }) {
  return createElement(BrowserInput, {
    type: 'date',
    label,
    min: minDate,
    max: '9999-12-31',
    defaultValue: value,
    onChange: (input) => onChange(input.value),
  });
}

function TimeInput({ label, value, onChange }) {
  return createElement(BrowserInput, {
    type: 'time',
    label,
    defaultValue: new Date(value * MINUTE_MS).toISOString().slice(11, 16),
    onChange: (input) => onChange(input.valueAsNumber / MINUTE_MS),
  });
}

/** @returns {import('../../src/platform/services/datePickerService').DatePickerService} */
export function createBrowserDatePickerService() {
  return { DateInput, TimeInput };
}
