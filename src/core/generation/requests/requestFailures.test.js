import {
  advanceQueue,
  enqueueErrors,
  getSourceRow,
  importText,
  launchQueue,
  listRequests,
  selectValues,
} from '../../../../test/generationTestUtils';
import { MINUTE_MS, SECOND_MS } from '../../../platform/time/timeUnits';

let runtime;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await launchQueue();
});

test('a course is ready after one server error', async () => {
  enqueueErrors(runtime, 1, 'model_unavailable');

  await importText(runtime);
  await advanceQueue(5 * SECOND_MS);

  expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready' });
});

test('a course fails after the one retry', async () => {
  enqueueErrors(runtime, 2, 'model_unavailable');

  await importText(runtime);
  await advanceQueue(5 * SECOND_MS);

  expect(await getSourceRow(runtime)).toMatchObject({
    status: 'failed',
    errorCode: 'model_unavailable',
  });
});

test('model output that ends mid-item is retried, and no partial item is stored', async () => {
  const partialItem = { type: 'quiz', prompt: 'Which organelle' };
  runtime.apiClient.enqueueResponse('generateItems', { items: [partialItem] });

  await importText(runtime);

  expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready' });
  expect(await selectValues(runtime, 'SELECT prompt FROM items')).not.toContain(partialItem.prompt);
});

test('an outage starts no chunks beyond those in flight', async () => {
  runtime.apiClient.setDelayMs(SECOND_MS);
  enqueueErrors(runtime, 100, 'model_unavailable');

  await importText(runtime, { chunkCount: 20 });
  await advanceQueue(MINUTE_MS);

  expect(listRequests(runtime)).toHaveLength(8);
});

describe('without a connection', () => {
  beforeEach(() => runtime.connectivityStore.setState({ isOnline: false }));

  test('the course stays processing and nothing is sent', async () => {
    await importText(runtime);
    await advanceQueue(10 * MINUTE_MS);

    expect(await getSourceRow(runtime)).toMatchObject({ status: 'processing' });
    expect(listRequests(runtime)).toEqual([]);
  });

  test('the import resumes on reconnection', async () => {
    await importText(runtime);

    runtime.connectivityStore.setState({ isOnline: true });
    await advanceQueue();

    expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready' });
  });
});

describe('with an unreachable server', () => {
  beforeEach(async () => {
    runtime.apiClient.setOffline(true);
    await importText(runtime);
  });

  test('the import finishes by itself once the server is back', async () => {
    await advanceQueue(10 * MINUTE_MS);

    runtime.apiClient.setOffline(false);
    await advanceQueue(MINUTE_MS);

    expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready' });
  });

  test('a stopped queue makes no further attempt', async () => {
    runtime.stopQueue();
    await advanceQueue(10 * MINUTE_MS);

    expect(listRequests(runtime)).toHaveLength(1);
  });
});

describe('with a disk too full to store the failure', () => {
  let sourceId;
  let transactionSpy;

  beforeEach(async () => {
    runtime.apiClient.setDelayMs(SECOND_MS);
    ({ sourceId } = await importText(runtime));
    transactionSpy = jest
      .spyOn(runtime.database, 'runTransaction')
      .mockRejectedValue(new Error('database or disk is full'));
    await advanceQueue(SECOND_MS);
  });

  test('the cause is kept in memory', () => {
    expect(runtime.generationQueue.unsavedFailureStore.getState()).toEqual({
      [sourceId]: 'storage_full',
    });
  });

  test('retry finishes the course once there is space', async () => {
    transactionSpy.mockRestore();

    await runtime.generationQueue.retrySource(sourceId);
    await advanceQueue(SECOND_MS);

    expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready' });
  });
});
