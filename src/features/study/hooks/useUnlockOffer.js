import { useNavigation, useRoute } from '@react-navigation/native';
import { useStore } from 'zustand';

import { UNLOCK_DURATIONS_MINUTES } from '../../../core/settings/settingsLimits';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * Both flags are false unless apps are blocked, because there is then nothing to unlock.
 *
 * @param {number} balanceMinutes
 * @returns {{ isFromGate: boolean, canUnlock: boolean, missingMinutes: number, openGate: () => void }}
 *   `missingMinutes` is what the shortest unlock still needs. `openGate` returns to the gate that
 *   opened this screen, or else replaces this screen with one.
 */
export function useUnlockOffer(balanceMinutes) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const isBlocked = useStore(useRuntime().blocking.store, (state) => state.status === 'blocked');
  const missingMinutes = Math.max(0, UNLOCK_DURATIONS_MINUTES[0] - balanceMinutes);
  return {
    isFromGate: isBlocked && Boolean(params?.isFromGate),
    canUnlock: isBlocked && missingMinutes === 0,
    missingMinutes,
    openGate: () => navigation.popTo('UnlockGate'),
  };
}
