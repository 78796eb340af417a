import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeMasteryRatio, countLearningItems } from '../../../core/courses/mastery';
import { formatPercentage } from '../../../platform/i18n/formatters';
import { joinDetails } from '../../../platform/i18n/joinDetails';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { CourseBadge } from '../../../shared/components/course/CourseBadge';
import { describeStages } from '../../../shared/components/course/describeStages';
import { StageProgressBar } from '../../../shared/components/course/StageProgressBar';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { GAP, SPACING } from '../../../shared/theme/dimensions';
import { useCourseColors } from '../../../shared/theme/useCourseColors';

function describeCounts(t, counts) {
  const learningCount = countLearningItems(counts);
  return joinDetails([
    counts.masteredCount > 0 && t('stats.mastery.mastered', { count: counts.masteredCount }),
    learningCount > 0 && t('courseList.learningCount', { count: learningCount }),
    counts.newCount > 0 && t('courseList.newCount', { count: counts.newCount }),
  ]);
}

/**
 * A course's items by learning stage, with a percentage from the first mastered item. A press
 * opens the course.
 *
 * @param {import('../../../core/stats/loadStatsDetails').CourseMastery} props
 */
export function MasteryRow({ course, counts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mastered: color } = useCourseColors(course);

  return (
    <PressableScale
      aria-label={`${course.title}, ${describeStages(counts)}`}
      onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
      style={styles.row}
    >
      <CourseBadge course={course} size={40} />
      <View style={styles.textColumn}>
        <View style={styles.titleRow}>
          <StyledText variant="bodyStrong" language={course.language} style={styles.title}>
            {course.title}
          </StyledText>
          {counts.masteredCount > 0 && (
            <StyledText variant="label" style={{ color }}>
              {formatPercentage(computeMasteryRatio(counts))}
            </StyledText>
          )}
        </View>
        <StageProgressBar course={course} counts={counts} height={6} />
        <StyledText variant="caption" color="onSurfaceVariant">
          {describeCounts(t, counts)}
        </StyledText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: GAP },
  textColumn: { flex: 1, gap: SPACING.tiny },
  titleRow: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.small },
  title: { flexShrink: 1 },
});
