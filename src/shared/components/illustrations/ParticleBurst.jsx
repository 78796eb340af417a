import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { CORNER_RADII } from '../../theme/dimensions';
import { useColorPalette } from '../../theme/useColorPalette';

const DURATION_MS = 1800;
const PARTICLE_SPACING = 22;
const FALL_DISTANCE = 12;
const COLOR_ROLES = ['primary', 'success', 'accent', 'primaryMuted'];
const DISTANCE_RATIOS = [1.7, 1.35, 1.55, 1.25, 1.45];
const SHAPES = [
  { width: 7, height: 14, borderRadius: CORNER_RADII.bar },
  { width: 9, height: 9, borderRadius: CORNER_RADII.pill },
  { width: 8, height: 8 },
];

function Particle({ index, angle, radius, progress }) {
  const palette = useColorPalette();
  const finalDistance = radius * DISTANCE_RATIOS[index % DISTANCE_RATIOS.length];
  const backgroundColor = palette[COLOR_ROLES[index % COLOR_ROLES.length]];

  const motionStyle = useAnimatedStyle(() => {
    const distance = interpolate(progress.get(), [0, 1], [radius * 0.9, finalDistance]);
    return {
      opacity: interpolate(progress.get(), [0, 0.15, 0.9, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * distance },
        { translateY: Math.sin(angle) * distance + progress.get() ** 4 * FALL_DISTANCE },
        { rotate: `${angle + progress.get() * 4}rad` },
      ],
    };
  });

  return (
    <Animated.View
      style={[styles.particle, SHAPES[index % SHAPES.length], { backgroundColor }, motionStyle]}
    />
  );
}

/**
 * Confetti that spreads once from a ring centered in its parent. Under Reduce Motion, Reanimated
 * jumps to the last frame, in which it is invisible.
 *
 * @param {{ ringSize: number }} props
 */
export function ParticleBurst({ ringSize }) {
  const particleCount = Math.round((Math.PI * ringSize) / PARTICLE_SPACING);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.origin]}>
      {Array.from({ length: particleCount }, (_, index) => (
        <Particle
          key={index}
          index={index}
          angle={(2 * Math.PI * index) / particleCount}
          radius={ringSize / 2}
          progress={progress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  particle: { position: 'absolute' },
});
