import { StyleSheet, View } from 'react-native';

import { getCourseMonogram } from '../../../core/courses/courseIdentity';
import { useCourseColors } from '../../theme/useCourseColors';
import { StyledText } from '../labels/StyledText';

const RADIUS_RATIO = 0.32;
const FONT_SIZE_RATIO = 0.38;

/**
 * A course's monogram on its color. It is decorative: show the title beside it.
 *
 * @param {{
 *   course: { id: string, title: string, colorIndex?: number | null, language?: string | null },
 *   size?: number,
 * }} props
 */
export function CourseBadge({ course, size = 44 }) {
  const { fill } = useCourseColors(course);
  const shapeStyle = {
    width: size,
    height: size,
    borderRadius: size * RADIUS_RATIO,
    backgroundColor: fill,
  };
  return (
    <View aria-hidden style={[styles.badge, shapeStyle]}>
      <StyledText
        variant="heading"
        color="onBrand"
        language={course.language}
        allowFontScaling={false}
        isCentered
        style={{ fontSize: size * FONT_SIZE_RATIO, lineHeight: size * FONT_SIZE_RATIO * 1.5 }}
      >
        {getCourseMonogram(course.title)}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
