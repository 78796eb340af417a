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

describe.each([
  'internal_error',
  'malformed_response',
  'model_output_invalid',
  'model_unavailable',
  'timeout',
  'token_budget_exhausted',
])('%s', (code) => {
  test('is retried once', async () => {
    enqueueErrors(runtime, 1, code);

    await importText(runtime);

    expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready' });
  });

  test('fails the course the second time', async () => {
    enqueueErrors(runtime, 2, code);

    await importText(runtime);

    expect(await getSourceRow(runtime)).toMatchObject({ status: 'failed', errorCode: code });
  });
});

test.each(['invalid_request', 'payload_too_large'])('%s is not retried', async (code) => {
  enqueueErrors(runtime, 1, code);

  await importText(runtime);

  expect(await getSourceRow(runtime)).toMatchObject({ status: 'failed', errorCode: code });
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

describe.each(['rate_limited', 'server_busy'])('%s', (code) => {
  test('is sent again after Retry-After, and not before', async () => {
    enqueueErrors(runtime, 1, code, { retryAfterMs: 30 * SECOND_MS });
    await importText(runtime);

    await advanceQueue(30 * SECOND_MS - 1);
    expect(listRequests(runtime)).toHaveLength(1);
    await advanceQueue(1);
    expect(listRequests(runtime)).toHaveLength(2);
  });

  test('fails the course after five minutes without progress', async () => {
    enqueueErrors(runtime, 100, code, { retryAfterMs: MINUTE_MS });
    await importText(runtime);

    await advanceQueue(5 * MINUTE_MS - 1);
    expect(await getSourceRow(runtime)).toMatchObject({ status: 'processing' });
    await advanceQueue(1);
    expect(await getSourceRow(runtime)).toMatchObject({ status: 'failed', errorCode: code });
  });

  test('is waited out beyond five minutes if another request succeeds', async () => {
    enqueueErrors(runtime, 1, code, { retryAfterMs: 4 * MINUTE_MS });
    await importText(runtime, { chunkCount: 2 });
    enqueueErrors(runtime, 2, code, { retryAfterMs: 2 * MINUTE_MS });

    await advanceQueue(8 * MINUTE_MS);

    expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready' });
  });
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

  test('the delay between attempts doubles up to one minute', async () => {
    await advanceQueue((2 + 4 + 8 + 16 + 32 + 60 + 60) * SECOND_MS);

    expect(listRequests(runtime)).toHaveLength(8);
  });

  test('the import finishes by itself once the server is back', async () => {
    await advanceQueue(10 * MINUTE_MS);

    runtime.apiClient.setOffline(false);
    await advanceQueue(MINUTE_MS);

    expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready' });
  });

  test('a return to the foreground retries at once', async () => {
    runtime.foregroundStore.setState({ isForeground: false });
    runtime.apiClient.setOffline(false);

    runtime.foregroundStore.setState({ isForeground: true });
    await advanceQueue();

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
    expect(runtime.generationQueue.pauseReasonStore.getState()).toEqual({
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
