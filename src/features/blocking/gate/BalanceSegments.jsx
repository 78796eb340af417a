import { View } from 'react-native';

import { CORNER_RADII, SPACING } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

/**
 * One segment for each minute of the unlock, filled up to the balance.
 *
 * @param {{ balanceMinutes: number, unlockMinutes: number }} props
 */
export function BalanceSegments({ balanceMinutes, unlockMinutes }) {
  const styles = useStyleSheet(defineStyles);
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: unlockMinutes }, (_, minuteIndex) => (
        <View
          key={minuteIndex}
          style={[styles.segment, minuteIndex < balanceMinutes && styles.filledSegment]}
        />
      ))}
    </View>
  );
}

const defineStyles = (palette) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.compact },
  segment: {
    width: 40,
    height: 12,
    borderRadius: CORNER_RADII.pill,
    backgroundColor: palette.outline,
  },
  filledSegment: { backgroundColor: palette.success },
});
