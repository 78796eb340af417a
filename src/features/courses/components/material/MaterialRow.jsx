import isDeepEqual from 'fast-deep-equal/es6';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeMaterial } from './describeMaterial';
import { PressableScale } from '../../../../shared/components/buttons/PressableScale';
import { SOURCE_ICONS } from '../../../../shared/components/course/sourceIcons';
import { StageProgressBar } from '../../../../shared/components/course/StageProgressBar';
import { Icon } from '../../../../shared/components/labels/Icon';
import { IconSquare } from '../../../../shared/components/labels/IconSquare';
import { StyledText } from '../../../../shared/components/labels/StyledText';
import { useIsNarrowWindow } from '../../../../shared/hooks/useIsNarrowWindow';
import { GAP, SPACING } from '../../../../shared/theme/dimensions';
import { useMaterialMenu } from '../../hooks/useMaterialMenu';

function describeItemCount(t, { itemCount: count, newCount, masteredCount }) {
  if (masteredCount === count) {
    return t('courseDetail.allMastered');
  }
  return t(newCount === count ? 'courseList.newCount' : 'common.itemCount', { count });
}

function MaterialEntryRow({ course, entry }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const openMenu = useMaterialMenu(course, entry);
  const { source, chapter, counts } = entry;
  const { title, summary } = describeMaterial(entry);
  const isChapterHeading = entry.hasChapterEntries && !chapter;
  const hasProgress = !isChapterHeading && counts.itemCount > 0;
  const isMastered = counts.masteredCount === counts.itemCount;
  const itemCount = hasProgress && (
    <StyledText variant="caption" color={isMastered ? 'success' : 'onSurfaceVariant'}>
      {describeItemCount(t, counts)}
    </StyledText>
  );

  return (
    <PressableScale onPress={openMenu} style={styles.row}>
      {!chapter && !isNarrow && <IconSquare {...SOURCE_ICONS[source.type]} size={40} />}
      <View style={styles.textColumn}>
        <View style={styles.textRow}>
          <StyledText
            variant={isChapterHeading ? 'label' : 'bodyStrong'}
            language={(chapter ?? source).title && course.language}
            style={styles.text}
          >
            {title}
          </StyledText>
          {!summary && itemCount}
        </View>
        {summary ? (
          <View style={styles.textRow}>
            <StyledText variant="caption" color="onSurfaceVariant" style={styles.text}>
              {summary}
            </StyledText>
            {itemCount}
          </View>
        ) : null}
        {hasProgress && (
          <StageProgressBar course={course} counts={counts} height={6} style={styles.bar} />
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
    </PressableScale>
  );
}

/**
 * A source or a chapter with its progress. It opens their menu.
 *
 * @type {import('react').ComponentType<{
 *   course: import('../../../../core/courses/courseRepository').Course,
 *   entry: import('../../../../core/courses/loadCourseMaterial').MaterialEntry,
 * }>}
 */
export const MaterialRow = memo(MaterialEntryRow, isDeepEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: GAP },
  textColumn: { flex: 1 },
  textRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  text: { flexShrink: 1 },
  bar: { marginTop: SPACING.compact },
});
