import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/labels/Icon';
import { IconSquare } from '../../../shared/components/labels/IconSquare';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { TonePill } from '../../../shared/components/labels/TonePill';
import { useIsNarrowWindow } from '../../../shared/hooks/useIsNarrowWindow';
import { GAP } from '../../../shared/theme/dimensions';
import { COURSE_SOURCE_ICONS } from '../courseSourceIcons';

/**
 * The top of a course's card. In a narrow window the title takes the whole line.
 *
 * @param {{
 *   course: import('../../../core/courses/courseRepository').Course,
 *   sourceType: string,
 *   subtitle: string,
 *   dueCount: number,
 * }} props
 */
export function CourseHeading({ course, sourceType, subtitle, dueCount }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const duePill = dueCount > 0 && (
    <TonePill label={t('courseList.dueCount', { count: dueCount })} />
  );
  const chevron = <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />;
  return (
    <View style={styles.heading}>
      <IconSquare {...COURSE_SOURCE_ICONS[sourceType]} />
      <View style={styles.textColumn}>
        <StyledText variant="label" language={course.language} numberOfLines={2}>
          {course.title}
        </StyledText>
        <View style={styles.subtitleRow}>
          <StyledText variant="caption" color="onSurfaceVariant" style={styles.subtitle}>
            {subtitle}
          </StyledText>
          {isNarrow && duePill}
        </View>
      </View>
      {!isNarrow && (duePill || chevron)}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  textColumn: { flex: 1, alignItems: 'flex-start', gap: 3 },
  subtitleRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  subtitle: { flexShrink: 1 },
});
