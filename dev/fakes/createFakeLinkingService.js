import { createStore } from 'zustand/vanilla';

/**
 * @returns {import('../../src/shared/services/linkingService').LinkingService & {
 *   store: import('zustand').StoreApi<{ settingsOpenCount: number }>,
 * }}
 */
export function createFakeLinkingService() {
  const store = createStore(() => ({ settingsOpenCount: 0 }));
  return {
    store,
    async openSystemSettings() {
      store.setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 }));
    },
  };
}
