import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { suggestCourseTitle } from '../../../core/courses/courseTitle';
import { getBaseLanguage, getWritingDirection } from '../../../platform/i18n/languageTags';
import { sumProperty } from '../../../platform/sumProperty';

/** The deck that every Anki collection starts with. */
const ANKI_DEFAULT_DECK_NAME = 'Default';
const COUNT_NAMES = [
  'cardCount',
  'reviewedCount',
  'suspendedCount',
  'mediaCount',
  'newCount',
  'updatedCount',
];

/** A few Latin-script words have no detected language, and must not be laid out right to left. */
function getFallbackLanguage(interfaceLanguage) {
  return getWritingDirection(interfaceLanguage) === 'rtl'
    ? 'en'
    : getBaseLanguage(interfaceLanguage);
}

function suggestTitle(deck, document) {
  const hasOwnTitle = deck.title && deck.title !== ANKI_DEFAULT_DECK_NAME;
  return hasOwnTitle ? deck.title : suggestCourseTitle(document?.name ?? '');
}

/**
 * @param {import('../DeckImportScreen').DeckImportParams} params
 * @param {import('./useDeckReader').DeckReader} reader With a deck.
 * @returns {{
 *   deckImport: Required<import('../../../core/decks/importDeck').DeckImport>,
 *   languageOverride: string | null,
 *   counts: import('../../../core/decks/summarizeDeck').CardCounts | undefined,
 *   isUpdate: boolean,
 *   changeFields: (changes: object) => void,
 * }} `counts` are those of the chosen subdecks, once the whole deck is read.
 */
export function useDeckForm({ courseId, document, title }, { deck, summary }) {
  const { t, i18n } = useTranslation();
  const [fields, setFields] = useState({ title, languageOverride: null, isSeparateCopy: false });
  // Other options can give other subdecks, so a choice holds only for the deck it was made on.
  const subdeckIndexes =
    fields.selection?.deck === deck ? fields.selection.subdeckIndexes : [...deck.subdecks.keys()];
  const selectedCounts = summary && subdeckIndexes.map((index) => summary.subdeckCounts[index]);

  return {
    deckImport: {
      deck,
      courseId,
      subdeckIndexes,
      isSeparateCopy: fields.isSeparateCopy,
      title: fields.title ?? (suggestTitle(deck, document) || t('decks.untitled')),
      language:
        fields.languageOverride ?? summary?.detectedLanguage ?? getFallbackLanguage(i18n.language),
    },
    languageOverride: fields.languageOverride,
    counts:
      summary &&
      Object.fromEntries(COUNT_NAMES.map((name) => [name, sumProperty(selectedCounts, name)])),
    isUpdate: Boolean(summary?.previousSource) && !fields.isSeparateCopy,
    changeFields: (changes) => setFields((previous) => ({ ...previous, ...changes })),
  };
}
