import { StyleSheet, View } from 'react-native';

import { describeStages } from './describeStages';
import { countLearningItems } from '../../../core/courses/mastery';
import { ON_COURSE_FILL } from '../../theme/courseColors';
import { CORNER_RADII, SPACING } from '../../theme/dimensions';
import { useColorPalette } from '../../theme/useColorPalette';
import { useCourseColors } from '../../theme/useCourseColors';

/**
 * The shares of mastered, learning and new items, in the course's color. A stage with any item is
 * at least as wide as the bar is high.
 *
 * @param {{
 *   course: Parameters<typeof useCourseColors>[0],
 *   counts: import('../../../core/courses/mastery').StageCounts,
 *   height?: number,
 *   isOnFill?: boolean,
 *   style?: import('react-native').ViewStyle,
 * }} props Pass `isOnFill` on a background of the course's `fill`.
 */
export function StageProgressBar({ course, counts, height = 8, isOnFill = false, style }) {
  const surfaceColors = { ...useCourseColors(course), track: useColorPalette().outline };
  const colors = isOnFill ? ON_COURSE_FILL : surfaceColors;
  const segments = Object.entries({
    mastered: counts.masteredCount,
    learning: countLearningItems(counts),
    track: counts.itemCount === 0 ? 1 : counts.newCount,
  }).filter(([, weight]) => weight > 0);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={describeStages(counts)}
      style={[styles.bar, { height }, style]}
    >
      {segments.map(([stageName, flexGrow]) => (
        <View
          key={stageName}
          style={[
            styles.segment,
            { flexGrow, minWidth: height, backgroundColor: colors[stageName] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.hairline },
  segment: { flexBasis: 0, borderRadius: CORNER_RADII.pill },
});
