import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

/** @returns {boolean} Whether this screen is focused and the app is in the foreground. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isForeground = useStore(useRuntime().foregroundStore, (state) => state.isForeground);
  return isFocused && isForeground;
}
