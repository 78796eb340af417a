import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EarnMinutesButton } from './EarningButtons';
import { GateLayout } from './GateLayout';
import { GateMessage } from './GateMessage';
import { formatActiveLock, formatNextLock } from '../../../core/blocking/formatLocks';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { LOCK_ICONS } from '../lockIcons';

const MORNING_HOURS = { min: 4, max: 11 };

function endsInMorning(lock) {
  const endHour = new Date(lock.endsAt).getHours();
  return lock.kind === 'bedtime' && endHour >= MORNING_HOURS.min && endHour <= MORNING_HOURS.max;
}

function getMessageKey(activeLock, balanceMinutes) {
  if (!activeLock) {
    return 'underMinute';
  }
  if (balanceMinutes === 0) {
    return 'emptyBalance';
  }
  if (activeLock.kind === 'focus') {
    return 'untilBreak';
  }
  return endsInMorning(activeLock) ? 'untilMorning' : 'untilLater';
}

/**
 * The gate during a lock, or less than a minute before one.
 *
 * @param {import('../../../core/blocking/locks').Locks & {
 *   summary: import('../../../core/blocking/loadGateSummary').GateSummary,
 * }} props
 */
export function LockedGate({ activeLock, nextLock, summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { balanceMinutes, loadedAt } = summary;
  const { kind } = activeLock ?? nextLock;

  const footer = (
    <>
      {kind === 'focus' ? (
        <AppButton
          label={t('blocking.openTimer')}
          onPress={() => navigation.navigate('PushedPomodoro')}
        />
      ) : (
        <AppButton label={t('common.close')} onPress={() => navigation.goBack()} />
      )}
      <EarnMinutesButton summary={summary} label={t('blocking.gate.studyAnyway')} />
    </>
  );

  return (
    <GateLayout paletteName="night" footer={footer}>
      <GateMessage
        icon={LOCK_ICONS[kind].icon}
        title={activeLock ? formatActiveLock(activeLock, loadedAt) : formatNextLock(nextLock)}
        message={t(`blocking.gate.locked.${getMessageKey(activeLock, balanceMinutes)}`, {
          count: balanceMinutes,
        })}
      />
    </GateLayout>
  );
}
