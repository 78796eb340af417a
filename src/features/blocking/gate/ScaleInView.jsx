import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { ANIMATION_DURATIONS_MS } from '../../../shared/theme/dimensions';

const INITIAL_SCALE = 0.7;
const SPRING_CONFIG = { duration: ANIMATION_DURATIONS_MS.fill, dampingRatio: 0.6 };

/**
 * A view that springs to its size on mount.
 *
 * @param {import('react-native').ViewProps} props
 */
export function ScaleInView({ style, ...viewProps }) {
  const scale = useSharedValue(INITIAL_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, SPRING_CONFIG));
  }, [scale]);

  return <Animated.View {...viewProps} style={[style, scaleStyle]} />;
}
