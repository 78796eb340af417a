import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { shiftLocalDate } from '../../../platform/time/localDate';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { DateField } from '../../../shared/components/forms/DateField';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { ModalSheet } from '../../../shared/components/overlays/ModalSheet';

const DEFAULT_DAYS_UNTIL_EXAM = 14;

/**
 * For `showModal`, which resolves to the chosen local date, or to null if the date is removed.
 *
 * @param {{ examDate: string | null, today: string, onClose: (examDate?: string | null) => void }} props
 */
export function ExamDateModal({ examDate, today, onClose }) {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(
    examDate && examDate >= today ? examDate : shiftLocalDate(today, DEFAULT_DAYS_UNTIL_EXAM),
  );
  return (
    <ModalSheet title={t('courseDetail.exam.modalTitle')} onClose={onClose}>
      <StyledText color="onSurfaceVariant">{t('courseDetail.exam.modalMessage')}</StyledText>
      <DateField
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
