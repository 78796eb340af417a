import { countMatchedCharacters } from '../../countMatchedCharacters.js';

const MAX_INVALID_FRACTION = 0.3;
const MAX_UNMAPPED_FRACTION = 0.5;
const MIN_LOWERCASE_FRACTION = 0.4;

const INVALID_SEQUENCES = [
  // Glyph codes in place of characters.
  /[\p{Cc}\p{Co}\p{Cn}\uFFFD]/gu,
  // A subset font that numbers its glyphs from the first printable code.
  /[!"#$%&']/g,
  // Cyrillic, Greek, Hebrew or Arabic in a font that is labelled Latin-1: Ïðåäìåò.
  /[À-ÿ]{4,}/g,
];

/**
 * Decides whether a text layer holds something other than the text that the page shows.
 * The thresholds tolerate formulas, whose large delimiters have no Unicode values.
 *
 * @param {import('../glyph.js').Glyph[]} glyphs
 * @returns {boolean}
 */
export function isGarbled(glyphs) {
  const printedGlyphs = glyphs.filter((glyph) => !glyph.isGenerated && glyph.text !== '\t');
  const text = joinGlyphs(printedGlyphs);
  const measureFraction = (pattern) => countMatchedCharacters(text, pattern) / text.length;
  if (INVALID_SEQUENCES.some((pattern) => measureFraction(pattern) > MAX_INVALID_FRACTION)) {
    return true;
  }

  // TeX's bitmap fonts have no Unicode map, but their raw codes are ASCII and read correctly.
  // The glyph indexes of other fonts read as capitals and symbols: "The" becomes "7KH".
  const unmappedText = joinGlyphs(printedGlyphs.filter((glyph) => glyph.isUnmapped));
  return (
    unmappedText.length > MAX_UNMAPPED_FRACTION * text.length &&
    measureFraction(/[a-z]/g) < MIN_LOWERCASE_FRACTION
  );
}

function joinGlyphs(glyphs) {
  return glyphs.map((glyph) => glyph.text).join('');
}
