import { Children } from 'react';
import { View } from 'react-native';

import { SurfaceCard } from './SurfaceCard';
import { useStyleSheet } from '../../theme/useStyleSheet';

/**
 * A card of rows with a divider between each two.
 *
 * @param {{ children: import('react').ReactNode }} props
 */
export function ListGroup({ children }) {
  const styles = useStyleSheet(defineStyles);
  return (
    <SurfaceCard style={styles.card}>
      {Children.toArray(children).map((row, rowIndex) => (
        <View key={row.key} style={rowIndex > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </SurfaceCard>
  );
}

const defineStyles = (palette) => ({
  card: { gap: 0, paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: palette.outline },
});
