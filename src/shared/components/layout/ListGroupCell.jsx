import { View } from 'react-native';

import { CARD_PADDING, CORNER_RADII } from '../../theme/dimensions';
import { useStyleSheet } from '../../theme/useStyleSheet';

/**
 * One row's part of a `ListGroup`, for a virtualized list, whose rows mount separately.
 *
 * @param {{
 *   isFirst: boolean,
 *   isLast: boolean,
 *   style?: import('react-native').ViewStyle,
 *   children: import('react').ReactNode,
 * }} props
 */
export function ListGroupCell({ isFirst, isLast, style, children }) {
  const styles = useStyleSheet(defineStyles);
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell, style]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const defineStyles = (palette) => ({
  cell: {
    paddingHorizontal: CARD_PADDING,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopStartRadius: CORNER_RADII.card,
    borderTopEndRadius: CORNER_RADII.card,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomStartRadius: CORNER_RADII.card,
    borderBottomEndRadius: CORNER_RADII.card,
  },
  divider: { height: 1, backgroundColor: palette.outline },
});
