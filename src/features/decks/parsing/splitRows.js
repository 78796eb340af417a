import Papa from 'papaparse';

import { DeckError } from '../DeckError';
import { MAX_DECK_CARD_COUNT } from '../deckLimits';

/** Leaves room for headers, skipped rows and definitions of several lines. */
const MAX_ROW_COUNT = 2 * MAX_DECK_CARD_COUNT;
const SAMPLE_LENGTH = 8192;
const CANDIDATE_DELIMITERS = ['\t', ';', ',', '|'];
const UNQUOTED_TAB_PATTERN = /^[^\s"][^"\t\n]*\t+ *\S/m;

/** @typedef {{ lineNumber: number, cells: string[], startsWithHash: boolean }} DeckRow */

/**
 * Returns the delimiter that papaparse detects. As in Anki, a tab between two fields takes
 * precedence, because the other candidates are also punctuation.
 *
 * @param {string} text With LF line endings.
 * @returns {string} A tab, the default of Anki and Quizlet, if none is detected.
 */
export function detectDelimiter(text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (UNQUOTED_TAB_PATTERN.test(sample)) {
    return '\t';
  }
  // papaparse needs two cells per row on average, which a single title line would prevent.
  const delimitedLines = sample.split('\n').filter((line) => /[\t;,|"]/.test(line));
  const { errors, meta } = Papa.parse(delimitedLines.join('\n'), {
    delimitersToGuess: CANDIDATE_DELIMITERS,
    newline: '\n',
    preview: 1,
  });
  return errors.some((error) => error.type === 'Delimiter') ? '\t' : meta.delimiter;
}

/**
 * Splits `text` into its non-blank rows.
 *
 * @param {string} text With LF line endings.
 * @param {{ delimiter: string, ignoresQuotes: boolean }} options
 * @returns {(DeckRow & { hasQuoteError: boolean })[]}
 * @throws {DeckError} Past `MAX_ROW_COUNT` rows.
 */
export function splitRows(text, { delimiter, ignoresQuotes }) {
  const rows = [];
  let lineNumber = 1;
  let rowOffset = 0;

  function appendRow({ data: cells, errors, meta }) {
    const rowText = text.slice(rowOffset, meta.cursor);
    if (cells.some((cell) => cell.trim() !== '')) {
      const startsWithHash = rowText.startsWith('#');
      rows.push({ lineNumber, cells, startsWithHash, hasQuoteError: errors.length > 0 });
    }
    if (rows.length > MAX_ROW_COUNT) {
      throw new DeckError('tooLarge', `text must have at most ${MAX_ROW_COUNT} rows`);
    }
    lineNumber += rowText.split('\n').length - 1;
    rowOffset = meta.cursor;
  }

  // papaparse's fast mode treats a quotation mark as an ordinary character.
  Papa.parse(text, { delimiter, newline: '\n', fastMode: ignoresQuotes, step: appendRow });
  return rows;
}
