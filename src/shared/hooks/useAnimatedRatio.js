import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATIONS_MS } from '../theme/dimensions';

// The default easing starts slowly, so a ratio that changes often would leave the fill behind.
const FILL_TIMING = { duration: ANIMATION_DURATIONS_MS.fill, easing: Easing.out(Easing.cubic) };

/**
 * Animates from 0, and then from each value to the next. Reanimated skips the animation under
 * Reduce Motion.
 *
 * @param {number} ratio Clamped to the range 0 to 1.
 * @returns {import('react-native-reanimated').SharedValue<number>}
 */
export function useAnimatedRatio(ratio) {
  const animatedRatio = useSharedValue(0);
  useEffect(() => {
    const clampedRatio = Math.min(1, Math.max(0, ratio));
    animatedRatio.set(withTiming(clampedRatio, FILL_TIMING));
  }, [animatedRatio, ratio]);
  return animatedRatio;
}
