import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { RingFrame } from './RingFrame';
import { useAnimatedRatio } from '../../hooks/useAnimatedRatio';
import { useColorPalette } from '../../theme/useColorPalette';

const AnimatedArc = Animated.createAnimatedComponent(Circle);

/**
 * A ring that fills clockwise from the top. It is decorative: `children` state the value.
 *
 * @param {{
 *   ratio: number,
 *   size: number,
 *   strokeWidth?: number,
 *   color?: import('../../theme/colorPalettes').ColorRole,
 *   children?: import('react').ReactNode,
 * }} props
 */
export function CircularProgress({ ratio, size, strokeWidth = 12, color = 'primary', children }) {
  const palette = useColorPalette();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  const animatedRatio = useAnimatedRatio(ratio);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedRatio.get()),
  }));

  const ring = (
    <Svg width={size} height={size} style={{ transform: [{ rotate: '-90deg' }] }}>
      <Circle {...circleProps} stroke={palette.outline} />
      {ratio > 0 && (
        <AnimatedArc
          {...circleProps}
          animatedProps={arcProps}
          stroke={palette[color]}
          strokeDasharray={[circumference, circumference]}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
  return (
    <RingFrame size={size} strokeWidth={strokeWidth} ring={ring}>
      {children}
    </RingFrame>
  );
}
