import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

/** @returns {import('../stores/settingsStore').Settings} */
export function useSettings() {
  return useStore(useRuntime().settingsStore);
}
