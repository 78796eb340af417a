import { createFakeItems } from '../../../dev/fakes/createFakeApiClient';
import { createLectureNotes } from '../../../dev/seeds/createLectureNotes';
import { selectRows } from '../../../test/createTestRuntime';
import {
  advanceQueue,
  getSourceRow,
  importText,
  launchQueue,
  listRequests,
  selectValues,
} from '../../../test/generationTestUtils';
import { ApiRequestError } from '../../platform/api/ApiRequestError';
import { deleteItemRow, findItem, insertItems, updateItemContent } from '../courses/itemRepository';

const ROUND_TRIP_MS = 1000;

let runtime;
let courseId;
let sourceId;
let originalIds;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await launchQueue();
  ({ courseId, sourceId } = await importText(runtime, { chunkCount: 2 }));
  originalIds = await listItemIds();
});

function listItemIds() {
  return selectValues(runtime, 'SELECT id FROM items ORDER BY sortOrder, rowid');
}

function updateItemRow(itemId, assignments) {
  return runtime.database.runTransaction((connection) =>
    connection.runAsync(`UPDATE items SET ${assignments} WHERE id = ?`, [itemId]),
  );
}

const markAnswered = (itemId) => updateItemRow(itemId, "dueDate = '2027-03-11', intervalDays = 1");

function rewordPrompt(itemId) {
  return runtime.database.runTransaction(async (connection) => {
    const item = await findItem(connection, itemId);
    await updateItemContent(connection, itemId, {
      ...item,
      prompt: 'In my own words',
      answer: 'My answer',
    });
  });
}

const deleteItem = (itemId) =>
  runtime.database.runTransaction((connection) => deleteItemRow(connection, itemId));
const hideItem = (itemId) => updateItemRow(itemId, 'isSuspended = 1');

function addManualItem(id) {
  const item = { id, courseId, sortOrder: 2, type: 'flashcard', origin: 'manual', difficulty: 1 };
  return runtime.database.runTransaction((connection) =>
    insertItems(connection, [{ ...item, prompt: 'My question', answer: 'My answer' }]),
  );
}

async function regenerateCourse() {
  await runtime.generationQueue.regenerateCourse(courseId);
  await advanceQueue();
}

function enqueueFailureOfSecondChunk() {
  const items = createFakeItems(listRequests(runtime)[0].text);
  runtime.apiClient.enqueueResponse('generateItems', { items });
  runtime.apiClient.enqueueResponse('generateItems', new ApiRequestError('model_unavailable'));
  runtime.apiClient.enqueueResponse('generateItems', new ApiRequestError('model_unavailable'));
}

test('replaces the generated items that were never answered or edited', async () => {
  await regenerateCourse();

  const itemIds = await listItemIds();
  expect(itemIds).toHaveLength(10);
  expect(itemIds.filter((id) => originalIds.includes(id))).toEqual([]);
});

test('keeps an answered, an edited and an added item, without duplicates, if it fails midway', async () => {
  await markAnswered(originalIds[0]);
  await rewordPrompt(originalIds[2]);
  await addManualItem('manual-item');
  const keptItemsSql =
    "SELECT * FROM items WHERE dueDate IS NOT NULL OR isEdited OR origin = 'manual'";
  const expectedItems = await selectRows(runtime, keptItemsSql);
  enqueueFailureOfSecondChunk();

  await regenerateCourse();

  expect(await selectRows(runtime, keptItemsSql)).toEqual(expectedItems);
  expect(await selectValues(runtime, 'SELECT COUNT(*) FROM items GROUP BY prompt')).toEqual(
    Array(11).fill(1),
  );
});

test('leaves the course ready if it fails', async () => {
  enqueueFailureOfSecondChunk();

  await regenerateCourse();
  await advanceQueue(5000);

  expect(await getSourceRow(runtime)).toMatchObject({
    status: 'ready',
    isUpdating: 0,
    errorCode: 'model_unavailable',
  });
});

test('keeps the items of a chunk that got no replacements', async () => {
  enqueueFailureOfSecondChunk();

  await regenerateCourse();

  expect((await listItemIds()).slice(5)).toEqual(originalIds.slice(5));
});

test('sends only the remaining chunk on retry', async () => {
  enqueueFailureOfSecondChunk();
  await regenerateCourse();
  const failedRequest = listRequests(runtime).at(-1);
  runtime.apiClient.requests.length = 0;

  await runtime.generationQueue.retrySource(sourceId);
  await advanceQueue();

  expect(listRequests(runtime)).toEqual([failedRequest]);
});

test('counts kept items toward coverage', async () => {
  await markAnswered(originalIds[4]);
  const itemsWithoutOral = createFakeItems(createLectureNotes(3000, 500)).slice(0, 4);
  runtime.apiClient.enqueueResponse('generateItems', { items: itemsWithoutOral });
  runtime.apiClient.requests.length = 0;

  await regenerateCourse();

  expect(listRequests(runtime)).toHaveLength(2);
});

test('keeps an item that is answered while its replacement is requested', async () => {
  runtime.apiClient.setDelayMs(ROUND_TRIP_MS);
  await regenerateCourse();

  await markAnswered(originalIds[1]);
  await advanceQueue(ROUND_TRIP_MS);

  const itemIds = await listItemIds();
  expect(itemIds).toHaveLength(10);
  expect(itemIds.filter((id) => originalIds.includes(id))).toEqual([originalIds[1]]);
});

test.each([
  ['deleted', deleteItem],
  ['rewrote', rewordPrompt],
  ['hid', hideItem],
])('does not bring back a question that the student %s', async (_, rejectItem) => {
  const items = createFakeItems(listRequests(runtime)[0].text);
  await rejectItem(originalIds[2]);
  runtime.apiClient.enqueueResponse('generateItems', { items });

  await regenerateCourse();

  expect(
    await selectValues(runtime, 'SELECT prompt FROM items WHERE NOT isSuspended'),
  ).not.toContain(items[2].prompt);
});

test('does not bring back a deleted question in other words', async () => {
  const items = createFakeItems(listRequests(runtime)[0].text);
  await deleteItem(originalIds[2]);
  runtime.apiClient.enqueueResponse('generateItems', {
    items: [...items, { ...items[2], prompt: 'In other words' }],
  });

  await regenerateCourse();

  expect(await selectValues(runtime, 'SELECT prompt FROM items')).not.toContain('In other words');
});

test('queues nothing if every item was answered', async () => {
  await Promise.all(originalIds.map(markAnswered));

  expect(await runtime.generationQueue.regenerateCourse(courseId)).toBe(0);
});

test('resumes after a kill', async () => {
  runtime.apiClient.setDelayMs(ROUND_TRIP_MS);
  await regenerateCourse();

  runtime = await launchQueue(runtime);
  await advanceQueue(ROUND_TRIP_MS);

  expect(await getSourceRow(runtime)).toMatchObject({ isUpdating: 0, errorCode: null });
});
