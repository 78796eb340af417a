import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CourseMasteryRow } from './CourseMasteryRow';
import { MASTERED_INTERVAL_DAYS } from '../../../core/courses/mastery';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { CARD_PADDING } from '../../../shared/theme/dimensions';

const COLLAPSED_COURSE_COUNT = 5;

/** @param {{ courses: import('../../../core/stats/loadStatsSummary').StatsSummary['courses'] }} props */
export function CourseMasteryCard({ courses }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCourses = isExpanded ? courses : courses.slice(0, COLLAPSED_COURSE_COUNT);

  return (
    <SurfaceCard role="group" aria-label={t('stats.mastery.title')} style={styles.card}>
      <View>
        <StyledText role="heading" variant="label">
          {t('stats.mastery.title')}
        </StyledText>
        <StyledText variant="caption" color="onSurfaceVariant">
          {t('stats.mastery.explanation', { dayCount: MASTERED_INTERVAL_DAYS })}
        </StyledText>
      </View>
      {visibleCourses.map((course) => (
        <CourseMasteryRow key={course.courseId} course={course} />
      ))}
      {visibleCourses.length < courses.length && (
        <AppButton
          variant="tonal"
          isCompact
          label={t('stats.mastery.showAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: CARD_PADDING },
});
