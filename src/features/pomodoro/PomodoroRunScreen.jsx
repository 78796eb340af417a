import { useTranslation } from 'react-i18next';

import { FinishedRunSummary } from './components/FinishedRunSummary';
import { FocusLockOption } from './components/FocusLockOption';
import { NotificationPermissionNotice } from './components/NotificationPermissionNotice';
import { RunCard } from './components/RunCard';
import { RunControls } from './components/RunControls';
import { usePhaseChangeFeedback } from './hooks/usePhaseChangeFeedback';
import { usePomodoroRun } from './hooks/usePomodoroRun';
import { AppButton } from '../../shared/components/buttons/AppButton';
import { SquareIconButton } from '../../shared/components/buttons/SquareIconButton';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../shared/components/layout/ScreenLayout';

/**
 * The timer: idle, counting down, paused or finished.
 *
 * @param {{ route: { params?: { navigationButton: 'close' } } }} props The tab has no params.
 */
export function PomodoroRunScreen({ route }) {
  const { t } = useTranslation();
  const { run, preferences, areNotificationsDenied, primaryControlName, ...actions } =
    usePomodoroRun();
  usePhaseChangeFeedback();

  const header = (
    <ScreenHeader
      title={t('common.tabs.Pomodoro')}
      navigationButton={route.params?.navigationButton}
    >
      <SquareIconButton
        icon="options-outline"
        label={t('pomodoro.preferences.title')}
        onPress={actions.editPreferences}
      />
    </ScreenHeader>
  );

  if (run?.phase === 'done') {
    const footer = (
      <>
        <AppButton label={t('common.done')} onPress={actions.dismissRun} />
        <AppButton
          variant="tonal"
          icon="refresh"
          label={t('pomodoro.finished.restart')}
          onPress={actions.toggleRun}
        />
      </>
    );
    return (
      <ScreenLayout header={header} footer={footer}>
        <FinishedRunSummary run={run} />
      </ScreenLayout>
    );
  }

  const controls = (
    <RunControls
      primaryControlName={primaryControlName}
      onPrimaryPress={actions.toggleRun}
      onStop={actions.confirmStop}
      onSkip={actions.skipRunPhase}
    />
  );
  return (
    <ScreenLayout header={header} footer={controls}>
      <RunCard run={run} preferences={preferences} />
      <FocusLockOption />
      {run && areNotificationsDenied && <NotificationPermissionNotice />}
    </ScreenLayout>
  );
}
