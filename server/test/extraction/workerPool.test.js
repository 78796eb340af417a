import { expect, onTestFinished, test, vi } from 'vitest';
import { ApiError } from '../../src/errors.js';
import { createWorkerPool } from '../../src/extraction/workerPool.js';

const WORKER_URL = new URL('./fixtures/scriptedWorker.js', import.meta.url);

function createPool(options) {
  const pool = createWorkerPool(WORKER_URL, { workerCount: 1, ...options });
  onTestFinished(() => pool.close());
  return pool;
}

test('rethrows an ApiError with its code and detail', async () => {
  const task = createPool().runTask({ action: 'throwApiError' });

  await expect(task).rejects.toStrictEqual(new ApiError('pdf_unreadable', 'scripted detail'));
});

test('keeps the thread after an ApiError', async () => {
  const pool = createPool();
  const threadId = await pool.runTask({ action: 'getThreadId' });

  await expect(pool.runTask({ action: 'throwApiError' })).rejects.toThrow(ApiError);

  expect(await pool.runTask({ action: 'getThreadId' })).toBe(threadId);
});

test('replaces the thread after any other error', async () => {
  const pool = createPool();
  const threadId = await pool.runTask({ action: 'getThreadId' });

  await expect(pool.runTask({ action: 'throwTypeError' })).rejects.toThrow('scripted failure');

  expect(await pool.runTask({ action: 'getThreadId' })).not.toBe(threadId);
});

test('runs a task that was queued behind a crash', async () => {
  const pool = createPool();

  const results = await Promise.allSettled([
    pool.runTask({ action: 'exit' }),
    pool.runTask({ action: 'getThreadId' }),
  ]);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});

test('frees a blocked thread for the next task on abort', async () => {
  const pool = createPool();
  const controller = new AbortController();
  const blockedTask = pool.runTask({ action: 'hang' }, controller.signal);
  const queuedTask = pool.runTask({ action: 'getThreadId' });

  controller.abort();

  await expect(blockedTask).rejects.toBe(controller.signal.reason);
  await expect(queuedTask).resolves.toBeGreaterThan(0);
});

test('prints nothing for a reply that arrives after the abort', async () => {
  const emitWarning = vi.spyOn(process, 'emitWarning');
  const pool = createPool();
  await pool.runTask({ action: 'getThreadId' });
  const controller = new AbortController();
  const task = pool.runTask({ action: 'getThreadId' }, controller.signal);

  // Blocks this thread, so that the reply is waiting unread at the abort.
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 200);
  controller.abort();
  await expect(task).rejects.toBe(controller.signal.reason);
  await pool.runTask({ action: 'getThreadId' });

  expect(emitWarning).not.toHaveBeenCalled();
});

test('ends a task after taskTimeoutMs', async () => {
  const task = createPool({ taskTimeoutMs: 1 }).runTask({ action: 'hang' });

  await expect(task).rejects.toThrow('taskTimeoutMs of 1');
});
