const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const WORD_PATTERN = /\p{L}[\p{L}\p{M}]*/gu;

function hasRightToLeftText(text) {
  return RIGHT_TO_LEFT_PATTERN.test(text);
}

/**
 * Returns the direction of a paragraph: that of its first word, unless most words are right to
 * left, as in an Arabic sentence that starts with "DNA". `5 - 3 = 2` is left to right.
 *
 * @param {string} text
 * @returns {'ltr' | 'rtl'}
 */
export function getTextDirection(text) {
  if (!hasRightToLeftText(text)) {
    return 'ltr';
  }
  const words = text.match(WORD_PATTERN) ?? [text];
  const isMostlyRightToLeft = 2 * words.filter(hasRightToLeftText).length > words.length;
  return hasRightToLeftText(words[0]) || isMostlyRightToLeft ? 'rtl' : 'ltr';
}
