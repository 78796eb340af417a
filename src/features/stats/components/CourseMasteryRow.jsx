import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ChartLegend } from './ChartLegend';
import { computeMasteryRatio } from '../../../core/courses/mastery';
import { formatPercentage } from '../../../platform/i18n/formatters';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { useAnimatedRatio } from '../../../shared/hooks/useAnimatedRatio';
import { CORNER_RADII, GAP } from '../../../shared/theme/dimensions';
import { useColorPalette } from '../../../shared/theme/useColorPalette';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

const STAGE_COLORS = { mastered: 'success', learning: 'accent', new: 'outline' };

function StageSegment({ ratio, color }) {
  const palette = useColorPalette();
  const animatedRatio = useAnimatedRatio(ratio);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedRatio.get() * 100}%` }));
  return <Animated.View style={[{ backgroundColor: palette[color] }, widthStyle]} />;
}

/**
 * A course's items by learning stage. A press opens the course.
 *
 * @param {{ course: import('../../../core/courses/courseProgressRepository').CourseProgress }} props
 */
export function CourseMasteryRow({ course }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyleSheet(defineStyles);
  const { courseId, title, language, itemCount, newCount, masteredCount } = course;
  const learningCount = itemCount - newCount - masteredCount;
  const masteryRatio = computeMasteryRatio(course);
  const percentage = formatPercentage(masteryRatio);
  const stageCounts = { mastered: masteredCount, learning: learningCount, new: newCount };
  const legendEntries = Object.entries(stageCounts).map(([stage, count]) => ({
    color: STAGE_COLORS[stage],
    label: t(`stats.mastery.${stage}`, { count }),
  }));

  return (
    <PressableScale
      aria-label={[title, percentage, ...legendEntries.map((entry) => entry.label)].join(', ')}
      onPress={() => navigation.navigate('CourseDetail', { courseId })}
      style={styles.row}
    >
      <View style={styles.titleRow}>
        <StyledText variant="labelSmall" language={language} numberOfLines={2} style={styles.title}>
          {title}
        </StyledText>
        <StyledText variant="labelSmall" color={masteredCount > 0 ? 'success' : 'onSurfaceVariant'}>
          {percentage}
        </StyledText>
      </View>
      <View style={styles.track}>
        <StageSegment ratio={masteryRatio} color={STAGE_COLORS.mastered} />
        <StageSegment ratio={learningCount / itemCount} color={STAGE_COLORS.learning} />
      </View>
      <ChartLegend entries={legendEntries} />
    </PressableScale>
  );
}

const defineStyles = (palette) => ({
  row: { gap: 6 },
  titleRow: { flexDirection: 'row', justifyContent: 'space-between', gap: GAP },
  title: { flexShrink: 1 },
  track: {
    height: 8,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: CORNER_RADII.pill,
    backgroundColor: palette[STAGE_COLORS.new],
  },
});
