import { isScopeExhausted } from './moreQuestions';
import { createLectureNotes } from '../../../dev/seeds/createLectureNotes';
import {
  advanceQueue,
  createTextPages,
  enqueueErrors,
  getSourceRow,
  importPdf,
  importText,
  launchQueue,
  listRequests,
  selectValues,
} from '../../../test/generationTestUtils';

let runtime;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await launchQueue();
});

async function requestMoreQuestions(scope) {
  const queuedCount = await runtime.generationQueue.requestMoreQuestions(scope);
  await advanceQueue();
  return queuedCount;
}

test('adds items and keeps the earlier ones', async () => {
  const scope = await importText(runtime);
  const earlierIds = await selectValues(runtime, 'SELECT id FROM items');

  await requestMoreQuestions(scope);

  const itemIds = await selectValues(runtime, 'SELECT id FROM items');
  expect(itemIds).toHaveLength(12);
  expect(itemIds).toEqual(expect.arrayContaining(earlierIds));
});

test('asks only about text that no item cites', async () => {
  const scope = await importText(runtime);
  const quotes = await selectValues(runtime, 'SELECT sourceQuote FROM items');

  await requestMoreQuestions(scope);

  const { text, focusRanges } = listRequests(runtime).at(-1);
  const skippedTexts = focusRanges.map(({ start }, index) =>
    text.slice(focusRanges[index - 1]?.end ?? 0, start),
  );
  expect(skippedTexts).toEqual(expect.arrayContaining(quotes.slice(0, 2)));
});

test('queues nothing once all text is cited', async () => {
  const scope = await importText(runtime, { text: createLectureNotes(300) });

  expect(await requestMoreQuestions(scope)).toBe(0);
});

test('queues nothing after the model found nothing more', async () => {
  const scope = await importText(runtime);
  runtime.apiClient.enqueueResponse('generateItems', { items: [], isNothingToLearn: true });
  await requestMoreQuestions(scope);

  expect(await requestMoreQuestions(scope)).toBe(0);
});

test('offers the model every uncited passage, although it asks for seven items', async () => {
  const scope = await importText(runtime);
  await requestMoreQuestions(scope);
  await requestMoreQuestions(scope);
  await runtime.database.runTransaction((connection) =>
    connection.runAsync(
      'UPDATE items SET sourceQuote = (SELECT substr(text, 140 * items.rowid, 60) FROM source_chunks)',
    ),
  );

  await requestMoreQuestions(scope);

  expect(listRequests(runtime).at(-1).focusRanges.length).toBeGreaterThan(7);
});

test.each([
  [1, false],
  [2, true],
])('with nothing for %i of two sections, isScopeExhausted is %s', async (emptyCount, expected) => {
  const scope = await importText(runtime, { chunkCount: 2 });
  for (let index = 0; index < emptyCount; index++) {
    runtime.apiClient.enqueueResponse('generateItems', { items: [], isNothingToLearn: true });
  }

  await requestMoreQuestions(scope);

  expect(await runtime.database.runRead((connection) => isScopeExhausted(connection, scope))).toBe(
    expected,
  );
});

test('waitUntilIdle outlasts a job that a command restarts', async () => {
  const scope = await importText(runtime);
  runtime.apiClient.setDelayMs(1000);
  await requestMoreQuestions(scope);
  const onIdle = jest.fn();
  runtime.generationQueue.waitUntilIdle(scope.sourceId).then(onIdle);

  await requestMoreQuestions(scope);
  expect(onIdle).not.toHaveBeenCalled();
  await advanceQueue(1000);
  expect(onIdle).toHaveBeenCalled();
});

test('queues only the sections of the given chapter', async () => {
  const outline = [1, 7].map((pageNumber) => ({
    title: `Page ${pageNumber}`,
    level: 1,
    pageNumber,
  }));
  const { sourceId } = await importPdf(runtime, createTextPages(18), { outline });
  const [chapterId] = await selectValues(runtime, 'SELECT id FROM chapters WHERE firstPage = 1');

  expect(await requestMoreQuestions({ sourceId, chapterId })).toBe(2);
});

test('a regeneration does not reduce the number of items', async () => {
  const scope = await importText(runtime);
  await requestMoreQuestions(scope);

  await runtime.generationQueue.regenerateCourse(scope.courseId);
  await advanceQueue();

  expect(await selectValues(runtime, 'SELECT id FROM items')).toHaveLength(12);
});

describe('after a failure', () => {
  let scope;

  beforeEach(async () => {
    scope = await importText(runtime);
    enqueueErrors(runtime, 1, 'payload_too_large');
    await requestMoreQuestions(scope);
  });

  test('the source stays ready, with the cause', async () => {
    expect(await getSourceRow(runtime)).toMatchObject({
      status: 'ready',
      isUpdating: 0,
      errorCode: 'payload_too_large',
    });
  });

  test('dismissing it cancels the update', async () => {
    await runtime.generationQueue.dismissFailure(scope.sourceId);

    expect(await getSourceRow(runtime)).toMatchObject({ isUpdating: 0, errorCode: null });
  });
});
