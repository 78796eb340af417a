import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_CONTENT_STYLE } from '../../../shared/components/ScreenLayout';
import { SlideInView } from '../../../shared/components/SlideInView';
import { GAP, GUTTER } from '../../../shared/theme/dimensions';

/**
 * The scrolling content of one item, above its fixed controls.
 *
 * @param {{
 *   status?: import('react').ReactNode,
 *   controls?: import('react').ReactNode,
 *   children: import('react').ReactNode,
 * }} props `status` fills the space between them, and stays visible when the content overflows.
 */
export function StepLayout({ status, controls, children }) {
  return (
    <SlideInView distance={GAP} style={styles.fill}>
      <ScrollView
        style={status ? styles.contentAboveStatus : styles.fill}
        contentContainerStyle={styles.content}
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
  // The content shrinks to its minimum before the status starts to shrink.
  contentAboveStatus: { flexGrow: 0, flexShrink: 1000, minHeight: 96 },
  content: { ...SCREEN_CONTENT_STYLE, paddingBottom: GAP },
  status: { ...SCREEN_CONTENT_STYLE, paddingBottom: 4 },
  controls: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: GAP },
});
