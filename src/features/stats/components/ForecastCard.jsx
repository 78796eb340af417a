import { useTranslation } from 'react-i18next';

import { formatDecimal } from '../../../platform/i18n/formatters';
import { sumProperty } from '../../../platform/sumProperty';
import { IconSquare } from '../../../shared/components/labels/IconSquare';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { DailyChart } from '../chart/DailyChart';

const SERIES = [{ color: 'chartOrange', getValue: (day) => day.reviewCount }];

function describeReviews(t, days) {
  const count = sumProperty(days, 'reviewCount');
  return { figure: t('plan.due.reviewCount', { count }), entries: [] };
}

/** @param {{ days: import('../../../core/stats/loadStatsDetails').StatsDetails['forecastDays'], today: string }} props */
export function ForecastCard({ days, today }) {
  const { t } = useTranslation();
  return (
    <SurfaceCard>
      <DailyChart
        title={t('stats.forecast.title')}
        icon={<IconSquare icon="calendar" tone="streak" />}
        days={days}
        today={today}
        series={SERIES}
        formatValue={formatDecimal}
        describeDays={describeReviews}
      />
    </SurfaceCard>
  );
}
