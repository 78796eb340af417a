import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const STEP_INTERVAL_MS = 45;
const STEP_RATIO = 0.25;

/**
 * Counts from 0 to `targetValue`, slowing down near it. Under Reduce Motion it does not count.
 *
 * @param {number} targetValue A whole number. A decrease shows at once.
 * @returns {number}
 */
export function useCountUp(targetValue) {
  const isMotionReduced = useReducedMotion();
  const [countedValue, setCountedValue] = useState(0);
  const value = isMotionReduced ? targetValue : Math.min(countedValue, targetValue);

  useEffect(() => {
    if (value >= targetValue) {
      return undefined;
    }
    const nextValue = value + Math.ceil((targetValue - value) * STEP_RATIO);
    const timeoutId = setTimeout(() => setCountedValue(nextValue), STEP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [value, targetValue]);

  return value;
}
