import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createModelQueue } from '../../src/limits/createModelQueue.js';
import { expectProblem } from '../support/assertions.js';
import { postGenerate, sendInBackground } from '../support/requests.js';
import { leaveUnanswered } from '../support/startModelServer.js';
import { startServers } from '../support/startServers.js';

test('a request beyond LLM_CONCURRENCY is server_busy and never reaches the model', async () => {
  const { server, chat } = await startServers({ LLM_CONCURRENCY: 2 });
  chat.enqueueReplies(leaveUnanswered, leaveUnanswered);
  sendInBackground(postGenerate(server));
  sendInBackground(postGenerate(server));
  await expect.poll(() => chat.requests.length).toBe(2);

  const response = await postGenerate(server);

  expectProblem(response, 429, 'server_busy');
  expect(response.headers['retry-after']).toBe('2');
  expect(chat.requests).toHaveLength(2);
});

describe('a queue whose only slot is in use', () => {
  let queue;
  let releaseSlot;

  function enqueueTask(priority, task = vi.fn(), signal = new AbortController().signal) {
    return queue.runTask(task, { priority, signal }).catch((error) => error.code);
  }

  beforeEach(() => {
    vi.useFakeTimers();
    queue = createModelQueue(1);
    enqueueTask('low', () => new Promise((resolve) => (releaseSlot = resolve)));
  });

  afterEach(() => vi.useRealTimers());

  test('rejects a low-priority task within a second', async () => {
    const result = enqueueTask('low');

    await vi.advanceTimersByTimeAsync(1000);

    expect(await result).toBe('server_busy');
  });

  test('keeps a high-priority task waiting for 10 seconds', async () => {
    const result = enqueueTask('high', async () => 'graded');

    await vi.advanceTimersByTimeAsync(10_000);
    releaseSlot();

    expect(await result).toBe('graded');
  });

  test('runs a high-priority task before an earlier low-priority one', async () => {
    const order = [];
    const results = ['low', 'high'].map((priority) =>
      enqueueTask(priority, () => order.push(priority)),
    );

    releaseSlot();
    await Promise.all(results);

    expect(order).toEqual(['high', 'low']);
  });

  test('rejects the fifth waiting task at once', async () => {
    const results = Array.from({ length: 5 }, () => enqueueTask('low'));

    expect(await results[4]).toBe('server_busy');
  });

  test('never runs a task whose signal aborted while it waited', async () => {
    const controller = new AbortController();
    const task = vi.fn();
    const result = enqueueTask('high', task, controller.signal);

    controller.abort();
    releaseSlot();
    await Promise.all([result, enqueueTask('low')]);

    expect(task).not.toHaveBeenCalled();
  });

  test('clears the timer of a task whose signal aborted while it waited', async () => {
    const controller = new AbortController();
    const result = enqueueTask('high', vi.fn(), controller.signal);

    controller.abort();
    await result;

    expect(vi.getTimerCount()).toBe(0);
  });

  test('does not apply the wait limit to a task that has started', async () => {
    const result = enqueueTask(
      'low',
      () => new Promise((resolve) => setTimeout(resolve, 30_000, 'generated')),
    );

    releaseSlot();
    await vi.advanceTimersByTimeAsync(30_000);

    expect(await result).toBe('generated');
  });
});
