import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

/** @returns {import('../../core/settings/settingsStore').Settings} */
export function useSettings() {
  return useStore(useRuntime().settingsStore);
}
