import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { findColumnIndex } from './findColumnIndex';
import { GuardedPressable } from '../../../shared/components/buttons/GuardedPressable';
import { useLayoutDirection } from '../../../shared/hooks/useLayoutDirection';
import { CORNER_RADII } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

/** A touch that first moves this far sideways selects days; one that moves vertically scrolls. */
const DRAG_THRESHOLD = 8;

/**
 * @typedef {object} DaySelection
 * @property {(import('./DailyChart').ChartSummary & {
 *   title: string,
 *   accessibleLabel: string,
 * })[]} dayDescriptions
 * @property {number | null} selectedIndex
 * @property {(dayIndex: number | null) => void} onSelect
 */

/**
 * Divides the area of `children` into one button per day, with no gaps, so that every tap selects
 * a day. A horizontal drag moves the selection with the finger.
 *
 * @param {DaySelection & { children: import('react').ReactNode }} props
 */
export function DaySelectionLayer({ dayDescriptions, selectedIndex, onSelect, children }) {
  const styles = useStyleSheet(defineStyles);
  const direction = useLayoutDirection();
  const [width, setWidth] = useState(0);
  const [hasDragged, setHasDragged] = useState(false);
  const columnCount = dayDescriptions.length;

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(() => setHasDragged(false))
    .onStart(() => setHasDragged(true))
    .onUpdate(({ x }) => onSelect(findColumnIndex(x, { width, columnCount, direction })));

  function toggleDaySelection(dayIndex) {
    // The release that ends a drag is not a tap.
    if (!hasDragged) {
      onSelect(dayIndex === selectedIndex ? null : dayIndex);
    }
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View style={styles.columns}>
          {dayDescriptions.map(({ title, accessibleLabel }, dayIndex) => {
            const isSelected = dayIndex === selectedIndex;
            return (
              <GuardedPressable
                isRepeatable
                key={title}
                role="button"
                aria-label={accessibleLabel}
                aria-selected={isSelected}
                onPress={() => toggleDaySelection(dayIndex)}
                style={({ pressed }) => [
                  styles.column,
                  (isSelected || pressed) && styles.selectedColumn,
                ]}
              />
            );
          })}
        </View>
        <View aria-hidden style={styles.drawing}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

const defineStyles = (palette) => ({
  columns: { position: 'absolute', inset: 0, flexDirection: 'row' },
  column: { flex: 1, borderRadius: CORNER_RADII.small },
  selectedColumn: { backgroundColor: palette.primary, opacity: 0.2 },
  drawing: { pointerEvents: 'none' },
});
