import { LIGHT_PALETTE } from './colorPalettes';

function createImmersivePalette({ background, surface, outline, onSurfaceVariant, accent }) {
  const { onBrand } = LIGHT_PALETTE;
  return {
    ...LIGHT_PALETTE,
    accent,
    background,
    surface,
    surfaceContainer: surface,
    outline,
    inputOutline: onSurfaceVariant,
    onSurface: onBrand,
    onSurfaceVariant,
    primary: onBrand,
    primaryContainer: surface,
    primaryMuted: onSurfaceVariant,
    onPrimary: background,
    onPrimaryContainer: onBrand,
    success: '#6EE7B7',
    successContainer: surface,
    error: '#FECACA',
    errorContainer: '#7F1D1D',
    shadow: LIGHT_PALETTE.transparent,
  };
}

/**
 * Palettes for white content on a saturated color, the same in both schemes. Provide one through
 * `ColorPaletteContext`. In them `success` and `accent` are for graphics, not for text.
 *
 * @type {Record<'brand' | 'night' | 'success', import('./colorPalettes').ColorPalette>}
 */
export const IMMERSIVE_PALETTES = {
  brand: createImmersivePalette({
    background: LIGHT_PALETTE.brand,
    surface: '#6159E8',
    outline: '#7770EB',
    onSurfaceVariant: '#F1F4FF',
    accent: '#FCD34D',
  }),
  night: createImmersivePalette({
    background: '#1E1B4B',
    surface: '#35325D',
    outline: '#47446B',
    onSurfaceVariant: '#C7D2FE',
    accent: '#C7D2FE',
  }),
  success: createImmersivePalette({
    background: '#046C4E',
    surface: '#17775B',
    outline: '#368971',
    onSurfaceVariant: '#DCFCEB',
    accent: '#FCD34D',
  }),
};
