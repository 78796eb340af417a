import { createStore } from 'zustand/vanilla';

/**
 * @typedef {object} BlockingState
 * @property {'unsupported' | 'notDetermined' | 'denied' | 'noSelection' | 'off' | 'blocked' | 'unlocked'} status
 * @property {{ applicationCount: number, categoryCount: number, webDomainCount: number }} selectionCounts
 * @property {{ startedAt: number, unlockUntil: number } | null} unlock
 */

/** @returns {{ store: import('zustand').StoreApi<BlockingState>, start: () => () => void }} */
export function createBlockingController() {
  const store = createStore(() => ({
    status: 'notDetermined',
    selectionCounts: { applicationCount: 0, categoryCount: 0, webDomainCount: 0 },
    unlock: null,
  }));
  return { store, start: () => () => {} };
}
