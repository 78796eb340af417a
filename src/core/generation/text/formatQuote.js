import { collapseWhitespace } from '../../content/collapseWhitespace';

const LIST_MARKER_PATTERN = /^(?:[•◦▪‣]|(?:[*–-]|\d{1,2}[.)]) )/;
const EQUATION_OR_ROW_PATTERN = /^.{1,30} = | \| /;
const WORD_PATTERN = /[\p{L}\p{M}]{2}/u;

/** A line of a formula, a table or code. */
function isDisplayLine(line) {
  return EQUATION_OR_ROW_PATTERN.test(line) || !WORD_PATTERN.test(line);
}

function getLineSeparator(line, nextLine) {
  if (nextLine === undefined) {
    return '';
  }
  return LIST_MARKER_PATTERN.test(nextLine) || [line, nextLine].some(isDisplayLine) ? '\n' : ' ';
}

/**
 * Joins the wrapped lines of a quote. Lists, formulas, tables and code keep their lines, because a
 * fraction on one line reads as a product.
 *
 * @param {string} sourceQuote
 * @returns {string} It differs from `sourceQuote` only in the kind and length of its whitespace.
 */
export function formatQuote(sourceQuote) {
  const lines = sourceQuote.split('\n').map(collapseWhitespace).filter(Boolean);
  return lines.map((line, index) => line + getLineSeparator(line, lines[index + 1])).join('');
}
