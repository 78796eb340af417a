import { useTranslation } from 'react-i18next';

import { formatTimeSpan } from '../../../platform/i18n/formatTimeSpan';
import { sumProperty } from '../../../platform/sumProperty';
import { IconSquare } from '../../../shared/components/labels/IconSquare';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { DailyChart } from '../chart/DailyChart';

const SERIES = [{ color: 'primary', getValue: (day) => day.studySeconds }];

function describeStudyTime(t, days) {
  const studySeconds = sumProperty(days, 'studySeconds');
  const studyDayCount = days.filter((day) => day.studySeconds > 0).length;
  const label =
    studyDayCount > 1
      ? t('stats.studyTime.average', { duration: formatTimeSpan(studySeconds / studyDayCount) })
      : t('stats.studyTime.sources');
  return { figure: formatTimeSpan(studySeconds), entries: [{ label }] };
}

/** @param {{ days: import('../../../core/stats/loadStatsSummary').ActivityDay[], today: string }} props */
export function StudyTimeCard({ days, today }) {
  const { t } = useTranslation();
  return (
    <SurfaceCard>
      <DailyChart
        title={t('stats.studyTime.title')}
        icon={<IconSquare icon="time" />}
        days={days}
        today={today}
        series={SERIES}
        formatValue={formatTimeSpan}
        describeDays={describeStudyTime}
      />
    </SurfaceCard>
  );
}
