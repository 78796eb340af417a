import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

/** @returns {boolean} */
export function useIsOnline() {
  return useStore(useRuntime().connectivityStore, (state) => state.isOnline);
}
