import { LIST_MARKER_PATTERN } from './detectLayout';

/**
 * @typedef {object} TextNote
 * @property {number} lineNumber
 * @property {string[]} cells
 */

function findSkipReason({ lineNumber, record, hasQuoteError }, { ankiHeaders, headerLineNumber }) {
  if (lineNumber < headerLineNumber) {
    return 'aboveHeader';
  }
  if (ankiHeaders && record.startsWith('#')) {
    return 'comment';
  }
  return ankiHeaders && hasQuoteError ? 'unclosedQuote' : null;
}

function convertRowToNote({ lineNumber, cells }, layout, builder) {
  const { columnCount, delimiter, hasListMarkers, rejoinsCells } = layout;
  const noteCells = [...cells];
  if (hasListMarkers) {
    noteCells[0] = cells[0].replace(LIST_MARKER_PATTERN, '');
  }
  if (rejoinsCells && cells.slice(columnCount).some((cell) => cell.trim() !== '')) {
    noteCells[columnCount - 1] = noteCells.splice(columnCount - 1).join(delimiter);
    if (delimiter.trim() !== '') {
      builder.addWarning('extraDelimiter', () => ({ lineNumber }));
    }
  }
  return { lineNumber, cells: noteCells };
}

/**
 * Joins the rows that an unquoted export split inside a card, and reports those that hold none.
 *
 * @param {import('./detectLayout').DeckLayout} layout
 * @param {ReturnType<import('../createDeckBuilder').createDeckBuilder>} builder
 * @returns {{
 *   appendRow: (row: import('./readRows').DeckRow) => TextNote | null,
 *   getLastNote: () => TextNote | null,
 * }} `appendRow` returns the previous note once a row starts another.
 */
export function createNoteAssembler(layout, builder) {
  const { cardSeparator, extraLineTarget, headerLineNumber } = layout;
  let pendingNote = null;
  let nextLineNumber = 1;

  function continuesPendingNote({ cells }) {
    const pendingCellCount = pendingNote?.cells.length;
    return extraLineTarget === 'next'
      ? pendingCellCount === 1
      : extraLineTarget === 'previous' && cells.length === 1 && pendingCellCount === 2;
  }

  function appendRow(row) {
    const { lineNumber } = row;
    if (row.cells.length === 0 || lineNumber === headerLineNumber) {
      return null;
    }
    const skipReason = findSkipReason(row, layout);
    if (skipReason) {
      builder.addSkipped(skipReason, () => ({ lineNumber }));
      return null;
    }
    if (row.hasQuoteError) {
      builder.addWarning('literalQuotes', () => ({ lineNumber }));
    }
    const note = convertRowToNote(row, layout, builder);
    const previousNote = pendingNote;
    if (continuesPendingNote(row)) {
      const [firstCell, ...otherCells] = note.cells;
      const separators = cardSeparator.repeat(lineNumber - nextLineNumber + 1);
      pendingNote.cells.push(pendingNote.cells.pop() + separators + firstCell, ...otherCells);
      const joinedLineNumber = extraLineTarget === 'next' ? pendingNote.lineNumber : lineNumber;
      builder.addWarning(`${extraLineTarget}CardJoined`, () => ({ lineNumber: joinedLineNumber }));
    } else {
      pendingNote = note;
    }
    nextLineNumber = lineNumber + row.recordCount;
    return pendingNote === previousNote ? null : previousNote;
  }

  return { appendRow, getLastNote: () => pendingNote };
}
