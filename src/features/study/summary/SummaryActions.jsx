import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectActionNames } from './selectActionNames';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { SPACING } from '../../../shared/theme/dimensions';
import { useUnlockOffer } from '../hooks/useUnlockOffer';

/**
 * @param {import('../components/ActiveSession').SessionProps & {
 *   summary: import('../../../core/study/session/loadSessionSummary').SessionSummaryData,
 * }} props
 */
export function SummaryActions({ flow, session, actions, summary: { balanceMinutes, offers } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [startQueue] = useAsyncAction(flow.startQueue);
  const { unlockMinutes, hasReachedTarget, canUnlock, openGate } = useUnlockOffer(balanceMinutes);
  const mistakeCount = session.mistakes.filter(({ isFixed }) => !isFixed).length;
  const nextQueue = offers.defaultQueue;

  const buttonProps = {
    done: { label: t('common.done'), onPress: navigation.goBack },
    fix: {
      label: t('study.mistakes.fix', { count: mistakeCount }),
      icon: 'refresh',
      onPress: actions.fixMistakes,
    },
    unlock: { label: t('study.summary.unlock'), icon: 'lock-open', onPress: openGate },
    study: nextQueue
      ? {
          label: unlockMinutes
            ? t('study.feedback.keepEarning')
            : t('study.summary.nextSession', { count: nextQueue.entries.length }),
          icon: 'play',
          onPress: () => startQueue(nextQueue, offers),
        }
      : { label: t('study.summary.keepStudying'), onPress: flow.showOffers },
  };
  const [mainName, ...otherNames] = selectActionNames({
    isFromGate: unlockMinutes !== undefined,
    hasReachedTarget,
    canUnlock,
    hasNextSession: nextQueue !== null,
    hasMistakes: mistakeCount > 0,
  });

  return (
    <>
      <AppButton {...buttonProps[mainName]} />
      <View style={styles.row}>
        {otherNames.map((name) => (
          <AppButton
            key={name}
            {...buttonProps[name]}
            variant="tonal"
            isCompact={otherNames.length > 1}
            style={styles.otherButton}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  otherButton: { flexGrow: 1, flexShrink: 1 },
});
