/**
 * @param {string} text
 * @returns {string} Trimmed, on one line, with single spaces.
 */
export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}
