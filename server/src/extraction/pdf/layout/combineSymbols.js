import { NEGATION_SLASH } from '../fonts/symbolEncodings.js';

// TeX prints these symbols as two overlapping glyphs. ↦ and ↪ stand for the arrow's tail.
const SYMBOL_BY_GLYPH_PAIR = new Map([
  ['↦→', '↦'],
  ['↦−', '↦'],
  ['↪→', '↪'],
  ['←↩', '↩'],
  ['−→', '⟶'],
  ['←−', '⟵'],
  ['←→', '⟷'],
  ['=⇒', '⟹'],
  ['⇐=', '⟸'],
  ['⇐⇒', '⟺'],
  ['/∈', '∉'],
  ['∈/', '∉'],
  ['∼=', '≅'],
  ['◯c', '©'],
  ['c◯', '©'],
]);
const FIRST_CHARACTERS = new Set([...SYMBOL_BY_GLYPH_PAIR.keys()].map((pair) => pair[0]));
// A tall bar is a stack of these.
const BAR_CHARACTERS = new Set(['|', '‖']);
const MAX_GAP_EM = 0.02;

/**
 * Merges the glyphs that form one mathematical symbol, such as a slash and `=` for ≠.
 *
 * @param {import('../glyph.js').Glyph[]} glyphs
 * @returns {import('../glyph.js').Glyph[]}
 */
export function combineSymbols(glyphs) {
  if (!glyphs.some((glyph) => glyph.isSymbol)) {
    return glyphs;
  }
  const combinedGlyphs = [];
  let previousIndex = -1;
  for (const glyph of glyphs) {
    const previous = combinedGlyphs[previousIndex];
    const text = previous && !glyph.isGenerated && combinePair(previous, glyph);
    if (text) {
      // This also removes the spaces and line breaks that PDFium inferred between the two.
      combinedGlyphs.length = previousIndex;
      const right = Math.max(previous.right, glyph.right);
      combinedGlyphs.push({ ...glyph, text, left: previous.left, right });
    } else {
      combinedGlyphs.push(glyph);
    }
    if (!glyph.isGenerated) {
      previousIndex = combinedGlyphs.length - 1;
    }
  }
  return combinedGlyphs;
}

function combinePair(first, second) {
  if (first.text === NEGATION_SLASH) {
    return `${second.text}${NEGATION_SLASH}`.normalize('NFC');
  }
  // A radical sign has a raised baseline, which would give it a line of its own.
  if (
    first.text === '√' &&
    second.left - first.right <= first.fontSize / 2 &&
    first.left < second.left
  ) {
    return first.text + second.text;
  }
  const maxGap = MAX_GAP_EM * first.fontSize;
  if (BAR_CHARACTERS.has(first.text)) {
    const isStacked = first.text === second.text && Math.abs(first.left - second.left) <= maxGap;
    return isStacked ? first.text : undefined;
  }
  const isTouching = second.left - first.right <= maxGap && first.left <= second.right;
  const isSameRow = Math.abs(first.baseline - second.baseline) < first.fontSize / 2;
  return FIRST_CHARACTERS.has(first.text) && isTouching && isSameRow
    ? SYMBOL_BY_GLYPH_PAIR.get(first.text + second.text)
    : undefined;
}
