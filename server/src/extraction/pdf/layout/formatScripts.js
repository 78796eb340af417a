import { formatScript } from '../../formatScript.js';

const MIN_SIZE_RATIO = 0.5;
const MAX_SIZE_RATIO = 0.9;
const MIN_SUPERSCRIPT_OFFSET_EM = 0.2;
const MIN_SUBSCRIPT_OFFSET_EM = 0.07;
const MAX_OFFSET_EM = 0.7;

/**
 * Returns the text of one line with its superscripts and subscripts marked. A PDF stores them as
 * ordinary characters in a smaller font, so that 10⁸ would otherwise read as 108.
 *
 * @param {import('../glyph.js').Glyph[]} glyphs From left to right.
 * @returns {string}
 */
export function formatScripts(glyphs) {
  const segments = [{ position: 'baseline', text: '' }];
  let baseGlyph = null;
  for (const glyph of glyphs) {
    const isSpace = glyph.text === ' ';
    const position = baseGlyph && !isSpace ? getPosition(glyph, baseGlyph) : 'baseline';
    if (position === 'baseline') {
      baseGlyph = isSpace ? null : glyph;
    }
    if (position !== segments.at(-1).position) {
      segments.push({ position, text: '' });
    }
    segments.at(-1).text += glyph.text;
  }
  return segments.map(formatScript).join('');
}

function getPosition(glyph, baseGlyph) {
  const sizeRatio = glyph.fontSize / baseGlyph.fontSize;
  const offsetEm = (glyph.baseline - baseGlyph.baseline) / baseGlyph.fontSize;
  const hasScriptSize = sizeRatio >= MIN_SIZE_RATIO && sizeRatio <= MAX_SIZE_RATIO;
  if (!hasScriptSize || Math.abs(offsetEm) > MAX_OFFSET_EM) {
    return 'baseline';
  }
  if (offsetEm >= MIN_SUPERSCRIPT_OFFSET_EM) {
    return 'superscript';
  }
  return offsetEm <= -MIN_SUBSCRIPT_OFFSET_EM ? 'subscript' : 'baseline';
}
