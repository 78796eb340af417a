import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { formatSelectionCounts } from '../../../core/blocking/formatSelectionCounts';
import { formatClockTime, formatPercentage } from '../../../platform/i18n/formatters';
import { IconSquare } from '../../../shared/components/labels/IconSquare';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { GAP } from '../../../shared/theme/dimensions';

const MIN_TILE_WIDTH = 132;

function ShortcutTile({ tabName, icon, tone, detail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <SurfaceCard
      onPress={() => navigation.navigate(tabName)}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * Math.max(1, fontScale) }]}
    >
      <IconSquare icon={icon} tone={tone} />
      <View>
        <StyledText variant="label">{t(`common.tabs.${tabName}`)}</StyledText>
        <StyledText variant="caption" color="onSurfaceVariant">
          {detail}
        </StyledText>
      </View>
    </SurfaceCard>
  );
}

function describeCourses(t, { courseCount, processingCount, failedCount }) {
  if (failedCount > 0) {
    return t('home.shortcuts.coursesFailed', { count: failedCount });
  }
  if (processingCount > 0) {
    return t('home.shortcuts.coursesProcessing', { count: processingCount });
  }
  return courseCount > 0
    ? t('home.shortcuts.courses', { count: courseCount })
    : t('home.shortcuts.noCourses');
}

function describeTimer(t, runStatus, workMinutes) {
  if (!runStatus || runStatus.phase === 'done') {
    return t('home.shortcuts.timer.idle', { count: workMinutes });
  }
  if (runStatus.isPaused) {
    return t('home.shortcuts.timer.paused');
  }
  return t(`home.shortcuts.timer.${runStatus.phase}`, {
    time: formatClockTime(runStatus.phaseEndsAt),
  });
}

function describeAccuracy(t, { accuracyRatio }) {
  return accuracyRatio === null
    ? t('home.shortcuts.noStats')
    : t('home.shortcuts.accuracy', { percentage: formatPercentage(accuracyRatio) });
}

/** @param {{ summary: import('../../../core/stats/loadHomeSummary').HomeSummary }} props */
export function ShortcutGrid({ summary }) {
  const { t } = useTranslation();
  const { blocking, pomodoro } = useRuntime();
  const { status, selectionCounts } = useStore(blocking.store);
  const { runStatus } = useStore(pomodoro.store);
  const { workMinutes } = useStore(pomodoro.preferencesStore);
  const blockingDetail = t(`home.shortcuts.blocking.${status}`, {
    selection: formatSelectionCounts(selectionCounts),
  });

  return (
    <View style={styles.grid}>
      <ShortcutTile
        tabName="Courses"
        icon="library"
        tone="primary"
        detail={describeCourses(t, summary)}
      />
      <ShortcutTile tabName="Blocking" icon="lock-closed" tone="error" detail={blockingDetail} />
      <ShortcutTile
        tabName="Pomodoro"
        icon="timer"
        tone="success"
        detail={describeTimer(t, runStatus, workMinutes)}
      />
      <ShortcutTile
        tabName="Stats"
        icon="stats-chart"
        tone="streak"
        detail={describeAccuracy(t, summary)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: { flexGrow: 1, gap: 8, padding: 14 },
});
