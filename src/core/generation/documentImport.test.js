import { createFakeItems } from '../../../dev/fakes/createFakeApiClient';
import { createLectureNotes } from '../../../dev/seeds/createLectureNotes';
import { selectRows } from '../../../test/createTestRuntime';
import {
  advanceQueue,
  createTextPages,
  getSourceRow,
  importPdf,
  importSource,
  importText,
  launchQueue,
  listRequests,
  pickFile,
  selectValues,
} from '../../../test/generationTestUtils';
import { ApiRequestError } from '../../platform/api/ApiRequestError';

const NOTHING_TO_LEARN = { items: [], isNothingToLearn: true };
const REFERENCES = `References
[1] A survey of membrane transport. Journal of Cells 12, 101–119 (2019).
[2] Ribosomes at work, second edition. University Press, 2021.`;

let runtime;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await launchQueue();
});

function listChunkStates() {
  return selectValues(
    runtime,
    'SELECT COALESCE(exclusionReason, status) FROM source_chunks ORDER BY chunkIndex',
  );
}

describe('references', () => {
  test('in a document are excluded without a request', async () => {
    await importPdf(runtime, [...createTextPages(1), { text: REFERENCES }]);

    expect(await listChunkStates()).toEqual(['covered', 'references']);
    expect(listRequests(runtime)).toHaveLength(1);
  });

  test('in pasted text get items', async () => {
    await importText(runtime, { text: REFERENCES });

    expect(await listChunkStates()).toEqual(['covered']);
  });
});

describe('a section in which the model finds nothing to learn', () => {
  let sourceId;

  beforeEach(async () => {
    runtime.apiClient.enqueueResponse('generateItems', NOTHING_TO_LEARN);
    ({ sourceId } = await importPdf(runtime, createTextPages(6)));
  });

  test('is excluded from a ready source', async () => {
    expect(await listChunkStates()).toEqual(['model', 'covered']);
    expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready' });
  });

  test('cannot be left out again once the student includes it', async () => {
    const chunkIds = await selectValues(runtime, 'SELECT id FROM source_chunks');

    await runtime.generationQueue.includeParts(sourceId, { chunkIds });
    await advanceQueue();

    expect(listRequests(runtime).slice(2)).toMatchObject([{ allowNothingToLearn: false }]);
  });
});

describe('slides', () => {
  const createSlides = (slideCount) =>
    Array.from({ length: slideCount }, (_, index) => ({
      text: `Topic ${index}\n${createLectureNotes(120, 100 * index)}`,
    }));
  const importSlides = (slides) => importPdf(runtime, slides, { type: 'pptx', isSlideDeck: true });
  const listCitedSlides = () =>
    selectValues(runtime, 'SELECT DISTINCT sourcePage FROM items ORDER BY 1');

  test('each get an item', async () => {
    await importSlides(createSlides(33));

    expect(await listCitedSlides()).toHaveLength(33);
  });

  test('that are a title, an agenda or references get none', async () => {
    const title = { text: 'Cell Biology, Lecture 3\nDepartment of Life Sciences' };
    const agenda = { text: 'Agenda\n• Membranes and transport\n• Ribosomes and proteins' };

    await importSlides([
      title,
      agenda,
      ...createSlides(2),
      { text: 'References\nhttps://example.org/cell-biology' },
      { text: 'Questions?' },
    ]);

    expect(await listCitedSlides()).toEqual([3, 4]);
  });

  test('that the model skipped are asked for again', async () => {
    const slides = createSlides(3);
    runtime.apiClient.enqueueResponse('generateItems', { items: createFakeItems(slides[0].text) });

    await importSlides(slides);

    expect(await listCitedSlides()).toEqual([1, 2, 3]);
  });

  test('keep their items if the request for a skipped one fails', async () => {
    const slides = createSlides(3);
    runtime.apiClient.enqueueResponse('generateItems', { items: createFakeItems(slides[0].text) });
    runtime.apiClient.enqueueResponse('generateItems', new ApiRequestError('invalid_request'));

    await importSlides(slides);

    expect(await listChunkStates()).toEqual(['covered']);
  });
});

test('the items of a Word file have no page number', async () => {
  await importPdf(runtime, createTextPages(2), { type: 'docx' });

  expect(await selectValues(runtime, 'SELECT DISTINCT sourcePage FROM items')).toEqual([null]);
});

test('generated items can hold TeX', async () => {
  await importText(runtime);

  expect(listRequests(runtime)).toMatchObject([{ allowTex: true }]);
  expect(await selectValues(runtime, 'SELECT DISTINCT contentFormat FROM items')).toEqual(['tex']);
});

test('a Markdown file has a chapter with items for each heading', async () => {
  const titles = ['Membranes', 'Organelles', 'Respiration'];
  const text = titles
    .map((title, index) => `## ${title}\n${createLectureNotes(2000, index * 100)}`)
    .join('\n\n');

  await importSource(runtime, { type: 'markdown', title: 'notes', text });

  expect(
    await selectValues(
      runtime,
      'SELECT title FROM chapters WHERE id IN (SELECT chapterId FROM items) ORDER BY chapterIndex',
    ),
  ).toEqual(titles);
});

describe('added material', () => {
  let firstSourceId;
  let addedSourceId;

  beforeEach(async () => {
    const { courseId, sourceId } = await importText(runtime, { chunkCount: 2 });
    const file = await pickFile(runtime, createTextPages(1));
    firstSourceId = sourceId;
    addedSourceId = await runtime.generationQueue.addSource(courseId, file, Date.now());
    await advanceQueue();
  });

  test('follows the earlier material', async () => {
    expect(await selectValues(runtime, 'SELECT sourceId FROM items ORDER BY sortOrder')).toEqual([
      ...Array(10).fill(firstSourceId),
      ...Array(5).fill(addedSourceId),
    ]);
  });

  test('is removed with only its own items', async () => {
    await runtime.generationQueue.removeSource(addedSourceId);

    expect(await selectRows(runtime, 'SELECT DISTINCT sourceId FROM items')).toEqual([
      { sourceId: firstSourceId },
    ]);
  });
});
