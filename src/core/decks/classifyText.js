import { detectLayout } from './text/detectLayout';
import { hasUnspacedDelimiter, TABLE_DELIMITERS } from './text/detectSeparators';
import { removeTerminalEscapes } from '../content/removeTerminalEscapes';

const MIN_CARD_COUNT = 2;
/** Leaves room for a title and a few headings. */
const MIN_DECK_ROW_SHARE = 0.8;
const MIN_AMBIGUOUS_ROW_SHARE = 0.5;
const MAX_TERM_LENGTH = 40;
const MAX_MEANING_LENGTH = 200;
/** Notes use these as often as lists of words do. */
const AMBIGUOUS_DELIMITERS = [': ', '：', ',', ';', '，', '=', ' '];

/** A word processor copies a list with a tab after each bullet or number. */
function isCardSide(cell) {
  return /[\p{L}\p{N}]/u.test(cell) && !/^\s*(?:\d+|[a-z])[.)]$/.test(cell);
}

function isTableRow({ record }, { delimiter, isMarkdownTable }) {
  return (
    isMarkdownTable ||
    // The comma of "1,000" is no delimiter.
    hasUnspacedDelimiter(record.replace(/\d,\d/g, ''), delimiter)
  );
}

function isWordListRow({ record, cells }) {
  return cells[0].length <= MAX_TERM_LENGTH && record.length <= MAX_MEANING_LENGTH;
}

/**
 * Tells flashcards from study notes. Only the start of `text` is read.
 *
 * @param {string} text
 * @returns {'deck' | 'notes' | 'either'} An export, a table and a list such as `der Hund - dog` are
 *   decks. Lines such as `Nucleus: stores DNA` can be either.
 */
export function classifyText(text) {
  const layout = detectLayout(removeTerminalEscapes(text));
  const { ankiHeaders, delimiter, sampleRows } = layout;
  if (ankiHeaders) {
    return 'deck';
  }
  const twoSidedRows = sampleRows.filter(({ cells }) => cells.filter(isCardSide).length >= 2);
  const tableRows = TABLE_DELIMITERS.includes(delimiter)
    ? twoSidedRows.filter((row) => isTableRow(row, layout))
    : [];
  const wordListRows = twoSidedRows.filter(isWordListRow);
  const hasShare = (rows, minShare) =>
    rows.length >= Math.max(MIN_CARD_COUNT, minShare * sampleRows.length);

  const isWordList =
    hasShare(wordListRows, MIN_DECK_ROW_SHARE) && !AMBIGUOUS_DELIMITERS.includes(delimiter);
  if (isWordList || hasShare(tableRows, MIN_DECK_ROW_SHARE)) {
    return 'deck';
  }
  // An export with multi-line cards has a tab on few of its lines.
  const hasCardRows =
    hasShare(tableRows, delimiter === '\t' ? 0 : MIN_AMBIGUOUS_ROW_SHARE) ||
    hasShare(
      AMBIGUOUS_DELIMITERS.includes(delimiter) ? wordListRows : twoSidedRows,
      MIN_AMBIGUOUS_ROW_SHARE,
    );
  return hasCardRows ? 'either' : 'notes';
}
