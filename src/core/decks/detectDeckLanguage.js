import { getSpokenText } from '../content/getVisibleText';
import { detectLanguage } from '../content/language/detectLanguage';

const MIN_LATIN_SAMPLE_LENGTH = 100;
const MAX_SAMPLE_LENGTH = 2000;
const MAX_SAMPLE_CARD_COUNT = 100;
const NON_LATIN_LETTER_PATTERN = /(?!\p{Script=Latin})\p{L}/u;

function collectSample(subdecks) {
  const cards = subdecks
    .slice(0, MAX_SAMPLE_CARD_COUNT)
    .flatMap((subdeck) => subdeck.cards.slice(0, MAX_SAMPLE_CARD_COUNT))
    .slice(0, MAX_SAMPLE_CARD_COUNT);
  let text = '';
  for (const { front, back, contentFormat } of cards) {
    if (text.length < MAX_SAMPLE_LENGTH) {
      const getText = (side) => getSpokenText(side.slice(0, MAX_SAMPLE_LENGTH), contentFormat);
      text += `${getText(front)}\n${getText(back)}\n`;
    }
  }
  return text;
}

/**
 * @param {import('./readDeck').Deck['subdecks']} subdecks
 * @returns {string | null} A BCP 47 tag; null for a few words in the Latin script.
 */
export function detectDeckLanguage(subdecks) {
  const text = collectSample(subdecks);
  const isDetectable =
    text.length >= MIN_LATIN_SAMPLE_LENGTH || NON_LATIN_LETTER_PATTERN.test(text);
  return isDetectable ? detectLanguage(text) : null;
}
