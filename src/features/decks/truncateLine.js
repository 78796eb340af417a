import { collapseWhitespace } from '../../core/content/collapseWhitespace';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * @param {string} text
 * @param {number} maxLength In code points.
 * @returns {string} `text` on one line, with an ellipsis if it is cut. It keeps its own writing
 *   direction inside a sentence.
 */
export function truncateLine(text, maxLength) {
  const characters = [...collapseWhitespace(text)];
  const line = characters.slice(0, maxLength).join('') + (characters.length > maxLength ? '…' : '');
  return line && FIRST_STRONG_ISOLATE + line + POP_DIRECTIONAL_ISOLATE;
}
