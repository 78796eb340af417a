import { useIsOnline } from './useIsOnline';

/** @returns {boolean} Whether oral items belong in queues and due counts. */
export function useCanStudyOral() {
  return useIsOnline();
}
