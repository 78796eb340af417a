import { DeckError } from './DeckError';
import { MAX_DECK_CARD_COUNT } from './deckLimits';
import { convertField, convertRow } from './parsing/convertRow';
import { detectDelimiter, hasCompetingDelimiter } from './parsing/delimiterDetection';
import { parseAnkiHeaders } from './parsing/parseAnkiHeaders';
import { countColumns, readAnkiTable, readDelimitedTable } from './parsing/readTable';

/** Anki has four kinds of metadata column, so two of the first six columns are fields. */
const LEADING_COLUMNS = [1, 2, 3, 4, 5, 6];

/** @typedef {{ front: string, back: string }} DeckCard */

/**
 * @typedef {object} DeckOptions
 * @property {string} [delimiter] Defaults to Anki's `#separator`, else to the detected one.
 * @property {boolean} [hasHeaderRow] Defaults to false.
 * @property {number} [frontColumn] From 1. Defaults to the first column without Anki metadata.
 * @property {number} [backColumn] From 1. Defaults to the next such column.
 */

/**
 * @typedef {object} ParsedDeck
 * @property {DeckCard[]} cards
 * @property {number} skippedRowCount Rows that gave no card, other than blank rows and headers.
 * @property {import('./parsing/readTable').RowDiagnostic[]} skippedRows
 * @property {import('./parsing/readTable').RowDiagnostic[]} warnings
 * @property {Required<DeckOptions>} options The options in effect.
 * @property {number} columnCount The columns that can be chosen.
 * @property {number} unusedColumnCount The columns whose text is in no card.
 * @property {string[]} columnLabels The header's cells, else those of the first row with a card.
 */

function resolveOptions(text, options, ankiHeaders) {
  const fieldColumns = LEADING_COLUMNS.filter(
    (column) => !ankiHeaders?.metadataColumns.includes(column),
  );
  const frontColumn =
    options.frontColumn ?? fieldColumns.find((column) => column !== options.backColumn);
  return {
    delimiter: options.delimiter || ankiHeaders?.delimiter || detectDelimiter(text),
    hasHeaderRow: options.hasHeaderRow ?? false,
    frontColumn,
    backColumn: options.backColumn ?? fieldColumns.find((column) => column !== frontColumn),
  };
}

/**
 * Parses Anki's plain-text export, Quizlet's export, CSV or TSV into plain-text cards.
 *
 * @param {string} text
 * @param {DeckOptions} [options]
 * @returns {ParsedDeck}
 * @throws {DeckError} Past `MAX_DECK_CARD_COUNT` cards.
 */
export function parseDeck(text, options = {}) {
  const normalizedText = text.replace(/^\uFEFF+/, '').replace(/\r\n?/g, '\n');
  const ankiHeaders = parseAnkiHeaders(normalizedText);
  const resolvedOptions = resolveOptions(normalizedText, options, ankiHeaders);
  const { rows, columnNames, columnCount, skippedRows, warnings } = ankiHeaders
    ? readAnkiTable(normalizedText, resolvedOptions, ankiHeaders)
    : readDelimitedTable(normalizedText, resolvedOptions);

  const cards = [];
  let firstCardRow;
  for (const row of rows) {
    const { lineNumber, cells } = row;
    const conversion = convertRow(cells, resolvedOptions, ankiHeaders);
    if (conversion.skipReason) {
      skippedRows.push({ lineNumber, reason: conversion.skipReason });
      continue;
    }
    if (conversion.hasMedia) {
      warnings.push({ lineNumber, reason: 'mediaRemoved' });
    }
    firstCardRow ??= row;
    cards.push(...conversion.cards);
    if (cards.length > MAX_DECK_CARD_COUNT) {
      throw new DeckError('tooLarge', `text must have at most ${MAX_DECK_CARD_COUNT} cards`);
    }
  }

  const isDelimiterDetected = !options.delimiter && !ankiHeaders?.delimiter;
  if (isDelimiterDetected && hasCompetingDelimiter(cards, resolvedOptions.delimiter)) {
    warnings.unshift({ lineNumber: firstCardRow.lineNumber, reason: 'competingDelimiter' });
  }

  const labelCells = columnNames.length > 0 ? columnNames : (firstCardRow?.cells ?? []);
  return {
    cards,
    skippedRowCount: skippedRows.length,
    skippedRows,
    warnings,
    options: resolvedOptions,
    columnCount,
    unusedColumnCount: Math.max(0, countColumns(rows) - 2),
    columnLabels: labelCells.map((cell) => convertField(cell, ankiHeaders)),
  };
}
