import { IS_REVERSED_SQL } from './reversedCardRepository';
import { getSpokenText } from '../../content/getVisibleText';
import { detectLanguage } from '../../content/language/detectLanguage';
import { getTextForm } from '../questions/getTextForm';

const SAMPLE_CARD_COUNT = 60;
const MAX_SAMPLE_SIDE_LENGTH = 400;
const FRONT_COLUMNS = { textColumn: 'prompt', languageColumn: 'frontLanguage' };
const BACK_COLUMNS = { textColumn: 'answer', languageColumn: 'backLanguage' };

async function listSampleTexts(connection, courseId, textColumn) {
  const cards = await connection.getAllAsync(
    `SELECT ${textColumn} AS text, contentFormat FROM items INDEXED BY items_by_course
     WHERE courseId = ? AND type = 'flashcard' AND origin <> 'generated' AND NOT ${IS_REVERSED_SQL}
       AND length(text) <= ${MAX_SAMPLE_SIDE_LENGTH}
     ORDER BY sortOrder LIMIT ${SAMPLE_CARD_COUNT}`,
    [courseId],
  );
  return cards.map(({ text, contentFormat }) => getSpokenText(text, contentFormat));
}

/**
 * One word does not show its language, so the same side of the deck is detected as a whole. The
 * student's choice comes before that, and the course's language after it.
 *
 * @param {import('../../../platform/database/openDatabase').Connection} connection
 * @param {import('../questions/studyItemRepository').StudyItem} item
 * @param {{ side: 'prompt' | 'answer', text: string }} speech
 * @returns {Promise<string | null>} The BCP 47 tag in which to speak `text`.
 */
export async function findSpeechLanguage(connection, item, { side, text }) {
  const isFront = (side === 'prompt') !== Boolean(item.isReversed);
  const { textColumn, languageColumn } = isFront ? FRONT_COLUMNS : BACK_COLUMNS;
  const { chosenLanguage } = await connection.getFirstAsync(
    `SELECT ${languageColumn} AS chosenLanguage FROM courses WHERE id = ?`,
    [item.courseId],
  );
  if (chosenLanguage || item.origin === 'generated') {
    return chosenLanguage ?? item.language;
  }
  const sample = await listSampleTexts(connection, item.courseId, textColumn);
  const form = getTextForm(text);
  const similarTexts = sample.filter((sampleText) => getTextForm(sampleText) === form);
  return detectLanguage(similarTexts.join('\n') || text) ?? item.language;
}
