import { createContext, useContext } from 'react';

import { LIGHT_PALETTE } from './colorPalettes';

export const ColorPaletteContext = createContext(LIGHT_PALETTE);

/** @returns {import('./colorPalettes').ColorPalette} The palette of the phone's color scheme. */
export function useColorPalette() {
  return useContext(ColorPaletteContext);
}
