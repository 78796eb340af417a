import { convertNote } from './convertNote';
import { createNoteAssembler } from './createNoteAssembler';
import { detectLayout, SAMPLE_LENGTH } from './detectLayout';
import { hasUnspacedDelimiter, TABLE_DELIMITERS } from './detectSeparators';
import { findColumnRoles } from './headerLabels';
import { isPossibleTitle } from './headerRow';
import { readRows } from './readRows';
import { readTextChunks } from './readTextChunks';
import { createRecordSplitter } from './splitRecords';
import { createDeckBuilder } from '../createDeckBuilder';
import { scaleProgress } from '../createProgressReporter';
import { assertDeckLimit } from '../DeckError';
import { MAX_DECK_CARD_COUNT } from '../deckLimits';

/** Leaves room for blank lines, and for cards of many lines. */
const MAX_RECORD_COUNT = 20 * MAX_DECK_CARD_COUNT;
const DECODING_SHARE = 0.1;
const HTML_SYNTAX_PATTERN = /<[a-z]|&#?\w{1,30};|\[sound:/i;

/** Punctuation can be detected in place of the real delimiter, which then remains in the fronts. */
function hasCompetingDelimiter({ delimiter, frontColumn, sampleRows }) {
  const fronts = sampleRows.map(({ cells }) => cells[frontColumn - 1] ?? '');
  return TABLE_DELIMITERS.filter((candidate) => candidate !== delimiter).some(
    (candidate) =>
      fronts.filter((front) => hasUnspacedDelimiter(front, candidate)).length > fronts.length / 2,
  );
}

function addLayoutWarnings(builder, layout) {
  const { delimiter, headerLineNumber, isMarkdownTable, sampleRows } = layout;
  const [firstRow, secondRow] = sampleRows.filter((row) => row.lineNumber >= headerLineNumber);
  const getLocation = () => ({ lineNumber: firstRow.lineNumber });
  const hasUnusualHeader =
    headerLineNumber > 0 && !isMarkdownTable && !findColumnRoles(firstRow.cells);
  if (hasUnusualHeader && secondRow && isPossibleTitle(firstRow, secondRow)) {
    builder.addWarning('ambiguousHeader', getLocation);
  }
  if (delimiter !== '\t' && hasCompetingDelimiter(layout)) {
    builder.addWarning('competingDelimiter', getLocation);
  }
}

async function addNote(builder, { cells, lineNumber }, layout, reportProgress) {
  const { cards, deckName, skipReason, warnings } = await convertNote(
    cells,
    layout,
    reportProgress,
  );
  const getLocation = () => ({ lineNumber });
  if (skipReason) {
    builder.addSkipped(skipReason, getLocation);
    return;
  }
  cards.forEach((card) => builder.addCard(card, deckName));
  warnings.forEach((reason) => builder.addWarning(reason, getLocation));
}

async function convertRecords(records, layout, reportProgress) {
  const builder = createDeckBuilder();
  addLayoutWarnings(builder, layout);
  const assembler = createNoteAssembler(layout, builder);
  const addIfComplete = (note) => note && addNote(builder, note, layout, reportProgress);
  let hasHtmlSyntax = false;
  for (const row of readRows(records, layout)) {
    hasHtmlSyntax ||= row.cells.some((cell) => HTML_SYNTAX_PATTERN.test(cell));
    await addIfComplete(assembler.appendRow(row));
    await reportProgress(row.lineNumber / records.length);
  }
  await addIfComplete(assembler.getLastNote());
  return { ...builder.buildContent(), layout, hasHtmlSyntax };
}

async function readSample(chunks) {
  let sample = '';
  while (sample.length <= SAMPLE_LENGTH) {
    const { done, value } = await chunks.next();
    if (done) {
      break;
    }
    sample += value;
  }
  return sample;
}

/**
 * Reads Anki's plain-text export, Quizlet's export, CSV, TSV, a Markdown table or a word list.
 *
 * @param {import('../../../platform/services/documentService').DocumentService} documents
 * @param {import('../readDeck').DeckSource} source
 * @param {{
 *   deckOptions?: import('./detectLayout').DeckOptions,
 *   onSample?: (deck: import('../readDeck').Deck) => void,
 *   reportProgress: import('../createProgressReporter').ProgressReporter,
 * }} options
 * @returns {Promise<import('../readDeck').Deck>}
 */
export async function readTextDeck(documents, source, { deckOptions, onSample, reportProgress }) {
  const maxLength = source.document?.byteCount ?? source.text.length;
  const chunks = readTextChunks(documents, source);
  try {
    const sample = await readSample(chunks);
    await reportProgress();
    const layout = detectLayout(sample, deckOptions);
    const { appendChunk, records } = createRecordSplitter(layout.cardSeparator);
    appendChunk(sample);
    if (onSample && sample.length > SAMPLE_LENGTH) {
      onSample(await convertRecords(records.slice(0, -1), layout, () => reportProgress()));
    }

    let length = sample.length;
    for await (const chunk of chunks) {
      appendChunk(chunk);
      assertDeckLimit('tooManyCards', 'The number of lines', records.length, MAX_RECORD_COUNT);
      length += chunk.length;
      await reportProgress((DECODING_SHARE * length) / maxLength);
    }
    return await convertRecords(records, layout, scaleProgress(reportProgress, DECODING_SHARE, 1));
  } finally {
    await chunks.return();
  }
}
