import { useNavigation, useRoute } from '@react-navigation/native';
import { useStore } from 'zustand';

import { MIN_UNLOCK_MINUTES } from '../../../core/blocking/unlockRules';
import { useRuntime } from '../../../shared/hooks/useRuntime';

function useIsUnlockAllowed() {
  const { store } = useRuntime().blocking;
  return useStore(store, (state) => state.status === 'blocked' && !state.activeLock);
}

/** @returns {number | undefined} The balance that this session earns toward, if it is from the gate. */
export function useUnlockTarget() {
  const { isFromGate, unlockMinutes = MIN_UNLOCK_MINUTES } = useRoute().params ?? {};
  return useIsUnlockAllowed() && isFromGate ? unlockMinutes : undefined;
}

/**
 * @param {number} balanceMinutes
 * @returns {{ unlockMinutes?: number, hasReachedTarget: boolean, canUnlock: boolean, openGate: () => void }}
 *   `canUnlock` is for the shortest unlock. `openGate` returns to the gate that opened this screen,
 *   or else replaces this screen with one.
 */
export function useUnlockOffer(balanceMinutes) {
  const navigation = useNavigation();
  const unlockMinutes = useUnlockTarget();
  return {
    unlockMinutes,
    hasReachedTarget: unlockMinutes !== undefined && balanceMinutes >= unlockMinutes,
    canUnlock: useIsUnlockAllowed() && balanceMinutes >= MIN_UNLOCK_MINUTES,
    openGate: () => navigation.popTo('UnlockGate', undefined, { merge: true }),
  };
}
