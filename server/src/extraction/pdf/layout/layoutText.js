import { normalizeText } from '../../normalizeText.js';
import { combineAccents } from './combineAccents.js';
import { combineSpans } from './combineSpans.js';
import { formatScripts } from './formatScripts.js';
import {
  hasRightToLeftLetter,
  isMostlyRightToLeft,
  sortVisually,
  toLogicalOrder,
} from './rightToLeft.js';
import { splitLines } from './splitLines.js';

/**
 * Turns a page's glyphs into normalized text in reading order.
 *
 * @param {import('../glyph.js').Glyph[]} glyphs
 * @returns {string}
 */
export function layoutText(glyphs) {
  const lines = splitLines(combineAccents(combineSpans(glyphs)));
  const lineTexts = lines.map(formatScripts);
  const pageText = lineTexts.join('\n');
  if (!hasRightToLeftLetter(pageText)) {
    return normalizeText(pageText);
  }

  const isRightToLeftPage = isMostlyRightToLeft(pageText);
  const orderedTexts = lineTexts.map((lineText, index) => {
    if (!hasRightToLeftLetter(lineText)) {
      return lineText;
    }
    const visualText = formatScripts(sortVisually(lines[index]));
    return toLogicalOrder(visualText, isRightToLeftPage || isMostlyRightToLeft(lineText));
  });
  return normalizeText(orderedTexts.join('\n'));
}
