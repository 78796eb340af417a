import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { TASK_POLICIES } from '../../src/queue/taskPolicies.js';
import { createSchedulerHarness } from '../support/createSchedulerHarness.js';

const { maxWaitMs } = TASK_POLICIES.generation;
const HOUR_MS = 3_600_000;

let harness;

beforeEach(() => {
  vi.useFakeTimers();
  harness = createSchedulerHarness(1);
});

afterEach(() => vi.useRealTimers());

describe('order', () => {
  test('grading precedes page images, which precede generation', async () => {
    harness.sendTask('running');
    ['generation', 'vision', 'grading'].forEach((taskType) =>
      harness.sendTask(taskType, { taskType }),
    );

    await vi.runAllTimersAsync();

    expect(harness.startedClientIds).toEqual(['running', 'grading', 'vision', 'generation']);
  });

  test('a client that holds no slot precedes an earlier one that holds some', async () => {
    harness = createSchedulerHarness(2);
    harness.sendTask('book', { durationMs: 5000 });
    harness.sendTask('book');
    harness.sendTask('book');
    await vi.advanceTimersByTimeAsync(1);
    harness.sendTask('notes');

    await vi.runAllTimersAsync();

    expect(harness.startedClientIds).toEqual(['book', 'book', 'notes', 'book']);
  });

  test('a ticket from another instance precedes a request that joined later', async () => {
    harness.sendTask('running', { durationMs: HOUR_MS });
    const ticket = await harness.obtainTicket('early');
    harness = createSchedulerHarness(1);
    harness.sendTask('running');
    harness.sendTask('late');
    harness.sendTask('early', { ticket });

    await vi.runAllTimersAsync();

    expect(harness.startedClientIds.slice(1)).toEqual(['early', 'late']);
  });
});

describe('a waiting task', () => {
  test('is refused with a ticket after maxWaitMs', async () => {
    harness.sendTask('running', { durationMs: HOUR_MS });
    const refusal = harness.sendTask('waiting');

    await vi.advanceTimersByTimeAsync(maxWaitMs);

    expect(await refusal).toMatchObject({ code: 'server_busy', ticket: expect.any(String) });
  });

  test('is refused at once behind four others per slot', async () => {
    const results = Array.from({ length: 6 }, () => harness.sendTask('phone'));

    expect(await results[5]).toMatchObject({ code: 'server_busy', ticket: expect.any(String) });
  });

  test('never runs after its signal aborts', async () => {
    const controller = new AbortController();
    harness.sendTask('running');
    harness.sendTask('disconnected', { signal: controller.signal });

    controller.abort();
    await vi.runAllTimersAsync();

    expect(harness.startedClientIds).toEqual(['running']);
  });

  test('is not subject to maxWaitMs once it has started', async () => {
    harness.sendTask('running');
    const result = harness.sendTask('slow', { durationMs: 4 * maxWaitMs });

    await vi.runAllTimersAsync();

    expect(await result).toBeUndefined();
  });

  test('counts the wait of its request in an earlier queue', async () => {
    harness.sendTask('speaker', { taskType: 'transcription', durationMs: 10_000 });
    harness.sendTask('running', { durationMs: TASK_POLICIES.grading.maxWaitMs + 1000 });
    const runQueued = harness.scheduler.createTaskRunner({ signal: new AbortController().signal });
    const result = runQueued('transcription', vi.fn())
      .then(() => runQueued('grading', vi.fn()))
      .catch((error) => error.code);

    await vi.runAllTimersAsync();

    expect(await result).toBe('server_busy');
  });
});

test('a free slot does not wait for a refused client that was not called', async () => {
  harness.sendTask('running', { durationMs: maxWaitMs + 1 });
  harness.sendTask('refused');
  await vi.advanceTimersByTimeAsync(maxWaitMs);
  harness.sendTask('waiting');

  await vi.advanceTimersByTimeAsync(1);

  expect(harness.startedClientIds).toEqual(['running', 'waiting']);
});
