import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_CONTENT_STYLE } from '../../../../shared/components/layout/ScreenLayout';
import { CORNER_RADII, GAP, GUTTER, SPACING } from '../../../../shared/theme/dimensions';

/**
 * The scrolling content of an oral item, above its fixed controls.
 *
 * @param {{
 *   status?: import('react').ReactNode,
 *   controls?: import('react').ReactNode,
 *   children: import('react').ReactNode,
 * }} props `status` fills the space between them, and stays visible when the content overflows.
 */
export function OralLayout({ status, controls, children }) {
  return (
    <>
      <ScrollView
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
    </>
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
    marginVertical: SPACING.tiny,
    borderRadius: CORNER_RADII.card,
  },
  content: { ...SCREEN_CONTENT_STYLE, paddingBottom: GAP },
  status: { ...SCREEN_CONTENT_STYLE, paddingBottom: SPACING.tiny },
  controls: {
    gap: SPACING.small,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.small,
    paddingBottom: GAP,
  },
});
