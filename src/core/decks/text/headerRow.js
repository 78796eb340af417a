import { findColumnRoles } from './headerLabels';

const MAX_TITLE_ROW_COUNT = 5;

/** @typedef {import('./readRows').DeckRow} DeckRow */

function countFilledCells({ cells }) {
  return cells.filter((cell) => cell.trim() !== '').length;
}

function hasSpaceAfterDelimiter({ cells }) {
  return cells.slice(1).some((cell) => cell.startsWith(' '));
}

/**
 * @param {DeckRow} row
 * @param {DeckRow} nextRow
 * @returns {boolean} Whether `row` is set apart from `nextRow`, or is formatted unlike it.
 */
export function isPossibleTitle(row, nextRow) {
  return (
    nextRow.lineNumber > row.lineNumber + row.recordCount ||
    countFilledCells(row) < countFilledCells(nextRow) ||
    (hasSpaceAfterDelimiter(row) && !hasSpaceAfterDelimiter(nextRow))
  );
}

function findLabelRowIndex(rows) {
  const index = rows
    .slice(0, MAX_TITLE_ROW_COUNT + 1)
    .findIndex((row) => findColumnRoles(row.cells));
  return index <= 0 || isPossibleTitle(rows[index - 1], rows[index]) ? index : -1;
}

/** Skips the titles above a header: rows that fill one cell, or are shorter than the median row. */
function findFirstFullRowIndex(rows) {
  const filledCellCounts = rows.map(countFilledCells).sort((first, second) => first - second);
  const medianCellCount = filledCellCounts[Math.floor((rows.length - 1) / 2)];
  return rows.findIndex((row) => countFilledCells(row) > 1 && row.cells.length >= medianCellCount);
}

/**
 * @param {DeckRow[]} rows Without blank rows.
 * @param {boolean | undefined} hasHeaderRow If undefined, only a row of usual labels is a header.
 * @returns {number} -1 without a header.
 */
export function findHeaderIndex(rows, hasHeaderRow) {
  if (hasHeaderRow === false) {
    return -1;
  }
  const labelRowIndex = findLabelRowIndex(rows);
  return labelRowIndex === -1 && hasHeaderRow ? findFirstFullRowIndex(rows) : labelRowIndex;
}
