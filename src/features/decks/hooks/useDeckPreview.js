import { useEffect, useMemo, useState } from 'react';

import { DeckError } from '../../../core/decks/DeckError';
import { detectDeckLanguage } from '../../../core/decks/detectDeckLanguage';
import { parseDeck } from '../../../core/decks/parseDeck';

const DEBOUNCE_MS = 200;

/**
 * @typedef {object} DeckPreview
 * @property {import('../../../core/decks/parseDeck').ParsedDeck} [deck] Absent without text, or if it is refused.
 * @property {string | null} [detectedLanguage]
 * @property {DeckError['code']} [errorCode]
 * @property {boolean} isStale Whether the result is that of an earlier input.
 */

function computePreview({ text, options }) {
  if (text === null) {
    return {};
  }
  try {
    const deck = parseDeck(text, options);
    return { deck, detectedLanguage: detectDeckLanguage(deck.cards) };
  } catch (error) {
    if (error instanceof DeckError) {
      return { errorCode: error.code };
    }
    throw error;
  }
}

/**
 * Parses `text` after a debounce, so that typing does not wait for the parser and the busy state
 * is drawn before a large file blocks the thread.
 *
 * @param {string | null} text
 * @param {import('../../../core/decks/parseDeck').DeckOptions} options Compared by identity.
 * @returns {DeckPreview}
 */
export function useDeckPreview(text, options) {
  const [parsedInput, setParsedInput] = useState({ text, options });

  useEffect(() => {
    const timeoutId = setTimeout(() => setParsedInput({ text, options }), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text, options]);

  const preview = useMemo(() => computePreview(parsedInput), [parsedInput]);
  if (text === null) {
    return { isStale: false };
  }
  return { ...preview, isStale: parsedInput.text !== text || parsedInput.options !== options };
}
