import { createSchedulerHarness } from '../../../../test/createSchedulerHarness';
import { MINUTE_MS, SECOND_MS } from '../../../platform/time/timeUnits';

const RETRY_AFTER_MS = SECOND_MS;

let harness;

beforeEach(() => {
  jest.useFakeTimers();
  harness = createSchedulerHarness();
});

async function startRefusedRequest(options) {
  const outcome = await harness.startRequest(options);
  await harness.rejectLastCall('server_busy', { ticket: 'first', retryAfterMs: RETRY_AFTER_MS });
  await jest.advanceTimersByTimeAsync(RETRY_AFTER_MS);
  return outcome;
}

function listCallsAfterRefusal() {
  return harness.calls
    .slice(1)
    .map(({ methodName, body, options }) => `${methodName} ${body.ticket ?? options.ticket}`);
}

test('sends four requests at a time to one endpoint', async () => {
  await Promise.all(Array.from({ length: 5 }, () => harness.startRequest()));

  expect(harness.calls).toHaveLength(4);
});

test('an oral answer does not wait behind an import', async () => {
  await startRefusedRequest();
  await Promise.all(Array.from({ length: 4 }, () => harness.startRequest()));

  await harness.startRequest({ methodName: 'evaluateOralAnswer' });

  expect(harness.calls.at(-1).methodName).toBe('evaluateOralAnswer');
});

test('a lost connection is reported although another request is still in line', async () => {
  await startRefusedRequest();
  await harness.startRequest({ methodName: 'recognizeImages' });

  await harness.rejectLastCall('offline');

  expect(harness.getWaitReasons()).toEqual({ source: 'offline' });
});

test('a refused photo is uploaded once more, however long the wait', async () => {
  await startRefusedRequest({ methodName: 'recognizeImages' });

  for (let pollIndex = 0; pollIndex < 60; pollIndex++) {
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    await harness.resolveLastCall({ isReady: false, ticket: 'renewed' });
  }
  await harness.resolveLastCall({ isReady: true, ticket: 'ready' });

  const uploads = listCallsAfterRefusal().filter((call) => call.startsWith('recognizeImages'));
  expect(uploads).toEqual(['recognizeImages ready']);
});

test('the next request waits with nextTicket, without being sent first', async () => {
  await startRefusedRequest();
  await harness.startRequest();

  await harness.resolveLastCall({ isReady: true, ticket: 'first', nextTicket: 'second' });

  expect(listCallsAfterRefusal().sort()).toEqual([
    'generateItems first',
    'waitForTurn first',
    'waitForTurn second',
  ]);
});

test.each(['offline', 'timeout'])('the turn survives %s during a poll', async (code) => {
  await startRefusedRequest();

  for (let failureCount = 0; failureCount < 2; failureCount++) {
    await harness.rejectLastCall(code);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
  }

  expect(listCallsAfterRefusal()).toEqual(Array(3).fill('waitForTurn first'));
});

test('a retry after a server error keeps the turn', async () => {
  await startRefusedRequest();
  await harness.resolveLastCall({ isReady: true, ticket: 'ready' });

  await harness.rejectLastCall('model_unavailable');
  await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

  expect(listCallsAfterRefusal().at(-1)).toBe('waitForTurn ready');
});

test('a refused poll is repeated after Retry-After, with the new ticket', async () => {
  await startRefusedRequest();
  await harness.rejectLastCall('server_busy', { ticket: 'renewed', retryAfterMs: MINUTE_MS });

  await jest.advanceTimersByTimeAsync(MINUTE_MS - 1);
  expect(listCallsAfterRefusal()).toEqual(['waitForTurn first']);
  await jest.advanceTimersByTimeAsync(1);
  expect(listCallsAfterRefusal().at(-1)).toBe('waitForTurn renewed');
});

test('a request whose ticket expired is sent without one', async () => {
  await startRefusedRequest();

  await harness.resolveLastCall({ isReady: true });

  expect(listCallsAfterRefusal().at(-1)).toBe('generateItems undefined');
});

test('every owner that waits for the endpoint is reported as in line', async () => {
  await startRefusedRequest({ ownerId: 'book' });
  await Promise.all(Array.from({ length: 3 }, () => harness.startRequest({ ownerId: 'book' })));

  await harness.startRequest({ ownerId: 'notes' });
  await harness.startRequest({ ownerId: 'photos', methodName: 'recognizeImages' });

  expect(harness.getWaitReasons()).toEqual({ book: 'in_line', notes: 'in_line' });
});

test('an owner is no longer in line at its turn', async () => {
  await startRefusedRequest();

  await harness.resolveLastCall({ isReady: true, ticket: 'ready' });

  expect(harness.getWaitReasons()).toEqual({});
});
