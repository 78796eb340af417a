import { createStore } from 'zustand/vanilla';

import { createUrlEmitter } from './createUrlEmitter';

/**
 * @returns {import('../../src/platform/services/linkingService').LinkingService & {
 *   store: import('zustand').StoreApi<{ settingsOpenCount: number }>,
 *   openedUrls: string[],
 *   emitUrl: (url: string) => void,
 * }}
 */
export function createFakeLinkingService() {
  const store = createStore(() => ({ settingsOpenCount: 0 }));
  const { emitUrl, subscribe } = createUrlEmitter();
  const openedUrls = [];
  return {
    store,
    openedUrls,
    privacyPolicyUrl: 'https://example.com/privacy',
    openUrl: async (url) => openedUrls.push(url),
    emitUrl,
    subscribeToUrls: subscribe,
    async openSystemSettings() {
      store.setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 }));
    },
  };
}
