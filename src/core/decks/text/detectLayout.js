import { detectCardSeparator, detectDelimiter, TABLE_DELIMITERS } from './detectSeparators';
import { findColumnRoles } from './headerLabels';
import { findHeaderIndex } from './headerRow';
import { parseAnkiHeaders } from './parseAnkiHeaders';
import { isMarkdownRule, listFilledRows } from './readRows';
import { splitRecords } from './splitRecords';

/** The layout follows from the start of a deck alone, so its first cards never change later. */
export const SAMPLE_LENGTH = 16 * 1024;
const MAX_SAMPLE_RECORD_COUNT = 200;
/** Anki has four kinds of metadata column, so two of the first six columns are fields. */
const LEADING_COLUMNS = [1, 2, 3, 4, 5, 6];

export const LIST_MARKER_PATTERN = /^\s*(?:[-*•–]|\d+[.)])\s+/;
const MARKUP_PATTERN =
  /[^\s>] ?<\/(?:b|i|u|em|strong|div|p|span|font|su[bp]|li|rt|td)>|\S<br ?\/?>\S|\S&nbsp;|<img [^<>]*src=|\[sound:/i;
/** An editor of HTML escapes `List<String>`, and writes no tag of a whole page. */
const LITERAL_TAG_PATTERN = /<(?:[A-Z][a-z]+|[TKV]|int|html|head|body|title|form)>/;

/**
 * What the student can set. An absent option is detected.
 *
 * @typedef {object} DeckOptions
 * @property {string} [delimiter] Between the sides.
 * @property {string} [cardSeparator] Between the cards.
 * @property {'previous' | 'next' | 'none'} [extraLineTarget] The card that a line without a
 *   delimiter joins.
 * @property {boolean} [hasHeaderRow]
 * @property {boolean} [isHtml]
 * @property {number} [frontColumn] From 1.
 * @property {number} [backColumn] From 1.
 * @property {number} [extraColumn] Joins the back. From 1; 0 for none.
 */

/**
 * @typedef {Required<DeckOptions> & {
 *   ankiHeaders: import('./parseAnkiHeaders').AnkiHeaders | null,
 *   isMarkdownTable: boolean,
 *   ignoresQuotes: boolean,
 *   hasListMarkers: boolean,
 *   rejoinsCells: boolean,
 *   headerLineNumber: number,
 *   columnCount: number,
 *   columnLabels: string[],
 *   sampleRows: import('./readRows').DeckRow[],
 * }} DeckLayout With `rejoinsCells`, delimiters after `columnCount` cells are text.
 */

function detectSyntax(sample, options) {
  const lineHeaders = parseAnkiHeaders(splitRecords(sample, '\n'));
  const cardSeparator = options.cardSeparator || (lineHeaders ? '\n' : detectCardSeparator(sample));
  const ankiHeaders = cardSeparator === '\n' ? lineHeaders : null;
  const records = splitRecords(sample, cardSeparator).slice(0, MAX_SAMPLE_RECORD_COUNT);
  const hasMarkdownRule = !ankiHeaders && records.some(isMarkdownRule);
  // A spreadsheet that saves an Anki export with another delimiter keeps its `#separator` line.
  const usesAnkiDelimiter =
    ankiHeaders?.delimiter && records.some((record) => record.includes(ankiHeaders.delimiter));
  const declaredDelimiter = usesAnkiDelimiter ? ankiHeaders.delimiter : hasMarkdownRule && '|';
  const delimiter = options.delimiter || declaredDelimiter || detectDelimiter(records);
  const isMarkdownTable = hasMarkdownRule && delimiter === '|';
  const syntax = { ankiHeaders, cardSeparator, delimiter, isMarkdownTable };

  const csvRows = listFilledRows(records, syntax);
  const usesQuoting =
    ankiHeaders !== null ||
    csvRows.some(
      (row) => row.recordCount > 1 || row.cells.some((cell) => cell.includes(delimiter)),
    );
  // Quizlet and typed lists quote nothing, so their quotation marks are text.
  const ignoresQuotes =
    !usesQuoting &&
    (!TABLE_DELIMITERS.includes(delimiter) || csvRows.some((row) => row.hasQuoteError));
  const rows = ignoresQuotes ? listFilledRows(records, { ...syntax, ignoresQuotes }) : csvRows;
  return { syntax: { ...syntax, ignoresQuotes }, rows, usesQuoting };
}

/** A spreadsheet writes equally long rows, so unequal ones have the delimiter in their text. */
function countColumns(rows, { delimiter }, rejoinsCells) {
  const cellCounts = rows.map((row) => row.cells.length).filter((cellCount) => cellCount > 1);
  const isTable = TABLE_DELIMITERS.includes(delimiter) && new Set(cellCounts).size === 1;
  return isTable || !rejoinsCells ? Math.max(2, ...cellCounts) : 2;
}

function resolveColumns(options, columnNames, bodyRows, ankiHeaders) {
  const roles = findColumnRoles(columnNames) ?? [];
  const listColumns = (role) =>
    [...roles.keys()].filter((index) => roles[index] === role).map((index) => index + 1);
  const fieldColumns = LEADING_COLUMNS.filter(
    (column) => !ankiHeaders?.metadataColumns.includes(column),
  );
  const filledColumns = fieldColumns.filter((column) =>
    bodyRows.some((row) => row.cells[column - 1]?.trim()),
  );
  const findColumn = (role, otherColumn) =>
    [...listColumns(role), ...listColumns('language'), ...filledColumns, ...fieldColumns].find(
      (column) => column !== otherColumn,
    );

  const frontColumn =
    options.frontColumn ?? findColumn('front', options.backColumn ?? listColumns('back')[0]);
  const backColumn = options.backColumn ?? findColumn('back', frontColumn);
  const extraColumn = options.extraColumn ?? listColumns('reading')[0] ?? 0;
  const isExtraUnused = ![frontColumn, backColumn].includes(extraColumn);
  return { frontColumn, backColumn, extraColumn: isExtraUnused ? extraColumn : 0 };
}

function detectExtraLineTarget(rows) {
  const hasQuestionLine = rows.some(
    ({ cells }) => cells.length === 1 && /[?？؟]$/.test(cells[0].trimEnd()),
  );
  const hasChoiceFront = rows.some(({ cells }) => cells.length > 1 && /^\w[.)] /.test(cells[0]));
  return hasQuestionLine && hasChoiceFront ? 'next' : 'previous';
}

/**
 * Completes `options` from the start of a text deck.
 *
 * @param {string} text Only its first `SAMPLE_LENGTH` characters are read.
 * @param {DeckOptions} [options]
 * @returns {DeckLayout}
 */
export function detectLayout(text, options = {}) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const { syntax, rows, usesQuoting } = detectSyntax(sample, options);
  const { ankiHeaders, delimiter, isMarkdownTable } = syntax;

  const defaultHasHeaderRow = ankiHeaders ? false : isMarkdownTable || undefined;
  const headerIndex = findHeaderIndex(rows, options.hasHeaderRow ?? defaultHasHeaderRow);
  const headerRow = rows[headerIndex];
  const bodyRows = rows.slice(headerIndex + 1);
  const cardRows = bodyRows.filter((row) => row.cells.length > 1);
  const columnNames = ankiHeaders?.columnNamesRow?.split(delimiter) ?? headerRow?.cells ?? [];
  const columns = resolveColumns(options, columnNames, cardRows, ankiHeaders);

  const rejoinsCells = !usesQuoting && delimiter !== '\t';
  const columnCount = columnNames.length || countColumns(bodyRows, syntax, rejoinsCells);
  // Only an unquoted export has multi-line cards. In a table or a typed list, such a line is a title.
  const isUnquotedExport =
    !usesQuoting &&
    !headerRow &&
    (Boolean(options.delimiter) || TABLE_DELIMITERS.includes(delimiter));

  return {
    ...syntax,
    ...columns,
    extraLineTarget:
      options.extraLineTarget ?? (isUnquotedExport ? detectExtraLineTarget(bodyRows) : 'none'),
    hasHeaderRow: options.hasHeaderRow ?? Boolean(headerRow),
    headerLineNumber: headerRow?.lineNumber ?? 0,
    isHtml:
      options.isHtml ??
      ankiHeaders?.isHtml ??
      (MARKUP_PATTERN.test(sample) && !LITERAL_TAG_PATTERN.test(sample)),
    hasListMarkers:
      !TABLE_DELIMITERS.includes(delimiter) &&
      cardRows.every((row) => LIST_MARKER_PATTERN.test(row.cells[0])),
    rejoinsCells,
    columnCount: Math.max(columnCount, ...Object.values(columns)),
    columnLabels: columnNames.length > 0 ? columnNames : (cardRows[0]?.cells ?? []),
    sampleRows: rows,
  };
}
