import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconSquare } from '../../../shared/components/labels/IconSquare';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { StudyDayRow } from '../../../shared/components/progress/StudyDayRow';
import { GAP } from '../../../shared/theme/dimensions';
import { PulseView } from '../components/PulseView';

/** A record that is further away would discourage. */
const MAX_RECORD_DISTANCE_DAYS = 7;

function describeRecord(t, { dayCount, bestDayCount }) {
  const count = bestDayCount - dayCount;
  if (count > 0 && count <= MAX_RECORD_DISTANCE_DAYS) {
    return t('study.summary.daysToRecord', { count });
  }
  return t(count === 0 && dayCount > 1 ? 'study.summary.record' : 'study.summary.keepStreak');
}

/**
 * @param {{
 *   streak: import('../../../core/study/session/loadSessionSummary').SessionSummaryData['streak'],
 *   isExtended: boolean,
 * }} props `isExtended` is whether this session added today to it.
 */
export function StreakCard({ streak, isExtended }) {
  const { t } = useTranslation();
  return (
    <SurfaceCard>
      <View style={styles.row}>
        <PulseView trigger={isExtended}>
          <IconSquare icon="flame" tone="streak" />
        </PulseView>
        <View style={styles.textColumn}>
          <StyledText variant="label">
            {t('study.milestone.streak', { count: streak.dayCount })}
          </StyledText>
          <StyledText variant="caption" color="onSurfaceVariant">
            {describeRecord(t, streak)}
          </StyledText>
        </View>
      </View>
      <StudyDayRow today={streak.today} studyDates={streak.studyDates} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  textColumn: { flex: 1 },
});
