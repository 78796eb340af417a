import { useTranslation } from 'react-i18next';

import { computeAccuracyRatio } from '../../../core/stats/accuracy';
import { formatPercentage } from '../../../platform/i18n/formatters';
import { sumProperty } from '../../../platform/sumProperty';
import { IconSquare } from '../../../shared/components/labels/IconSquare';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { DailyChart } from '../chart/DailyChart';

const SERIES = [{ color: 'success', getValue: (day) => computeAccuracyRatio([day]) ?? 0 }];
const MISSING_FIGURE = '–';

function describeAccuracy(t, days) {
  const accuracyRatio = computeAccuracyRatio(days);
  if (accuracyRatio === null) {
    return { figure: MISSING_FIGURE, entries: [{ label: t('stats.accuracy.noAnswers') }] };
  }
  const label = t('stats.accuracy.detail', {
    correctCount: sumProperty(days, 'correctCount'),
    attemptCount: sumProperty(days, 'attemptCount'),
  });
  return { figure: formatPercentage(accuracyRatio), entries: [{ label }] };
}

/** @param {{ days: import('../../../core/stats/loadStatsSummary').ActivityDay[], today: string }} props */
export function AccuracyCard({ days, today }) {
  const { t } = useTranslation();
  return (
    <SurfaceCard>
      <DailyChart
        title={t('stats.accuracy.title')}
        icon={<IconSquare icon="checkmark-circle" tone="success" />}
        days={days}
        today={today}
        series={SERIES}
        scaleMax={1}
        formatValue={formatPercentage}
        describeDays={describeAccuracy}
      />
    </SurfaceCard>
  );
}
