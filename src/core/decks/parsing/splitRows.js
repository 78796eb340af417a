import Papa from 'papaparse';

import { DeckError } from '../DeckError';
import { MAX_DECK_CARD_COUNT } from '../deckLimits';

/** Leaves room for headers, skipped rows and definitions of several lines. */
const MAX_ROW_COUNT = 2 * MAX_DECK_CARD_COUNT;

/** @typedef {{ lineNumber: number, cells: string[], startsWithHash: boolean }} DeckRow */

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
