import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmationModal } from '../../../shared/components/overlays/ConfirmationModal';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { RunPreferencesModal } from '../components/RunPreferencesModal';

function getPrimaryControlName(run) {
  if (!run || run.phase === 'done') {
    return 'start';
  }
  return run.isPaused ? 'resume' : 'pause';
}

/**
 * @returns {{
 *   run: import('../../../core/pomodoro/runTransitions').PomodoroRun | null,
 *   preferences: import('../../../core/pomodoro/runPreferences').RunPreferences,
 *   areNotificationsDenied: boolean,
 *   primaryControlName: 'start' | 'pause' | 'resume',
 * } & Record<
 *   'toggleRun' | 'skipRunPhase' | 'confirmStop' | 'dismissRun' | 'editPreferences',
 *   () => Promise<void>
 * >}
 */
export function usePomodoroRun() {
  const { t } = useTranslation();
  const { haptics, pomodoro } = useRuntime();
  const { showModal } = useOverlays();
  const { currentRun: run, areNotificationsDenied } = useStore(pomodoro.store);
  const preferences = useStore(pomodoro.preferencesStore);
  const primaryControlName = getPrimaryControlName(run);
  const primaryTransitions = {
    start: pomodoro.startRun,
    pause: pomodoro.pauseRun,
    resume: pomodoro.resumeRun,
  };

  const [handleTransition] = useAsyncAction((applyTransition) => {
    haptics.playSelection();
    return applyTransition();
  });

  const [confirmStop] = useAsyncAction(async () => {
    const isConfirmed = await showModal(ConfirmationModal, {
      icon: 'stop',
      title: t('pomodoro.stop.title'),
      message: t('pomodoro.stop.message'),
      confirmLabel: t('pomodoro.stop.confirm'),
      cancelLabel: t('pomodoro.stop.cancel'),
    });
    if (isConfirmed) {
      await pomodoro.stopRun();
    }
  });

  const [editPreferences] = useAsyncAction(async () => {
    const editedPreferences = await showModal(RunPreferencesModal, {
      preferences,
      isRunActive: primaryControlName !== 'start',
    });
    if (editedPreferences) {
      await pomodoro.preferencesStore.saveState(editedPreferences);
    }
  });

  return {
    run,
    preferences,
    areNotificationsDenied,
    primaryControlName,
    toggleRun: () => handleTransition(primaryTransitions[primaryControlName]),
    skipRunPhase: () => handleTransition(pomodoro.skipRunPhase),
    dismissRun: () => handleTransition(pomodoro.stopRun),
    confirmStop,
    editPreferences,
  };
}
