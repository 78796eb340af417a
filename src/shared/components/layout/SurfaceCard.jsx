import { View } from 'react-native';

import { CARD_PADDING, CORNER_RADII, GAP } from '../../theme/dimensions';
import { useStyleSheet } from '../../theme/useStyleSheet';
import { PressableScale } from '../buttons/PressableScale';

/**
 * A bordered card. With `onPress` it is a button, and must not contain another one.
 *
 * @param {import('react-native').ViewProps & { onPress?: () => void }} props
 */
export function SurfaceCard({ style, ...containerProps }) {
  const styles = useStyleSheet(defineStyles);
  const Container = containerProps.onPress ? PressableScale : View;
  return <Container style={[styles.card, style]} {...containerProps} />;
}

const defineStyles = (palette) => ({
  card: {
    gap: GAP,
    padding: CARD_PADDING,
    borderRadius: CORNER_RADII.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
    boxShadow: `0 3px 8px ${palette.shadow}`,
  },
});
