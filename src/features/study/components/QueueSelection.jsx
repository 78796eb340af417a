import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { OralSkipNotice } from './OralSkipNotice';
import { QueueOfferCard } from './QueueOfferCard';
import { StatusMessage } from './StatusMessage';
import { loadAvailableQueues } from '../../../core/study/plan/loadAvailableQueues';
import { describePlan } from '../../../core/study/plan/planMessages';
import { translateFutureTime } from '../../../platform/i18n/translateFutureTime';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { ScreenHeader } from '../../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../../shared/components/layout/ScreenLayout';
import { QueryFallback } from '../../../shared/components/states/QueryFallback';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { useRuntime } from '../../../shared/hooks/useRuntime';

const STATUS_APPEARANCES = {
  due: { icon: 'hourglass', tone: 'streak' },
  dueLater: { icon: 'moon', tone: 'primary' },
  oralsWaiting: { icon: 'mic-off', tone: 'warning' },
  notStarted: { icon: 'sparkles', tone: 'primary' },
  preparing: { icon: 'sparkles', tone: 'primary' },
  caughtUp: { icon: 'checkmark-done', tone: 'success' },
  paused: { icon: 'pause', tone: 'neutral' },
  empty: { icon: 'library', tone: 'primary' },
};

function OffersMessage({ offers: { plan, queues, nextEarningAt, omitsOral, loadedAt } }) {
  const { t } = useTranslation();
  const { title, detail } = describePlan(plan);
  const times = { timestamp: nextEarningAt, now: loadedAt };
  return (
    <StatusMessage
      {...STATUS_APPEARANCES[plan.status]}
      canShrink={queues.length > 1 || omitsOral}
      // Due items are offered instead of started only at the gate, when none of them can earn.
      title={plan.status === 'due' ? t('plan.nothingToEarn') : title}
      message={nextEarningAt === null ? detail : translateFutureTime(t, 'plan.nextEarning', times)}
    />
  );
}

/**
 * Starts the default queue if there is one, and otherwise offers the other ways to study.
 *
 * @param {{ flow: import('../hooks/useStudyFlow').StudyFlow }} props
 */
export function QueueSelection({ flow }) {
  const { queueOptions, startQueue } = flow;
  const { t } = useTranslation();
  const { logError } = useRuntime();
  const navigation = useNavigation();
  const [selectQueue] = useAsyncAction(startQueue);
  const query = useDatabaseQuery(
    useCallback(
      (connection, now) => loadAvailableQueues(connection, { ...queueOptions, now }),
      [queueOptions],
    ),
  );
  const offers = query.data;
  const header = <ScreenHeader navigationButton="close" />;

  useEffect(() => {
    if (offers?.defaultQueue) {
      startQueue(offers.defaultQueue, offers).catch(logError);
    }
  }, [offers, startQueue, logError]);

  if (!offers || offers.defaultQueue) {
    return (
      <ScreenLayout header={header}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }

  const hasNewItems = offers.queues.some((queue) => queue.kind === 'extraNew');
  const canEarn = offers.queues.some((queue) => queue.earnableMinutes > 0);
  const addCourseButton = (
    <AppButton
      variant={canEarn ? 'tonal' : 'primary'}
      icon="add"
      label={t('common.addCourse')}
      onPress={() => navigation.navigate('Import')}
    />
  );

  return (
    <ScreenLayout header={header} footer={!hasNewItems && addCourseButton}>
      {offers.omitsOral && <OralSkipNotice flow={flow} />}
      <OffersMessage offers={offers} />
      {offers.queues.map((queue) => (
        <QueueOfferCard key={queue.kind} queue={queue} onPress={() => selectQueue(queue, offers)} />
      ))}
    </ScreenLayout>
  );
}
