import { createItemRow } from '../seeds/createItemRow';

/**
 * @typedef {object} SampleCourse
 * @property {Partial<import('../../src/core/courses/courseRepository').Course>} course
 * @property {Partial<import('../../src/core/generation/sourceRepository').Source>} source
 * @property {object[][]} [sections] Generated items by chunk. Their quotes form the chunk's text.
 * @property {{ prompt: string, answer: string }[]} [cards] The items of a deck.
 */

/**
 * @param {import('./loadSampleStudent').Simulation} simulation
 * @param {SampleCourse} sampleCourse
 * @param {{ createdAt: number, examDate: string | null }} dates
 * @returns {void}
 */
export function addCourseRows({ rows, createId }, sampleCourse, dates) {
  const { course, source, sections = [], cards = [] } = sampleCourse;
  const courseId = createId();
  const sourceId = createId();
  const addItem = (item) =>
    rows.items.push(createItemRow({ id: createId(), courseId, sourceId, ...item }));

  rows.courses.push({ id: courseId, ...course, ...dates });
  rows.sources.push({
    id: sourceId,
    courseId,
    title: null,
    pageCount: null,
    status: 'ready',
    createdAt: dates.createdAt,
    ...source,
  });
  cards.forEach((card, sortOrder) => addItem({ ...card, origin: 'deck', sortOrder }));
  sections.forEach((items, chunkIndex) => {
    const chunkId = createId();
    const sourcePage = course.pageCount ? chunkIndex + 1 : null;
    rows.source_chunks.push({
      id: chunkId,
      sourceId,
      chunkIndex,
      status: 'covered',
      pageStarts: JSON.stringify(sourcePage ? [{ pageNumber: sourcePage, offset: 0 }] : []),
      text: items.map((item) => item.sourceQuote).join(' '),
    });
    items.forEach((item) => addItem({ ...item, chunkId, sourcePage, sortOrder: chunkIndex }));
  });
}
