import { useStore } from 'zustand';

import { isSourceQueued } from '../../../core/generation/sourceTransitions';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * @param {import('../../../core/generation/sourceRepository').Source} source
 * @returns {{ errorCode: string | null, waitReason: 'offline' | 'in_line' | 'busy' | null }} Why its
 *   job has stopped, or why it waits. Both are null while it advances.
 */
export function useSourceState(source) {
  const { generationQueue, requestScheduler } = useRuntime();
  const unsavedErrorCode = useStore(
    generationQueue.unsavedFailureStore,
    (codes) => codes[source.id],
  );
  const waitReason = useStore(requestScheduler.waitReasonStore, (reasons) => reasons[source.id]);
  const isOnline = useIsOnline();

  if (!isSourceQueued(source) || unsavedErrorCode) {
    return { errorCode: unsavedErrorCode ?? source.errorCode ?? 'unexpected', waitReason: null };
  }
  return { errorCode: null, waitReason: isOnline ? (waitReason ?? null) : 'offline' };
}
