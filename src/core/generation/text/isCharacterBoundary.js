// Hermes has no Intl.Segmenter. These patterns cover the rules of Unicode's UAX #29, and refuse
// some valid boundaries where that keeps them simple.

/** Marks, joiners, emoji modifiers, tags, Hangul vowel and final jamo, and the Thai and Lao AM. */
const JOINS_PREVIOUS_PATTERN =
  /^(?:\p{M}|\p{Grapheme_Extend}|\p{Emoji_Modifier}|\u200D|[\u0E33\u0EB3\u1160-\u11FF])/u;

/** The zero-width joiner, Hangul initial jamo, and a mark such as a virama. */
const JOINS_NEXT_PATTERN = /(?:\p{M}|\u200D|[\u1100-\u115F])$/u;

const FLAG_START_PATTERN = /\p{Regional_Indicator}$/u;
const LOW_SURROGATE_PATTERN = /^[\uDC00-\uDFFF]/;

/**
 * @param {string} text
 * @param {number} offset In UTF-16 code units, at least 2.
 * @returns {boolean} Whether a cut at `offset` leaves every user-perceived character whole.
 */
export function isCharacterBoundary(text, offset) {
  const before = text.slice(offset - 2, offset);
  const after = text.slice(offset, offset + 2);
  return !(
    LOW_SURROGATE_PATTERN.test(after) ||
    JOINS_PREVIOUS_PATTERN.test(after) ||
    JOINS_NEXT_PATTERN.test(before) ||
    FLAG_START_PATTERN.test(before) ||
    (before.endsWith('\r') && after.startsWith('\n'))
  );
}
