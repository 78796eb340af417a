import Ionicons from '@expo/vector-icons/Ionicons';

import { useLayoutDirection } from '../../hooks/useLayoutDirection';
import { useColorPalette } from '../../theme/useColorPalette';

const DIRECTIONAL_NAME_PATTERN = /^(chevron|arrow)-(back|forward)/;

/** @typedef {keyof typeof Ionicons.glyphMap} IconName */

/**
 * A decorative icon, hidden from screen readers. Back and forward icons mirror in right-to-left
 * layouts.
 *
 * @param {{ name: IconName, size?: number, color?: import('../../theme/colorPalettes').ColorRole }} props
 */
export function Icon({ name, size = 20, color = 'onSurface' }) {
  const palette = useColorPalette();
  const isMirrored = useLayoutDirection() === 'rtl' && DIRECTIONAL_NAME_PATTERN.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={palette[color]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
