import { useTranslation } from 'react-i18next';

import { MetricTile, MetricTileRow } from '../../../shared/components/MetricTile';
import { computeAccuracyRatio } from '../../../shared/domain/accuracy';
import { sumProperty } from '../../../shared/domain/sumProperty';
import { formatDecimal, formatPercentage } from '../../../shared/i18n/formatters';
import { formatTimeSpan } from '../../../shared/i18n/formatTimeSpan';

const MISSING_VALUE = '–';

/**
 * @param {{
 *   summary: import('../loadStatsSummary').StatsSummary,
 *   days: import('../loadStatsSummary').ActivityDay[],
 * }} props `days` is the chosen period.
 */
export function PeriodMetrics({ summary, days }) {
  const { t } = useTranslation();
  const accuracyRatio = computeAccuracyRatio(days);
  return (
    <MetricTileRow>
      <MetricTile
        icon="flame"
        color="streak"
        label={t('stats.streak')}
        value={formatDecimal(summary.streakDayCount)}
        detail={t('stats.bestStreak', { count: summary.bestStreakDayCount })}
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
        value={formatTimeSpan(sumProperty(days, 'studySeconds'))}
      />
    </MetricTileRow>
  );
}
