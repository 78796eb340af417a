import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { isIncomingShareUrl } from '../platform/deepLinks';
import { useRuntime } from '../shared/hooks/useRuntime';

/**
 * Opens Add course, over the current screen, for each "Open in Unlatch". One that arrives during
 * onboarding waits until it is completed.
 *
 * @param {Parameters<typeof import('./useDeepLinks').useDeepLinks>[0]} navigationRef
 * @param {boolean} hasCompletedOnboarding
 * @returns {void}
 */
export function useIncomingShares(navigationRef, hasCompletedOnboarding) {
  const { linking } = useRuntime();
  const pendingUrlsRef = useRef([]);

  const openPendingShares = useEffectEvent(() => {
    if (hasCompletedOnboarding) {
      for (const incomingUrl of pendingUrlsRef.current.splice(0)) {
        navigationRef.dispatch(StackActions.push('Import', { incomingUrl }));
      }
    }
  });

  useEffect(() => openPendingShares(), [hasCompletedOnboarding]);

  useEffect(
    () =>
      linking.subscribeToUrls((url) => {
        if (isIncomingShareUrl(url)) {
          pendingUrlsRef.current.push(url);
          openPendingShares();
        }
      }),
    [linking],
  );
}
