import { findHeaderIndex, isHeaderAmbiguous } from './headerRow';
import { splitRows } from './splitRows';

/** @typedef {import('./splitRows').DeckRow} DeckRow */
/** @typedef {{ lineNumber: number, reason: string }} RowDiagnostic */

/**
 * @typedef {object} DeckTable
 * @property {DeckRow[]} rows The rows that may hold a card.
 * @property {string[]} columnNames Empty without a header.
 * @property {number} columnCount Before any cells are rejoined.
 * @property {RowDiagnostic[]} skippedRows
 * @property {RowDiagnostic[]} warnings Ambiguous lines, whose text was kept.
 */

function createDiagnostics(rows, reason) {
  return rows.map(({ lineNumber }) => ({ lineNumber, reason }));
}

/**
 * @param {DeckRow[]} rows
 * @returns {number} The cell count of the longest row.
 */
export function countColumns(rows) {
  return rows.reduce((columnCount, row) => Math.max(columnCount, row.cells.length), 0);
}

function createTable(rows, { hasHeaderRow }) {
  const headerIndex = hasHeaderRow ? findHeaderIndex(rows) : -1;
  const headerRow = rows[headerIndex];
  const bodyRows = rows.slice(headerIndex + 1);
  const isAmbiguous = headerRow && bodyRows.length > 0 && isHeaderAmbiguous(headerRow, bodyRows[0]);
  return {
    rows: bodyRows,
    columnNames: headerRow?.cells ?? [],
    columnCount: countColumns(rows),
    skippedRows: createDiagnostics(rows.slice(0, Math.max(0, headerIndex)), 'aboveHeader'),
    warnings: isAmbiguous ? createDiagnostics([headerRow], 'ambiguousHeader') : [],
  };
}

/** Rejoins the definitions that an unquoted export split at a line break or at `delimiter`. */
function rejoinDefinitions(rows, { delimiter, hasHeaderRow }, columnCount) {
  const joinedRows = [];
  const warnings = [];
  rows.forEach((row, rowIndex) => {
    const { lineNumber, cells } = row;
    const previousCells = joinedRows.at(-1)?.cells;
    // Quizlet writes no header. Under one, a row with a single cell is an unfinished card.
    if (!hasHeaderRow && cells.length === 1 && previousCells?.length === 2) {
      previousCells[1] += '\n'.repeat(lineNumber - rows[rowIndex - 1].lineNumber) + cells[0];
      warnings.push({ lineNumber, reason: 'joinedLine' });
    } else if (delimiter !== '\t' && cells.slice(columnCount).some((cell) => cell.trim() !== '')) {
      const lastCell = cells.slice(columnCount - 1).join(delimiter);
      joinedRows.push({ ...row, cells: [...cells.slice(0, columnCount - 1), lastCell] });
      warnings.push({ lineNumber, reason: 'extraDelimiter' });
    } else {
      joinedRows.push({ ...row, cells: [...cells] });
    }
  });
  return { rows: joinedRows, warnings };
}

/** A spreadsheet writes equally long rows, so unequal ones have the delimiter in their text. */
function countIntendedColumns(table, { frontColumn, backColumn }) {
  const isRectangular = table.rows.every(({ cells }) =>
    [1, table.columnCount].includes(cells.length),
  );
  const declaredCount = table.columnNames.length || (isRectangular ? table.columnCount : 2);
  return Math.max(declaredCount, frontColumn, backColumn);
}

/**
 * Reads CSV, TSV or Quizlet's export. Quizlet quotes nothing, so text that is not valid CSV is read
 * again with literal quotation marks.
 *
 * @param {string} text With LF line endings.
 * @param {Required<import('../parseDeck').DeckOptions>} options
 * @returns {DeckTable}
 */
export function readDelimitedTable(text, options) {
  const { delimiter } = options;
  const csvRows = splitRows(text, { delimiter, ignoresQuotes: false });
  const malformedRow = csvRows.find((row) => row.hasQuoteError);
  const rows = malformedRow ? splitRows(text, { delimiter, ignoresQuotes: true }) : csvRows;
  const table = createTable(rows, options);

  const usesQuoting = rows.some(({ cells }) =>
    cells.some((cell) => cell.includes(delimiter) || cell.includes('\n')),
  );
  if (usesQuoting) {
    return table;
  }
  const columnCount = countIntendedColumns(table, options);
  const rejoined = rejoinDefinitions(table.rows, options, columnCount);
  const quoteWarnings = malformedRow ? createDiagnostics([malformedRow], 'literalQuotes') : [];
  const warnings = [...table.warnings, ...quoteWarnings, ...rejoined.warnings];
  return { ...table, rows: rejoined.rows, warnings };
}

/**
 * Reads Anki's plain-text format, in which a line that starts with `#` is a header or a comment.
 *
 * @param {string} text With LF line endings.
 * @param {Required<import('../parseDeck').DeckOptions>} options
 * @param {import('./parseAnkiHeaders').AnkiHeaders} ankiHeaders
 * @returns {DeckTable}
 */
export function readAnkiTable(text, options, ankiHeaders) {
  const { delimiter } = options;
  const rows = splitRows(text, { delimiter, ignoresQuotes: false }).filter(
    (row) => !ankiHeaders.lineNumbers.has(row.lineNumber),
  );
  const malformedRows = rows.filter((row) => row.hasQuoteError);
  const commentRows = rows.filter((row) => !row.hasQuoteError && row.startsWithHash);
  const noteRows = rows.filter((row) => !row.hasQuoteError && !row.startsWithHash);
  const table = createTable(noteRows, options);
  return {
    ...table,
    columnNames: ankiHeaders.columnNamesRow?.split(delimiter) ?? table.columnNames,
    skippedRows: [
      ...table.skippedRows,
      ...createDiagnostics(commentRows, 'comment'),
      ...createDiagnostics(malformedRows, 'unclosedQuote'),
    ],
  };
}
