import { collapseWhitespace } from '../../core/content/collapseWhitespace';

/**
 * @param {string} text
 * @param {number} maxLength In code points.
 * @returns {string} `text` on one line, with an ellipsis if it is cut.
 */
export function truncateLine(text, maxLength) {
  const characters = [...collapseWhitespace(text)];
  return characters.slice(0, maxLength).join('') + (characters.length > maxLength ? '…' : '');
}
