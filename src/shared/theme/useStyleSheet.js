import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useColorPalette } from './useColorPalette';

/**
 * @template Styles
 * @param {(palette: import('./colorPalettes').ColorPalette) => Styles} defineStyles A module-level
 *   function, so that the sheet is rebuilt only when the color scheme changes.
 * @returns {Styles}
 */
export function useStyleSheet(defineStyles) {
  const palette = useColorPalette();
  return useMemo(() => StyleSheet.create(defineStyles(palette)), [defineStyles, palette]);
}
