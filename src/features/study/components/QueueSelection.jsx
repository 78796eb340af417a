import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { OralSkipNotice } from './OralSkipNotice';
import { QueueOfferCard } from './QueueOfferCard';
import { StatusMessage } from './StatusMessage';
import { loadStudyOffers } from '../../../core/study/plan/loadStudyOffers';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { ScreenHeader } from '../../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../../shared/components/layout/ScreenLayout';
import { QueryFallback } from '../../../shared/components/states/QueryFallback';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { translateFutureTime } from '../translateFutureTime';

const STATUS_APPEARANCES = {
  waiting: { icon: 'hourglass', tone: 'streak' },
  dueInCooldown: { icon: 'hourglass', tone: 'streak' },
  caughtUp: { icon: 'checkmark-done', tone: 'success' },
  empty: { icon: 'library', tone: 'primary' },
};

function getOffersStatus({ queues, nextEarningAt }) {
  if (nextEarningAt !== null) {
    return 'waiting';
  }
  if (queues.length === 0) {
    return 'empty';
  }
  return queues[0].kind === 'scheduled' ? 'dueInCooldown' : 'caughtUp';
}

function OffersMessage({ offers }) {
  const { t } = useTranslation();
  const status = getOffersStatus(offers);
  const messageKey = `study.offers.${status}.message`;
  const times = { timestamp: offers.nextEarningAt, now: offers.loadedAt };
  return (
    <StatusMessage
      {...STATUS_APPEARANCES[status]}
      canShrink={offers.queues.length > 1 || offers.omitsOral}
      title={t(`study.offers.${status}.title`)}
      message={status === 'waiting' ? translateFutureTime(t, messageKey, times) : t(messageKey)}
    />
  );
}

/**
 * Starts the scheduled queue if it can earn, and otherwise offers the other ways to study.
 *
 * @param {{ flow: import('../hooks/useStudyFlow').StudyFlow }} props
 */
export function QueueSelection({ flow: { queueOptions, oralSkipReason, startQueue } }) {
  const { t } = useTranslation();
  const { logError } = useRuntime();
  const navigation = useNavigation();
  const [selectQueue] = useAsyncAction(startQueue);
  const query = useDatabaseQuery(
    useCallback(
      (connection, now) => loadStudyOffers(connection, { ...queueOptions, now }),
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
      {offers.omitsOral && oralSkipReason && <OralSkipNotice reason={oralSkipReason} />}
      <OffersMessage offers={offers} />
      {offers.queues.map((queue) => (
        <QueueOfferCard key={queue.kind} queue={queue} onPress={() => selectQueue(queue, offers)} />
      ))}
    </ScreenLayout>
  );
}
