import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BalanceSegments } from './BalanceSegments';
import { AddCourseButton, StartEarningButton, ViewCoursesButton } from './EarningButtons';
import { GateLayout } from './GateLayout';
import { GateMessage } from './GateMessage';
import { UpNextCard } from './UpNextCard';
import { formatNextLock } from '../../../core/blocking/formatLocks';
import { translateFutureTime } from '../../../platform/i18n/translateFutureTime';
import { TonePill } from '../../../shared/components/labels/TonePill';
import { GUTTER } from '../../../shared/theme/dimensions';
import { LOCK_ICONS } from '../lockIcons';

function describeGoal(t, { balanceMinutes, earningGoal, hasItems, isGenerating, loadedAt }) {
  const { earnableAt, earnableMinutes, isExact, requiredAnswerCount, unlockMinutes } = earningGoal;
  const cost = t('blocking.gate.cost', { balance: balanceMinutes, count: unlockMinutes });
  if (requiredAnswerCount !== null) {
    const titleKey = isExact ? 'blocking.gate.answerCount' : 'blocking.gate.estimatedAnswerCount';
    return {
      icon: 'lock-closed',
      title: t(titleKey, { count: requiredAnswerCount }),
      message: cost,
    };
  }
  if (isGenerating) {
    return {
      icon: 'sparkles',
      title: t('blocking.gate.generating.title'),
      message: t('blocking.gate.generating.message'),
    };
  }
  if (earnableAt !== null) {
    const reason =
      earnableMinutes > 0
        ? t('blocking.gate.partlyEarnable', { count: earnableMinutes })
        : t('blocking.gate.notEarnable');
    return {
      icon: 'hourglass',
      title: translateFutureTime(t, 'blocking.gate.earnableAt', {
        timestamp: earnableAt,
        now: loadedAt,
      }),
      message: `${cost}\n${reason}`,
    };
  }
  return {
    icon: 'library',
    title: t('blocking.gate.noItems.title'),
    message: t(hasItems ? 'blocking.gate.noItems.unusable' : 'blocking.gate.noItems.message'),
  };
}

function GoalButtons({ summary: { earningGoal, isGenerating } }) {
  const { requiredAnswerCount, unlockMinutes, upNext } = earningGoal;
  if (requiredAnswerCount !== null) {
    return <StartEarningButton icon="play" unlockMinutes={unlockMinutes} />;
  }
  return (
    <>
      {isGenerating ? <ViewCoursesButton variant="tonal" /> : <AddCourseButton />}
      {upNext && <StartEarningButton variant="tonal" unlockMinutes={unlockMinutes} />}
    </>
  );
}

/**
 * The gate while the balance covers no unlock.
 *
 * @param {{
 *   limitingLock: import('../../../core/blocking/locks').NextLock | null,
 *   summary: import('../../../core/blocking/loadGateSummary').GateSummary,
 * }} props
 */
export function LowBalanceGate({ limitingLock, summary }) {
  const { t } = useTranslation();
  const { unlockMinutes, upNext } = summary.earningGoal;
  return (
    <GateLayout footer={<GoalButtons summary={summary} />}>
      <View style={styles.goal}>
        <GateMessage {...describeGoal(t, summary)}>
          <BalanceSegments balanceMinutes={summary.balanceMinutes} unlockMinutes={unlockMinutes} />
        </GateMessage>
        {limitingLock && (
          <TonePill
            icon={LOCK_ICONS[limitingLock.kind].icon}
            label={formatNextLock(limitingLock)}
          />
        )}
      </View>
      {upNext && <UpNextCard upNext={upNext} />}
    </GateLayout>
  );
}

const styles = StyleSheet.create({
  goal: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GUTTER,
  },
});
