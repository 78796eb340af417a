import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { TIMER_URL, UNLOCK_GATE_URL } from '../shared/domain/deepLinks';
import { useRuntime } from '../shared/hooks/useRuntime';

const DESTINATIONS = new Map([
  [UNLOCK_GATE_URL, { tabName: 'Home', pushedRouteName: 'UnlockGate' }],
  [TIMER_URL, { tabName: 'Timer' }],
]);

function navigateToDestination(navigationRef, { tabName, pushedRouteName }) {
  // A screen with unsaved input prevents this pop, and then stays under the pushed route.
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen: tabName }));
  if (pushedRouteName) {
    navigationRef.navigate(pushedRouteName);
  }
}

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
    function openUrl(url) {
      if (DESTINATIONS.has(url) && settingsStore.getState().hasCompletedOnboarding) {
        navigateToDestination(navigationRef, DESTINATIONS.get(url));
      }
    }
    const unsubscribeFromUrls = linking.subscribeToUrls(openUrl);
    const unsubscribeFromTaps = notifications.subscribeToTaps(openUrl);
    return () => {
      unsubscribeFromUrls();
      unsubscribeFromTaps();
    };
  }, [linking, navigationRef, notifications, settingsStore]);
}
