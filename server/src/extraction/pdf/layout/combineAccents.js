const COMBINING_MARK_BY_ACCENT = new Map([
  ['`', '\u0300'],
  ['´', '\u0301'],
  ['ˆ', '\u0302'],
  ['˜', '\u0303'],
  ['¨', '\u0308'],
  ['ˇ', '\u030C'],
  ['¸', '\u0327'],
]);

/**
 * Merges an accent with the letter that it overlaps. TeX's default encoding prints é as ´ and e.
 *
 * @param {import('../readGlyphs.js').Glyph[]} glyphs
 * @returns {import('../readGlyphs.js').Glyph[]}
 */
export function combineAccents(glyphs) {
  const combinedGlyphs = [];
  for (const glyph of glyphs) {
    const previous = combinedGlyphs.at(-1);
    const accented = previous && (applyAccent(previous, glyph) ?? applyAccent(glyph, previous));
    if (accented) {
      combinedGlyphs.pop();
    }
    combinedGlyphs.push(accented ?? glyph);
  }
  return combinedGlyphs;
}

function applyAccent(accent, letter) {
  const center = (accent.left + accent.right) / 2;
  const isOverlapping = center > letter.left && center < letter.right;
  if (!isOverlapping || !COMBINING_MARK_BY_ACCENT.has(accent.text) || !/\p{L}/u.test(letter.text)) {
    return null;
  }
  const text = letter.text.replace('ı', 'i') + COMBINING_MARK_BY_ACCENT.get(accent.text);
  return { ...letter, text };
}
