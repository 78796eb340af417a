import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

/** @returns {import('zustand').StoreApi<{ isOnline: boolean }>} */
export function createConnectivityStore() {
  // The default reachability probe sends requests to a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const store = createStore(() => ({ isOnline: true }));
  NetInfo.addEventListener(({ isConnected }) => {
    store.setState({ isOnline: isConnected !== false });
  });
  return store;
}
