import { MAX_MEDIA_BYTE_COUNT } from './mediaNames';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { addPictureItem } from '../../../../test/mediaHelpers';
import { deleteAllData } from '../../backup/deleteAllData';
import { deleteItemRow, findItem, updateItemContent } from '../../courses/itemRepository';
import { createRuntime } from '../../createRuntime';

const BYTES = Uint8Array.of(1, 2, 3);

let runtime;

async function listNamesAfterCleanup({ media, mediaFiles } = runtime) {
  const stopCleanup = media.startCleanup();
  await jest.advanceTimersByTimeAsync(5000);
  stopCleanup();
  return mediaFiles.listNames();
}

function deleteItem(itemId) {
  return runtime.database.runTransaction((connection) => deleteItemRow(connection, itemId));
}

beforeEach(async () => {
  runtime = await createTestRuntime({ courses: [{ id: 'course' }] });
  jest.useFakeTimers();
});

test('keeps a file while one of its items remains', async () => {
  const mediaName = await addPictureItem(runtime, 'first', BYTES);
  await addPictureItem(runtime, 'second', BYTES);

  await deleteItem('first');

  expect(await listNamesAfterCleanup()).toEqual([mediaName]);
});

test('deletes a file with its last item', async () => {
  await addPictureItem(runtime, 'item', BYTES);

  await deleteItem('item');

  expect(await listNamesAfterCleanup()).toEqual([]);
});

test('deletes a file with its course', async () => {
  await addPictureItem(runtime, 'item', BYTES);

  await runtime.generationQueue.deleteCourse('course');

  expect(await listNamesAfterCleanup()).toEqual([]);
});

test('deletes a file that an edit removes', async () => {
  await addPictureItem(runtime, 'item', BYTES);

  await runtime.database.runTransaction(async (connection) =>
    updateItemContent(connection, 'item', {
      ...(await findItem(connection, 'item')),
      prompt: 'Text',
    }),
  );

  expect(await listNamesAfterCleanup()).toEqual([]);
});

test.each([
  ['answer', (html) => ({ answer: html })],
  ['choices', (html) => ({ choices: ['a', 'b', 'c', html] })],
  ['explanation', (html) => ({ explanation: html })],
])('keeps a file that an edit moves to the %s', async (_, createChanges) => {
  const mediaName = await addPictureItem(runtime, 'item', BYTES);

  await runtime.database.runTransaction(async (connection) => {
    const item = await findItem(connection, 'item');
    await updateItemContent(connection, 'item', {
      ...item,
      ...createChanges(item.prompt),
      prompt: 'Text',
    });
  });

  expect(await listNamesAfterCleanup()).toEqual([mediaName]);
});

test('keeps the files of an open batch', async () => {
  const batch = await runtime.media.openBatch();
  const mediaName = await batch.saveFile(BYTES, 'cell.png');

  expect(await listNamesAfterCleanup()).toEqual([mediaName]);
});

test('deletes the unused files of a batch when it closes', async () => {
  const batch = await runtime.media.openBatch();
  await batch.saveFile(BYTES, 'cell.png');

  await batch.close();

  expect(runtime.mediaFiles.listNames()).toEqual([]);
});

test('deletes the files of a killed batch after the next launch', async () => {
  const batch = await runtime.media.openBatch();
  await batch.saveFile(BYTES, 'cell.png');

  expect(await listNamesAfterCleanup(await createRuntime(runtime))).toEqual([]);
});

test('"Delete all data" deletes every file at once', async () => {
  await addPictureItem(runtime, 'item', BYTES);

  await deleteAllData(runtime);

  expect(runtime.mediaFiles.listNames()).toEqual([]);
});

test.each([
  ['a script', 'run.js', 3],
  ['a file over the size limit', 'cell.png', MAX_MEDIA_BYTE_COUNT + 1],
])('does not save %s', async (_, fileName, byteCount) => {
  const batch = await runtime.media.openBatch();

  expect(await batch.saveFile(new Uint8Array(byteCount), fileName)).toBeNull();
});
