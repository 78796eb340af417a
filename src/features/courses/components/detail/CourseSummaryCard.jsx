import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ITEM_TYPES } from '../../../../core/courses/itemValidation';
import { computeMasteryRatio, countLearningItems } from '../../../../core/courses/mastery';
import { describeExamStatus } from '../../../../core/study/plan/planMessages';
import {
  formatDecimal,
  formatLocalDate,
  formatPercentage,
} from '../../../../platform/i18n/formatters';
import { joinDetails } from '../../../../platform/i18n/joinDetails';
import { PressableScale } from '../../../../shared/components/buttons/PressableScale';
import { StageProgressBar } from '../../../../shared/components/course/StageProgressBar';
import { Icon } from '../../../../shared/components/labels/Icon';
import { StyledText } from '../../../../shared/components/labels/StyledText';
import { HeroCard } from '../../../../shared/components/layout/HeroCard';
import { useExamEditor } from '../../../../shared/hooks/useExamEditor';
import { useIsNarrowWindow } from '../../../../shared/hooks/useIsNarrowWindow';
import { ON_COURSE_FILL } from '../../../../shared/theme/courseColors';
import { CORNER_RADII, GAP, MIN_TOUCH_TARGET, SPACING } from '../../../../shared/theme/dimensions';
import { useCourseColors } from '../../../../shared/theme/useCourseColors';
import { ImportCelebration } from '../status/ImportCelebration';

function ExamPill({ course, today }) {
  const { t } = useTranslation();
  const editExamDate = useExamEditor(course);
  const label =
    course.examDate !== null && course.examDate >= today
      ? t('courseDetail.examPill.date', { date: formatLocalDate(course.examDate) })
      : t('courseDetail.examPill.add');
  return (
    <PressableScale aria-label={label} onPress={editExamDate} style={styles.examButton}>
      <View style={styles.examPill}>
        <Icon name="calendar" size={14} color="onBrand" />
        <StyledText variant="pill" color="onBrand" style={styles.shrinkingText}>
          {label}
        </StyledText>
      </View>
    </PressableScale>
  );
}

/** The figure is that of the furthest stage with an item, so that it is never 0. */
function describeMainFigure(t, counts) {
  if (counts.masteredCount > 0) {
    return {
      value: formatPercentage(computeMasteryRatio(counts)),
      label: t('courseDetail.mastered'),
    };
  }
  const learningCount = countLearningItems(counts);
  return learningCount > 0
    ? { value: formatDecimal(learningCount), label: t('courseDetail.learning') }
    : { value: formatDecimal(counts.newCount), label: t('courseDetail.toLearn') };
}

/**
 * The course's progress, its exam and its item counts by type, on its color.
 *
 * @param {{
 *   detail: import('../../../../core/courses/loadCourseDetail').CourseDetail,
 *   showsTitle: boolean,
 * }} props
 */
export function CourseSummaryCard({ detail: { course, counts, plan, today }, showsTitle }) {
  const { t } = useTranslation();
  const titleVariant = useIsNarrowWindow() ? 'label' : 'heading';
  const { fill } = useCourseColors(course);
  const hasItems = counts.itemCount > 0;
  const figure = describeMainFigure(t, counts);
  const statusText = joinDetails([
    counts.masteredCount === 0 && t('courseList.mastered', { percentage: formatPercentage(0) }),
    plan.nextExam && !course.isPaused && describeExamStatus(plan.nextExam),
  ]);
  const typeCounts = ITEM_TYPES.map((type) => {
    const count = counts[`${type}Count`];
    return count > 0 && t(`courseDetail.typeCount.${type}`, { count });
  });

  return (
    <HeroCard color={fill} style={styles.card}>
      {showsTitle && (
        <StyledText
          role="heading"
          variant={titleVariant}
          color="onBrand"
          language={course.language}
        >
          {course.title}
        </StyledText>
      )}
      <View style={styles.figureRow}>
        <View accessible style={styles.figure}>
          {hasItems && (
            <StyledText variant="figureSmall" color="onBrand">
              {figure.value}
            </StyledText>
          )}
          <StyledText variant="label" color="onBrand" style={styles.shrinkingText}>
            {hasItems ? figure.label : t('courseList.noItems')}
          </StyledText>
        </View>
        <ExamPill course={course} today={today} />
      </View>
      {hasItems && (
        <>
          <StageProgressBar course={course} counts={counts} isOnFill />
          <StyledText variant="caption" color="onBrand">
            {joinDetails(typeCounts)}
          </StyledText>
          {statusText ? (
            <StyledText variant="labelSmall" color="onBrand">
              {statusText}
            </StyledText>
          ) : null}
        </>
      )}
      <ImportCelebration status={course.status} sourceCount={course.sourceCount} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
  figureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  figure: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.compact,
  },
  shrinkingText: { flexShrink: 1 },
  examButton: { maxWidth: '100%', minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  examPill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.compact,
    paddingHorizontal: GAP,
    paddingVertical: SPACING.compact,
    borderRadius: CORNER_RADII.button,
    backgroundColor: ON_COURSE_FILL.shade,
  },
});
