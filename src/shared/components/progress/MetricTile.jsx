import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../labels/Icon';
import { StyledText } from '../labels/StyledText';
import { SurfaceCard } from '../layout/SurfaceCard';

const MIN_TILE_WIDTH = 84;

/**
 * @param {{
 *   icon: import('../labels/Icon').IconName,
 *   color: import('../../theme/colorPalettes').ColorRole,
 *   value: string,
 *   label: string,
 *   detail?: string,
 * }} props `detail` is small text beside the value.
 */
export function MetricTile({ icon, color, value, label, detail }) {
  const { fontScale } = useWindowDimensions();
  return (
    <SurfaceCard
      accessible
      aria-label={[label, value, detail].filter(Boolean).join(', ')}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.valueRow}>
        <StyledText variant="heading">{value}</StyledText>
        {detail ? (
          <StyledText variant="caption" color="onSurfaceVariant">
            {detail}
          </StyledText>
        ) : null}
      </View>
      <StyledText variant="caption" color="onSurfaceVariant" style={styles.label}>
        {label}
      </StyledText>
    </SurfaceCard>
  );
}

/**
 * Lays tiles side by side, and wraps them under large text.
 *
 * @param {{ children: import('react').ReactNode }} props
 */
export function MetricTileRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, alignItems: 'flex-start', gap: 0, padding: 12 },
  // The negative margin lets a long word use the padding instead of breaking.
  label: { marginTop: 'auto', marginEnd: -10 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 5,
    marginTop: 6,
  },
});
