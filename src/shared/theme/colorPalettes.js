import { BRAND_COLORS } from '../../platform/brandColors';

/** Roles that are the same in both schemes: the balance card, the shield and the illustrations. */
const FIXED_COLORS = {
  ...BRAND_COLORS,
  accent: '#F59E0B',
  chartOrange: '#EA6C13',
  imageBackground: '#FFFFFF',
  inactiveMask: '#E2E8F0',
  transparent: 'transparent',
};

export const LIGHT_PALETTE = {
  ...FIXED_COLORS,
  background: '#F6F8FC',
  surface: '#FFFFFF',
  surfaceContainer: '#F1F4FA',
  outline: '#E2E8F0',
  inputOutline: '#7B8797',
  onSurface: '#0F172A',
  onSurfaceVariant: '#5B6B82',
  primary: '#4F46E5',
  primaryContainer: '#EEF2FF',
  primaryMuted: '#C7D2FE',
  onPrimary: '#FFFFFF',
  onPrimaryContainer: '#4338CA',
  success: '#047857',
  successContainer: '#ECFDF5',
  streak: '#C2410C',
  streakContainer: '#FFF7ED',
  error: '#B91C1C',
  errorContainer: '#FEF2F2',
  warning: '#B45309',
  warningContainer: '#FFFBEB',
  contentBlue: '#0369A1',
  contentPurple: '#A21CAF',
  contentHighlight: '#FEF08A',
  scrim: 'rgba(15, 23, 42, 0.5)',
  shadow: 'rgba(15, 23, 42, 0.05)',
  brandShadow: 'rgba(67, 56, 202, 0.25)',
};

/** @typedef {typeof LIGHT_PALETTE} ColorPalette */
/** @typedef {keyof ColorPalette} ColorRole */

/** @type {ColorPalette} */
export const DARK_PALETTE = {
  ...FIXED_COLORS,
  background: '#0F141D',
  surface: '#151B26',
  surfaceContainer: '#202939',
  outline: '#2A3546',
  inputOutline: '#7B8797',
  onSurface: '#F4F7FB',
  onSurfaceVariant: '#A7B3C4',
  primary: '#818CF8',
  primaryContainer: '#202148',
  primaryMuted: '#373A7A',
  onPrimary: '#0F141D',
  onPrimaryContainer: '#A5B4FC',
  success: '#34D399',
  successContainer: '#073B31',
  streak: '#FB923C',
  streakContainer: '#3D230F',
  error: '#F87171',
  errorContainer: '#3A1218',
  warning: '#FBBF24',
  warningContainer: '#3A2A0B',
  contentBlue: '#38BDF8',
  contentPurple: '#E879F9',
  contentHighlight: '#544308',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.2)',
  brandShadow: 'rgba(0, 0, 0, 0.3)',
};

/** A tone is a foreground role with the tinted background role that it is legible on. */
export const TONE_ROLES = {
  primary: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  streak: { foreground: 'streak', background: 'streakContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceContainer' },
};

/** @typedef {keyof typeof TONE_ROLES} Tone */
