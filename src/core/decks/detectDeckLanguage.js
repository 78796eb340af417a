import { detectLanguage } from '../content/language/detectLanguage';
import { SOURCE_LIMITS } from '../generation/sourceLimits';

const SAMPLE_CARD_COUNT = 100;
const NON_LATIN_LETTER_PATTERN = /(?!\p{Script=Latin})\p{L}/u;

/**
 * @param {import('./parseDeck').DeckCard[]} cards
 * @returns {string | null} A BCP 47 tag; null for a few words in the Latin script.
 */
export function detectDeckLanguage(cards) {
  const text = cards
    .slice(0, SAMPLE_CARD_COUNT)
    .map(({ front, back }) => `${front}\n${back}`)
    .join('\n');
  const isDetectable =
    text.length >= SOURCE_LIMITS.minTextLength || NON_LATIN_LETTER_PATTERN.test(text);
  return isDetectable ? detectLanguage(text) : null;
}
