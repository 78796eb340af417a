import { convertHtmlToText } from './convertHtmlToText';
import { expandClozes } from './expandClozes';
import { MAX_FIELD_LENGTHS } from '../../courses/itemValidation';

const SOUND_REFERENCE_PATTERN = /\[sound:[^[\]]*\]/g;
const MEDIA_PATTERN = /<(img|audio|video)\b|\[sound:/i;

/**
 * @param {string} field
 * @param {import('./parseAnkiHeaders').AnkiHeaders | null} ankiHeaders
 * @returns {string} Trimmed plain text.
 */
export function convertField(field, ankiHeaders) {
  const text = ankiHeaders ? field.replace(SOUND_REFERENCE_PATTERN, '') : field;
  return ankiHeaders?.isHtml ? convertHtmlToText(text) : text.trim();
}

function findSkipReason({ front, back }, hasMedia) {
  if (front === '' || back === '') {
    return hasMedia ? 'mediaOnly' : 'emptySide';
  }
  if (front.length > MAX_FIELD_LENGTHS.prompt || back.length > MAX_FIELD_LENGTHS.answer) {
    return 'tooLong';
  }
  return null;
}

/**
 * Converts one row to its plain-text cards, or says why it has none.
 *
 * @param {string[]} cells
 * @param {{ frontColumn: number, backColumn: number }} options
 * @param {import('./parseAnkiHeaders').AnkiHeaders | null} ankiHeaders
 * @returns {{ cards: import('../parseDeck').DeckCard[], skipReason?: string, hasMedia?: boolean }}
 */
export function convertRow(cells, { frontColumn, backColumn }, ankiHeaders) {
  const note = { front: cells[frontColumn - 1] ?? '', back: cells[backColumn - 1] ?? '' };
  const hasMedia = ankiHeaders !== null && MEDIA_PATTERN.test(note.front + note.back);
  const cards = [];

  for (const { front, backParagraphs } of expandClozes(note)) {
    const paragraphs = backParagraphs.map((paragraph) => convertField(paragraph, ankiHeaders));
    const card = {
      front: convertField(front, ankiHeaders),
      back: paragraphs.filter(Boolean).join('\n\n'),
    };
    const skipReason = findSkipReason(card, hasMedia);
    if (skipReason) {
      return { cards: [], skipReason: cells.length === 1 ? 'noDelimiter' : skipReason };
    }
    cards.push(card);
  }
  return cards.length > 0 ? { cards, hasMedia } : { cards, skipReason: 'unsupportedCloze' };
}
