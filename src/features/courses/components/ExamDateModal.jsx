import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../shared/components/AppButton';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { StyledText } from '../../../shared/components/StyledText';
import { shiftLocalDate } from '../../../shared/domain/localDate';
import { useRuntime } from '../../../shared/hooks/useRuntime';

const DEFAULT_DAYS_UNTIL_EXAM = 14;

/**
 * For `showModal`, which resolves to the chosen local date, or to null if the date is removed.
 *
 * @param {{ examDate: string | null, today: string, onClose: (examDate?: string | null) => void }} props
 */
export function ExamDateModal({ examDate, today, onClose }) {
  const { t } = useTranslation();
  const { DateInput } = useRuntime().datePicker;
  const [selectedDate, setSelectedDate] = useState(
    examDate && examDate >= today ? examDate : shiftLocalDate(today, DEFAULT_DAYS_UNTIL_EXAM),
  );
  return (
    <ModalSheet title={t('courseDetail.exam.modalTitle')} onClose={onClose}>
      <StyledText color="onSurfaceVariant">{t('courseDetail.exam.modalMessage')}</StyledText>
      <DateInput
        label={t('courseDetail.exam.dateLabel')}
        value={selectedDate}
        minDate={today}
        onChange={setSelectedDate}
      />
      <AppButton label={t('common.save')} onPress={() => onClose(selectedDate)} />
      {examDate !== null && (
        <AppButton
          label={t('courseDetail.exam.remove')}
          variant="tonal"
          onPress={() => onClose(null)}
        />
      )}
    </ModalSheet>
  );
}
