import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATIONS_MS } from '../../theme/dimensions';

/**
 * A view that fades in on mount while it rises by `distance` points.
 *
 * @param {import('react-native').ViewProps & { distance?: number }} props
 */
export function SlideInView({ distance = 24, style, ...viewProps }) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: ANIMATION_DURATIONS_MS.rise }));
  }, [progress]);

  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
