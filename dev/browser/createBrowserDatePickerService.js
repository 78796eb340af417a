import { createElement } from 'react';
import { useColorScheme } from 'react-native';

import { CORNER_RADII } from '../../src/shared/theme/dimensions';
import { useColorPalette } from '../../src/shared/theme/useColorPalette';

function DateInput({ label, value, minDate, onChange }) {
  const palette = useColorPalette();
  return createElement('input', {
    type: 'date',
    'aria-label': label,
    required: true,
    min: minDate,
    max: '9999-12-31',
    defaultValue: value,
    onChange: ({ target }) => target.validity.valid && onChange(target.value),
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

/** @returns {import('../../src/platform/services/datePickerService').DatePickerService} */
export function createBrowserDatePickerService() {
  return { DateInput };
}
