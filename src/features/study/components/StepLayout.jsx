import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_CONTENT_STYLE } from '../../../shared/components/ScreenLayout';
import { SlideInView } from '../../../shared/components/SlideInView';
import { GAP, GUTTER } from '../../../shared/theme/dimensions';

/**
 * The scrolling content of one item, above its fixed controls.
 *
 * @param {{ controls?: import('react').ReactNode, children: import('react').ReactNode }} props
 */
export function StepLayout({ controls, children }) {
  return (
    <SlideInView distance={GAP} style={styles.fill}>
      <ScrollView style={styles.fill} contentContainerStyle={SCREEN_CONTENT_STYLE}>
        {children}
      </ScrollView>
      {controls && <View style={styles.controls}>{controls}</View>}
    </SlideInView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: GAP },
});
