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
