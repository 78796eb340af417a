import { useTranslation } from 'react-i18next';

import { DailyChartCard } from './DailyChartCard';
import { computeAccuracyRatio } from '../../../core/stats/accuracy';
import { formatPercentage } from '../../../platform/i18n/formatters';
import { formatTimeSpan } from '../../../platform/i18n/formatTimeSpan';
import { sumProperty } from '../../../platform/sumProperty';

const MINUTE_COLORS = { minutesEarned: 'primary', minutesSpent: 'chartSpent' };

function describeMinutes(t, days) {
  return Object.entries(MINUTE_COLORS).map(([counterName, color]) => ({
    color,
    label: t(`stats.minutes.${counterName}`, { count: sumProperty(days, counterName) }),
  }));
}

function describeStudyTime(t, days) {
  const duration = formatTimeSpan(sumProperty(days, 'studySeconds') / days.length);
  return [{ label: days.length === 1 ? duration : t('stats.studyTime.average', { duration }) }];
}

function describeAccuracy(t, days) {
  const accuracyRatio = computeAccuracyRatio(days);
  if (accuracyRatio === null) {
    return [{ label: t('stats.accuracy.noAnswers') }];
  }
  const label = t('stats.accuracy.detail', {
    percentage: formatPercentage(accuracyRatio),
    correctCount: sumProperty(days, 'correctCount'),
    attemptCount: sumProperty(days, 'attemptCount'),
  });
  return [{ label }];
}

/** @param {{ days: import('../../../core/stats/loadStatsSummary').ActivityDay[], today: string }} props */
export function ActivityCharts({ days, today }) {
  const { t } = useTranslation();
  return (
    <>
      <DailyChartCard
        title={t('stats.minutes.title')}
        days={days}
        today={today}
        series={Object.entries(MINUTE_COLORS).map(([counterName, color]) => ({
          color,
          getValue: (day) => day[counterName],
        }))}
        plotHeight={96}
        formatValue={(minutes) => t('common.minutes', { count: minutes })}
        describeDays={describeMinutes}
      />
      <DailyChartCard
        title={t('stats.studyTime.title')}
        days={days}
        today={today}
        series={[{ color: 'success', getValue: (day) => day.studySeconds }]}
        formatValue={formatTimeSpan}
        describeDays={describeStudyTime}
      />
      <DailyChartCard
        title={t('stats.accuracy.title')}
        days={days}
        today={today}
        series={[{ color: 'primary', getValue: (day) => computeAccuracyRatio([day]) ?? 0 }]}
        scaleMax={1}
        formatValue={formatPercentage}
        describeDays={describeAccuracy}
      />
    </>
  );
}
