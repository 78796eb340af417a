import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NEW_ITEMS_PER_DAY_RANGE } from '../../../core/settings/settingsLimits';
import { computeExamPlan } from '../../../core/study/plan/computeExamPlan';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { LinearProgress } from '../../../shared/components/progress/LinearProgress';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { useSettings } from '../../../shared/hooks/useSettings';
import { CARD_PADDING } from '../../../shared/theme/dimensions';

function ShortfallAdvice({ plan, schedule, itemCount }) {
  const { t } = useTranslation();
  const { settingsStore, haptics } = useRuntime();
  const { showSnackbar } = useOverlays();
  const limit = plan.requiredDailyLimit ?? NEW_ITEMS_PER_DAY_RANGE.max;
  const notes = [
    schedule.precedingExams.some((exam) => exam.newCount > 0) && t('courseDetail.exam.shared'),
    plan.requiredDailyLimit === null &&
      t('courseDetail.exam.unreachable', { limit, seen: itemCount - plan.missedCountAtMaxLimit }),
  ];

  const [raiseDailyLimit] = useAsyncAction(async () => {
    await settingsStore.saveState({ newItemsPerDay: limit });
    haptics.playSuccess();
    showSnackbar({ message: t('courseDetail.exam.limitRaised', { limit }) });
  });

  return (
    <>
      {notes.filter(Boolean).map((note) => (
        <StyledText key={note} variant="caption" color="onSurfaceVariant">
          {note}
        </StyledText>
      ))}
      {plan.missedCountAtMaxLimit < plan.missedCount && (
        <AppButton
          label={t(`courseDetail.exam.${plan.requiredDailyLimit ? 'coverAll' : 'raiseToMax'}`, {
            limit,
          })}
          variant="tonal"
          isCompact
          onPress={raiseDailyLimit}
        />
      )}
    </>
  );
}

/**
 * Says how much of a course is seen before its exam, and offers the daily limit that covers it.
 *
 * @param {{ schedule: import('../../../core/study/plan/computeExamPlan').ExamSchedule, itemCount: number }} props
 *   `itemCount` is positive.
 */
export function ExamForecast({ schedule, itemCount }) {
  const { t } = useTranslation();
  const { newItemsPerDay: limit } = useSettings();
  const plan = computeExamPlan(schedule, limit);
  const isOnTrack = plan.missedCount === 0;
  const seenCount = itemCount - plan.missedCount;
  const onTrackKey = schedule.exam.newCount === 0 ? 'allSeen' : 'onTrack';

  return (
    <View style={styles.forecast}>
      <LinearProgress
        ratio={seenCount / itemCount}
        label={t('courseDetail.exam.progressLabel')}
        color={isOnTrack ? 'success' : 'warning'}
      />
      <StyledText>
        {t(`courseDetail.exam.${isOnTrack ? onTrackKey : 'behind'}`, {
          limit,
          seen: seenCount,
          total: itemCount,
        })}
      </StyledText>
      {!isOnTrack && <ShortfallAdvice plan={plan} schedule={schedule} itemCount={itemCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  forecast: { gap: 10, paddingTop: 4, paddingBottom: CARD_PADDING - 4 },
});
