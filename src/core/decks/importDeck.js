import { deleteCourseRow, insertCourse } from '../courses/courseRepository';
import { normalizeCourseTitle } from '../courses/courseTitle';
import { insertItems } from '../courses/itemRepository';
import { insertSource } from '../generation/sourceRepository';

export const CARDS_PER_BATCH = 1000;

/** A deck does not rate its cards, so they earn the least until the student edits them. */
const DECK_CARD_DIFFICULTY = 1;

/**
 * Stores `cards` as the flashcards of a new, ready course, in one transaction.
 *
 * @param {Pick<import('../createRuntime').Runtime, 'database' | 'createId'>} runtime
 * @param {{ title: string, language: string, cards: import('./parseDeck').DeckCard[] }} deck
 * @param {{ now: number, signal: AbortSignal, onProgress: (ratio: number) => void }} options
 * @returns {Promise<string | null>} The course's id; null, with nothing stored, if `signal` aborts.
 */
export function importDeck({ database, createId }, deck, { now, signal, onProgress }) {
  const { title, language, cards } = deck;
  const courseId = createId();
  const sourceId = createId();

  function createItem({ front, back }, sortOrder) {
    return {
      id: createId(),
      courseId,
      sourceId,
      sortOrder,
      type: 'flashcard',
      origin: 'deck',
      difficulty: DECK_CARD_DIFFICULTY,
      prompt: front,
      answer: back,
    };
  }

  return database.runTransaction(async (connection) => {
    await insertCourse(connection, {
      id: courseId,
      title: normalizeCourseTitle(title),
      language,
      createdAt: now,
    });
    await insertSource(connection, {
      id: sourceId,
      courseId,
      type: 'deck',
      title: normalizeCourseTitle(title),
      status: 'ready',
      createdAt: now,
    });
    for (let startIndex = 0; startIndex < cards.length; startIndex += CARDS_PER_BATCH) {
      const items = cards
        .slice(startIndex, startIndex + CARDS_PER_BATCH)
        .map((card, index) => createItem(card, startIndex + index));
      await insertItems(connection, items);
      if (signal.aborted) {
        await deleteCourseRow(connection, courseId);
        return null;
      }
      onProgress((startIndex + items.length) / cards.length);
    }
    return courseId;
  });
}
