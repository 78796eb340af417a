/**
 * `maxScale` limits Dynamic Type. Reading sizes grow to 200%; display sizes start above that size
 * and grow less, so that they stay on the screen.
 */
export const TEXT_VARIANTS = {
  figure: { family: 'Sora', weight: '800', size: 56, lineHeight: 66, maxScale: 1.15 },
  figureSmall: { family: 'Sora', weight: '800', size: 38, lineHeight: 46, maxScale: 1.15 },
  character: { family: 'Sora', weight: '700', size: 48, lineHeight: 64, maxScale: 1.25 },
  word: { family: 'Sora', weight: '700', size: 34, lineHeight: 46, maxScale: 1.4 },
  title: { family: 'Sora', weight: '700', size: 26, lineHeight: 34, maxScale: 1.5 },
  heading: { family: 'Sora', weight: '700', size: 20, lineHeight: 28, maxScale: 1.75 },
  paragraph: { family: 'Manrope', weight: '500', size: 17, lineHeight: 26, maxScale: 2 },
  label: { family: 'Manrope', weight: '800', size: 16, lineHeight: 22, maxScale: 2 },
  labelSmall: { family: 'Manrope', weight: '800', size: 14, lineHeight: 20, maxScale: 2 },
  bodyStrong: { family: 'Manrope', weight: '700', size: 15, lineHeight: 22, maxScale: 2 },
  body: { family: 'Manrope', weight: '500', size: 15, lineHeight: 22, maxScale: 2 },
  caption: { family: 'Manrope', weight: '600', size: 13, lineHeight: 19, maxScale: 2 },
  pill: { family: 'Manrope', weight: '800', size: 12, lineHeight: 17, maxScale: 2 },
  overline: { family: 'Manrope', weight: '800', size: 12, lineHeight: 17, maxScale: 2 },
  tab: { family: 'Manrope', weight: '700', size: 11.5, lineHeight: 16, maxScale: 1.15 },
};

/** @typedef {keyof typeof TEXT_VARIANTS} TextVariant */

const LATIN_LETTER_SPACING = {
  figure: -2,
  figureSmall: -1,
  title: -0.6,
  heading: -0.2,
  overline: 0.7,
};

const EXTRA_STYLES = {
  figure: { fontVariant: ['tabular-nums'] },
  figureSmall: { fontVariant: ['tabular-nums'] },
  overline: { textTransform: 'uppercase' },
};

/**
 * @param {TextVariant} variant
 * @param {boolean} usesSystemFont For scripts that the bundled fonts lack.
 * @returns {import('react-native').TextStyle}
 */
export function getFontStyle(variant, usesSystemFont) {
  const { family, weight, size, lineHeight } = TEXT_VARIANTS[variant];
  // Letter spacing breaks the joins of cursive scripts, so only the bundled fonts get it.
  const face = usesSystemFont
    ? { fontWeight: weight }
    : { fontFamily: `${family}-${weight}`, letterSpacing: LATIN_LETTER_SPACING[variant] };
  return { fontSize: size, lineHeight, ...face, ...EXTRA_STYLES[variant] };
}
