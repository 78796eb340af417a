import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../shared/components/buttons/AppButton';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useUnlockOffer } from '../hooks/useUnlockOffer';

/** Returns the primary and the secondary action. One of them always leaves the screen. */
function selectActionNames({ isFromGate, canUnlock, hasNextSession }) {
  if (isFromGate) {
    return canUnlock ? ['unlock', 'study'] : ['study', 'done'];
  }
  if (hasNextSession) {
    return ['study', 'done'];
  }
  return ['done', canUnlock ? 'unlock' : 'study'];
}

/**
 * @param {{
 *   flow: import('../hooks/useStudyFlow').StudyFlow,
 *   summary: import('../../../core/study/session/loadSessionSummary').SessionSummaryData,
 * }} props
 */
export function SummaryActions({ flow, summary: { balanceMinutes, offers } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [startQueue] = useAsyncAction(flow.startQueue);
  const { isFromGate, canUnlock, openGate } = useUnlockOffer(balanceMinutes);
  const nextQueue = offers.defaultQueue;

  const buttonProps = {
    done: { label: t('common.done'), onPress: navigation.goBack },
    unlock: { label: t('study.summary.unlock'), icon: 'lock-open', onPress: openGate },
    study: nextQueue
      ? {
          label: t('study.summary.nextSession', { count: nextQueue.entries.length }),
          icon: 'play',
          onPress: () => startQueue(nextQueue, offers),
        }
      : { label: t('study.summary.keepStudying'), onPress: flow.showOffers },
  };
  const [primaryName, secondaryName] = selectActionNames({
    isFromGate,
    canUnlock,
    hasNextSession: Boolean(nextQueue),
  });

  return (
    <>
      <AppButton {...buttonProps[primaryName]} />
      <AppButton {...buttonProps[secondaryName]} variant="tonal" />
    </>
  );
}
