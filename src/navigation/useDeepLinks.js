import { useEffect } from 'react';

import { STUDY_URL } from '../core/study/plan/dailyReminder';
import { POMODORO_URL, UNLOCK_GATE_URL } from '../platform/deepLinks';
import { useRuntime } from '../shared/hooks/useRuntime';

function hasPushedScreen(navigationRef) {
  return navigationRef.getRootState().routes.length > 1;
}

function openUnlockGate(navigationRef) {
  if (!hasPushedScreen(navigationRef)) {
    navigationRef.navigate('Tabs', { screen: 'Home' });
  }
  navigationRef.navigate('UnlockGate');
}

function openPomodoro(navigationRef) {
  if (hasPushedScreen(navigationRef)) {
    navigationRef.navigate('PushedPomodoro');
  } else {
    navigationRef.navigate('Tabs', { screen: 'Pomodoro' });
  }
}

function openStudy(navigationRef) {
  if (navigationRef.getCurrentRoute().name !== 'Study') {
    navigationRef.navigate('Study');
  }
}

/** No handler closes a pushed screen, such as a study session or a form: it opens over it. */
const URL_HANDLERS = new Map([
  [UNLOCK_GATE_URL, openUnlockGate],
  [POMODORO_URL, openPomodoro],
  [STUDY_URL, openStudy],
]);

/**
 * Follows links, notification taps and taps on the shield, also from before the launch. Unknown URLs,
 * and any URL during onboarding, are ignored.
 *
 * @param {import('@react-navigation/native').NavigationContainerRefWithCurrent<object>} navigationRef
 *   Of a container that the calling component renders, so that it is ready when this effect runs.
 * @returns {void}
 */
export function useDeepLinks(navigationRef) {
  const { blocking, linking, notifications, settingsStore } = useRuntime();

  useEffect(() => {
    function followDeepLink(url) {
      if (settingsStore.getState().hasCompletedOnboarding) {
        URL_HANDLERS.get(url)?.(navigationRef);
      }
    }
    const unsubscribeFunctions = [
      linking.subscribeToUrls(followDeepLink),
      notifications.subscribeToTaps(followDeepLink),
      blocking.subscribeToShieldTaps(() => followDeepLink(UNLOCK_GATE_URL)),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [blocking, linking, navigationRef, notifications, settingsStore]);
}
