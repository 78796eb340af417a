import { Fragment, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccuracyCard } from './components/AccuracyCard';
import { DetailSections } from './components/DetailSections';
import { EmptyPeriodMessage } from './components/EmptyPeriodMessage';
import { MinutesCard } from './components/MinutesCard';
import { StudyTimeCard } from './components/StudyTimeCard';
import { loadStatsSummary, PERIOD_DAY_COUNTS } from '../../core/stats/loadStatsSummary';
import { SegmentedControl } from '../../shared/components/forms/SegmentedControl';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { StreakCard } from '../../shared/components/progress/StreakCard';
import { QueryFallback } from '../../shared/components/states/QueryFallback';
import { useDatabaseQuery } from '../../shared/hooks/useDatabaseQuery';

function StatisticsCards({
  summary: { activityDays, hasHistory, hasItems, streak },
  periodDayCount,
}) {
  // The first render holds only the cards at the top of the screen.
  const showsAllCards = useDeferredValue(true, false);
  const days = activityDays.slice(-periodDayCount);
  const chartProps = { days, today: streak.today };
  const hasCounter = (counterName) => days.some((day) => day[counterName] > 0);

  return (
    <>
      <Fragment key={periodDayCount}>
        {hasCounter('minutesEarned') || hasCounter('minutesSpent') ? (
          <MinutesCard {...chartProps} />
        ) : (
          <EmptyPeriodMessage hasHistory={hasHistory} hasItems={hasItems} />
        )}
        {streak.bestDayCount > 0 && <StreakCard streak={streak} />}
        {showsAllCards && hasCounter('attemptCount') && <AccuracyCard {...chartProps} />}
        {showsAllCards && hasCounter('studySeconds') && <StudyTimeCard {...chartProps} />}
      </Fragment>
      {showsAllCards && <DetailSections today={streak.today} />}
    </>
  );
}

/** The Stats tab: the last 7 or 30 days, the streak, mastery, upcoming reviews and recent sessions. */
export function StatisticsScreen() {
  const { t } = useTranslation();
  const [periodDayCount, setPeriodDayCount] = useState(PERIOD_DAY_COUNTS[0]);
  const query = useDatabaseQuery(loadStatsSummary);

  const header = (
    <ScreenHeader title={t('common.tabs.Stats')}>
      {query.data?.hasHistory && (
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
