import { useTranslation } from 'react-i18next';

import { sumProperty } from '../../../shared/domain/sumProperty';
import { formatDecimal } from '../../../shared/i18n/formatters';
import { DailyChartCard } from './DailyChartCard';

function describeReviews(t, days) {
  return [{ label: t('stats.forecast.reviews', { count: sumProperty(days, 'reviewCount') }) }];
}

/** @param {{ days: import('../loadStatsSummary').StatsSummary['forecastDays'], today: string }} props */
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
