import { useTranslation } from 'react-i18next';

import { getLockEndTime, getLockStartTime } from '../../../core/blocking/lockPeriods';
import { assertStrictModeOff } from '../../../core/blocking/strictMode';
import { saveSettings } from '../../../core/settings/saveSettings';
import { ConfirmationModal } from '../../../shared/components/overlays/ConfirmationModal';
import { DelayedConfirmationModal } from '../../../shared/components/overlays/DelayedConfirmationModal';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';

function shortensActiveLock(periods, nextPeriods, now) {
  return (getLockEndTime(nextPeriods, now) ?? now) < (getLockEndTime(periods, now) ?? now);
}

/**
 * Ending the current period early takes the same wait as turning blocking off.
 *
 * @returns {(lockPeriods: import('../../../core/blocking/lockPeriods').LockPeriod[]) => Promise<boolean>}
 *   Resolves to whether the periods were saved.
 */
export function useSavePeriods() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showModal } = useOverlays();

  function confirmChange(nextPeriods, now) {
    const settings = runtime.settingsStore.getState();
    const { status, unlock } = runtime.blocking.store.getState();
    if (status === 'blocked' && shortensActiveLock(settings.lockPeriods, nextPeriods, now)) {
      assertStrictModeOff(settings, now, 'Loosening lockPeriods');
      return showModal(DelayedConfirmationModal, {
        title: t('blocking.hours.endEarly.title'),
        message: t('blocking.hours.endEarly.message'),
        confirmLabel: t('blocking.hours.endEarly.confirm'),
      });
    }
    if (unlock && (getLockStartTime(nextPeriods, now) ?? Infinity) < unlock.unlockUntil) {
      return showModal(ConfirmationModal, {
        icon: 'lock-closed',
        title: t('blocking.hours.endUnlock.title'),
        message: t('blocking.hours.endUnlock.message'),
        confirmLabel: t('blocking.unlocked.lockNow'),
      });
    }
    return true;
  }

  return async function savePeriods(lockPeriods) {
    if (!(await confirmChange(lockPeriods, Date.now()))) {
      return false;
    }
    await saveSettings(runtime, { lockPeriods });
    return true;
  };
}
