import { IS_REVERSED_SQL } from './reversedCardRepository';
import { getSpokenText } from '../../content/getVisibleText';
import { detectLanguage } from '../../content/language/detectLanguage';
import { getTextForm } from '../questions/getTextForm';

const SAMPLE_CARD_COUNT = 60;
const MAX_SAMPLE_SIDE_LENGTH = 400;

/** @typedef {import('../../../platform/database/openDatabase').Connection} Connection */

/** One word does not show its language, so each side of a deck is detected as a whole. */
async function loadSides(connection, courseId) {
  const course = await connection.getFirstAsync(
    'SELECT language, frontLanguage, backLanguage FROM courses WHERE id = ?',
    [courseId],
  );
  const cards = await connection.getAllAsync(
    `SELECT prompt, answer, contentFormat FROM items
     WHERE courseId = ? AND type = 'flashcard' AND origin <> 'generated' AND NOT ${IS_REVERSED_SQL}
       AND MAX(length(prompt), length(answer)) <= ${MAX_SAMPLE_SIDE_LENGTH}
     ORDER BY sortOrder LIMIT ${SAMPLE_CARD_COUNT}`,
    [courseId],
  );
  function describeSide(columnName, chosenLanguage) {
    const sample = cards.map((card) => getSpokenText(card[columnName], card.contentFormat));
    const detectedLanguage = detectLanguage(sample.join('\n')) ?? course.language;
    return {
      detectedLanguage,
      language: chosenLanguage ?? detectedLanguage,
      forms: sample.map(getTextForm),
    };
  }
  return [
    describeSide('prompt', course.frontLanguage),
    describeSide('answer', course.backLanguage),
  ];
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @returns {Promise<{ frontLanguage: string | null, backLanguage: string | null }>} The course's
 *   language if none is recognized.
 */
export async function detectSideLanguages(connection, courseId) {
  const [front, back] = await loadSides(connection, courseId);
  return { frontLanguage: front.detectedLanguage, backLanguage: back.detectedLanguage };
}

/**
 * @param {Connection} connection
 * @param {import('../questions/studyItemRepository').StudyItem} item
 * @param {{ side: 'prompt' | 'answer', text: string }} speech
 * @returns {Promise<string | null>} The BCP 47 tag in which to speak `text`.
 */
export async function findSpeechLanguage(connection, item, { side, text }) {
  const [front, back] = await loadSides(connection, item.courseId);
  const { language, forms } = (side === 'prompt') !== Boolean(item.isReversed) ? front : back;
  const hasUsualScript = forms.length === 0 || forms.includes(getTextForm(text));
  return hasUsualScript ? language : (detectLanguage(text) ?? language);
}
