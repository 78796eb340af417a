import { createSchedulerHarness } from '../../../../test/createSchedulerHarness';
import { MINUTE_MS, SECOND_MS } from '../../../platform/time/timeUnits';

const ORAL = 'evaluateOralAnswer';

let harness;

beforeEach(() => {
  jest.useFakeTimers();
  harness = createSchedulerHarness();
});

describe.each([
  'internal_error',
  'malformed_response',
  'model_output_invalid',
  'model_unavailable',
  'timeout',
  'token_budget_exhausted',
])('%s', (code) => {
  test('is retried after 5 seconds, and not before', async () => {
    await harness.startRequest();
    await harness.rejectLastCall(code);

    await jest.advanceTimersByTimeAsync(5 * SECOND_MS - 1);
    expect(harness.calls).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(harness.calls).toHaveLength(2);
  });

  test('is final the second time', async () => {
    harness.failEveryCall(code);
    const outcome = await harness.startRequest();

    await jest.runAllTimersAsync();

    expect([outcome.errorCode, harness.calls.length]).toEqual([code, 2]);
  });
});

test.each([
  ['recognizeImages', 'image_unreadable'],
  ['generateItems', 'payload_too_large'],
  [ORAL, 'offline'],
  [ORAL, 'timeout'],
])('%s is not retried after %s', async (methodName, code) => {
  harness.failEveryCall(code);

  expect(await harness.startRequest({ methodName })).toEqual({ errorCode: code });
});

describe.each(['rate_limited', 'server_busy'])('%s without a ticket', (code) => {
  test('is sent again after Retry-After, and not before', async () => {
    await harness.startRequest();
    await harness.rejectLastCall(code, { retryAfterMs: 30 * SECOND_MS });

    await jest.advanceTimersByTimeAsync(30 * SECOND_MS - 1);
    expect(harness.calls).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(harness.calls).toHaveLength(2);
  });

  test('is reported as busy', async () => {
    harness.failEveryCall(code);

    await harness.startRequest();

    expect(harness.getWaitReasons()).toEqual({ source: 'busy' });
  });

  test.each([
    ['generateItems', 10 * MINUTE_MS],
    [ORAL, MINUTE_MS],
  ])('ends %s after %i ms', async (methodName, minWaitMs) => {
    harness.failEveryCall(code);
    const outcome = await harness.startRequest({ methodName });

    await jest.advanceTimersByTimeAsync(minWaitMs);
    expect(outcome).toEqual({});
    await jest.advanceTimersByTimeAsync(2 * SECOND_MS);
    expect(outcome).toEqual({ errorCode: code });
  });
});

describe('without a connection', () => {
  beforeEach(async () => {
    harness.connectivityStore.setState({ isOnline: false });
    await harness.startRequest();
    await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);
  });

  test('nothing is sent', () => {
    expect(harness.calls).toEqual([]);
  });

  test('the owner is reported as offline', () => {
    expect(harness.getWaitReasons()).toEqual({ source: 'offline' });
  });

  test('the request is sent on reconnection', async () => {
    harness.connectivityStore.setState({ isOnline: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(harness.calls).toHaveLength(1);
  });

  test('a retry that stays open is no longer reported as offline', async () => {
    harness.connectivityStore.setState({ isOnline: true });
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

    expect(harness.getWaitReasons()).toEqual({});
  });
});

describe('a timeout during which the connection was lost', () => {
  async function timeOutAcrossDisconnection() {
    harness.connectivityStore.setState({ isOnline: false });
    harness.connectivityStore.setState({ isOnline: true });
    await harness.rejectLastCall('timeout');
  }

  test('is reported as offline', async () => {
    await harness.startRequest();

    await timeOutAcrossDisconnection();

    expect(harness.getWaitReasons()).toEqual({ source: 'offline' });
  });

  test('does not use the one retry', async () => {
    const outcome = await harness.startRequest();
    await timeOutAcrossDisconnection();
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

    await harness.rejectLastCall('timeout');

    expect(outcome).toEqual({});
  });
});

test('an owner stays offline when another of its requests times out', async () => {
  await harness.startRequest();
  await harness.rejectLastCall('offline');
  await harness.startRequest();

  await harness.rejectLastCall('timeout');

  expect(harness.getWaitReasons()).toEqual({ source: 'offline' });
});

describe('with an unreachable server', () => {
  beforeEach(() => harness.failEveryCall('offline'));

  test('the delay between attempts doubles up to one minute', async () => {
    await harness.startRequest();

    await jest.advanceTimersByTimeAsync((2 + 4 + 8 + 16 + 32 + 60 + 60) * SECOND_MS);

    expect(harness.calls).toHaveLength(8);
  });

  test('a return to the foreground retries at once', async () => {
    await harness.startRequest();

    await harness.setForeground(false);
    await harness.setForeground(true);

    expect(harness.calls).toHaveLength(2);
  });

  test('an abort leaves no timer and no wait reason', async () => {
    const abortController = new AbortController();
    const outcome = await harness.startRequest({ signal: abortController.signal });

    abortController.abort();
    await jest.advanceTimersByTimeAsync(0);

    expect(outcome).toEqual({ errorCode: 'cancelled' });
    expect([jest.getTimerCount(), harness.getWaitReasons()]).toEqual([0, {}]);
  });
});

describe('a suspension', () => {
  async function failAcrossSuspension(code) {
    await harness.setForeground(false);
    await harness.setForeground(true);
    await harness.rejectLastCall(code);
  }

  test.each(['offline', 'timeout'])('does not count %s as a failure', async (code) => {
    const outcome = await harness.startRequest({ methodName: ORAL });

    await failAcrossSuspension(code);
    await failAcrossSuspension(code);

    expect([outcome, harness.calls.length]).toEqual([{}, 3]);
  });

  test('does not excuse a server error', async () => {
    const outcome = await harness.startRequest();

    await failAcrossSuspension('model_unavailable');
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);
    await failAcrossSuspension('model_unavailable');

    expect(outcome).toEqual({ errorCode: 'model_unavailable' });
  });

  test('sends nothing more until the foreground', async () => {
    await harness.startRequest();
    await harness.setForeground(false);

    await harness.rejectLastCall('timeout');
    await jest.runAllTimersAsync();

    expect(harness.calls).toHaveLength(1);
  });
});
