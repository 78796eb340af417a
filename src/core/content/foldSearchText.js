/** Accents, Hebrew points and Arabic vowel marks. The marks of other scripts are part of the spelling. */
const OPTIONAL_MARK_PATTERN = /[\u0300-\u036F\u05B0-\u05BD\u05C1\u05C2\u064B-\u065F]/g;
const NON_ASCII_PATTERN = /[^ -~]/;

/**
 * Folds the differences that a search ignores: case in any script, optional marks, typographic
 * quotation marks and kinds of whitespace.
 *
 * @param {string} text
 * @returns {string}
 */
export function foldSearchText(text) {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toUpperCase().trim();
  }
  // Upper case has one form where lower case has two: σ and ς, i and ı, ss and ß.
  return text
    .toUpperCase()
    .normalize('NFD')
    .replace(OPTIONAL_MARK_PATTERN, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[^\S ]/g, ' ')
    .trim();
}
