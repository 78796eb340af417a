import { useTranslation } from 'react-i18next';

import { computeAccuracyRatio } from '../../../core/stats/accuracy';
import { formatDecimal, formatPercentage } from '../../../platform/i18n/formatters';
import { splitTimeSpan } from '../../../platform/i18n/formatTimeSpan';
import { sumProperty } from '../../../platform/sumProperty';
import { MetricTile, MetricTileRow } from '../../../shared/components/progress/MetricTile';

const MISSING_VALUE = '–';

/** Only the largest unit is set in large type, so that the text fits a tile in every language. */
function formatStudyTime(t, studySeconds) {
  const { hours, minutes } = splitTimeSpan(studySeconds);
  if (hours === 0) {
    return { value: formatDecimal(minutes), detail: t('common.minuteUnit') };
  }
  return {
    value: t('pomodoro.duration.hours', { hours }),
    detail: minutes > 0 ? t('common.minutes', { count: minutes }) : undefined,
  };
}

/**
 * @param {{
 *   summary: import('../../../core/stats/loadStatsSummary').StatsSummary,
 *   days: import('../../../core/stats/loadStatsSummary').ActivityDay[],
 * }} props `days` is the chosen period.
 */
export function PeriodMetrics({ summary: { streakDayCount, bestStreakDayCount }, days }) {
  const { t } = useTranslation();
  const accuracyRatio = computeAccuracyRatio(days);
  return (
    <MetricTileRow>
      <MetricTile
        icon="flame"
        color="streak"
        label={t('stats.streak')}
        value={formatDecimal(streakDayCount)}
        detail={
          bestStreakDayCount > 0 ? t('stats.bestStreak', { count: bestStreakDayCount }) : undefined
        }
      />
      <MetricTile
        icon="checkmark-circle"
        color="success"
        label={t('stats.accuracy.title')}
        value={accuracyRatio === null ? MISSING_VALUE : formatPercentage(accuracyRatio)}
      />
      <MetricTile
        icon="time"
        color="primary"
        label={t('stats.studyTime.title')}
        {...formatStudyTime(t, sumProperty(days, 'studySeconds'))}
      />
    </MetricTileRow>
  );
}
