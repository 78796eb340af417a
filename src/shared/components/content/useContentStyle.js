import { createContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { selectContentVariant } from './selectContentVariant';
import { flattenBlocks } from '../../../core/content/parseContent';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useSystemFontFamily } from '../../hooks/useSystemFontFamily';
import { GUTTER, SPACING } from '../../theme/dimensions';
import { TEXT_VARIANTS } from '../../theme/textVariants';
import { useColorPalette } from '../../theme/useColorPalette';

const CARD_INSET = 2 * (GUTTER + SPACING.section);

/**
 * @typedef {object} ContentStyleOptions
 * @property {string | null} [language]
 * @property {import('../../theme/textVariants').TextVariant} [variant]
 * @property {'card' | 'question'} [sizing]
 * @property {import('../../theme/colorPalettes').ColorRole} [color]
 * @property {boolean} [isCentered]
 * @property {'heading'} [role]
 */

/**
 * Sizes include the system's text scale, so that formulas and text grow together.
 *
 * @typedef {Pick<ContentStyleOptions, 'color' | 'isCentered' | 'language' | 'role'> & {
 *   fontSize: number,
 *   lineHeight: number,
 *   family: string,
 *   weight: string,
 *   systemFontFamily: string | null,
 *   palette: import('../../theme/colorPalettes').ColorPalette,
 * }} ContentStyle
 */

/** @type {import('react').Context<ContentStyle>} */
export const ContentStyleContext = createContext(null);

/** In a heavy typeface, bold words would not stand out and formulas would look faint. */
function needsRegularWeight(blocks) {
  const spans = flattenBlocks(blocks).flatMap((block) => block.spans ?? []);
  const boldCount = spans.filter((span) => span.marks.isBold).length;
  return (boldCount > 0 && boldCount < spans.length) || spans.some((span) => span.formula);
}

/**
 * @param {string} text
 * @param {import('../../../core/content/parseContent').Block[]} blocks Of `text`.
 * @param {ContentStyleOptions} options
 * @returns {ContentStyle}
 */
export function useContentStyle(text, blocks, options) {
  const { language, variant = 'body', sizing, color = 'onSurface', isCentered, role } = options;
  const palette = useColorPalette();
  const { width, fontScale } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const systemFontFamily = useSystemFontFamily(language, text);

  return useMemo(() => {
    const space = { lineWidth: width - CARD_INSET, fontScale, isShortWindow };
    const variantName = sizing ? selectContentVariant(blocks, sizing, space) : variant;
    const { size, lineHeight, maxScale } = TEXT_VARIANTS[variantName];
    const { family, weight } = TEXT_VARIANTS[needsRegularWeight(blocks) ? 'body' : variantName];
    const scale = Math.min(fontScale, maxScale);
    return {
      fontSize: size * scale,
      lineHeight: lineHeight * scale,
      family,
      weight,
      systemFontFamily,
      palette,
      color,
      isCentered: isCentered ?? (sizing === 'card' && variantName !== 'paragraph'),
      language,
      role,
    };
  }, [
    blocks,
    color,
    fontScale,
    isCentered,
    isShortWindow,
    language,
    palette,
    role,
    sizing,
    systemFontFamily,
    variant,
    width,
  ]);
}
