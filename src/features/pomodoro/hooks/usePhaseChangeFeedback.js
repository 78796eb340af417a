import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useIsScreenVisible } from '../../../shared/hooks/useIsScreenVisible';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * Marks each phase change with a haptic and an announcement while the screen is visible.
 *
 * @returns {void}
 */
export function usePhaseChangeFeedback() {
  const { t } = useTranslation();
  const { haptics, pomodoro } = useRuntime();
  const isScreenVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isScreenVisible) {
      return undefined;
    }
    return pomodoro.store.subscribe(({ currentRun }, { currentRun: previousRun }) => {
      if (currentRun && previousRun && currentRun.phase !== previousRun.phase) {
        haptics.playSuccess();
        AccessibilityInfo.announceForAccessibility(
          t(`pomodoro.notification.${currentRun.phase}.title`),
        );
      }
    });
  }, [haptics, isScreenVisible, pomodoro, t]);
}
