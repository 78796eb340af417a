/** @typedef {import('./splitRows').DeckRow} DeckRow */

function countFilledCells({ cells }) {
  return cells.filter((cell) => cell.trim() !== '').length;
}

function hasSpaceAfterDelimiter({ cells }) {
  return cells.slice(1).some((cell) => cell.startsWith(' '));
}

/**
 * Skips the titles above a header: rows that fill one cell, or are shorter than the median row.
 *
 * @param {DeckRow[]} rows
 * @returns {number} -1 if every row is a title.
 */
export function findHeaderIndex(rows) {
  const filledCellCounts = rows.map(countFilledCells).sort((first, second) => first - second);
  const medianCellCount = filledCellCounts[Math.floor((rows.length - 1) / 2)];
  return rows.findIndex((row) => countFilledCells(row) > 1 && row.cells.length >= medianCellCount);
}

/**
 * A title that fills several cells cannot be told from a header, so it is reported, not skipped.
 *
 * @param {DeckRow} headerRow
 * @param {DeckRow} nextRow
 * @returns {boolean} Whether `headerRow` is set apart from `nextRow`, or is formatted unlike it.
 */
export function isHeaderAmbiguous(headerRow, nextRow) {
  return (
    nextRow.lineNumber > headerRow.lineNumber + 1 ||
    countFilledCells(headerRow) < countFilledCells(nextRow) ||
    (hasSpaceAfterDelimiter(headerRow) && !hasSpaceAfterDelimiter(nextRow))
  );
}
