import { useCallback, useSyncExternalStore } from 'react';

import { useIsScreenVisible } from './useIsScreenVisible';
import { SECOND_MS } from '../../platform/time/timeUnits';

/**
 * Re-renders the calling component once a second while its screen is visible. Call it from the
 * smallest component that shows the value.
 *
 * @param {number | null} deadline Epoch milliseconds; null stops the updates.
 * @returns {number} Seconds until `deadline`, rounded up; 0 if it has passed or is null.
 */
export function useRemainingSeconds(deadline) {
  const isScreenVisible = useIsScreenVisible();

  const subscribeToTicks = useCallback(
    (notifyChange) => {
      let timeoutId;
      function scheduleTick() {
        const remainingMs = (deadline ?? 0) - Date.now();
        if (isScreenVisible && remainingMs > 0) {
          timeoutId = setTimeout(
            () => {
              notifyChange();
              scheduleTick();
            },
            remainingMs % SECOND_MS || SECOND_MS,
          );
        }
      }
      scheduleTick();
      return () => clearTimeout(timeoutId);
    },
    [deadline, isScreenVisible],
  );

  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil(((deadline ?? 0) - Date.now()) / SECOND_MS)),
  );
}
