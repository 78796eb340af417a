import { truncateLine } from './truncateLine';
import { getVisibleText } from '../../core/content/getVisibleText';
import { sanitizeHtml } from '../../core/content/html/sanitizeHtml';

const MAX_COLUMN_LABEL_LENGTH = 32;

/**
 * @param {import('../../core/decks/text/detectLayout').DeckLayout} layout
 * @param {number} column From 1.
 * @returns {string} The column's label on one line, truncated.
 */
export function getColumnLabel({ columnLabels, isHtml }, column) {
  const cell = columnLabels[column - 1] ?? '';
  return truncateLine(
    isHtml ? getVisibleText(sanitizeHtml(cell), 'html') : cell,
    MAX_COLUMN_LABEL_LENGTH,
  );
}
