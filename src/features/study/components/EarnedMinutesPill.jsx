import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { TonePill } from '../../../shared/components/labels/TonePill';
import { useCountUp } from '../../../shared/hooks/useCountUp';
import { ANIMATION_DURATIONS_MS } from '../../../shared/theme/dimensions';

const PEAK_SCALE = 1.2;

/**
 * Counts up and pulses whenever `minutes` rises.
 *
 * @param {{ minutes: number, label: string }} props `label` is for screen readers.
 */
export function EarnedMinutesPill({ minutes, label }) {
  const { t } = useTranslation();
  const displayedMinutes = useCountUp(minutes);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (minutes > 0) {
      const growth = withTiming(PEAK_SCALE, { duration: ANIMATION_DURATIONS_MS.rise });
      scale.set(withSequence(growth, withSpring(1)));
    }
  }, [scale, minutes]);

  return (
    <Animated.View accessible aria-label={label} style={pulseStyle}>
      <TonePill
        tone={minutes > 0 ? 'success' : 'neutral'}
        icon="hourglass-outline"
        label={t('common.minutesEarned', { count: displayedMinutes })}
      />
    </Animated.View>
  );
}
