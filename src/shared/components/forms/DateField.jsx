import { formatLocalDate } from '../../../platform/i18n/formatters';
import { useRuntime } from '../../hooks/useRuntime';
import { useColorPalette } from '../../theme/useColorPalette';
import { ListGroup } from '../layout/ListGroup';
import { ListRow } from '../layout/ListRow';

const FULL_DATE_FORMAT = { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' };

/**
 * The system's date picker, in the app's colors.
 *
 * @param {Pick<import('../../../platform/services/datePickerService').DateInputProps,
 *   'label' | 'value' | 'minDate' | 'onChange'>} props
 */
export function DateField(props) {
  const { DateInput } = useRuntime().datePicker;
  const palette = useColorPalette();
  return (
    <DateInput
      {...props}
      accentColor={palette.primary}
      renderDialogButton={(openDialog) => (
        <ListGroup>
          <ListRow
            icon="calendar"
            title={formatLocalDate(props.value, FULL_DATE_FORMAT)}
            subtitle={props.label}
            onPress={openDialog}
          />
        </ListGroup>
      )}
    />
  );
}
