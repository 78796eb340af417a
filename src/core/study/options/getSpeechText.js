import { hasFormula } from '../../content/formulas/splitFormulas';
import { getSpokenText } from '../../content/getVisibleText';

/** Android refuses a longer text. */
const MAX_SPEECH_LENGTH = 3999;

/**
 * @param {import('../questions/studyItemRepository').StudyItem} item
 * @param {'prompt' | 'answer'} side
 * @returns {string | null} Null unless it is a flashcard's side with words, no formula and no sound.
 */
export function getSpeechText(item, side) {
  const { type, contentFormat, [side]: source } = item;
  const hasSound = contentFormat === 'html' && source.includes('<audio ');
  if (type !== 'flashcard' || hasSound || (contentFormat !== 'plain' && hasFormula(source))) {
    return null;
  }
  const text = getSpokenText(source, contentFormat);
  return /\p{L}/u.test(text) ? text.slice(0, MAX_SPEECH_LENGTH) : null;
}
