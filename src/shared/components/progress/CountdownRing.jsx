import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';

import { RingFrame } from './RingFrame';
import { useColorPalette } from '../../theme/useColorPalette';

/**
 * A ring that empties as `remainingSeconds` falls. Get that value from `useRemainingSeconds`.
 *
 * @param {{
 *   totalSeconds: number,
 *   remainingSeconds: number,
 *   size: number,
 *   strokeWidth?: number,
 *   color?: import('../../theme/colorPalettes').ColorRole,
 *   children?: import('react').ReactNode,
 * }} props
 */
export function CountdownRing({
  totalSeconds,
  remainingSeconds,
  size,
  strokeWidth = 12,
  color = 'primary',
  children,
}) {
  const palette = useColorPalette();
  // The library counts animation frames, which stop in the background. It is therefore kept
  // paused, and `key` makes it read each new value.
  const ring = (
    <CountdownCircleTimer
      key={`${remainingSeconds}/${totalSeconds}`}
      duration={totalSeconds}
      initialRemainingTime={Math.min(remainingSeconds, totalSeconds)}
      rotation="counterclockwise"
      size={size}
      strokeWidth={strokeWidth}
      colors={palette[color]}
      trailColor={palette.outline}
    />
  );
  return (
    <RingFrame size={size} strokeWidth={strokeWidth} ring={ring}>
      {children}
    </RingFrame>
  );
}
