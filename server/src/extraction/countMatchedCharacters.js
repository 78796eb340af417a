/**
 * @param {string} text
 * @param {RegExp} pattern Must have the `g` flag.
 * @returns {number} Total length of the matches, in UTF-16 code units.
 */
export function countMatchedCharacters(text, pattern) {
  return text.length - text.replace(pattern, '').length;
}
