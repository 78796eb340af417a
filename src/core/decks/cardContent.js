import { convertTextInputs } from './markup/convertTextInputs';
import { hasFormula } from '../content/formulas/splitFormulas';
import { sanitizeHtmlAsync } from '../content/html/sanitizeHtml';
import { isContentEmpty } from '../content/parseContent';
import { MAX_CARD_SIDE_LENGTH } from '../courses/itemValidation';

const TAG_PATTERN = /<[^>]*>/g;

/** @typedef {{ html: string, isHidden?: Function }} RenderedSide Not sanitized. */
/** @typedef {Pick<import('./createDeckBuilder').DeckCard, 'front' | 'back' | 'contentFormat'>} CardContent */

/**
 * @param {string} front
 * @param {string} back
 * @returns {CardContent} For literal text.
 */
export function createTextContent(front, back) {
  return { front, back, contentFormat: hasFormula(front) || hasFormula(back) ? 'tex' : 'plain' };
}

/**
 * @param {RenderedSide[]} sides The front and the back.
 * @param {import('../content/html/convertElement').MediaResolver} resolveMedia
 * @param {import('./createProgressReporter').ProgressReporter} reportProgress
 * @returns {Promise<CardContent>} Sanitized, and as text if no markup remains.
 */
export async function createHtmlContent(sides, resolveMedia, reportProgress) {
  const sanitizeSide = ({ html, isHidden }, side) =>
    sanitizeHtmlAsync(convertTextInputs(html, side), { isHidden, resolveMedia }, reportProgress);
  const front = await sanitizeSide(sides[0], 'front');
  const back = await sanitizeSide(sides[1], 'back');
  return /[<&]/.test(front + back)
    ? { front, back, contentFormat: 'html' }
    : createTextContent(front, back);
}

/**
 * @param {CardContent} content
 * @returns {'emptySide' | 'tooLong' | null} Why `content` is no valid flashcard.
 */
export function findContentError({ front, back, contentFormat }) {
  if (isContentEmpty(front, contentFormat) || isContentEmpty(back, contentFormat)) {
    return 'emptySide';
  }
  const getText = (side) => (contentFormat === 'html' ? side.replace(TAG_PATTERN, '') : side);
  const isTooLong = (side) =>
    side.length > MAX_CARD_SIDE_LENGTH && getText(side).length > MAX_CARD_SIDE_LENGTH;
  return isTooLong(front) || isTooLong(back) ? 'tooLong' : null;
}
