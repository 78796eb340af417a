import Papa from 'papaparse';

import { MAX_NOTE_LENGTH } from '../deckLimits';

/** Bounds the search for the end of a quoted cell. */
const MAX_RECORDS_PER_ROW = 1000;
/** A code fence around a table that was copied from a chat, or Excel's `sep=;` line. */
const WRAPPER_LINE_PATTERN = /^(?:```\w*|sep=.)\s*$/;
const MARKDOWN_RULE_PATTERN = /^(?=.*\|)(?=.*--)[\s|:-]+$/;

/**
 * @typedef {object} DeckRow
 * @property {number} lineNumber Of its first record, from 1.
 * @property {string} record Its first record, unsplit.
 * @property {number} recordCount
 * @property {string[]} cells Empty for a blank row.
 * @property {boolean} [hasQuoteError] If so, its quotation marks are kept as text.
 */

/**
 * @param {string} record
 * @returns {boolean} Whether it is the `|---|---|` line below the header of a Markdown table.
 */
export function isMarkdownRule(record) {
  return MARKDOWN_RULE_PATTERN.test(record);
}

function splitMarkdownRow(record) {
  const cells = record
    .trim()
    .replace(/^\||(?<!\\)\|$/g, '')
    .split(/(?<!\\)\|/);
  return isMarkdownRule(record)
    ? []
    : cells.map((cell) => cell.replaceAll('\\|', '|').replace(/(\*\*|`)([^*`]+)\1/g, '$2'));
}

function hasOddQuoteCount(record) {
  return record.includes('"') && record.split('"').length % 2 === 0;
}

/** Two stray quotation marks enclose the cards between them, and the result is valid CSV. */
function enclosesCards(records, cells, delimiter) {
  const isCard = (record) => record.split(delimiter).filter((cell) => cell.trim()).length === 2;
  return records.length > 1 && (cells.length === 1 || delimiter === '\t') && records.every(isCard);
}

function parseQuotedRow(records, startIndex, { delimiter, cardSeparator, ankiHeaders }) {
  const endIndex = Math.min(records.length, startIndex + MAX_RECORDS_PER_ROW);
  let rowLength = 0;
  for (let index = startIndex; index < endIndex && rowLength <= MAX_NOTE_LENGTH; index++) {
    rowLength += records[index].length;
    if (index === startIndex || hasOddQuoteCount(records[index])) {
      const rowRecords = records.slice(startIndex, index + 1);
      // No record contains a carriage return, so the text is parsed as one row.
      const { data, errors } = Papa.parse(rowRecords.join(cardSeparator), {
        delimiter,
        newline: '\r',
      });
      if (errors.length === 0) {
        const isValid = ankiHeaders || !enclosesCards(rowRecords, data[0], delimiter);
        return isValid ? { cells: data[0], recordCount: rowRecords.length } : null;
      }
      if (errors[0].code !== 'MissingQuotes') {
        return null;
      }
    }
  }
  return null;
}

function parseRow(records, index, syntax) {
  const record = records[index];
  if (record.length > MAX_NOTE_LENGTH) {
    return { cells: [record, ''], recordCount: 1 };
  }
  if (WRAPPER_LINE_PATTERN.test(record)) {
    return { cells: [], recordCount: 1 };
  }
  if (syntax.isMarkdownTable) {
    return { cells: splitMarkdownRow(record), recordCount: 1 };
  }
  const literalRow = { cells: record.split(syntax.delimiter), recordCount: 1 };
  if (syntax.ignoresQuotes || !literalRow.cells.some((cell) => cell.startsWith('"'))) {
    return literalRow;
  }
  return parseQuotedRow(records, index, syntax) ?? { ...literalRow, hasQuoteError: true };
}

/**
 * Splits records into cells. A quoted cell may continue over several records.
 *
 * @param {string[]} records
 * @param {Pick<import('./detectLayout').DeckLayout, 'delimiter' | 'cardSeparator'>
 *   & Partial<import('./detectLayout').DeckLayout>} syntax
 * @yields {DeckRow} Blank rows too, so that a caller can yield during a long run of them.
 */
export function* readRows(records, syntax) {
  let index = 0;
  while (index < records.length) {
    const lineNumber = index + 1;
    const { cells, recordCount, hasQuoteError } = parseRow(records, index, syntax);
    const isBlank =
      cells.every((cell) => cell.trim() === '') || syntax.ankiHeaders?.lineNumbers.has(lineNumber);
    const record = records[index];
    yield { lineNumber, record, recordCount, cells: isBlank ? [] : cells, hasQuoteError };
    index += recordCount;
  }
}

/**
 * @param {string[]} records A sample.
 * @param {Parameters<typeof readRows>[1]} syntax
 * @returns {DeckRow[]} The rows that are not blank.
 */
export function listFilledRows(records, syntax) {
  return [...readRows(records, syntax)].filter((row) => row.cells.length > 0);
}
