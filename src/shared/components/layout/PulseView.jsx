import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_DURATIONS_MS } from '../../theme/dimensions';

const PEAK_SCALE = 1.2;

/**
 * A view that grows and springs back whenever `trigger` takes a new truthy value.
 *
 * @param {import('react-native').ViewProps & { trigger: unknown }} props
 */
export function PulseView({ trigger, ...viewProps }) {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (trigger) {
      const growth = withTiming(PEAK_SCALE, { duration: ANIMATION_DURATIONS_MS.rise });
      scale.set(withSequence(growth, withSpring(1)));
    }
  }, [scale, trigger]);

  return <Animated.View {...viewProps} style={pulseStyle} />;
}
