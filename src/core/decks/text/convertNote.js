import { computeTextCardKey } from './textCardKey';
import { convertToHtml } from '../../content/html/convertToHtml';
import { createHtmlContent, createTextContent, findContentError } from '../cardContent';
import { MAX_NOTE_LENGTH } from '../deckLimits';
import { convertAnkiSyntax } from '../markup/ankiSyntax';
import { listDeletions, parseClozes, renderClozeAnswers, renderClozes } from '../markup/cloze';
import { isOcclusionField } from '../markup/imageOcclusion';

const SOUND_REFERENCE_PATTERN = /\[sound:[^[\]]*\]/g;
const MEDIA_PATTERN = /<(img|audio|video)\b|\[sound:/i;
/** Words of the names that Anki gives "Basic (and reversed card)" in its interface languages. */
const REVERSED_TYPE_PATTERN =
  /revers|invers|invert|umgekehrt|beide richtungen|deux sens|反転|翻转|相反|معكوس|обратн/i;
const OPTIONAL_TYPE_PATTERN = /op[tcz]ion|facultati|oder zwei|任意|可选|اختياري|выбору/i;
const MAX_CLOZE_CARD_COUNT = 100;

function getText(field, { ankiHeaders }) {
  return (
    ankiHeaders ? convertAnkiSyntax(field.replace(SOUND_REFERENCE_PATTERN, '')) : field
  ).trim();
}

function getHtml(field, layout) {
  return layout.isHtml ? convertAnkiSyntax(field) : convertToHtml(getText(field, layout), 'tex');
}

function listClozeNumbers(front) {
  const numbers = listDeletions(parseClozes(front)).flatMap((deletion) => deletion.numbers);
  return [...new Set(numbers)].sort((first, second) => first - second);
}

function createContent({ front, backFields, clozeNumber }, layout, reportProgress) {
  const sanitizeSides = (...sides) =>
    createHtmlContent(
      sides.map((html) => ({ html })),
      () => null,
      reportProgress,
    );
  const convertBackFields = (convertField) =>
    backFields.map((field) => convertField(field, layout)).filter(Boolean);

  if (clozeNumber !== undefined) {
    const nodes = parseClozes(getHtml(front, layout));
    const paragraphs = [renderClozeAnswers(nodes, clozeNumber), ...convertBackFields(getHtml)];
    return sanitizeSides(renderClozes(nodes, clozeNumber, 'front'), paragraphs.join('<br><br>'));
  }
  return layout.isHtml
    ? sanitizeSides(getHtml(front, layout), convertBackFields(getHtml).join('<br>'))
    : createTextContent(getText(front, layout), convertBackFields(getText).join('\n'));
}

function hasReverseCard(cells, { ankiHeaders, backColumn }) {
  const noteType = cells[ankiHeaders?.noteTypeColumn - 1] ?? ankiHeaders?.noteType ?? '';
  // The field after the back of "Basic (optional reversed card)" turns the reverse on.
  const isEnabled = !OPTIONAL_TYPE_PATTERN.test(noteType) || Boolean(cells[backColumn]?.trim());
  return REVERSED_TYPE_PATTERN.test(noteType) && isEnabled;
}

function listCardFields(cells, layout, clozeNumbers) {
  const [front = '', back = '', extra = ''] = [
    layout.frontColumn,
    layout.backColumn,
    layout.extraColumn,
  ].map((column) => cells[column - 1]?.trim());
  // A word that is written in kana is its own reading.
  const extraFields = [front, back].includes(extra) ? [] : [extra];

  const forwardCard = { front, backFields: [back, ...extraFields] };
  if (clozeNumbers.length > 0) {
    return clozeNumbers.map((clozeNumber) => ({ ...forwardCard, clozeNumber }));
  }
  const reverseCard = { front: back, backFields: [front, ...extraFields] };
  return hasReverseCard(cells, layout) ? [forwardCard, reverseCard] : [forwardCard];
}

function findNoteSkipReason(cells, front) {
  if (cells.some((cell) => cell.length > MAX_NOTE_LENGTH)) {
    return 'tooLong';
  }
  return isOcclusionField(front) ? 'mediaOnly' : null;
}

/**
 * Converts the cells of one note to its cards, or says why it has none.
 *
 * @param {string[]} cells
 * @param {import('./detectLayout').DeckLayout} layout
 * @param {import('../createProgressReporter').ProgressReporter} reportProgress
 * @returns {Promise<{ skipReason: string }
 *   | { cards: import('../readDeck').DeckCard[], deckName?: string, warnings: string[] }>}
 */
export async function convertNote(cells, layout, reportProgress) {
  const { ankiHeaders, backColumn, frontColumn, isHtml } = layout;
  const front = cells[frontColumn - 1] ?? '';
  const noteSkipReason = findNoteSkipReason(cells, front);
  const clozeNumbers = noteSkipReason ? [] : listClozeNumbers(front);
  if (noteSkipReason || clozeNumbers.length > MAX_CLOZE_CARD_COUNT) {
    return { skipReason: noteSkipReason ?? 'tooLong' };
  }

  const hasMedia = (isHtml || ankiHeaders) && MEDIA_PATTERN.test(front + cells[backColumn - 1]);
  const cards = [];
  for (const fields of listCardFields(cells, layout, clozeNumbers)) {
    const content = await createContent(fields, layout, reportProgress);
    const errorCode = findContentError(content);
    if (errorCode) {
      const skipReason = errorCode === 'emptySide' && hasMedia ? 'mediaOnly' : errorCode;
      return { skipReason: cells.length === 1 ? 'noDelimiter' : skipReason };
    }
    cards.push({ ...content, cardKey: computeTextCardKey(content), noteKey: null, modifiedAt: 0 });
    await reportProgress();
  }
  return {
    cards:
      cards.length === 1 ? cards : cards.map((card) => ({ ...card, noteKey: cards[0].cardKey })),
    deckName: (cells[ankiHeaders?.deckColumn - 1] ?? ankiHeaders?.deckName)?.trim(),
    warnings: [
      hasMedia && 'mediaRemoved',
      isHtml && cards[0].front === cards[0].back && 'identicalSides',
    ].filter(Boolean),
  };
}
