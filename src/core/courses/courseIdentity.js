export const COURSE_COLOR_COUNT = 8;

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
const CASED_START_PATTERN = /^[\p{Lu}\p{Ll}]/u;

/**
 * @param {{ id: string, colorIndex?: number | null }} course A course from a version 1 backup has
 *   no `colorIndex`, and gets one from its `id`.
 * @returns {number} From 0 to `COURSE_COLOR_COUNT - 1`.
 */
export function getCourseColorIndex({ id, colorIndex }) {
  const index = colorIndex ?? [...id].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return Math.abs(index) % COURSE_COLOR_COUNT;
}

/**
 * @param {string} title
 * @returns {string} "CB" for "Cell Biology", "Ré" for "Révolution française", and the first
 *   character in a script without letter case.
 */
export function getCourseMonogram(title) {
  const words = title.normalize('NFC').match(WORD_PATTERN) ?? [title.trim()];
  const letterWords = words.filter((word) => /^\p{L}/u.test(word));
  const [firstWord, ...otherWords] = letterWords.length > 0 ? letterWords : words;
  if (!CASED_START_PATTERN.test(firstWord)) {
    // Most Arabic titles start with the definite article.
    return firstWord.replace(/^ال(?=..)/u, '').match(/^.\p{M}*/u)?.[0] ?? '';
  }
  const [firstLetter, secondLetter = ''] = firstWord;
  const [secondInitial] = otherWords.find((word) => /^\p{Lu}/u.test(word)) ?? '';
  return firstLetter.toUpperCase() + (secondInitial ?? secondLetter);
}
