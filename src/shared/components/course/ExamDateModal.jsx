import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { previewExamShare } from '../../../core/study/plan/examDate';
import { watchQuery } from '../../../platform/database/watchQuery';
import { shiftLocalDate } from '../../../platform/time/localDate';
import { useRuntime } from '../../hooks/useRuntime';
import { AppButton } from '../buttons/AppButton';
import { DateField } from '../forms/DateField';
import { ModalSheet } from '../overlays/ModalSheet';
import { Callout } from '../states/Callout';

const DEFAULT_DAYS_UNTIL_EXAM = 14;

function ExamShareNotice({ course, examDate }) {
  const { t } = useTranslation();
  const { database } = useRuntime();
  const [share, setShare] = useState();

  useEffect(() => {
    const loadShare = (connection, now) => previewExamShare(connection, course, { examDate, now });
    return watchQuery(database, loadShare, ({ data }) => setShare(data)).stopWatching;
  }, [database, course, examDate]);

  if (!share) {
    return null;
  }
  const messageKey = `plan.exam.${share.newCount > 0 ? 'share' : 'noNewItems'}`;
  return (
    <Callout
      icon="calendar"
      title={t(`${messageKey}.title`, { count: share.dailyCount })}
      message={t(course.status === 'ready' ? `${messageKey}.message` : 'plan.exam.shareWillGrow')}
    />
  );
}

/**
 * For `showModal`, which resolves to the chosen local date, or to null if the date is removed.
 *
 * @param {{
 *   course: import('../../../core/courses/courseRepository').Course,
 *   today: string,
 *   onClose: (examDate?: string | null) => void,
 * }} props
 */
export function ExamDateModal({ course, today, onClose }) {
  const { t } = useTranslation();
  const { examDate } = course;
  const [selectedDate, setSelectedDate] = useState(
    examDate && examDate >= today ? examDate : shiftLocalDate(today, DEFAULT_DAYS_UNTIL_EXAM),
  );
  return (
    <ModalSheet title={t('plan.exam.modalTitle')} onClose={onClose}>
      <DateField
        label={t('plan.exam.dateLabel')}
        value={selectedDate}
        minDate={today}
        onChange={setSelectedDate}
      />
      <ExamShareNotice course={course} examDate={selectedDate} />
      <AppButton label={t('common.save')} onPress={() => onClose(selectedDate)} />
      {examDate !== null && (
        <AppButton label={t('plan.exam.remove')} variant="tonal" onPress={() => onClose(null)} />
      )}
    </ModalSheet>
  );
}
