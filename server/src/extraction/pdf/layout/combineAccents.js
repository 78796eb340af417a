import { VECTOR_ACCENT } from '../fonts/symbolEncodings.js';

const COMBINING_MARK_BY_ACCENT = new Map([
  ['`', '\u0300'],
  ['´', '\u0301'],
  ['ˆ', '\u0302'],
  ['˜', '\u0303'],
  ['¨', '\u0308'],
  ['ˇ', '\u030C'],
  ['¸', '\u0327'],
  [VECTOR_ACCENT, VECTOR_ACCENT],
]);
const FIRST_LETTER = /^\p{L}/u;
const LAST_LETTER = /\p{L}$/u;

/**
 * Merges an accent with the letter that it overlaps. TeX's default encoding prints é as ´ and e.
 *
 * @param {import('../glyph.js').Glyph[]} glyphs
 * @returns {import('../glyph.js').Glyph[]}
 */
export function combineAccents(glyphs) {
  if (!glyphs.some(({ text }) => text.length === 1 && COMBINING_MARK_BY_ACCENT.has(text))) {
    return glyphs;
  }
  const combinedGlyphs = [];
  for (const glyph of glyphs) {
    const previous = combinedGlyphs.at(-1);
    const accented =
      previous &&
      (applyAccent(previous, glyph, FIRST_LETTER) ?? applyAccent(glyph, previous, LAST_LETTER));
    if (accented) {
      combinedGlyphs.pop();
    }
    combinedGlyphs.push(accented ?? glyph);
  }
  return combinedGlyphs;
}

function applyAccent(accent, base, letterPattern) {
  const center = (accent.left + accent.right) / 2;
  const mark =
    center > base.left && center < base.right && COMBINING_MARK_BY_ACCENT.get(accent.text);
  if (!mark || !letterPattern.test(base.text)) {
    return null;
  }
  const text = base.text.replace(letterPattern, (letter) => letter.replace('ı', 'i') + mark);
  return { ...base, text };
}
