import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '../labels/Icon';

/**
 * Fills its container. If that is narrower than the content, it scrolls and shows that it does.
 *
 * @param {{ minWidth?: number, direction?: 'ltr' | 'rtl', children: import('react').ReactNode }} props
 *   Without `minWidth`, the content takes the width that it needs in order not to wrap.
 */
export function HorizontalScroller({ minWidth, direction = 'ltr', children }) {
  const widthsRef = useRef({ viewport: Infinity, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  function recordWidth(name, width) {
    widthsRef.current[name] = width;
    setIsOverflowing(widthsRef.current.content > widthsRef.current.viewport + 1);
  }

  return (
    <View style={{ direction }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        onLayout={(event) => recordWidth('viewport', event.nativeEvent.layout.width)}
        onContentSizeChange={(width) => recordWidth('content', width)}
        contentContainerStyle={styles.content}
        style={styles.viewport}
      >
        {/* iOS does not scroll while an ancestor, such as a pressable card, is the responder. */}
        <View
          onStartShouldSetResponder={() => isOverflowing}
          style={[styles.content, { width: minWidth }]}
        >
          {children}
        </View>
      </ScrollView>
      {isOverflowing && (
        <View style={styles.indicator}>
          <Icon name="swap-horizontal" size={16} color="onSurfaceVariant" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0 },
  content: { flexGrow: 1 },
  indicator: { alignItems: 'center' },
});
