import { collapseWhitespace } from '../../core/content/collapseWhitespace';

const MAX_COLUMN_LABEL_LENGTH = 32;

/**
 * @param {import('../../core/decks/parseDeck').ParsedDeck} deck
 * @param {number} column From 1.
 * @returns {string} The column's label on one line, truncated.
 */
export function getColumnLabel({ columnLabels }, column) {
  const characters = [...collapseWhitespace(columnLabels[column - 1] ?? '')];
  const ellipsis = characters.length > MAX_COLUMN_LABEL_LENGTH ? '…' : '';
  return characters.slice(0, MAX_COLUMN_LABEL_LENGTH).join('') + ellipsis;
}
