import { insertCourse } from '../../src/shared/database/courseRepository';
import { insertRows } from '../../src/shared/database/insertRows';
import { insertItems } from '../../src/shared/database/itemRepository';

/**
 * @typedef {object} SampleCourse
 * @property {Partial<import('../../src/shared/database/courseRepository').Course>} course
 * @property {object[][]} [sections] Generated items by chunk. Their quotes form the chunk's text.
 * @property {{ prompt: string, answer: string }[]} [cards] The items of a deck.
 */

/**
 * @param {import('../../src/shared/createRuntime').Runtime} runtime
 * @param {SampleCourse} sampleCourse
 * @param {{ createdAt: number, examDate: string | null }} dates
 * @returns {Promise<void>}
 */
export function insertSampleCourse({ database, createId }, sampleCourse, dates) {
  const { course, sections = [], cards = [] } = sampleCourse;
  const courseId = createId();
  const chunks = sections.map((items, chunkIndex) => ({
    id: createId(),
    courseId,
    chunkIndex,
    status: 'covered',
    pageStarts: JSON.stringify(course.pageCount ? [{ pageNumber: chunkIndex + 1, offset: 0 }] : []),
    text: items.map((item) => item.sourceQuote).join(' '),
  }));
  const generatedItems = sections.flatMap((items, chunkIndex) =>
    items.map((item) => ({
      ...item,
      origin: 'generated',
      chunkId: chunks[chunkIndex].id,
      sortOrder: chunkIndex,
      sourcePage: course.pageCount ? chunkIndex + 1 : null,
    })),
  );
  const deckItems = cards.map((card, sortOrder) => ({
    ...card,
    type: 'flashcard',
    origin: 'deck',
    difficulty: 1,
    sortOrder,
  }));

  return database.runTransaction(async (connection) => {
    await insertCourse(connection, { id: courseId, status: 'ready', ...course, ...dates });
    await insertRows(connection, 'source_chunks', chunks);
    await insertItems(
      connection,
      [...generatedItems, ...deckItems].map((item) => ({ ...item, id: createId(), courseId })),
    );
  });
}
