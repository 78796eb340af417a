import { useTranslation } from 'react-i18next';

import { DailyChartCard } from './DailyChartCard';
import { formatDecimal } from '../../../platform/i18n/formatters';
import { sumProperty } from '../../../platform/sumProperty';

function describeReviews(t, days) {
  return [{ label: t('stats.forecast.reviews', { count: sumProperty(days, 'reviewCount') }) }];
}

/** @param {{ days: import('../../../core/stats/loadStatsSummary').StatsSummary['forecastDays'], today: string }} props */
export function ReviewForecastChart({ days, today }) {
  const { t } = useTranslation();
  return (
    <DailyChartCard
      title={t('stats.forecast.title')}
      days={days}
      today={today}
      series={[{ color: 'primary', getValue: (day) => day.reviewCount }]}
      formatValue={formatDecimal}
      describeDays={describeReviews}
    />
  );
}
