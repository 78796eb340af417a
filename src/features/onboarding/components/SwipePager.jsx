import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLayoutDirection } from '../../../shared/hooks/useLayoutDirection';
import { GUTTER } from '../../../shared/theme/dimensions';

const ACTIVATION_DISTANCE = 10;
/** A release is projected this far ahead, so that a short, fast swipe turns the page. */
const PROJECTION_SECONDS = 0.25;

/**
 * Shows one of `children` at a time, across the full width of the screen. It is driven by a gesture
 * because iOS and Android report the offset of a right-to-left ScrollView differently.
 *
 * @param {{
 *   pageIndex: number,
 *   onPageChange: (pageIndex: number) => void,
 *   children: import('react').ReactElement[],
 * }} props
 */
export function SwipePager({ pageIndex, onPageChange, children }) {
  const [pageWidth, setPageWidth] = useState(0);
  const translationPerPage = useLayoutDirection() === 'rtl' ? pageWidth : -pageWidth;
  const minIndex = Math.max(pageIndex - 1, 0);
  const maxIndex = Math.min(pageIndex + 1, children.length - 1);
  const position = useSharedValue(pageIndex);

  useEffect(() => {
    position.set(withTiming(pageIndex));
  }, [pageIndex, position]);

  const panGesture = Gesture.Pan()
    .enabled(pageWidth > 0)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      position.set(clamp(pageIndex + translationX / translationPerPage, minIndex, maxIndex));
    })
    .onEnd(({ velocityX }) => {
      const projected = position.get() + (velocityX * PROJECTION_SECONDS) / translationPerPage;
      const targetIndex = clamp(Math.round(projected), minIndex, maxIndex);
      position.set(withTiming(targetIndex));
      scheduleOnRN(onPageChange, targetIndex);
    });

  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * translationPerPage }],
  }));

  return (
    <GestureDetector gesture={panGesture}>
      <View
        onLayout={(event) => setPageWidth(event.nativeEvent.layout.width)}
        style={styles.viewport}
      >
        <Animated.View style={[styles.track, trackStyle]}>
          {children.map((page, index) => (
            <View key={page.key} aria-hidden={index !== pageIndex} style={styles.page}>
              {page}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flexGrow: 1,
    justifyContent: 'center',
    marginHorizontal: -GUTTER,
    overflow: 'hidden',
  },
  track: { flexDirection: 'row' },
  page: { width: '100%', paddingHorizontal: GUTTER },
});
