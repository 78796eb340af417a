import { combineAccents } from './combineAccents.js';
import { combineSpans } from './combineSpans.js';
import { combineSymbols } from './combineSymbols.js';
import { formatScripts } from './formatScripts.js';
import {
  hasRightToLeftLetter,
  isMostlyRightToLeft,
  sortVisually,
  toLogicalOrder,
} from './rightToLeft.js';
import { splitLines } from './splitLines.js';

/**
 * @typedef {object} Line
 * @property {string} text In reading order, not normalized.
 * @property {import('../glyph.js').Glyph[]} glyphs At least one is not generated.
 * @property {number} fontSize Of the longest word, rounded to half a point.
 * @property {number} baseline Of the longest word.
 */

/**
 * Converts a page's glyphs to lines of text.
 *
 * @param {import('../glyph.js').Glyph[]} glyphs
 * @returns {Line[]}
 */
export function layoutLines(glyphs) {
  const lines = splitLines(combineAccents(combineSymbols(combineSpans(glyphs)))).map(createLine);
  const pageText = lines.map((line) => line.text).join('\n');
  if (!hasRightToLeftLetter(pageText)) {
    return lines;
  }

  const isRightToLeftPage = isMostlyRightToLeft(pageText);
  return lines.map((line) => {
    if (!hasRightToLeftLetter(line.text)) {
      return line;
    }
    const visualText = formatScripts(sortVisually(line.glyphs));
    const isRightToLeft = isRightToLeftPage || isMostlyRightToLeft(line.text);
    return { ...line, text: toLogicalOrder(visualText, isRightToLeft) };
  });
}

function createLine(glyphs) {
  let longestWord;
  for (const glyph of glyphs) {
    if (!glyph.isGenerated && (!longestWord || compareGlyphs(glyph, longestWord) > 0)) {
      longestWord = glyph;
    }
  }
  const fontSize = Math.round(2 * longestWord.fontSize) / 2;
  return { text: formatScripts(glyphs), glyphs, fontSize, baseline: longestWord.baseline };
}

function compareGlyphs(first, second) {
  return first.text.length - second.text.length || first.fontSize - second.fontSize;
}
