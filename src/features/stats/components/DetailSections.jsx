import { useCallback, useDeferredValue, useState } from 'react';

import { ForecastCard } from './ForecastCard';
import { MasteryList } from './MasteryList';
import { RecentSessionList } from './RecentSessionList';
import { loadStatsDetails } from '../../../core/stats/loadStatsDetails';
import { QueryFallback } from '../../../shared/components/states/QueryFallback';
import { useCanStudyOral } from '../../../shared/hooks/useCanStudyOral';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';

const INITIAL_COURSE_COUNT = 6;
const COURSE_COUNT_INCREMENT = 20;

/**
 * Mastery by course, upcoming reviews and recent sessions.
 *
 * @param {{ today: string }} props
 */
export function DetailSections({ today }) {
  const includesOral = useCanStudyOral();
  const [maxCourseCount, setMaxCourseCount] = useState(INITIAL_COURSE_COUNT);
  const query = useDatabaseQuery(
    useCallback(
      (connection, now) => loadStatsDetails(connection, { now, includesOral, maxCourseCount }),
      [includesOral, maxCourseCount],
    ),
  );
  // A deferred render yields to touches and frames.
  const details = useDeferredValue(query.data);

  if (!details) {
    return query.error && <QueryFallback query={query} />;
  }
  const { masteryEntries, hasMoreCourses, forecastDays, recentSessions } = details;
  const raiseCourseLimit = () => setMaxCourseCount(maxCourseCount + COURSE_COUNT_INCREMENT);
  return (
    <>
      {(masteryEntries.length > 0 || hasMoreCourses) && (
        <MasteryList
          entries={masteryEntries}
          onShowMore={hasMoreCourses ? raiseCourseLimit : null}
        />
      )}
      {forecastDays.some((day) => day.reviewCount > 0) && (
        <ForecastCard days={forecastDays} today={today} />
      )}
      {recentSessions.length > 0 && <RecentSessionList sessions={recentSessions} today={today} />}
    </>
  );
}
