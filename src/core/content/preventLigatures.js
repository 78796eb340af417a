/** Manrope draws `(c)` as ©, `--` as a dash, `->` and `<-` as arrows, and `<3` as a heart. */
const LIGATURE_START_PATTERN = /\((?=[c>]\))|-(?=[->])|<(?=[-3])/g;
const ZERO_WIDTH_NON_JOINER = '\u200C';

/**
 * Separates the characters that the body font would replace with a symbol. A style cannot do it,
 * because React Native ignores `fontVariant: 'no-common-ligatures'` on iOS.
 *
 * @param {string} text
 * @returns {string}
 */
export function preventLigatures(text) {
  return text.replace(LIGATURE_START_PATTERN, `$&${ZERO_WIDTH_NON_JOINER}`);
}
