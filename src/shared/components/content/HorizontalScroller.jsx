import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

/**
 * Fills its container, and scrolls if that is narrower than the content.
 *
 * @param {{ minWidth?: number, children: import('react').ReactNode }} props Without `minWidth`, the
 *   content takes the width that it needs in order not to wrap.
 */
export function HorizontalScroller({ minWidth, children }) {
  const widthsRef = useRef({ viewport: 0, content: 0 });

  function recordWidth(name, width) {
    widthsRef.current[name] = width;
  }

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      alwaysBounceHorizontal={false}
      onLayout={(event) => recordWidth('viewport', event.nativeEvent.layout.width)}
      onContentSizeChange={(width) => recordWidth('content', width)}
      contentContainerStyle={styles.content}
      style={styles.viewport}
    >
      {/* iOS does not scroll while an ancestor, such as a pressable card, is the responder. */}
      <View
        onStartShouldSetResponder={() => widthsRef.current.content > widthsRef.current.viewport + 1}
        style={[styles.content, { width: minWidth }]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, direction: 'ltr' },
  content: { flexGrow: 1 },
});
