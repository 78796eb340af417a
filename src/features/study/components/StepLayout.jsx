import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SCREEN_CONTENT_STYLE } from '../../../shared/components/layout/ScreenLayout';
import { SlideInView } from '../../../shared/components/layout/SlideInView';
import { CORNER_RADII, GAP, GUTTER } from '../../../shared/theme/dimensions';

/**
 * The scrolling content of one item, above its fixed controls.
 *
 * @param {{
 *   status?: import('react').ReactNode,
 *   controls?: import('react').ReactNode,
 *   keepsEndVisible?: boolean,
 *   children: import('react').ReactNode,
 * }} props `status` fills the space between them, and stays visible when the content overflows.
 *   `keepsEndVisible` scrolls to the end whenever the visible area is resized.
 */
export function StepLayout({ status, controls, keepsEndVisible = false, children }) {
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  function handleLayout() {
    if (keepsEndVisible) {
      scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }
  }

  return (
    <SlideInView distance={GAP} style={styles.fill}>
      <ScrollView
        ref={scrollRef}
        onLayout={handleLayout}
        style={status ? styles.cardViewport : styles.fill}
        contentContainerStyle={!status && styles.content}
      >
        {children}
      </ScrollView>
      {status && (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.status}>
          {status}
        </ScrollView>
      )}
      {controls && <View style={styles.controls}>{controls}</View>}
    </SlideInView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // It shrinks to its minimum before the status starts to shrink, and keeps the shape of a card.
  cardViewport: {
    flexGrow: 0,
    flexShrink: 1000,
    minHeight: '28%',
    marginHorizontal: GUTTER,
    marginVertical: 4,
    borderRadius: CORNER_RADII.card,
  },
  content: { ...SCREEN_CONTENT_STYLE, paddingBottom: GAP },
  status: { ...SCREEN_CONTENT_STYLE, paddingBottom: 4 },
  controls: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: GAP },
});
