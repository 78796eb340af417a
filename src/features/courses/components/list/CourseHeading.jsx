import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../../../platform/i18n/joinDetails';
import { CourseBadge } from '../../../../shared/components/course/CourseBadge';
import { StyledText } from '../../../../shared/components/labels/StyledText';
import { TonePill } from '../../../../shared/components/labels/TonePill';
import { useIsNarrowWindow } from '../../../../shared/hooks/useIsNarrowWindow';
import { GAP, SPACING } from '../../../../shared/theme/dimensions';

function describeCourse(t, { course, counts, daysUntilExam }) {
  const itemCount =
    counts.itemCount > 0
      ? t('common.itemCount', { count: counts.itemCount })
      : t('courseList.noItems');
  if (daysUntilExam !== null) {
    const examKey = ['today', 'tomorrow'][daysUntilExam] ?? 'inDays';
    return joinDetails([itemCount, t(`courseList.exam.${examKey}`, { count: daysUntilExam })]);
  }
  return joinDetails([
    itemCount,
    course.sourceCount > 1 && t('courseList.sourceCount', { count: course.sourceCount }),
    Boolean(course.hasBothDirections) && t('courseList.bothDirections'),
  ]);
}

function DueCountBadge({ course, dueCount }) {
  const { t } = useTranslation();
  if (course.isPaused) {
    return <TonePill tone="neutral" icon="pause" label={t('courseList.paused')} />;
  }
  return dueCount > 0 ? <TonePill label={t('courseList.dueCount', { count: dueCount })} /> : null;
}

/**
 * The top of a course's card. The title is never cut, and in a narrow window takes the whole line.
 *
 * @param {{ entry: import('../../../../core/courses/loadCourseList').CourseListEntry }} props
 */
export function CourseHeading({ entry }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const { course } = entry;
  const pill = <DueCountBadge course={course} dueCount={entry.dueCount} />;
  return (
    <View style={styles.heading}>
      <CourseBadge course={course} />
      <View style={styles.textColumn}>
        <StyledText variant="label" language={course.language} style={styles.title}>
          {course.title}
        </StyledText>
        <View style={styles.subtitleRow}>
          <StyledText variant="caption" color="onSurfaceVariant" style={styles.subtitle}>
            {describeCourse(t, entry)}
          </StyledText>
          {isNarrow && pill}
        </View>
      </View>
      {!isNarrow && pill}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  textColumn: { flex: 1, alignItems: 'flex-start' },
  title: { maxWidth: '100%' },
  subtitleRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    rowGap: SPACING.tiny,
  },
  subtitle: { flexShrink: 1 },
});
