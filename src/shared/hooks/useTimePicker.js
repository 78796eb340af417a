import { useOverlays } from './useOverlays';
import { useRuntime } from './useRuntime';
import { TimePickerModal } from '../components/forms/TimePickerModal';

/**
 * @returns {(options: { title: string, value: number }) => Promise<number | undefined>} Shows the
 *   system's time picker. Values are minutes since midnight; a dismissal resolves to undefined.
 */
export function useTimePicker() {
  const { openTimeDialog } = useRuntime().datePicker;
  const { showModal } = useOverlays();
  return (options) => openTimeDialog?.(options.value) ?? showModal(TimePickerModal, options);
}
