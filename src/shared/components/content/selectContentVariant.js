import { measureBlocks } from '../../../core/content/layout/measureBlocks';
import { TEXT_VARIANTS } from '../../theme/textVariants';

/** Largest first. Longer content is set as `paragraph`. */
const VARIANTS_BY_SIZING = {
  card: [
    { variant: 'character', maxTextLength: 6 },
    { variant: 'word', maxTextLength: 24 },
    { variant: 'title', maxTextLength: 60 },
    { variant: 'heading', maxTextLength: 140 },
  ],
  question: [{ variant: 'heading', maxTextLength: 140 }],
};
const STRUCTURED_BLOCK_TYPES = ['code', 'list', 'quote', 'table'];
const MAX_LARGE_PARAGRAPH_COUNT = 3;
/** The space that formulas and pictures take beyond their text, in characters. */
const FORMULA_LENGTH = 36;
const PICTURE_LENGTH = 60;
const SHORT_WINDOW_RATIO = 0.7;
/** The mean advance of a bold letter, in ems. */
const CHARACTER_WIDTH = 0.62;

/**
 * @param {import('../../../core/content/parseContent').Block[]} blocks
 * @param {keyof typeof VARIANTS_BY_SIZING} sizing
 * @param {{ lineWidth: number, fontScale: number, isShortWindow: boolean }} space
 * @returns {import('../../theme/textVariants').TextVariant} The largest variant that suits the
 *   length, and in which no word has to break.
 */
export function selectContentVariant(blocks, sizing, { lineWidth, fontScale, isShortWindow }) {
  const countBlocks = (...types) => blocks.filter((block) => types.includes(block.type)).length;
  if (
    countBlocks(...STRUCTURED_BLOCK_TYPES) > 0 ||
    countBlocks('paragraph') > MAX_LARGE_PARAGRAPH_COUNT
  ) {
    return 'paragraph';
  }
  const { textLength, maxWordLength } = measureBlocks(blocks);
  const hasFormula = blocks.some(({ spans }) => spans?.some((span) => span.formula));
  const figureLength = (hasFormula ? FORMULA_LENGTH : 0) + countBlocks('image') * PICTURE_LENGTH;

  function isSuitable({ variant, maxTextLength }) {
    const { size, maxScale } = TEXT_VARIANTS[variant];
    const wordWidth = maxWordLength * CHARACTER_WIDTH * size * Math.min(fontScale, maxScale);
    const maxLength = maxTextLength * (isShortWindow ? SHORT_WINDOW_RATIO : 1);
    return (hasFormula || wordWidth <= lineWidth) && textLength + figureLength <= maxLength;
  }
  return VARIANTS_BY_SIZING[sizing].find(isSuitable)?.variant ?? 'paragraph';
}
