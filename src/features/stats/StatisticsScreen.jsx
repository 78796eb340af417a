import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityCharts } from './components/ActivityCharts';
import { CourseMasteryCard } from './components/CourseMasteryCard';
import { EmptyHistoryMessage } from './components/EmptyHistoryMessage';
import { PeriodMetrics } from './components/PeriodMetrics';
import { RecentSessionList } from './components/RecentSessionList';
import { ReviewForecastChart } from './components/ReviewForecastChart';
import { loadStatsSummary, PERIOD_DAY_COUNTS } from '../../core/stats/loadStatsSummary';
import { SegmentedControl } from '../../shared/components/forms/SegmentedControl';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { QueryFallback } from '../../shared/components/states/QueryFallback';
import { useCanStudyOral } from '../../shared/hooks/useCanStudyOral';
import { useDatabaseQuery } from '../../shared/hooks/useDatabaseQuery';

function hasStudyHistory({ bestStreakDayCount, recentSessions }) {
  return bestStreakDayCount > 0 || recentSessions.length > 0;
}

function StatisticsCards({ summary, periodDayCount }) {
  const { today, courses, forecastDays, recentSessions } = summary;
  const days = summary.activityDays.slice(-periodDayCount);
  const hasAnsweredItems = courses.some((course) => course.newCount < course.itemCount);
  return (
    <>
      {hasStudyHistory(summary) ? (
        <>
          <PeriodMetrics summary={summary} days={days} />
          <ActivityCharts key={periodDayCount} days={days} today={today} />
        </>
      ) : (
        <EmptyHistoryMessage hasCourses={courses.length > 0} />
      )}
      {courses.length > 0 && <CourseMasteryCard courses={courses} />}
      {hasAnsweredItems && <ReviewForecastChart days={forecastDays} today={today} />}
      {recentSessions.length > 0 && <RecentSessionList sessions={recentSessions} today={today} />}
    </>
  );
}

/** The Stats tab: the last 7 or 30 days, mastery, upcoming reviews and recent sessions. */
export function StatisticsScreen() {
  const { t } = useTranslation();
  const [periodDayCount, setPeriodDayCount] = useState(PERIOD_DAY_COUNTS[0]);
  const includesOral = useCanStudyOral();
  const query = useDatabaseQuery(
    useCallback(
      (connection, now) => loadStatsSummary(connection, { now, includesOral }),
      [includesOral],
    ),
  );

  const header = (
    <ScreenHeader title={t('common.tabs.Stats')}>
      {query.data && hasStudyHistory(query.data) && (
        <SegmentedControl
          label={t('stats.periodLabel')}
          options={PERIOD_DAY_COUNTS.map((dayCount) => ({
            value: dayCount,
            label: t('stats.period', { count: dayCount }),
          }))}
          value={periodDayCount}
          onChange={setPeriodDayCount}
        />
      )}
    </ScreenHeader>
  );

  return (
    <ScreenLayout header={header}>
      {query.data ? (
        <StatisticsCards summary={query.data} periodDayCount={periodDayCount} />
      ) : (
        <QueryFallback query={query} />
      )}
    </ScreenLayout>
  );
}
