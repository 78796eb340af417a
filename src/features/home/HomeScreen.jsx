import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceCard } from './components/BalanceCard';
import { DueTodayCard } from './components/DueTodayCard';
import { FailedImportCard } from './components/FailedImportCard';
import { FirstCourseCard } from './components/FirstCourseCard';
import { NextExamCard } from './components/NextExamCard';
import { ShortcutRow } from './components/ShortcutRow';
import { loadHomeSummary } from '../../core/stats/loadHomeSummary';
import { formatDecimal } from '../../platform/i18n/formatters';
import { SquareIconButton } from '../../shared/components/buttons/SquareIconButton';
import { TonePill } from '../../shared/components/labels/TonePill';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { QueryFallback } from '../../shared/components/states/QueryFallback';
import { useCanStudyOral } from '../../shared/hooks/useCanStudyOral';
import { useDatabaseQuery } from '../../shared/hooks/useDatabaseQuery';
import { useIsNarrowWindow } from '../../shared/hooks/useIsNarrowWindow';
import { useSettings } from '../../shared/hooks/useSettings';

function HomeCards({ summary }) {
  const hasCourses = summary.courseCount > 0;
  return (
    <>
      {(hasCourses || summary.balanceMinutes > 0) && (
        <BalanceCard balanceMinutes={summary.balanceMinutes} />
      )}
      {hasCourses ? <DueTodayCard summary={summary} /> : <FirstCourseCard />}
      {summary.failedCount > 0 && <FailedImportCard failedCount={summary.failedCount} />}
      {summary.examCourse && (
        <NextExamCard exam={summary.plan.nextExam} course={summary.examCourse} />
      )}
      <ShortcutRow />
    </>
  );
}

/** The hub: the balance, what is due today, and a way into every other screen. */
export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const settings = useSettings();
  const includesOral = useCanStudyOral();
  const query = useDatabaseQuery(
    useCallback(
      (connection, now) => loadHomeSummary(connection, { now, settings, includesOral }),
      [settings, includesOral],
    ),
  );
  const streakDayCount = query.data?.streak.dayCount ?? 0;

  const header = (
    <ScreenHeader title={t('home.title')}>
      {streakDayCount > 0 && (
        <TonePill
          accessible
          aria-label={t('home.streakLabel', { count: streakDayCount })}
          tone="streak"
          icon="flame"
          label={
            isNarrowWindow
              ? formatDecimal(streakDayCount)
              : t('home.streak', { count: streakDayCount })
          }
        />
      )}
      <SquareIconButton
        icon="settings-outline"
        label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </ScreenHeader>
  );

  return (
    <ScreenLayout header={header}>
      {query.data ? <HomeCards summary={query.data} /> : <QueryFallback query={query} />}
    </ScreenLayout>
  );
}
