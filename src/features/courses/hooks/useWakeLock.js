import { useEffect, useId } from 'react';

import { useIsScreenVisible } from '../../../shared/hooks/useIsScreenVisible';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * Prevents auto-lock while the calling component's screen is visible.
 *
 * @returns {void}
 */
export function useWakeLock() {
  const { wakeLock, logError } = useRuntime();
  const isScreenVisible = useIsScreenVisible();
  const tag = useId();

  useEffect(() => {
    if (!isScreenVisible) {
      return undefined;
    }
    wakeLock.acquireLock(tag).catch(logError);
    return () => {
      wakeLock.releaseLock(tag).catch(logError);
    };
  }, [wakeLock, logError, isScreenVisible, tag]);
}
