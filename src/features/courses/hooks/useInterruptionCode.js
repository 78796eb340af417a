import { useStore } from 'zustand';

import { isSourceQueued } from '../../../core/generation/sourceTransitions';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * @param {import('../../../core/generation/sourceRepository').Source} source
 * @returns {string | null} Why its import or regeneration is not advancing: `offline` or a failure
 *   code. Null if it is advancing or complete.
 */
export function useInterruptionCode(source) {
  const { unsavedFailureStore } = useRuntime().generationQueue;
  const pauseReason = useStore(unsavedFailureStore, (pauseReasons) => pauseReasons[source.id]);
  const { waitReasonStore } = useRuntime().requestScheduler;
  const isUnreachable = useStore(waitReasonStore, (reasons) => reasons[source.id] === 'offline');
  const isOnline = useIsOnline();

  if (isSourceQueued(source)) {
    return pauseReason ?? (isOnline && !isUnreachable ? null : 'offline');
  }
  return source.errorCode;
}
