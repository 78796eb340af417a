import { useEffect } from 'react';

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

/** No handler closes a pushed screen, such as a study session or a form: it opens over it. */
const URL_HANDLERS = new Map([
  [UNLOCK_GATE_URL, openUnlockGate],
  [POMODORO_URL, openPomodoro],
]);

/**
 * Follows links and notification taps, including the one that launched the app. Unknown URLs, and
 * any URL during onboarding, are ignored.
 *
 * @param {import('@react-navigation/native').NavigationContainerRefWithCurrent<object>} navigationRef
 *   Of a container that the calling component renders, so that it is ready when this effect runs.
 * @returns {void}
 */
export function useDeepLinks(navigationRef) {
  const { linking, notifications, settingsStore } = useRuntime();

  useEffect(() => {
    function followDeepLink(url) {
      if (settingsStore.getState().hasCompletedOnboarding) {
        URL_HANDLERS.get(url)?.(navigationRef);
      }
    }
    const unsubscribeFromUrls = linking.subscribeToUrls(followDeepLink);
    const unsubscribeFromTaps = notifications.subscribeToTaps(followDeepLink);
    return () => {
      unsubscribeFromUrls();
      unsubscribeFromTaps();
    };
  }, [linking, navigationRef, notifications, settingsStore]);
}
