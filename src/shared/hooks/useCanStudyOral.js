import { useIsOnline } from './useIsOnline';
import { useMicrophonePermission } from './useMicrophonePermission';

/** @returns {boolean} Whether oral items belong in queues and due counts. */
export function useCanStudyOral() {
  const isOnline = useIsOnline();
  return useMicrophonePermission() !== 'denied' && isOnline;
}
