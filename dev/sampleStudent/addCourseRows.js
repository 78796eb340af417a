import { getItemSortOrder } from '../../src/core/generation/sourceRepository';
import { isDocument } from '../../src/core/generation/sourceTypes';
import { createItemRow } from '../seeds/createItemRow';

const DEFAULT_COURSE_COLUMNS = {
  isPaused: 0,
  answerMode: 'flip',
  frontLanguage: null,
  backLanguage: null,
};

/**
 * One chunk, and in a document also one chapter. The sections share the source's pages equally.
 *
 * @typedef {object} SampleSection
 * @property {object[]} [items]
 * @property {string} [text] Defaults to the quotes of `items`.
 * @property {string} [chapterTitle]
 * @property {string} [exclusionReason]
 */

/**
 * @typedef {object} SampleCourse
 * @property {Partial<import('../../src/core/courses/courseRepository').Course>} course
 * @property {(Partial<import('../../src/core/generation/sourceRepository').Source> & {
 *   sections?: SampleSection[],
 *   cards?: { prompt: string, answer: string }[],
 *   contentFormat?: 'html',
 * })[]} sources `cards` are the items of a deck, in `contentFormat`.
 */

function addItemRow({ rows, createId }, { id: sourceId, courseId }, item) {
  rows.items.push(createItemRow({ id: createId(), courseId, sourceId, ...item }));
}

function addSectionRows(simulation, source, section, { chunkIndex, pageCount }) {
  const { rows, createId } = simulation;
  const { items = [], chapterTitle = null, exclusionReason = null } = section;
  const chunkId = createId();
  const chapterId = isDocument(source) ? createId() : null;
  const getPageNumber = (pageIndex) => (pageCount ? chunkIndex * pageCount + pageIndex + 1 : null);
  const range = {
    sourceId: source.id,
    firstPage: getPageNumber(0),
    lastPage: getPageNumber(pageCount - 1),
  };

  if (chapterId) {
    rows.chapters.push({ id: chapterId, chapterIndex: chunkIndex, title: chapterTitle, ...range });
  }
  rows.source_chunks.push({
    id: chunkId,
    chapterId,
    chunkIndex,
    status: exclusionReason ? 'excluded' : 'covered',
    exclusionReason,
    pageStarts: JSON.stringify(pageCount ? [{ pageNumber: range.firstPage, offset: 0 }] : []),
    text: section.text ?? items.map((item) => item.sourceQuote).join(' '),
    ...range,
  });
  const sortOrder = getItemSortOrder(source, chunkIndex);
  items.forEach((item, itemIndex) => {
    const sourcePage = getPageNumber(itemIndex % pageCount);
    addItemRow(simulation, source, { ...item, chapterId, chunkId, sourcePage, sortOrder });
  });
}

/**
 * @param {import('./loadSampleStudent').Simulation} simulation
 * @param {SampleCourse} sampleCourse
 * @param {{ createdAt: number, examDate: string | null }} dates
 * @returns {object} The row of the course.
 */
export function addCourseRows(simulation, { course, sources }, dates) {
  const { rows, createId } = simulation;
  const courseId = createId();
  rows.courses.push({ id: courseId, ...DEFAULT_COURSE_COLUMNS, ...course, ...dates });

  sources.forEach(
    ({ sections = [], cards = [], contentFormat = 'plain', ...columns }, sourceIndex) => {
      const source = {
        id: createId(),
        courseId,
        sourceIndex,
        title: null,
        pageCount: null,
        status: 'ready',
        createdAt: dates.createdAt,
        ...columns,
      };
      rows.sources.push(source);
      cards.forEach((card, cardIndex) => {
        const sortOrder = getItemSortOrder(source, cardIndex);
        addItemRow(simulation, source, { ...card, origin: 'deck', contentFormat, sortOrder });
      });
      sections.forEach((section, chunkIndex) => {
        const pageCount = source.pageCount / sections.length;
        addSectionRows(simulation, source, section, { chunkIndex, pageCount });
      });
    },
  );
  return rows.courses.at(-1);
}
