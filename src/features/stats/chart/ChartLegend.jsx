import { StyleSheet, View } from 'react-native';

import { StyledText } from '../../../shared/components/labels/StyledText';
import { CORNER_RADII, GAP, SPACING } from '../../../shared/theme/dimensions';
import { useColorPalette } from '../../../shared/theme/useColorPalette';

/**
 * @typedef {object} LegendEntry
 * @property {string} label
 * @property {import('../../../shared/theme/colorPalettes').ColorRole} [color] Adds a swatch.
 */

/** @param {{ entries: LegendEntry[] }} props */
export function ChartLegend({ entries }) {
  const palette = useColorPalette();
  return (
    <View style={styles.legend}>
      {entries.map(({ label, color }) => (
        <View key={label} style={styles.entry}>
          {color && <View style={[styles.swatch, { backgroundColor: palette[color] }]} />}
          <StyledText variant="caption" color="onSurfaceVariant" style={styles.label}>
            {label}
          </StyledText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  swatch: { width: 9, height: 9, borderRadius: CORNER_RADII.pill },
  label: { flexShrink: 1 },
});
