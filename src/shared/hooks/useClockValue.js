import { useCallback, useSyncExternalStore } from 'react';

import { useIsScreenVisible } from './useIsScreenVisible';
import { SECOND_MS } from '../../platform/time/timeUnits';

/**
 * Derives a value from the clock once a second while the screen is visible. The calling component
 * renders only when that value changes.
 *
 * @template {string | number | boolean | null} Value
 * @param {(now: number) => Value} selectValue `now` is in epoch milliseconds.
 * @returns {Value}
 */
export function useClockValue(selectValue) {
  const isScreenVisible = useIsScreenVisible();
  const subscribeToTicks = useCallback(
    (notifyChange) => {
      const intervalId = isScreenVisible ? setInterval(notifyChange, SECOND_MS) : undefined;
      return () => clearInterval(intervalId);
    },
    [isScreenVisible],
  );
  return useSyncExternalStore(subscribeToTicks, () => selectValue(Date.now()));
}
