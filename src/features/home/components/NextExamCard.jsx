import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { describeExamDate, describeExamStatus } from '../../../core/study/plan/planMessages';
import { CourseBadge } from '../../../shared/components/course/CourseBadge';
import { Icon } from '../../../shared/components/labels/Icon';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { LinearProgress } from '../../../shared/components/progress/LinearProgress';
import { GAP, SPACING } from '../../../shared/theme/dimensions';
import { useCourseColors } from '../../../shared/theme/useCourseColors';

/**
 * The nearest exam: when it is, whether the plan is on track, and readiness.
 *
 * @param {{
 *   exam: import('../../../core/study/plan/loadExams').Exam,
 *   course: import('../../../core/courses/courseRepository').Course,
 * }} props
 */
export function NextExamCard({ exam, course }) {
  const navigation = useNavigation();
  const { mastered: fillColor } = useCourseColors(course);
  const statusText = describeExamStatus(exam);
  const dateText = describeExamDate(exam);
  return (
    <SurfaceCard
      aria-label={[course.title, dateText, statusText].join(', ')}
      onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
    >
      <View style={styles.row}>
        <CourseBadge course={course} />
        <View style={styles.textColumn}>
          <StyledText variant="caption" color="onSurfaceVariant">
            {course.title}
          </StyledText>
          <StyledText variant="label">{dateText}</StyledText>
        </View>
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      </View>
      <View style={styles.readiness}>
        <LinearProgress
          ratio={exam.readinessRatio}
          label={statusText}
          fillColor={fillColor}
          height={8}
        />
        <StyledText
          variant="caption"
          color={exam.status === 'onTrack' ? 'onSurfaceVariant' : 'warning'}
        >
          {statusText}
        </StyledText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  textColumn: { flex: 1 },
  readiness: { gap: SPACING.compact },
});
