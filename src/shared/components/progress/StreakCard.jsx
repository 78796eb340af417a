import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StudyDayRow } from './StudyDayRow';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { GAP, SPACING } from '../../theme/dimensions';
import { IconSquare } from '../labels/IconSquare';
import { StyledText } from '../labels/StyledText';
import { TonePill } from '../labels/TonePill';
import { PulseView } from '../layout/PulseView';
import { SurfaceCard } from '../layout/SurfaceCard';

/** A record that is further away would discourage. */
const MAX_RECORD_DISTANCE_DAYS = 7;

function describeNextStep(t, { dayCount, bestDayCount, today, studyDates }) {
  const count = bestDayCount - dayCount;
  if (!studyDates.includes(today)) {
    return t(dayCount === 0 ? 'stats.streak.start' : 'stats.streak.keepToday');
  }
  if (count > 0 && count <= MAX_RECORD_DISTANCE_DAYS) {
    return t('study.summary.daysToRecord', { count });
  }
  return t(count === 0 && dayCount > 1 ? 'study.summary.record' : 'study.summary.keepStreak');
}

/**
 * @param {{
 *   streak: import('../../../core/stats/loadStreak').Streak,
 *   isExtended?: boolean,
 * }} props `isExtended` is whether today was just added to it.
 */
export function StreakCard({ streak, isExtended = false }) {
  const { t } = useTranslation();
  const { dayCount, bestDayCount } = streak;
  const isFirstDay = dayCount === 1 && bestDayCount === 1;
  const isNarrowWindow = useIsNarrowWindow();
  const recordPill = !isFirstDay && (
    <TonePill
      tone="streak"
      icon="trophy"
      label={t('stats.streak.best', { count: bestDayCount })}
      style={isNarrowWindow && styles.stackedPill}
    />
  );
  return (
    <SurfaceCard>
      <View accessible style={styles.row}>
        <PulseView trigger={isExtended}>
          <IconSquare icon="flame" tone={dayCount > 0 ? 'streak' : 'neutral'} />
        </PulseView>
        <View style={styles.textColumn}>
          <View style={styles.titleRow}>
            <StyledText variant="label" style={styles.title}>
              {t(dayCount > 0 ? 'study.milestone.streak' : 'stats.streak.none', {
                count: dayCount,
              })}
            </StyledText>
            {!isNarrowWindow && recordPill}
          </View>
          <StyledText variant="caption" color="onSurfaceVariant">
            {describeNextStep(t, streak)}
          </StyledText>
          {isNarrowWindow && recordPill}
        </View>
      </View>
      <StudyDayRow streak={streak} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  textColumn: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  stackedPill: { alignSelf: 'flex-start', marginTop: SPACING.tiny },
  title: { flexShrink: 1 },
});
