import { loadCourseDetail } from './loadCourseDetail';
import { createTestRuntime } from '../../../test/createTestRuntime';

const NOW = new Date(2027, 2, 10, 12).getTime();

function createChapters(sourceId) {
  return [0, 1].map((chapterIndex) => ({
    id: `${sourceId}-${chapterIndex}`,
    sourceId,
    chapterIndex,
  }));
}

async function loadSeededDetail(seed) {
  const { database, settingsStore } = await createTestRuntime(seed);
  const options = {
    courseId: 'course',
    now: NOW,
    settings: settingsStore.getState(),
    includesOral: true,
  };
  return database.runRead((connection) => loadCourseDetail(connection, options));
}

test('returns null for a deleted course', async () => {
  expect(await loadSeededDetail({})).toBeNull();
});

test('counts neither hidden items nor those that are set aside', async () => {
  const items = [{}, { isSuspended: 1 }, { isSetAside: 1 }, { isSuspended: 1, isSetAside: 1 }];

  expect(await loadSeededDetail({ courses: [{ id: 'course', items }] })).toMatchObject({
    counts: { itemCount: 1, hiddenCount: 1 },
    material: [{ counts: { itemCount: 1 } }],
  });
});

test('lists the chapters of a long source only, among several', async () => {
  const book = {
    id: 'book',
    courseId: 'course',
    sourceIndex: 1,
    type: 'pdf',
    status: 'ready',
    pageCount: 400,
    createdAt: NOW,
  };

  const { material } = await loadSeededDetail({
    courses: [{ id: 'course', sourceType: 'pptx', pageCount: 30 }],
    rows: { sources: [book], chapters: [...createChapters('course'), ...createChapters('book')] },
  });

  expect(material.map(({ id }) => id)).toEqual(['course', 'book', 'book-0', 'book-1']);
});

test.each([
  ['pending', { stage: 'reading', completedCount: 1, totalCount: 2 }],
  ['read', { stage: 'reading', completedCount: 2, totalCount: 2 }],
  ['empty', { stage: 'writing', completedCount: 0, totalCount: 1 }],
])(
  'reports the progress of the selected pages while the last is %s',
  async (status, expectedProgress) => {
    const sourceId = 'course';

    const { unfinishedSources } = await loadSeededDetail({
      courses: [{ id: 'course', sourceType: 'pdf', status: 'processing', pageCount: 3 }],
      rows: {
        chapters: [
          { id: 'first', sourceId, chapterIndex: 0, firstPage: 1, lastPage: 2, isSelected: 1 },
          { id: 'second', sourceId, chapterIndex: 1, firstPage: 3, lastPage: 3, isSelected: 0 },
        ],
        source_pages: [
          { sourceId, pageNumber: 2, status },
          { sourceId, pageNumber: 3, status: 'unextracted' },
        ],
        source_chunks: [{ id: 'chunk', sourceId, chunkIndex: 0, status: 'pending', text: 'ATP' }],
      },
    });

    expect(unfinishedSources).toMatchObject([expectedProgress]);
  },
);
