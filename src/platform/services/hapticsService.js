import * as Haptics from 'expo-haptics';

/** @typedef {Record<'playSelection' | 'playSuccess' | 'playWarning', () => void>} HapticsService */

/** @returns {HapticsService} */
export function createHapticsService() {
  return {
    playSelection: () => Haptics.selectionAsync(),
    playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    playWarning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  };
}
