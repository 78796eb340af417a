import { createStore } from 'zustand/vanilla';

import { createUrlEmitter } from './createUrlEmitter';

/**
 * @returns {import('../../src/platform/services/linkingService').LinkingService & {
 *   store: import('zustand').StoreApi<{ settingsOpenCount: number }>,
 *   emitUrl: (url: string) => void,
 * }}
 */
export function createFakeLinkingService() {
  const store = createStore(() => ({ settingsOpenCount: 0 }));
  const { emitUrl, subscribe } = createUrlEmitter();
  return {
    store,
    emitUrl,
    subscribeToUrls: subscribe,
    async openSystemSettings() {
      store.setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 }));
    },
  };
}
