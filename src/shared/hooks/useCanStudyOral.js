import { useIsOnline } from './useIsOnline';
import { useMicrophonePermission } from './useMicrophonePermission';

/** @returns {'denied' | 'offline' | null} Why oral items cannot be studied; null if they can. */
export function useOralUnavailableReason() {
  const isOnline = useIsOnline();
  if (useMicrophonePermission() === 'denied') {
    return 'denied';
  }
  return isOnline ? null : 'offline';
}

/** @returns {boolean} Whether oral items belong in queues and due counts. */
export function useCanStudyOral() {
  return useOralUnavailableReason() === null;
}
