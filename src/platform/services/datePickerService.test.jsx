import { fireEvent, render, screen } from '@testing-library/react-native';

import { createDatePickerService } from './datePickerService';

test('reports the native selection as a local date', () => {
  const { DateInput } = createDatePickerService();
  const onChange = jest.fn();
  render(<DateInput label="Date" value="2027-03-10" minDate="2027-03-10" onChange={onChange} />);

  fireEvent(screen.getByLabelText('Date'), 'change', {
    nativeEvent: { timestamp: new Date(2027, 2, 31, 23, 30).getTime() },
  });

  expect(onChange).toHaveBeenCalledWith('2027-03-31');
});
