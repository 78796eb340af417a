import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CourseCoverage } from './CourseCoverage';
import { getLanguageName } from '../../../core/content/language/getLanguageName';
import { ITEM_TYPES } from '../../../core/courses/itemValidation';
import { computeMasteryRatio } from '../../../core/courses/mastery';
import { formatDecimal, formatPercentage } from '../../../platform/i18n/formatters';
import { joinDetails } from '../../../platform/i18n/joinDetails';
import { ITEM_TYPE_ICONS } from '../../../shared/components/course/itemTypeIcons';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { CircularProgress } from '../../../shared/components/progress/CircularProgress';
import { MetricTile, MetricTileRow } from '../../../shared/components/progress/MetricTile';
import { useIsNarrowWindow } from '../../../shared/hooks/useIsNarrowWindow';

const MIN_TEXT_COLUMN_WIDTH = 130;

function describeSource(t, { type, pageCount }, language) {
  const details = [
    t(`courseDetail.source.${type}`),
    pageCount && t('courseDetail.pageCount', { count: pageCount }),
    language && getLanguageName(language),
  ];
  return joinDetails(details);
}

/**
 * The mastery ring, the source and the item counts by type.
 *
 * @param {{ detail: import('../../../core/courses/loadCourseDetail').CourseDetail }} props
 */
export function CourseSummary({ detail: { course, source, counts, chunkCounts } }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  // In a narrow window the coverage pill moves under the ring, where it fits on one line.
  const isNarrow = useIsNarrowWindow();
  const masteryRatio = computeMasteryRatio(counts);
  const hasItems = counts.itemCount > 0;
  return (
    <>
      <SurfaceCard accessible style={styles.card}>
        <CircularProgress ratio={masteryRatio} size={96} strokeWidth={9} color="success">
          <StyledText variant="heading" maxFontSizeMultiplier={1.15}>
            {formatPercentage(masteryRatio)}
          </StyledText>
        </CircularProgress>
        <View style={[styles.textColumn, { flexBasis: MIN_TEXT_COLUMN_WIDTH * fontScale }]}>
          <StyledText variant="label">
            {hasItems ? t('courseDetail.mastered', counts) : t('common.itemCount', { count: 0 })}
          </StyledText>
          <StyledText variant="caption" color="onSurfaceVariant">
            {describeSource(t, source, course.language)}
          </StyledText>
          {!isNarrow && <CourseCoverage {...chunkCounts} />}
        </View>
        {isNarrow && <CourseCoverage {...chunkCounts} />}
      </SurfaceCard>
      {hasItems && (
        <MetricTileRow>
          {ITEM_TYPES.map((type) => (
            <MetricTile
              key={type}
              {...ITEM_TYPE_ICONS[type]}
              value={formatDecimal(counts[`${type}Count`])}
              label={t(`courseDetail.typeCount.${type}`)}
            />
          ))}
        </MetricTileRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 16 },
  textColumn: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: 4 },
});
