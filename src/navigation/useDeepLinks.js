import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { POMODORO_URL, UNLOCK_GATE_URL } from '../platform/deepLinks';
import { useRuntime } from '../shared/hooks/useRuntime';

function openUnlockGate(navigationRef) {
  // A pushed screen, such as a study session or a form, stays under the gate.
  if (navigationRef.getRootState().routes.length === 1) {
    navigationRef.navigate('Tabs', { screen: 'Home' });
  }
  navigationRef.navigate('UnlockGate');
}

function openTimer(navigationRef) {
  // A screen with unsaved input asks before it is popped.
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Pomodoro' }));
}

const URL_HANDLERS = new Map([
  [UNLOCK_GATE_URL, openUnlockGate],
  [POMODORO_URL, openTimer],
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
