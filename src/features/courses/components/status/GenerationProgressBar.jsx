import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { hasPageNumbers } from '../../../../core/generation/sourceTypes';
import { getPageUnit } from '../../../../shared/components/course/describeParts';
import { StyledText } from '../../../../shared/components/labels/StyledText';
import { LinearProgress } from '../../../../shared/components/progress/LinearProgress';
import { SPACING } from '../../../../shared/theme/dimensions';
import { useColorPalette } from '../../../../shared/theme/useColorPalette';
import { useWakeLock } from '../../hooks/useWakeLock';

function describeCounts(t, { source, stage, completedCount, totalCount: count }) {
  if (stage === 'updating') {
    return t('courseList.progress.remaining', { count: count - completedCount });
  }
  if (stage === 'writing') {
    return t('courseList.progress.section', { completedCount, count });
  }
  return stage === 'reading' && hasPageNumbers(source)
    ? t(`courseList.progress.${getPageUnit(source)}`, { completedCount, count })
    : null;
}

/**
 * Also prevents auto-lock, because generation stops while the app is suspended.
 *
 * @param {{
 *   progress: import('../../../../core/courses/loadUnfinishedSources').SourceProgress,
 *   waitReason: 'in_line' | 'busy' | null,
 * }} props
 */
export function GenerationProgressBar({ progress, waitReason }) {
  const { t } = useTranslation();
  const palette = useColorPalette();
  useWakeLock();
  const activity = t(`courseList.activity.${waitReason ?? progress.stage}`);
  const counts = describeCounts(t, progress);
  return (
    <View style={styles.container}>
      <View style={styles.labelRow}>
        <ActivityIndicator aria-hidden color={palette.primary} />
        <View style={styles.labels}>
          <StyledText variant="labelSmall" color="onPrimaryContainer" style={styles.label}>
            {activity}
          </StyledText>
          <StyledText aria-hidden variant="caption" color="onSurfaceVariant" style={styles.label}>
            {counts}
          </StyledText>
        </View>
      </View>
      <LinearProgress
        height={8}
        ratio={progress.completedCount / Math.max(1, progress.totalCount)}
        label={counts ?? activity}
      />
      <StyledText variant="caption" color="onSurfaceVariant">
        {t(waitReason ? `courseList.wait.${waitReason}` : 'courseList.keepOpen')}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.small },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
