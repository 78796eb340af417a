import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../hooks/useRuntime';
import { AppButton } from '../buttons/AppButton';
import { ModalSheet } from '../overlays/ModalSheet';

/**
 * A time picker for `showModal`. Values are minutes since midnight.
 *
 * @param {{ title: string, value: number, onClose: (dayMinute?: number) => void }} props
 */
export function TimePickerModal({ title, value, onClose }) {
  const { t } = useTranslation();
  const { TimeInput } = useRuntime().datePicker;
  const [dayMinute, setDayMinute] = useState(value);
  return (
    <ModalSheet title={title} onClose={onClose} isScrollable={false}>
      <TimeInput label={title} value={dayMinute} onChange={setDayMinute} />
      <AppButton label={t('common.done')} onPress={() => onClose(dayMinute)} />
    </ModalSheet>
  );
}
