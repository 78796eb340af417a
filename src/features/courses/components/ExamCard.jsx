import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExamDateModal } from './ExamDateModal';
import { ExamForecast } from './ExamForecast';
import { updateCourse } from '../../../core/courses/courseRepository';
import { formatLocalDate } from '../../../platform/i18n/formatters';
import { countDaysBetween } from '../../../platform/time/localDate';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';

const EXAM_DATE_FORMAT = { weekday: 'long', month: 'long', day: 'numeric' };

function describeExam(t, examDate, today) {
  if (examDate === null) {
    return { title: t('courseDetail.exam.add'), subtitle: t('courseDetail.exam.addHint') };
  }
  const count = countDaysBetween(today, examDate);
  const titleKey = count < 0 ? 'past' : (['today', 'tomorrow'][count] ?? 'inDays');
  return {
    title: t(`courseDetail.exam.${titleKey}`, { count }),
    subtitle: formatLocalDate(examDate, EXAM_DATE_FORMAT),
  };
}

/**
 * The optional exam date, with its forecast.
 *
 * @param {{ detail: import('../../../core/courses/loadCourseDetail').CourseDetail }} props
 */
export function ExamCard({ detail: { course, counts, today, examSchedule } }) {
  const { t } = useTranslation();
  const { database } = useRuntime();
  const { showModal } = useOverlays();

  const [editExamDate] = useAsyncAction(async () => {
    const examDate = await showModal(ExamDateModal, { examDate: course.examDate, today });
    if (examDate !== undefined) {
      await database.runTransaction((connection) =>
        updateCourse(connection, course.id, { examDate }),
      );
    }
  });

  return (
    <SurfaceCard style={styles.card}>
      <ListRow
        icon="calendar"
        {...describeExam(t, course.examDate, today)}
        onPress={editExamDate}
      />
      {examSchedule && counts.itemCount > 0 && (
        <ExamForecast schedule={examSchedule} itemCount={counts.itemCount} />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
});
