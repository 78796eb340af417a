import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { GuardedPressable } from './GuardedPressable';
import { ANIMATION_DURATIONS_MS, PRESSED_SCALE } from '../../theme/dimensions';

const AnimatedPressable = Animated.createAnimatedComponent(GuardedPressable);
const PRESSED_OPACITY = 0.8;

/**
 * A button that shrinks and dims while it is pressed.
 *
 * @param {Omit<import('react').ComponentProps<typeof GuardedPressable>, 'onPressIn' | 'onPressOut'>} props
 */
export function PressableScale({ style, ...pressableProps }) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) }],
  }));

  function setPressProgress(targetProgress) {
    pressProgress.set(withTiming(targetProgress, { duration: ANIMATION_DURATIONS_MS.press }));
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => setPressProgress(1)}
      onPressOut={() => setPressProgress(0)}
      style={[style, pressStyle]}
    />
  );
}
