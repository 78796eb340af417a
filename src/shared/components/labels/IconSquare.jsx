import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { TONE_ROLES } from '../../theme/colorPalettes';
import { CORNER_RADII } from '../../theme/dimensions';
import { useColorPalette } from '../../theme/useColorPalette';

/**
 * An icon on a tinted square, or on a circle with `isRound`.
 *
 * @param {{
 *   icon: import('./Icon').IconName,
 *   tone?: import('../../theme/colorPalettes').Tone,
 *   size?: number,
 *   isRound?: boolean,
 * }} props
 */
export function IconSquare({ icon, tone = 'primary', size = 44, isRound = false }) {
  const palette = useColorPalette();
  const { foreground, background } = TONE_ROLES[tone];
  const shapeStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? CORNER_RADII.pill : CORNER_RADII.input,
    backgroundColor: palette[background],
  };
  return (
    <View style={[styles.container, shapeStyle]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
