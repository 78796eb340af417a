import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

/**
 * `isForeground` is also false while iOS reports `inactive`: during a call, a system dialog or the
 * app switcher.
 *
 * @returns {import('zustand').StoreApi<{ isForeground: boolean }>}
 */
export function createForegroundStore() {
  const store = createStore(() => ({ isForeground: AppState.currentState !== 'background' }));
  AppState.addEventListener('change', (status) => {
    store.setState({ isForeground: status === 'active' });
  });
  return store;
}
